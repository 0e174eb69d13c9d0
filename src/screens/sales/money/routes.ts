import {fieldRoles} from '@draybook/domain';
import type {MoneyList, MoneyParams} from '../../../params/sales';
import type {ListEntry, ScreensOf} from '../../shared/Area';
import {IouForm} from './IouForm';
import {IouScreen} from './IouScreen';
import {IousScreen} from './IousScreen';
import {PaymentForm} from './PaymentForm';
import {PaymentScreen} from './PaymentScreen';
import {PaymentsScreen} from './PaymentsScreen';

const selling = {roles: fieldRoles, section: 'selling'} as const;

export const moneyLists: Record<MoneyList, ListEntry> = {
  Payments: {...selling, component: PaymentsScreen, title: 'money.payments', icon: 'cash'},
  Ious: {...selling, component: IousScreen, title: 'money.ious', icon: 'file-sign'},
};

export const moneyScreens: ScreensOf<MoneyParams> = {
  Payment: PaymentScreen,
  PaymentForm,
  Iou: IouScreen,
  IouForm,
};
