import {totalsOf} from '@draybook/domain';
import {customerOf} from './customerOf';
import type {ItemWordings} from './ItemWording';

export const orderItems: ItemWordings<'order' | 'orderCancel'> = {
  order: {
    icon: 'receipt-text',
    title: 'orders.order',
    subjectOf: customerOf,
    centsOf: order => totalsOf(order.lines).totalCents,
    fix: (refused, go) => go.to('OrderForm', {customerId: refused.customerId, refused}),
    isFinal: order => order.mode === 'van',
    waysOut({warehouseId}, problem, go) {
      if (problem.code !== 'stockShort') return [];
      const onPress = (): void => go.to('StockCounting', {warehouseId});
      return [{label: 'orders.countVan', hint: 'orders.countVanHint', onPress}];
    },
  },
  orderCancel: {
    icon: 'cancel',
    title: 'orders.cancellation',
    subjectOf: ({orderId}, books) => customerOf(books.orders[orderId], books),
  },
};
