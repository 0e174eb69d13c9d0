import {drivers} from '@draybook/domain';
import {selectActiveDeliveries} from '../../features/deliveries';
import type {DeliveryList, DeliveryParams} from '../../params/deliveries';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {DeliveriesScreen} from './DeliveriesScreen';
import {DeliveryScreen} from './DeliveryScreen';
import {SignOffScreen} from './SignOffScreen';

export const deliveryLists: Record<DeliveryList, ListEntry> = {
  Deliveries: {
    component: DeliveriesScreen,
    title: 'deliveries.deliveries',
    icon: 'truck-delivery',
    roles: drivers,
    section: 'selling',
    tab: {driver: 2},
    selectBadge: (state, {userId}) => selectActiveDeliveries(state, userId).length,
  },
};

export const deliveryScreens: ScreensOf<DeliveryParams> = {
  Delivery: DeliveryScreen,
  SignOff: SignOffScreen,
};
