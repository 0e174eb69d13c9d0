import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor, type Document} from '../documents';
import {postEmpties} from '../empties/balances';
import {emptiesOfReceipt, takenBack} from '../empties/moves';
import * as field from '../fields';
import {byProduct} from '../lists';
import {Refused} from '../refusal';
import {movesOutOf} from '../stock/moves';
import {hasHistory, reopened, restated, type PurchaseOrder} from './purchaseOrder';
import type {Receipt} from './receipt';

export const receiptReversalPayload = z.object({
  id: field.id,
  receiptId: field.id,
  reason: field.reason,
});

type ReceiptReversalPayload = z.infer<typeof receiptReversalPayload>;

export type ReceiptReversal = Document & ReceiptReversalPayload;

export function mustNotBeReversed(receipt: Receipt): void {
  if (receipt.reversalId) throw new Refused('The receipt is reversed.', {code: 'receiptReversed'});
}

function orderWithout(receipt: Receipt, order: PurchaseOrder, at: string): PurchaseOrder {
  const arrived = byProduct(receipt.lines);
  const lines = order.lines.map(line => ({
    ...line,
    qtyReceived: line.qtyReceived - (arrived.get(line.productId)?.qty ?? 0),
    qtyRefused: line.qtyRefused - (arrived.get(line.productId)?.qtyRefused ?? 0),
  }));
  const stillMatter = lines.filter(line => line.qtyOrdered > 0 || hasHistory(line));
  const after = {...order, lines: stillMatter};
  return restated(order.closingReceiptId === receipt.id ? reopened(after) : after, at);
}

/** Takes a wrong receipt's goods out of stock and makes them due again. */
export function reverseReceipt(
  payload: ReceiptReversalPayload,
  books: Books,
  actor: Actor,
): Changes {
  mustBeNew(books, 'receiptReversals', payload.id);
  const receipt = mustFind(books, 'receipts', payload.receiptId);
  mustNotBeReversed(receipt);
  if (receipt.lines.some(line => line.qtyReturned > 0)) {
    throw new Refused('Goods from this receipt were returned.', {code: 'receiptHasReturns'});
  }
  const order =
    receipt.purchaseOrderId && mustFind(books, 'purchaseOrders', receipt.purchaseOrderId);

  return {
    receiptReversals: [{...newDocument(payload.id, actor), ...payload, finishedAt: actor.at}],
    receipts: [{...receipt, reversalId: payload.id, finishedAt: actor.at}],
    purchaseOrders: order ? [orderWithout(receipt, order, actor.at)] : [],
    ...postEmpties(takenBack(emptiesOfReceipt(receipt)), books),
    stockMoves: movesOutOf(receipt.warehouseId, receipt.lines, {
      kind: 'receiptReversal',
      documentId: payload.id,
      at: receipt.createdAt,
    }),
  };
}
