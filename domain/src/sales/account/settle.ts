import {DAY_MS} from '../../days';
import {sumOf} from '../../lists';
import type {CustomerAccount, Invoice, OpenItems, Unapplied} from './account';

/** An invoice, or an order that isn't signed yet. */
export type UnpaidOrder = Pick<Invoice, 'orderId' | 'dueCents'> & Partial<Invoice>;

/** What a payment paid of one invoice. */
export type Cover = Omit<Invoice, 'dueCents'> & {cents: number};

/** A cover, with the payment or other credit that it came from. */
export type NewCover = {documentId: string; cover: Cover};

/** So much of this money goes to this order. */
type Share = {documentId: string; orderId: string; cents: number};

/** "Paid now" goes ahead of its order, and waits a day for that order to arrive. */
function waitsForItsOrder({forOrderId, at}: Unapplied, now: string): boolean {
  return forOrderId !== null && Date.parse(now) - Date.parse(at) < DAY_MS;
}

function ordersOf({invoices, unsigned}: OpenItems): UnpaidOrder[] {
  return [
    ...invoices,
    ...unsigned.map(({orderId, totalCents}) => ({orderId, dueCents: totalCents})),
  ];
}

/** Money goes to the orders that it names, then to the oldest invoices, then to unsigned orders. */
function shareOut(items: OpenItems, now: string): {shares: Share[]; unpaid: UnpaidOrder[]} {
  const orders = ordersOf(items).map(order => ({...order}));
  const funds = items.unapplied
    .filter(money => !waitsForItsOrder(money, now))
    .map(money => ({...money}));
  const shares: Share[] = [];

  function pay(money: Unapplied, due: UnpaidOrder[]): void {
    for (const order of due) {
      const cents = Math.min(money.cents, order.dueCents);
      if (cents === 0) continue;
      money.cents -= cents;
      order.dueCents -= cents;
      shares.push({documentId: money.documentId, orderId: order.orderId, cents});
    }
  }

  const namedBy = (money: Unapplied): UnpaidOrder[] =>
    orders.filter(order => money.orderIds.includes(order.orderId));
  for (const money of funds) pay(money, namedBy(money));
  for (const money of funds) pay(money, orders);
  return {shares, unpaid: orders.filter(order => order.dueCents > 0)};
}

function isInvoice(order: UnpaidOrder): order is Invoice {
  return order.signedAt !== undefined;
}

/** Pays the invoices their shares. An unsigned order's share stays unapplied until its sign-off. */
export function settle(items: OpenItems, now: string): OpenItems & {covers: NewCover[]} {
  const {shares, unpaid} = shareOut(items, now);
  const covers = items.invoices.flatMap(({dueCents: _dueCents, ...invoice}) =>
    shares
      .filter(share => share.orderId === invoice.orderId)
      .map(({documentId, cents}) => ({documentId, cover: {...invoice, cents}})),
  );
  const unapplied = items.unapplied.map(money => {
    const spent = covers.filter(({documentId}) => documentId === money.documentId);
    return {...money, cents: money.cents - sumOf(spent, ({cover}) => cover.cents)};
  });
  return {
    invoices: unpaid.filter(isInvoice),
    unapplied: unapplied.filter(money => money.cents > 0),
    unsigned: items.unsigned,
    covers,
  };
}

/**
 * What is left to pay of each order: the invoices, then the orders that aren't signed yet. Money
 * that will cover an order at sign-off counts already, so that nobody collects it twice.
 */
export function unpaidOrdersOf(account: CustomerAccount): UnpaidOrder[] {
  return account.lastEntryAt ? shareOut(account, account.lastEntryAt).unpaid : ordersOf(account);
}

export function dueOn(account: CustomerAccount, orderId: string): number {
  return unpaidOrdersOf(account).find(order => order.orderId === orderId)?.dueCents ?? 0;
}
