import {warehouseRoles} from '@draybook/domain';
import {selectOutgoing} from '../../features/deliveries';
import type {DispatchList, DispatchParams} from '../../params/deliveries';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {DispatchScreen} from './DispatchScreen';
import {PickingScreen} from './PickingScreen';
import {PickListScreen} from './PickListScreen';

export const dispatchLists: Record<DispatchList, ListEntry> = {
  Dispatch: {
    component: DispatchScreen,
    title: 'deliveries.dispatch',
    icon: 'dolly',
    roles: warehouseRoles,
    section: 'warehouse',
    selectBadge: state => selectOutgoing(state).filter(({stage}) => stage !== 'onTheRoad').length,
  },
};

export const dispatchScreens: ScreensOf<DispatchParams> = {
  Picking: PickingScreen,
  PickList: PickListScreen,
};
