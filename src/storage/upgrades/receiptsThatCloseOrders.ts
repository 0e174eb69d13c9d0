import type {Step, Stored} from './Step';
import {withFields} from './withFields';

/** In format 1, a receipt that closed its order short gave the order its own time. */
export const receiptsThatCloseOrders: Step = {
  books(books) {
    const closerOf = ({id, closedAt}: Stored): Stored | undefined =>
      Object.values(books.receipts ?? {}).find(
        each => each.purchaseOrderId === id && each.createdAt === closedAt,
      );
    return withFields(books, {
      receipts: () => ({turnedAway: [], replacementId: null}),
      purchaseOrders: order => ({
        closingReceiptId: (order.closedAt && closerOf(order)?.id) ?? null,
      }),
    });
  },
};
