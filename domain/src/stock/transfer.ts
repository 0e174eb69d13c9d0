import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor, type Document} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';
import {qtyByProduct, sumOf} from '../lists';
import {noticeAbout} from '../notices/notice';
import {Refused} from '../refusal';
import {handedOverMark} from './handedOver';
import {movesInto, movesOutOf} from './moves';
import {mustBeFixedWarehouse} from './warehouse';

export const transferPayload = z
  .object({
    id: field.id,
    fromId: field.id,
    toId: field.id,
    lines: field.linePerProduct(z.object({productId: field.id, qty: field.positiveQty})),
    handedOver: handedOverMark,
  })
  .refine(transfer => transfer.fromId !== transfer.toId, {error: 'sameWarehouse', path: ['toId']});

export const transferReceiptPayload = z.object({
  id: field.id,
  transferId: field.id,
  /** What arrived. A product that is left out didn't. */
  lines: z.array(z.object({productId: field.id, qty: field.qty})).max(limits.lines),
  lossReason: field.note.optional(),
});

export type TransferPayload = z.infer<typeof transferPayload>;
export type TransferReceiptPayload = z.infer<typeof transferReceiptPayload>;

/** While it is `sent`, its goods are in transit and in no warehouse. A draft lives on its phone. */
export type Transfer = Document &
  Omit<TransferPayload, 'lines' | 'handedOver'> & {
    lines: {productId: string; qty: number; qtyReceived: number | null}[];
    status: 'sent' | 'received' | 'cancelled';
    /** `backAt` is since when the goods count as being where they were sent from. */
    cancellation: {by: string; at: string; reason: string; backAt: string} | null;
    receivedBy: string | null;
    lossReason: string | null;
  };

/** Units that have left one warehouse and not reached the other, by product. */
export function inTransitOf(transfers: readonly Transfer[]): Record<string, number> {
  const lines = transfers.flatMap(transfer => (transfer.status === 'sent' ? transfer.lines : []));
  return Object.fromEntries(qtyByProduct(lines));
}

export function lostInTransit(transfer: Transfer): number {
  return sumOf(lostGoodsOf(transfer), line => line.qty);
}

export function lostGoodsOf({lines}: Transfer): {productId: string; qty: number}[] {
  return lines.map(({productId, qty, qtyReceived}) => ({
    productId,
    qty: qty - (qtyReceived ?? qty),
  }));
}

export function sendTransfer(payload: TransferPayload, books: Books, actor: Actor): Changes {
  const {id, fromId, toId, handedOver} = payload;
  mustBeNew(books, 'transfers', id);
  mustBeFixedWarehouse(books, fromId);
  mustBeFixedWarehouse(books, toId);
  for (const line of payload.lines) mustFind(books, 'products', line.productId);

  const lines = payload.lines.map(line => ({...line, qtyReceived: null}));
  return {
    transfers: [
      {
        ...newDocument(id, actor),
        fromId,
        toId,
        lines,
        status: 'sent',
        cancellation: null,
        receivedBy: null,
        lossReason: null,
      },
    ],
    stockMoves: movesOutOf(fromId, lines, {kind: 'transferOut', documentId: id, handedOver}),
  };
}

function mustNotExceed(transfer: Transfer, arrived: Map<string, number>): void {
  const sent = qtyByProduct(transfer.lines);
  const lines = [...arrived]
    .map(([productId, qty]) => ({productId, qty, sent: sent.get(productId) ?? 0}))
    .filter(line => line.qty > line.sent);
  if (lines.length > 0)
    throw new Refused('That is more than was sent.', {code: 'moreThanSent', lines});
}

export function mustNotBeReceived({status}: Transfer): void {
  if (status === 'received')
    throw new Refused('The transfer is already received.', {code: 'transferReceived'});
}

/** The goods have arrived, so a cancellation was wrong, and is undone as of its own time. */
function overCancellation(
  {id, fromId, toId, lines, cancellation}: Transfer,
  actor: Actor,
): Pick<Changes, 'stockMoves' | 'notices'> {
  if (!cancellation) return {};
  const matter = {kind: 'overridden', refusal: {code: 'transferCancelled'}} as const;
  return {
    stockMoves: movesOutOf(fromId, lines, {
      kind: 'transferOut',
      documentId: id,
      at: cancellation.backAt,
      handedOver: true,
    }),
    notices: [noticeAbout('transfers', {id, warehouseId: toId}, matter, actor)],
  };
}

export function receiveTransfer(
  payload: TransferReceiptPayload,
  books: Books,
  actor: Actor,
): Changes {
  const transfer = mustFind(books, 'transfers', payload.transferId);
  mustNotBeReceived(transfer);
  const arrived = qtyByProduct(payload.lines);
  mustNotExceed(transfer, arrived);

  const lines = transfer.lines.map(line => ({
    ...line,
    qtyReceived: arrived.get(line.productId) ?? 0,
  }));
  const lossReason = lines.some(line => line.qtyReceived < line.qty)
    ? (payload.lossReason ?? '')
    : null;
  if (lossReason === '') throw new Refused('A loss needs a reason.', {code: 'lossNeedsReason'});
  const {stockMoves = [], notices} = overCancellation(transfer, actor);
  return {
    transfers: [
      {
        ...transfer,
        lines,
        lossReason,
        status: 'received',
        receivedBy: actor.userId,
        finishedAt: actor.at,
      },
    ],
    stockMoves: [
      ...stockMoves,
      ...movesInto(transfer.toId, payload.lines, {kind: 'transferIn', documentId: transfer.id}),
    ],
    notices,
  };
}
