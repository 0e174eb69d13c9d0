import {drivers, stockRoles} from '@draybook/domain';
import {selectUsesVans} from '../../features/warehouses';
import type {VanList, VanParams} from '../../params/vans';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {VanLoadCountScreen} from './VanLoadCountScreen';
import {VanLoadForm} from './VanLoadForm';
import {VanLoadScreen} from './VanLoadScreen';
import {VanLoadsScreen} from './VanLoadsScreen';
import {VanScreen} from './VanScreen';

export const vanLists: Record<VanList, ListEntry> = {
  Van: {
    component: VanScreen,
    title: 'vans.van',
    icon: 'van-utility',
    roles: drivers,
    tab: {driver: 4},
    section: 'warehouse',
  },
  VanLoads: {
    component: VanLoadsScreen,
    title: 'vans.loads',
    icon: 'forklift',
    roles: stockRoles,
    section: 'warehouse',
    selectIsUsed: selectUsesVans,
  },
};

export const vanScreens: ScreensOf<VanParams> = {
  VanLoad: VanLoadScreen,
  VanLoadCount: VanLoadCountScreen,
  VanLoadForm,
};
