import {drivers, warehouseRoles} from '@draybook/domain';
import {selectActiveDeliveries, selectOutgoing} from '../../features/deliveries';
import type {ListEntry, ScreensOf} from '../../navigation/Area';
import {DeliveriesScreen} from './DeliveriesScreen';
import {DeliveryScreen} from './DeliveryScreen';
import {DispatchScreen} from './dispatch/DispatchScreen';
import {PickingScreen} from './dispatch/PickingScreen';
import {SignOffScreen} from './signOff/SignOffScreen';

export type DeliveryList = 'Deliveries' | 'Dispatch';

export type DeliveryParams = {
  Delivery: {id: string};
  SignOff: {id: string};
  Picking: {orderId: string};
};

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
  Dispatch: {
    component: DispatchScreen,
    title: 'deliveries.dispatch',
    icon: 'dolly',
    roles: warehouseRoles,
    section: 'warehouse',
    selectBadge: state => selectOutgoing(state).filter(({stage}) => stage !== 'onTheRoad').length,
  },
};

export const deliveryScreens: ScreensOf<DeliveryParams> = {
  Delivery: DeliveryScreen,
  SignOff: SignOffScreen,
  Picking: PickingScreen,
};
