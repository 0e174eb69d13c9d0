import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor, type Document} from '../documents';
import {postEmpties} from '../empties/balances';
import {emptiesOfCorrection} from '../empties/moves';
import {packagingCorrected} from '../empties/receiptPackaging';
import * as field from '../fields';
import {sumOf} from '../lists';
import {Refused} from '../refusal';
import {movesInto} from '../stock/moves';
import {dueOf, emptyOrderLine, restated, type PurchaseOrder} from './purchaseOrder';
import {excessOf, type Lot, type Receipt, type ReceiptLine} from './receipt';
import {mustNotBeReversed} from './receiptReversal';

export const receiptCorrectionPayload = z.object({
  id: field.id,
  receiptId: field.id,
  productId: field.id,
  /** What really went into stock. So two people who correct one mistake don't do it twice. */
  qty: field.qty,
  confirmedExcess: field.qty.optional(),
  reason: field.reason,
});

export type ReceiptCorrectionPayload = z.infer<typeof receiptCorrectionPayload>;

export type ReceiptCorrection = Document &
  Omit<ReceiptCorrectionPayload, 'confirmedExcess'> & {qtyBefore: number};

function dueOn(order: PurchaseOrder, productId: string): number {
  return sumOf(
    order.lines.filter(line => line.productId === productId),
    dueOf,
  );
}

/** How far a line that is raised to `qty` goes beyond what its order has left. */
export function excessOfCorrection(order: PurchaseOrder, line: ReceiptLine, qty: number): number {
  return excessOf({qty: qty - line.qty, qtyDue: dueOn(order, line.productId)});
}

function mustBeCorrectable(
  receipt: Receipt,
  {productId, qty}: ReceiptCorrectionPayload,
): ReceiptLine {
  mustNotBeReversed(receipt);
  const line = receipt.lines.find(each => each.productId === productId);
  if (!line) throw new Refused('The receipt has no such line.', {code: 'notFound'});
  if (qty === line.qty)
    throw new Refused('The line says that already.', {code: 'nothingToCorrect'});
  if (qty < line.qtyReturned) {
    throw new Refused('More than that has been sent back.', {
      code: 'belowReturned',
      qtyReturned: line.qtyReturned,
    });
  }
  return line;
}

/** A line's only lot follows it. Of several, nobody has said which was miscounted. */
function lotsAfter({lots, qty: qtyBefore}: ReceiptLine, qty: number): Lot[] {
  const taken = lots.filter(lot => lot.qty !== 0);
  const [only] = taken;
  const stated = sumOf(lots, lot => lot.qty ?? 0);
  if (taken.length === 1 && (only?.qty === qtyBefore || stated > qty))
    return lots.map(lot => (lot === only ? {...lot, qty} : lot));
  return stated <= qty ? lots : lots.map(lot => (lot.qty ? {...lot, qty: undefined} : lot));
}

function orderAfter(
  order: PurchaseOrder,
  line: ReceiptLine,
  payload: ReceiptCorrectionPayload,
  at: string,
): PurchaseOrder {
  const {productId, qty, confirmedExcess = 0} = payload;
  const added = qty - line.qty;
  const excess = excessOfCorrection(order, line, qty);
  if (excess > confirmedExcess) {
    throw new Refused('That is more than is due, and the excess is not confirmed.', {
      code: 'overReceipt',
      lines: [{productId, qty: added, due: dueOn(order, productId), excess}],
    });
  }
  const isOnOrder = order.lines.some(each => each.productId === productId);
  const lines = (isOnOrder ? order.lines : [...order.lines, emptyOrderLine(productId, line)]).map(
    each =>
      each.productId === productId ? {...each, qtyReceived: each.qtyReceived + added} : each,
  );
  return restated({...order, lines}, at);
}

/** Puts one line of a receipt right, as of the receipt's own time. Only the difference moves. */
export function correctReceipt(
  payload: ReceiptCorrectionPayload,
  books: Books,
  actor: Actor,
): Changes {
  const {id, receiptId, productId, qty, reason} = payload;
  mustBeNew(books, 'receiptCorrections', id);
  const receipt = mustFind(books, 'receipts', receiptId);
  const line = mustBeCorrectable(receipt, payload);
  const order =
    receipt.purchaseOrderId && mustFind(books, 'purchaseOrders', receipt.purchaseOrderId);
  const lines = receipt.lines.map(each =>
    each === line ? {...line, qty, lots: lotsAfter(line, qty)} : each,
  );
  const corrected = {
    ...receipt,
    ...packagingCorrected(receipt, line, qty, books),
    lines,
    finishedAt: actor.at,
  };

  return {
    receiptCorrections: [
      {
        ...newDocument(id, actor),
        finishedAt: actor.at,
        receiptId,
        productId,
        qtyBefore: line.qty,
        qty,
        reason,
      },
    ],
    receipts: [corrected],
    purchaseOrders: order ? [orderAfter(order, line, payload, actor.at)] : [],
    ...postEmpties(emptiesOfCorrection(receipt, corrected), books),
    stockMoves: movesInto(receipt.warehouseId, [{productId, qty: qty - line.qty}], {
      kind: 'receiptCorrection',
      documentId: id,
      at: receipt.createdAt,
    }),
  };
}
