import type {Books, Changes} from '../books';
import {DAY_MS} from '../days';
import {sumOf} from '../lists';
import type {Tally} from '../tally';

/** A signed order that isn't fully paid. */
export type Invoice = {orderId: string; number: string | null; signedAt: string; dueCents: number};

/** What a payment paid of one invoice. */
export type Cover = Omit<Invoice, 'dueCents'> & {cents: number};

/** The part of a payment, or of a return's credit, that covers no invoice yet. */
export type Unapplied = {
  documentId: string;
  cents: number;
  at: string;
  /** The invoices that it covers first. */
  orderIds: string[];
  /** "Paid now": it waits for this order to be signed. */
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

/** "Paid now" goes ahead of its order, so it gives that order a day to arrive. */
function isHeld({forOrderId, at}: Unapplied, account: CustomerAccount, now: string): boolean {
  if (!forOrderId) return false;
  const isFresh = Date.parse(now) - Date.parse(at) < DAY_MS;
  return isFresh || account.unsigned.some(order => order.orderId === forOrderId);
}

/** The order was signed or cancelled, so nothing waits for it any more. */
export function withoutUnsigned(account: CustomerAccount, orderId: string): CustomerAccount {
  return {
    ...account,
    unsigned: account.unsigned.filter(order => order.orderId !== orderId),
    unapplied: account.unapplied.map(money =>
      money.forOrderId === orderId ? {...money, forOrderId: null, orderIds: [orderId]} : money,
    ),
  };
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

  function pay(money: Unapplied, chosen: Invoice[]): void {
    for (const invoice of chosen) {
      const {dueCents, ...order} = invoice;
      const cents = Math.min(money.cents, dueCents);
      if (cents === 0) continue;
      money.cents -= cents;
      invoice.dueCents -= cents;
      covers.set(money.documentId, [...(covers.get(money.documentId) ?? []), {...order, cents}]);
    }
  }

  for (const money of unapplied)
    pay(
      money,
      invoices.filter(({orderId}) => money.orderIds.includes(orderId)),
    );
  for (const money of unapplied.filter(each => !isHeld(each, account, now))) pay(money, invoices);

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
      return payment ? [{...payment, covers: [...payment.covers, ...added]}] : [];
    }),
  };
}
