import {warehouseRoles} from '@draybook/domain';
import type {CashList, CashParams} from '../../params/cash';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {CashBagScreen} from './CashBagScreen';
import {CashHandInForm} from './CashHandInForm';
import {CashHandInScreen} from './CashHandInScreen';
import {CashScreen} from './CashScreen';

export const cashLists: Record<CashList, ListEntry> = {
  Cash: {
    component: CashScreen,
    title: 'cash.handIns',
    icon: 'cash-multiple',
    roles: warehouseRoles,
    section: 'warehouse',
  },
};

export const cashScreens: ScreensOf<CashParams> = {
  CashBag: CashBagScreen,
  CashHandIn: CashHandInScreen,
  CashHandInForm,
};
