import {customerOf} from './customerOf';
import type {ItemWordings} from './ItemWording';

export const deliveryItems: ItemWordings<'dispatch' | 'deliveryFailure' | 'deliveryPhoto'> = {
  dispatch: {
    icon: 'dolly',
    title: 'deliveries.dispatch',
    subjectOf: ({orderId}, books) => customerOf(books.orders[orderId], books),
  },
  deliveryFailure: {
    icon: 'truck-remove',
    title: 'deliveries.failedDelivery',
    subjectOf: ({deliveryId}, books) => customerOf(books.deliveries[deliveryId], books),
  },
  deliveryPhoto: {
    icon: 'camera',
    title: 'deliveries.photoSignOff',
    subjectOf: ({deliveryId}, books) => customerOf(books.deliveries[deliveryId], books),
  },
};
