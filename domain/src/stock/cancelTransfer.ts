import {z} from 'zod';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import * as field from '../fields';
import {Refused} from '../refusal';
import {movesInto} from './moves';
import {mustNotBeReceived} from './transfer';

export const transferCancelPayload = z.object({
  id: field.id,
  transferId: field.id,
  reason: field.reason,
  /** The goods had left, and are back. Otherwise sending them was a mistake. */
  cameBack: z.boolean().optional(),
});

/** Goods that never left were there all along, so a count made in between stands. */
export function cancelTransfer(
  {transferId, reason, cameBack}: z.infer<typeof transferCancelPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const transfer = mustFind(books, 'transfers', transferId);
  mustNotBeReceived(transfer);
  if (transfer.status === 'cancelled')
    throw new Refused('The transfer is cancelled.', {code: 'transferCancelled'});

  const backAt = cameBack ? actor.at : transfer.createdAt;
  const cancellation = {by: actor.userId, at: actor.at, reason, backAt};
  return {
    transfers: [{...transfer, status: 'cancelled', cancellation, finishedAt: actor.at}],
    stockMoves: movesInto(transfer.fromId, transfer.lines, {
      kind: 'transferCancel',
      documentId: transferId,
      at: backAt,
    }),
  };
}
