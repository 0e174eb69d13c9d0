import {checkInvoice} from '@draybook/domain';
import {newDock} from './dock';

/** A dock whose lager costs 12.59 for a case of 24, and 0.52 loose. */
export async function newBuyer() {
  const company = await newDock();
  const {dock, keeper, manager, supplier, warehouse, lager} = company;
  await manager.send('product', {id: lager, costCents: 52, caseCostCents: 1_259});

  const invoicePayload = (amountCents, receiptIds, more = {}) => ({
    supplierId: supplier,
    invoiceNumber: 'HB-1001',
    day: '2025-03-14',
    amountCents,
    receiptIds,
    returnIds: [],
    ...more,
  });
  return {
    ...company,
    /** A receipt against an order of 100 cases. */
    takesCases: async cases =>
      dock.receives(await dock.orders({[lager]: 2_400}), lager, cases * 24),
    returnsCases: (receiptId, cases, settlement = 'credit') =>
      keeper.send('purchaseReturn', {
        supplierId: supplier,
        warehouseId: warehouse,
        receiptId,
        settlement,
        lines: [{productId: lager, qty: cases * 24, reason: 'wrong'}],
      }),
    invoicePayload,
    bills: (cents, receiptIds, more = {}) =>
      manager.send('supplierInvoice', invoicePayload(cents, receiptIds, more)),
    triesToBill: (cents, receiptIds, more = {}) =>
      manager.attempt('supplierInvoice', invoicePayload(cents, receiptIds, more)),
    differenceOn: async id =>
      checkInvoice(await manager.record('supplierInvoices', id)).differenceCents,
  };
}
