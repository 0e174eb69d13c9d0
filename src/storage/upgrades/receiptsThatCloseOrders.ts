import type {Step, Stored} from './Step';

type Table = Record<string, Stored>;

function withFields(rows: Table, fieldsOf: (row: Stored) => Stored): Table {
  return Object.fromEntries(
    Object.entries(rows).map(([id, row]) => [id, {...row, ...fieldsOf(row)}]),
  );
}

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
