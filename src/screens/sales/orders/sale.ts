import {
  BooksEditor,
  checkCredit,
  claimsOf,
  commands,
  mustHaveStock,
  Refused,
  stockOf,
  totalsOf,
  type Actor,
  type Books,
  type OrderPayload,
  type OrderTotals,
  type PaymentPayload,
  type Warehouse,
} from '@draybook/domain';
import type {Problem} from '../../../services/problems';
import {pricedLines, type OrderDraft} from './orderDraft';

/** What submitting a draft would send, and what stands in its way. */
export type Sale = OrderTotals & {
  order: OrderPayload;
  /** "Paid now", while it still has to be queued. */
  payment: PaymentPayload | null;
  overCents: number;
  hasBadLines: boolean;
};

type Circumstances = {
  from: Warehouse;
  /** An earlier try has already queued the draft's payment. */
  isPaid: boolean;
};

export function saleOf(draft: OrderDraft, books: Books, {from, isPaid}: Circumstances): Sale {
  const {id, customerId, paidNow, paymentId} = draft;
  const lines = pricedLines(draft.lines, books);
  const totals = totalsOf(lines);
  const payment =
    paidNow && !isPaid && totals.totalCents > 0
      ? {
          id: paymentId,
          customerId,
          amountCents: totals.totalCents,
          method: paidNow,
          orderIds: [],
          forOrderId: id,
        }
      : null;
  return {
    ...totals,
    payment,
    order: {
      id,
      customerId,
      warehouseId: from.id,
      mode: from.type === 'van' ? 'van' : 'normal',
      lines,
      paymentId: payment || isPaid ? paymentId : undefined,
    },
    overCents: checkCredit(books, customerId, payment ? 0 : totals.totalCents).overCents,
    hasBadLines: lines.some(
      ({productId, qty}) =>
        books.products[productId]?.archived || qty > stockOf(books.stock, from.id, productId),
    ),
  };
}

/** Why this phone would refuse the order once the payment is queued. */
export function problemAfterPaying(
  order: OrderPayload,
  payment: PaymentPayload,
  books: Books,
  actor: Actor,
): Problem | null {
  if (!commands.order.schema.safeParse(order).success) return {code: 'invalid'};
  const paid = new BooksEditor(books);
  try {
    paid.applyChanges(commands.payment.rule(payment, books, actor));
    mustHaveStock(claimsOf(commands.order.rule(order, paid.books, actor)), books.stock);
    return null;
  } catch (error) {
    if (error instanceof Refused) return error.refusal;
    throw error;
  }
}
