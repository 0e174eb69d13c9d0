import {
  beforeHandOver,
  BooksEditor,
  checkCredit,
  commands,
  dueOnNewOrder,
  forSaleOf,
  mustFind,
  totalsOf,
  tryCommand,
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
  /** The total, less what the store has paid ahead or been credited. */
  dueCents: number;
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
  const lines = pricedLines(draft, books);
  const totals = totalsOf(lines);
  const account = mustFind(books, 'customerAccounts', customerId);
  const dueCents = dueOnNewOrder(account, id, totals.totalCents, new Date().toISOString());
  const payment =
    paidNow && !isPaid && dueCents > 0
      ? {
          id: paymentId,
          customerId,
          amountCents: dueCents,
          method: paidNow,
          orderIds: [],
          forOrderId: id,
        }
      : null;
  const onCreditCents = totals.totalCents - (payment?.amountCents ?? 0);
  return {
    ...totals,
    dueCents,
    payment,
    order: {
      id,
      customerId,
      warehouseId: from.id,
      mode: from.type === 'van' ? 'van' : 'normal',
      lines,
      deliverOn: draft.deliverOn,
      paymentId: payment || isPaid ? paymentId : undefined,
      ...(from.type === 'van' && {handedOver: true}),
    },
    overCents: checkCredit(books, customerId, onCreditCents).overCents,
    hasBadLines: lines.some(
      ({productId, qty}) =>
        books.products[productId]?.archived || qty > forSaleOf(books.stock, from.id, productId),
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
  paid.applyChanges(tryCommand({entity: 'payment', payload: payment, actor}, books).changes);
  return tryCommand({entity: 'order', payload: beforeHandOver(order), actor}, paid.books).refusal;
}
