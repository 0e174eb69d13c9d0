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

/** A row has the id of the person who took the money. */
export type CollectionsReport = {
  totals: Collected & {days: DayValue[]};
  rows: (Collected & {id: string})[];
};

export type CollectedPayment = Omit<SalesDocument, 'kind'> & {kind: Payment['method']};
