import type {Document} from '../../documents';
import type {Adjustment} from '../adjustment';
import type {Order} from '../order';
import type {Payment} from '../payment';
import type {Refund} from '../refund';
import type {SalesReturn} from '../salesReturn';
import type {Invoice, Unapplied} from './account';

/** What one document does to a store's money, at one moment. */
export type Entry = Partial<Pick<Unapplied, 'orderIds' | 'forOrderId'>> & {
  /** Only a debit and a credit change the balance. */
  kind: 'unsigned' | 'cancelled' | 'debit' | 'credit';
  documentId: string;
  table?: Invoice['table'];
  number: string | null;
  at: string;
  cents: number;
};

function about({id, number, createdAt}: Document): Pick<Entry, 'documentId' | 'number' | 'at'> {
  return {documentId: id, number, at: createdAt};
}

/** Where an order stands since `at`. */
export function orderEntry(order: Order, at: string): Entry {
  const ending = order.signedAt ? 'debit' : 'cancelled';
  return {
    ...about(order),
    kind: order.finishedAt ? ending : 'unsigned',
    at: order.signedAt ?? order.finishedAt ?? at,
    cents: order.totalCents,
  };
}

/** An order's whole life: each total that it waited with, and how it ended. */
export function orderEntries(order: Order): Entry[] {
  const {createdAt, replacedTotals = [], totalCents} = order;
  const endedAt = order.signedAt ?? order.finishedAt;
  const waiting = [createdAt, ...replacedTotals.map(total => total.until)].map(
    (since, index): Entry => {
      // The times come from several clocks, and must not put an order's steps out of their order.
      const at = since < createdAt ? createdAt : since;
      return {
        ...about(order),
        kind: 'unsigned',
        at: endedAt && endedAt < at ? endedAt : at,
        cents: replacedTotals[index]?.value ?? totalCents,
      };
    },
  );
  return endedAt ? [...waiting, orderEntry(order, endedAt)] : waiting;
}

/** `paidOrder` is the order of "paid now", if it has arrived. */
export function paymentEntry(payment: Payment, paidOrder: Order | undefined): Entry {
  const {amountCents, orderIds, forOrderId, createdAt} = payment;
  const hadEnded = !!paidOrder?.finishedAt && paidOrder.finishedAt <= createdAt;
  return {
    ...about(payment),
    kind: 'credit',
    table: 'payments',
    cents: amountCents,
    orderIds: forOrderId ? [forOrderId, ...orderIds] : orderIds,
    forOrderId: hadEnded ? null : forOrderId,
  };
}

export function returnEntry(salesReturn: SalesReturn): Entry {
  return {
    ...about(salesReturn),
    kind: 'credit',
    table: 'salesReturns',
    cents: salesReturn.creditCents,
  };
}

export function refundEntry(refund: Refund): Entry {
  return {...about(refund), kind: 'debit', table: 'refunds', cents: refund.amountCents};
}

export function adjustmentEntry(adjustment: Adjustment): Entry {
  return {
    ...about(adjustment),
    kind: adjustment.amountCents > 0 ? 'debit' : 'credit',
    table: 'adjustments',
    at: adjustment.bookedAt,
    cents: Math.abs(adjustment.amountCents),
  };
}

/** Takes a voided document out of the balance, until a recount leaves it out altogether. */
export function oppositeOf({kind, documentId, table, number, at, cents}: Entry): Entry {
  const opposite = kind === 'credit' ? 'debit' : 'credit';
  return {kind: opposite, documentId, table, number, at, cents, orderIds: [documentId]};
}
