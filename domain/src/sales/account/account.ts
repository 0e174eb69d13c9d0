import {sumOf} from '../../lists';
import type {Tally} from '../../tally';

/** A signed order that isn't fully paid, or another debit that is paid and ages like one. */
export type Invoice = {
  orderId: string;
  /** Where `orderId` is found, if it isn't an order's. */
  table?: 'adjustments' | 'refunds' | 'payments' | 'salesReturns';
  number: string | null;
  signedAt: string;
  dueCents: number;
};

/** The part of a payment or another credit that covers no invoice yet. */
export type Unapplied = {
  documentId: string;
  cents: number;
  at: string;
  /** The orders that it covers first, signed or not. */
  orderIds: string[];
  /** After "paid now", the order that is still to arrive. */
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
  lastEntryAt: string | null;
  /** Its past has changed, so the server goes through its documents again before it saves. */
  needsRecount: boolean;
};

/** The part of an account that says which money pays which order. */
export type OpenItems = Pick<CustomerAccount, 'invoices' | 'unapplied' | 'unsigned'>;

export function newAccount(customerId: string): CustomerAccount {
  return {
    id: customerId,
    invoices: [],
    unapplied: [],
    unsigned: [],
    packaging: {},
    caps: {},
    lastEntryAt: null,
    needsRecount: false,
  };
}

/** Signed orders, refunds and adjustments, less payments and the credit of returns. */
export function balanceOf({invoices, unapplied}: OpenItems): number {
  return sumOf(invoices, invoice => invoice.dueCents) - sumOf(unapplied, money => money.cents);
}

export function unsignedOf({unsigned}: OpenItems): number {
  return sumOf(unsigned, order => order.totalCents);
}

/** What the store has paid ahead, and no order of theirs will need. */
export function refundableOf(account: OpenItems): number {
  return Math.max(0, -balanceOf(account) - unsignedOf(account));
}
