import {
  linesNamedIn,
  productIdsOf,
  typesStatedIn,
  type purchasingCommands,
  type ReceiptPayload,
} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import {readEmpties, readEmptiesOfReceipt, readTypes} from '../empties/readers';
import type {BookReader} from '../outbox/BookReader';
import type {Readers} from '../outbox/Readers';
import {invoiceReaders, readInvoicesOf} from './invoiceReaders';

async function readOrder(payload: {purchaseOrderId: string}, read: BookReader): Promise<void> {
  await read.one('purchaseOrders', payload.purchaseOrderId);
}

async function readReceiptAndItsOrder(read: BookReader, receiptId: string | null): Promise<void> {
  const receipt = await read.one('receipts', receiptId);
  if (!receipt) return;
  await Promise.all([
    read.one('purchaseOrders', receipt.purchaseOrderId),
    readEmptiesOfReceipt(read, receipt),
    readInvoicesOf(read, [receipt]),
  ]);
}

/** The supplier's receipts with the same note and, if it names pallets, all those of its order. */
async function readReceiptsItMayRepeat(read: BookReader, payload: ReceiptPayload): Promise<void> {
  const {purchaseOrderId, supplierId, deliveryNote, lines} = payload;
  const supplier = purchaseOrderId
    ? sql`(select supplier_id from purchase_orders where org_id = ${read.orgId} and id = ${purchaseOrderId})`
    : supplierId;
  const signs: RawBuilder<unknown>[] = [];
  if (deliveryNote)
    signs.push(sql`supplier_id = ${supplier} and lower(delivery_note) = lower(${deliveryNote})`);
  if (purchaseOrderId && lines.some(line => line.pallets?.length))
    signs.push(sql`purchase_order_id = ${purchaseOrderId}`);
  await read.whereAny('receipts', signs);
}

/** A new receipt's order, the receipt that it replaces, and its parties with their empties. */
async function readOrderAndParties(
  read: BookReader,
  payload: ReceiptPayload,
  at: string,
): Promise<void> {
  const [order, original] = await Promise.all([
    read.one('purchaseOrders', payload.purchaseOrderId),
    read.one('receipts', payload.replacesId),
    read.one('suppliers', payload.supplierId),
    read.one('warehouses', payload.warehouseId),
  ]);
  const parties = [(order ?? payload).supplierId, payload.warehouseId ?? order?.warehouseId];
  await Promise.all([
    readEmpties(read, parties, original?.createdAt ?? at),
    readInvoicesOf(read, [original]),
  ]);
}

export const purchasingReaders: Readers<keyof typeof purchasingCommands> = {
  ...invoiceReaders,
  supplier: (payload, read) => read.one('suppliers', payload.id),
  async purchaseOrder(payload, read) {
    const ofOrder = sql`purchase_order_id = ${payload.id}`;
    const [receipts, returns] = await Promise.all([
      read.where('receipts', ofOrder),
      read.where('purchaseReturns', ofOrder),
      read.one('purchaseOrders', payload.id),
      read.one('suppliers', payload.supplierId),
      read.one('warehouses', payload.warehouseId),
      read.many('products', productIdsOf(linesNamedIn(payload))),
    ]);
    await readInvoicesOf(read, [...receipts, ...returns]);
  },
  purchaseOrderCancel: readOrder,
  purchaseOrderClose: readOrder,
  purchaseOrderReopen: readOrder,
  receipt: (payload, read, actor) =>
    Promise.all([
      readOrderAndParties(read, payload, actor.at),
      read.many('products', productIdsOf(payload.lines)),
      read.one('receipts', payload.id),
      readReceiptsItMayRepeat(read, payload),
      readTypes(read, typesStatedIn(payload)),
    ]),
  async receiptReversal(payload, read) {
    await read.one('receiptReversals', payload.id);
    await readReceiptAndItsOrder(read, payload.receiptId);
  },
  receiptCorrection: (payload, read) =>
    Promise.all([
      read.one('receiptCorrections', payload.id),
      read.one('products', payload.productId),
      readReceiptAndItsOrder(read, payload.receiptId),
    ]),
  receivingSettings: () => Promise.resolve(),
  purchaseReturn: (payload, read, actor) =>
    Promise.all([
      read.one('purchaseReturns', payload.id),
      read.one('suppliers', payload.supplierId),
      read.one('warehouses', payload.warehouseId),
      read.many('products', productIdsOf(payload.lines)),
      readEmpties(read, [payload.supplierId], actor.at),
      readReceiptAndItsOrder(read, payload.receiptId),
    ]),
};
