import type {Step} from './Step';

export const deliveryDays: Step = {
  books(books) {
    const orders = Object.entries(books.orders ?? {}).map(([id, order]) => [
      id,
      {...order, deliverOn: null},
    ]);
    return {...books, orders: Object.fromEntries(orders)};
  },
};
