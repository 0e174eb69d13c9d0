import {fieldRoles} from '@draybook/domain';
import type {ListEntry, ScreensOf} from '../../../navigation/Area';
import {OrderForm, type OrderFormProps} from './OrderForm';
import {OrderScreen} from './OrderScreen';
import {OrdersScreen} from './OrdersScreen';

export type OrderList = 'Orders';

export type OrderParams = {Order: {id: string}; OrderForm: OrderFormProps};

export const orderLists: Record<OrderList, ListEntry> = {
  Orders: {
    component: OrdersScreen,
    title: 'orders.orders',
    icon: 'receipt-text',
    roles: fieldRoles,
    section: 'selling',
    tab: {rep: 5},
  },
};

export const orderScreens: ScreensOf<OrderParams> = {Order: OrderScreen, OrderForm};
