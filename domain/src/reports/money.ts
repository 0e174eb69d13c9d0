import {dayOf, daysBetween} from '../days';
import {sumOf} from '../lists';
import {balanceOf, type OpenItems} from '../sales/account';
import type {Payment} from '../sales/payment';
import type {DayValue} from './period';
import type {SalesDocument} from './sales';

/** Days since an order was signed. */
export const debtAges = ['upTo7', 'upTo30', 'upTo60', 'over60'] as const;

export type DebtAge = (typeof debtAges)[number];

/** Cents by age. The ages less `creditCents`, which covers no order yet, make the balance. */
export type Debt = Record<DebtAge, number> & {creditCents: number; balanceCents: number};

export type CustomerDebt = Debt & {id: string};

export type ReceivablesReport = {totals: Debt; rows: CustomerDebt[]};

function ageOf(days: number): DebtAge {
  if (days <= 7) return 'upTo7';
  if (days <= 30) return 'upTo30';
  return days <= 60 ? 'upTo60' : 'over60';
}

/** What a store owes, by its age on a day. */
export function debtOf(items: OpenItems, day: string, timeZone: string): Debt {
  const ages = {upTo7: 0, upTo30: 0, upTo60: 0, over60: 0};
  for (const {signedAt, dueCents} of items.invoices)
    ages[ageOf(daysBetween(dayOf(signedAt, timeZone), day))] += dueCents;
  const creditCents = sumOf(items.unapplied, money => money.cents);
  return {...ages, creditCents, balanceCents: balanceOf(items)};
}

export function over30Of(debt: Debt): number {
  return debt.upTo60 + debt.over60;
}

export type OverdueIou = {
  id: string;
  number: string;
  customerId: string;
  dueDate: string;
  unpaidCents: number;
};

export type OverdueIousReport = {totals: {unpaidCents: number; ious: number}; rows: OverdueIou[]};

export type Collected = Record<'cashCents' | 'transferCents' | 'totalCents' | 'payments', number>;

/** Cash that left a person's bag during a period, and what was still in it at the end. */
export type CashAccounted = Record<
  'refundedCents' | 'handedInCents' | 'writtenOffCents' | 'heldCents',
  number
>;

/** A row has the id of the person who took the money. */
export type CollectionsReport = {
  totals: Collected & CashAccounted & {days: DayValue[]};
  rows: (Collected & CashAccounted & {id: string})[];
};

export type CollectedPayment = Omit<SalesDocument, 'kind'> & {kind: Payment['method']};
