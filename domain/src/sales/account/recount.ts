import {dayOf} from '../../days';
import type {ReturnLine} from '../../returnLines';
import {stands} from '../../voiding';
import type {Adjustment} from '../adjustment';
import type {Order} from '../order';
import type {Payment} from '../payment';
import type {Refund} from '../refund';
import {boughtAfter, creditReturn, uncreditedOf, type Bought} from '../returnCredit';
import type {SalesReturn} from '../salesReturn';
import {newAccount, type CustomerAccount, type OpenItems} from './account';
import {
  adjustmentEntry,
  orderEntries,
  orderEntry,
  paymentEntry,
  refundEntry,
  returnEntry,
  type Entry,
} from './entries';
import {postEntry} from './post';
import type {Cover} from './settle';

/** Every document of one store that is about money. */
export type StoreDocuments = {
  orders: Order[];
  payments: Payment[];
  salesReturns: SalesReturn[];
  refunds: Refund[];
  adjustments: Adjustment[];
};

const kindsInOrder: Entry['kind'][] = ['unsigned', 'cancelled', 'debit', 'credit'];

function oldestFirst(a: Entry, b: Entry): number {
  return (
    Date.parse(a.at) - Date.parse(b.at) ||
    kindsInOrder.indexOf(a.kind) - kindsInOrder.indexOf(b.kind) ||
    (a.number ?? '').localeCompare(b.number ?? '')
  );
}

/** What happened to a store's money, oldest first. A void document never happened. */
export function entriesOf(documents: StoreDocuments): Entry[] {
  const {orders, payments, salesReturns, refunds, adjustments} = documents;
  const ordersById = new Map(orders.map(order => [order.id, order]));
  return [
    ...orders.flatMap(orderEntries),
    ...payments
      .filter(stands)
      .map(each => paymentEntry(each, ordersById.get(each.forOrderId ?? ''))),
    ...salesReturns.filter(stands).map(returnEntry),
    ...refunds.filter(stands).map(refundEntry),
    ...adjustments.map(adjustmentEntry),
  ].sort(oldestFirst);
}

type MoneyRecount = {
  money: OpenItems & Pick<CustomerAccount, 'lastEntryAt'>;
  /** By the id of the payment or other credit. */
  covers: Map<string, Cover[]>;
  /** How each day with an entry ended. */
  days: Map<string, OpenItems>;
};

/** A store's money as if every document had arrived the moment that it was made. */
export function recountMoney(documents: StoreDocuments, timeZone: string): MoneyRecount {
  let account = newAccount('');
  const covers = new Map<string, Cover[]>();
  const days = new Map<string, OpenItems>();
  for (const entry of entriesOf(documents)) {
    const posted = postEntry(account, entry);
    account = posted.account;
    days.set(dayOf(entry.at, timeZone), account);
    for (const {documentId, cover} of posted.covers)
      covers.set(documentId, [...(covers.get(documentId) ?? []), cover]);
  }
  const {invoices, unapplied, unsigned, lastEntryAt} = account;
  return {money: {invoices, unapplied, unsigned, lastEntryAt}, covers, days};
}

/**
 * Goes through sign-offs and returns as they happened. Returns from `since` on are credited anew,
 * and earlier ones keep the credit that they have.
 */
export function recountGoods(
  {orders, salesReturns}: StoreDocuments,
  since: string | undefined,
): {bought: Bought; recredited: SalesReturn[]} {
  const events = [
    ...orders.flatMap(order =>
      order.signedAt ? {...orderEntry(order, order.signedAt), order} : [],
    ),
    ...salesReturns.filter(stands).map(taken => ({...returnEntry(taken), taken})),
  ].sort(oldestFirst);

  const bought: Bought = {};
  const recredited: SalesReturn[] = [];
  // Release 1.0 also credited units that were signed for after their return.
  let credited: ReturnLine[] = [];
  for (const event of events) {
    if ('order' in event) {
      Object.assign(bought, boughtAfter(event.order.lines, bought));
    } else if (since && event.at >= since) {
      const {left, ...credit} = creditReturn(event.taken.lines, bought);
      recredited.push({...event.taken, ...credit});
      Object.assign(bought, left);
    } else {
      credited.push(...event.taken.lines.map(line => ({...line, qty: line.qtyCredited})));
    }
    const {lines, left} = creditReturn(credited, bought);
    Object.assign(bought, left);
    credited = lines.map(line => ({...line, qty: uncreditedOf(line)})).filter(line => line.qty > 0);
  }
  return {bought, recredited};
}
