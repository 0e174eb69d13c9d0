import type {Step, Stored} from './Step';
import {withFields} from './withFields';

/** In format 1, a receipt that closed its order short gave the order its own time. */
export const receiptsThatCloseOrders: Step = {
  books({receipts = {}, purchaseOrders = {}, ...books}) {
    const closerOf = ({id, closedAt}: Stored): Stored | undefined =>
      Object.values(receipts).find(
        each => each.purchaseOrderId === id && each.createdAt === closedAt,
      );
    return {
      ...books,
      receipts: withFields(receipts, () => ({turnedAway: [], replacementId: null})),
      purchaseOrders: withFields(purchaseOrders, order => ({
        closingReceiptId: (order.closedAt && closerOf(order)?.id) ?? null,
      })),
    };
  },
};
