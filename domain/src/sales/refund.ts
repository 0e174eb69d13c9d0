import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {bagsAfter, cashOfRefund, undone} from '../cash/bag';
import type {Actor} from '../documents';
import * as field from '../fields';
import {noticeAbout} from '../notices/notice';
import {Refused} from '../refusal';
import {handedOverMark} from '../stock/handedOver';
import {newVoidable, originalOf, voided, type Voidable} from '../voiding';
import {oppositeOf, postToAccount, refundableOf, refundEntry} from './account';
import {paymentMethods} from './payment';

export const refundPayload = z.object({
  id: field.id,
  customerId: field.id,
  amountCents: field.positiveCents,
  method: z.enum(paymentMethods, 'required'),
  reason: field.reason,
  /** The phone checked the amount and the money has left, so a changed balance refuses nothing. */
  handedOver: handedOverMark,
  replacesId: field.id.optional(),
});

export const refundVoidPayload = z.object({id: field.id, refundId: field.id, reason: field.reason});

export type RefundPayload = z.infer<typeof refundPayload>;

/** Money that a store had paid ahead, and got back. */
export type Refund = Voidable &
  Omit<RefundPayload, 'handedOver' | 'replacesId'> & {handledBy: string};

export function giveRefund(payload: RefundPayload, books: Books, actor: Actor): Changes {
  const {id, customerId, amountCents, method, reason, handedOver} = payload;
  mustBeNew(books, 'refunds', id);
  const original = originalOf('refunds', payload, books, actor);
  const refundableCents = refundableOf(mustFind(books, 'customerAccounts', customerId));
  if (amountCents > refundableCents && !handedOver) {
    throw new Refused('The store has not paid that much ahead.', {
      code: 'refundTooLarge',
      refundableCents,
    });
  }

  const refund: Refund = {
    ...newVoidable(id, actor, original),
    customerId,
    amountCents,
    method,
    reason,
    handledBy: original?.handledBy ?? actor.userId,
  };
  return {
    refunds: original ? [original, refund] : [refund],
    // The recount gives the debit its number, which the refund doesn't have yet.
    ...postToAccount(books, customerId, {entry: refundEntry(refund), needsRecount: true}),
    cashBags: bagsAfter(books, cashOfRefund(refund)),
    notices: [noticeAbout('refunds', refund, {kind: 'refund', amountCents}, actor)],
  };
}

export function voidRefund(
  {refundId, reason}: z.infer<typeof refundVoidPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const refund = mustFind(books, 'refunds', refundId);
  const entry = oppositeOf(refundEntry(refund));
  return {
    refunds: [voided(refund, reason, actor)],
    ...postToAccount(books, refund.customerId, {entry, needsRecount: true}),
    cashBags: bagsAfter(books, undone(cashOfRefund(refund))),
  };
}
