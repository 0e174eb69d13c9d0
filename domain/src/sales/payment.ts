import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor, type Document} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';
import {groupBy, sumOf} from '../lists';
import {Refused} from '../refusal';
import {settle, type Cover, type Invoice, type Unapplied} from './account';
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
});

export const paymentVoidPayload = z.object({
  id: field.id,
  paymentId: field.id,
  reason: field.reason,
});

export type PaymentMethod = (typeof paymentMethods)[number];
export type PaymentPayload = z.infer<typeof paymentPayload>;

export type Payment = Document &
  Required<PaymentPayload> & {
    covers: Cover[];
    voidedAt: string | null;
    voidedBy: string | null;
    voidReason: string | null;
  };

/** The money has changed hands, so an invoice or an IOU that was paid meanwhile refuses nothing. */
export function takePayment(payload: PaymentPayload, books: Books, actor: Actor): Changes {
  const {id, customerId, amountCents, orderIds, forOrderId = null} = payload;
  mustBeNew(books, 'payments', id);
  const account = mustFind(books, 'customerAccounts', customerId);
  const named = books.ious[payload.iouId ?? ''];
  const iou = named?.customerId === customerId && wasGranted(named) ? named : null;

  const payment: Payment = {
    ...newDocument(id, actor),
    ...payload,
    forOrderId,
    iouId: iou?.id ?? null,
    covers: [],
    voidedAt: null,
    voidedBy: null,
    voidReason: null,
    finishedAt: actor.at,
  };
  const awaitedId =
    forOrderId ?? account.unsigned.find(order => orderIds.includes(order.orderId))?.orderId;
  const money: Unapplied = {
    documentId: id,
    cents: amountCents,
    at: actor.at,
    orderIds: forOrderId ? [forOrderId, ...orderIds] : orderIds,
    forOrderId: awaitedId && !books.orders[awaitedId]?.finishedAt ? awaitedId : null,
  };
  const earlier = account.unapplied.map(({documentId}) => [documentId, books.payments[documentId]]);
  const {customerAccounts, payments} = settle(
    {...account, unapplied: [...account.unapplied, money]},
    {...Object.fromEntries(earlier), [id]: payment},
    actor.at,
  );
  return {
    customerAccounts,
    payments: payments.some(each => each.id === id) ? payments : [...payments, payment],
    ious: iou ? [iouAfterPaying(iou, amountCents, actor.at)] : [],
  };
}

function dueAgain(invoices: Invoice[], covers: Cover[]): Invoice[] {
  const all = [...invoices, ...covers.map(({cents, ...order}) => ({...order, dueCents: cents}))];
  return [...groupBy(all, invoice => invoice.orderId).values()].map(parts => ({
    ...parts[0],
    dueCents: sumOf(parts, part => part.dueCents),
  }));
}

export function voidPayment(
  {paymentId, reason}: z.infer<typeof paymentVoidPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const payment = mustFind(books, 'payments', paymentId);
  if (payment.voidedAt) throw new Refused('The payment is void.', {code: 'paymentVoided'});
  const account = mustFind(books, 'customerAccounts', payment.customerId);
  const iou = books.ious[payment.iouId ?? ''];

  const invoices = dueAgain(account.invoices, payment.covers);
  const unapplied = account.unapplied.filter(money => money.documentId !== paymentId);
  const {customerAccounts, payments} = settle(
    {...account, invoices, unapplied},
    books.payments,
    actor.at,
  );
  const voided = {
    voidedAt: actor.at,
    voidedBy: actor.userId,
    voidReason: reason,
    finishedAt: actor.at,
  };
  return {
    customerAccounts,
    payments: [...payments, {...payment, ...voided}],
    ious: iou ? [iouAfterPaying(iou, -payment.amountCents, actor.at)] : [],
  };
}
