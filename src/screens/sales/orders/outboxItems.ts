import type {ItemWordings} from '../../settings/ItemWording';
import {customerOf} from '../../shared/customerOf';

export const orderItems: ItemWordings<'order' | 'orderCancel'> = {
  order: {icon: 'receipt-text', title: 'orders.order', subjectOf: customerOf},
  orderCancel: {
    icon: 'cancel',
    title: 'orders.cancellation',
    subjectOf: ({orderId}, books) => customerOf(books.orders[orderId], books),
  },
};
