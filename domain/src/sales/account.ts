import type {Books, Changes} from '../books';
import {DAY_MS} from '../days';
import {groupBy, sumOf} from '../lists';
import type {Tally} from '../tally';

/** A signed order that isn't fully paid. */
export type Invoice = {orderId: string; number: string | null; signedAt: string; dueCents: number};

/** An invoice, or an order that isn't signed yet. */
export type UnpaidOrder = Pick<Invoice, 'orderId' | 'dueCents'> & Partial<Invoice>;

/** What a payment paid of one invoice. */
export type Cover = Omit<Invoice, 'dueCents'> & {cents: number};

/** The part of a payment, or of a return's credit, that covers no invoice yet. */
export type Unapplied = {
  documentId: string;
  cents: number;
  at: string;
  /** The orders that it covers first, signed or not. */
  orderIds: string[];
  /** The first of them that isn't signed. After "paid now", it may not have arrived yet. */
  forOrderId: string | null;
};

/** A customer's money and packaging. It has the customer's id. */
export type CustomerAccount = {
  id: string;
  /** Oldest first. */
  invoices: Invoice[];
  unapplied: Unapplied[];
  unsigned: {orderId: string; totalCents: number}[];
  /** Pieces that the customer holds, by packaging type. Below 0, they are in credit. */
  packaging: Tally;
  /** Caps handed in, by cap type. */
  caps: Tally;
};

export function newAccount(customerId: string): CustomerAccount {
  return {id: customerId, invoices: [], unapplied: [], unsigned: [], packaging: {}, caps: {}};
}

/** Signed orders, less payments and the credit of returns. */
export function balanceOf({invoices, unapplied}: CustomerAccount): number {
  return sumOf(invoices, invoice => invoice.dueCents) - sumOf(unapplied, money => money.cents);
}

export function unsignedOf(account: CustomerAccount): number {
  return sumOf(account.unsigned, order => order.totalCents);
}

/**
 * What is left to pay of each order: the invoices, then the orders that aren't signed yet. Money
 * that will cover an order at sign-off counts already, so that nobody collects it twice.
 */
export function unpaidOrdersOf(account: CustomerAccount): UnpaidOrder[] {
  const unsigned = account.unsigned.map(({orderId, totalCents}) => ({
    orderId,
    dueCents: totalCents,
  }));
  const unapplied = account.unapplied
    .filter(money => !isAheadOfItsOrder(money, account))
    .map(money => ({...money}));

  function pay(money: Unapplied, orders: UnpaidOrder[]): void {
    for (const order of orders) {
      const cents = Math.min(money.cents, order.dueCents);
      money.cents -= cents;
      order.dueCents -= cents;
    }
  }

  for (const money of unapplied) pay(money, chosenBy(money, unsigned));
  for (const money of unapplied) pay(money, unsigned);
  return [...account.invoices, ...unsigned.filter(order => order.dueCents > 0)];
}

export function dueOn(account: CustomerAccount, orderId: string): number {
  return unpaidOrdersOf(account).find(order => order.orderId === orderId)?.dueCents ?? 0;
}

function chosenBy<Order extends {orderId: string}>(money: Unapplied, orders: Order[]): Order[] {
  return orders.filter(order => money.orderIds.includes(order.orderId));
}

function isAheadOfItsOrder({forOrderId}: Unapplied, {unsigned}: CustomerAccount): boolean {
  return !!forOrderId && !unsigned.some(order => order.orderId === forOrderId);
}

/**
 * How much of this money waits for chosen orders to be signed. "Paid now" goes ahead of its
 * order, so all of it waits a day for that order to arrive.
 */
function heldOf(money: Unapplied, account: CustomerAccount, now: string): number {
  const isRecent = Date.parse(now) - Date.parse(money.at) < DAY_MS;
  if (isRecent && isAheadOfItsOrder(money, account)) return money.cents;
  return sumOf(chosenBy(money, account.unsigned), order => order.totalCents);
}

export function withUnsigned(
  account: CustomerAccount,
  orderId: string,
  totalCents: number,
): CustomerAccount {
  return {...account, unsigned: [...account.unsigned, {orderId, totalCents}]};
}

/** The order was signed or cancelled, so nothing waits for it any more. */
export function withoutUnsigned(account: CustomerAccount, orderId: string): CustomerAccount {
  return {
    ...account,
    unsigned: account.unsigned.filter(order => order.orderId !== orderId),
    unapplied: account.unapplied.map(money =>
      money.forOrderId === orderId ? {...money, forOrderId: null} : money,
    ),
  };
}

function onePerInvoice(covers: Cover[]): Cover[] {
  return [...groupBy(covers, cover => cover.orderId).values()].map(parts => ({
    ...parts[0],
    cents: sumOf(parts, part => part.cents),
  }));
}

/**
 * Puts unapplied money to invoices: the chosen ones first, then the oldest. Returns the account,
 * and the payments that now cover more.
 */
export function settle(
  account: CustomerAccount,
  payments: Books['payments'],
  now: string,
): Required<Pick<Changes, 'customerAccounts' | 'payments'>> {
  const invoices = account.invoices
    .map(invoice => ({...invoice}))
    .sort((a, b) => a.signedAt.localeCompare(b.signedAt));
  const unapplied = account.unapplied.map(money => ({...money}));
  const covers = new Map<string, Cover[]>();

  function pay(money: Unapplied, due: Invoice[], heldCents: number): void {
    for (const invoice of due) {
      const {dueCents, ...order} = invoice;
      const cents = Math.min(money.cents - heldCents, dueCents);
      if (cents <= 0) continue;
      money.cents -= cents;
      invoice.dueCents -= cents;
      covers.set(money.documentId, [...(covers.get(money.documentId) ?? []), {...order, cents}]);
    }
  }

  for (const money of unapplied) pay(money, chosenBy(money, invoices), 0);
  for (const money of unapplied) pay(money, invoices, heldOf(money, account, now));

  return {
    customerAccounts: [
      {
        ...account,
        invoices: invoices.filter(invoice => invoice.dueCents > 0),
        unapplied: unapplied.filter(money => money.cents > 0),
      },
    ],
    payments: [...covers].flatMap(([id, added]) => {
      const payment = payments[id];
      return payment ? [{...payment, covers: onePerInvoice([...payment.covers, ...added])}] : [];
    }),
  };
}
