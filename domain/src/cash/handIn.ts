import {z} from 'zod';
import type {Member} from '../accounts/member';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newestFirst, type Actor} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';
import {sumOf} from '../lists';
import {noticeAbout} from '../notices/notice';
import {Refused} from '../refusal';
import {newVoidable, originalOf, stands, voided, type Voidable} from '../voiding';
import {bagOf, takingsAfter, type CashBag} from './bag';

export const cashHandInPayload = z.object({
  id: field.id,
  holderId: field.id,
  /** What was counted. */
  amountCents: field.cents,
  note: field.note.optional(),
  replacesId: field.id.optional(),
});

export const cashWriteOffPayload = z.object({
  id: field.id,
  holderId: field.id,
  /** Below 0, it writes off what was handed in too much. */
  amountCents: field
    .wholeNumber(-limits.cents, limits.cents)
    .refine(cents => cents !== 0, 'required'),
  reason: field.reason,
});

export const cashHandInVoidPayload = z.object({
  id: field.id,
  cashHandInId: field.id,
  reason: field.reason,
});

export type CashHandInPayload = z.infer<typeof cashHandInPayload>;

/** Cash that a person no longer answers for: it was counted in, or a manager wrote it off. */
export type CashHandIn = Voidable & {
  kind: 'counted' | 'writtenOff';
  holderId: string;
  amountCents: number;
  /** What the books said at the time: all that was held or, for a write-off, the shortage. */
  expectedCents: number;
  note: string;
};

export function mayCountCashOf(holderId: string, {id, role}: Pick<Member, 'id' | 'role'>): boolean {
  return role === 'manager' || (role === 'keeper' && id !== holderId);
}

/** Newest first. */
function handInsOf(books: Books, holderId: string): CashHandIn[] {
  return Object.values(books.cashHandIns)
    .filter(handIn => handIn.holderId === holderId && stands(handIn))
    .sort(newestFirst);
}

/** What a person held at an instant. */
function heldAt(books: Books, holderId: string, at: string): number {
  const later = handInsOf(books, holderId).filter(handIn => handIn.createdAt > at);
  return (
    bagOf(books, holderId).heldCents -
    sumOf(takingsAfter(books, holderId, at), move => move.cents) +
    sumOf(later, handIn => handIn.amountCents)
  );
}

/** Whatever a person holds, and didn't take after their last hand-in, was missing from it. */
function bagWith(books: Books, {id, heldCents, countedAt}: Omit<CashBag, 'shortCents'>): CashBag {
  if (!countedAt) return {id, heldCents, countedAt, shortCents: 0};
  const takenSince = sumOf(takingsAfter(books, id, countedAt), move => move.cents);
  return {id, heldCents, countedAt, shortCents: heldCents - takenSince};
}

export function countHandIn(payload: CashHandInPayload, books: Books, actor: Actor): Changes {
  const {id, holderId, amountCents, note = ''} = payload;
  mustBeNew(books, 'cashHandIns', id);
  mustFind(books, 'members', holderId);
  if (!mayCountCashOf(holderId, {id: actor.userId, role: actor.role}))
    throw new Refused('Someone else has to count your cash.', {code: 'ownCash'});

  const original = originalOf('cashHandIns', payload, books, actor);
  const document = newVoidable(id, actor, original);
  const at = document.createdAt;
  const expectedCents = heldAt(books, holderId, at);
  const handIn: CashHandIn = {
    ...document,
    kind: 'counted',
    holderId,
    amountCents,
    expectedCents,
    note,
  };
  const bag = bagOf(books, holderId);
  const countedAt = bag.countedAt && bag.countedAt > at ? bag.countedAt : at;
  return {
    cashHandIns: original ? [original, handIn] : [handIn],
    cashBags: [bagWith(books, {id: holderId, heldCents: bag.heldCents - amountCents, countedAt})],
  };
}

export function writeOffCash(
  {id, holderId, amountCents, reason}: z.infer<typeof cashWriteOffPayload>,
  books: Books,
  actor: Actor,
): Changes {
  mustBeNew(books, 'cashHandIns', id);
  mustFind(books, 'members', holderId);
  const bag = bagOf(books, holderId);
  const {heldCents, shortCents} = bag;
  if (amountCents < Math.min(0, shortCents) || amountCents > Math.max(0, shortCents))
    throw new Refused('That is more than the difference.', {code: 'writeOffTooLarge', shortCents});

  const writeOff: CashHandIn = {
    ...newVoidable(id, actor),
    kind: 'writtenOff',
    holderId,
    amountCents,
    expectedCents: shortCents,
    note: reason,
  };
  return {
    cashHandIns: [writeOff],
    cashBags: [{...bag, heldCents: heldCents - amountCents, shortCents: shortCents - amountCents}],
    notices: [noticeAbout('cashHandIns', writeOff, {kind: 'cashWrittenOff', amountCents}, actor)],
  };
}

export function voidHandIn(
  {cashHandInId, reason}: z.infer<typeof cashHandInVoidPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const handIn = mustFind(books, 'cashHandIns', cashHandInId);
  const {holderId, amountCents} = handIn;
  const latest = handInsOf(books, holderId).find(
    ({id, kind}) => kind === 'counted' && id !== cashHandInId,
  );
  const heldCents = bagOf(books, holderId).heldCents + amountCents;
  return {
    cashHandIns: [voided(handIn, reason, actor)],
    cashBags: [bagWith(books, {id: holderId, heldCents, countedAt: latest?.createdAt ?? null})],
  };
}
