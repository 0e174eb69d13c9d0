import {newCompany} from './company';

/** A new company, and the keeper's work at its dock. Goods are `{[productId]: qty}`. */
export async function newDock(options = {}) {
  const company = await newCompany(options);
  const {keeper} = company;
  const parties = {supplierId: company.supplier, warehouseId: company.warehouse};

  const dock = {
    orderPayload: (goods, more = {}) => ({
      ...parties,
      lines: Object.entries(goods).map(([productId, qtyOrdered]) => ({productId, qtyOrdered})),
      ...more,
    }),
    orders: (goods, more = {}) => keeper.send('purchaseOrder', dock.orderPayload(goods, more)),
    triesToEdit: (id, goods, more = {}) =>
      keeper.attempt('purchaseOrder', dock.orderPayload(goods, {id, ...more})),

    receives: (purchaseOrderId, productId, qty, line = {}) =>
      keeper.send('receipt', {purchaseOrderId, lines: [{productId, qty, ...line}]}),
    triesToReceive: (purchaseOrderId, productId, qty, line = {}) =>
      keeper.attempt('receipt', {purchaseOrderId, lines: [{productId, qty, ...line}]}),
    /** Puts goods into the warehouse, as a delivery with no order. */
    stocks: (productId, qty) =>
      keeper.send('receipt', {...parties, lines: [{productId, qty, confirmedExcess: qty}]}),

    closes: purchaseOrderId => keeper.send('purchaseOrderClose', {purchaseOrderId}),
    reverses: receiptId => keeper.attempt('receiptReversal', {receiptId, reason: 'Miscounted'}),
    returns: (receiptId, productId, qty, settlement = 'credit') =>
      keeper.attempt('purchaseReturn', {
        ...parties,
        receiptId,
        settlement,
        lines: [{productId, qty, reason: 'broken'}],
      }),

    order: id => keeper.record('purchaseOrders', id),
    statusOf: async id => (await dock.order(id)).status,
  };
  return {...company, dock};
}
