import {fieldRoles} from '@draybook/domain';
import type {OrderList, OrderParams} from '../../../params/sales';
import type {ListEntry, ScreensOf} from '../../shared/Area';
import {OrderForm} from './OrderForm';
import {OrderScreen} from './OrderScreen';
import {OrdersScreen} from './OrdersScreen';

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
