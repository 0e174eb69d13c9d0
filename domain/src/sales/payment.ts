import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {bagsAfter, cashOfPayment, undone} from '../cash/bag';
import {type Actor} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';
import {sumOf} from '../lists';
import {Refused} from '../refusal';
import {newVoidable, originalOf, voided, type Voidable} from '../voiding';
import {oppositeOf, paymentEntry, postEntry, postToAccount, type Cover} from './account';
import {iouAfterPaying, wasGranted} from './iou';

export const paymentMethods = ['cash', 'transfer'] as const;

export const paymentPayload = z.object({
  id: field.id,
  customerId: field.id,
  amountCents: field.positiveCents,
  method: z.enum(paymentMethods, 'required'),
  /** The orders that it covers first, signed or not. */
  orderIds: z.array(field.id).max(limits.lines),
  /** "Paid now": the order that follows this payment, or isn't signed yet. */
  forOrderId: field.id.nullable().optional(),
  iouId: field.id.nullable().optional(),
  /** "Enter it again": the void payment whose time and cash holder it keeps. */
  replacesId: field.id.optional(),
});

export const paymentVoidPayload = z.object({
  id: field.id,
  paymentId: field.id,
  reason: field.reason,
});

export type PaymentMethod = (typeof paymentMethods)[number];
export type PaymentPayload = z.infer<typeof paymentPayload>;

export type Payment = Voidable &
  Required<Omit<PaymentPayload, 'replacesId'>> & {
    covers: Cover[];
    /** Who took the money. */
    handledBy: string;
    /** It dates from when cash was handed in on paper, so it is in nobody's bag. */
    isOnPaper: boolean;
  };

/** The part of a payment that covers no invoice yet. */
export function leftOverOf({amountCents, covers}: Payment): number {
  return amountCents - sumOf(covers, cover => cover.cents);
}

/** The money has changed hands, so an invoice or an IOU that was paid meanwhile refuses nothing. */
export function takePayment(payload: PaymentPayload, books: Books, actor: Actor): Changes {
  const {id, customerId, amountCents, method, orderIds, forOrderId = null} = payload;
  mustBeNew(books, 'payments', id);
  const account = mustFind(books, 'customerAccounts', customerId);
  const original = originalOf('payments', payload, books, actor);
  const named = books.ious[payload.iouId ?? ''];
  const iou = named?.customerId === customerId && wasGranted(named) ? named : null;

  const payment: Payment = {
    ...newVoidable(id, actor, original),
    customerId,
    amountCents,
    method,
    orderIds,
    forOrderId,
    iouId: iou?.id ?? null,
    covers: [],
    handledBy: original?.handledBy ?? actor.userId,
    isOnPaper: original?.isOnPaper ?? false,
  };
  const entry = paymentEntry(payment, books.orders[forOrderId ?? '']);
  const covers = postEntry(account, entry).covers.flatMap(each =>
    each.documentId === id ? each.cover : [],
  );
  const {customerAccounts, payments} = postToAccount(books, customerId, {entry});
  return {
    customerAccounts,
    payments: [...payments, ...(original ? [original] : []), {...payment, covers}],
    ious: iou ? [iouAfterPaying(iou, amountCents, actor.at)] : [],
    cashBags: bagsAfter(books, cashOfPayment(payment)),
  };
}

export function voidPayment(
  {paymentId, reason}: z.infer<typeof paymentVoidPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const payment = mustFind(books, 'payments', paymentId);
  if (payment.voidedAt) throw new Refused('The payment is void.', {code: 'paymentVoided'});
  const iou = books.ious[payment.iouId ?? ''];
  const entry = oppositeOf(paymentEntry(payment, undefined));
  return {
    ...postToAccount(books, payment.customerId, {entry, needsRecount: true}),
    payments: [voided(payment, reason, actor)],
    ious: iou ? [iouAfterPaying(iou, -payment.amountCents, actor.at)] : [],
    cashBags: bagsAfter(books, undone(cashOfPayment(payment))),
  };
}
