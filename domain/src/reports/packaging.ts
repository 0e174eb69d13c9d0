import type {DayValue} from './period';

/** What is held at the end of a period, and what went out and came back during it. */
export type PackagingBalance = {
  typeId: string;
  held: number;
  depositCents: number;
  wentOut: number;
  cameBack: number;
};

export type PackagingTotals = {depositCents: number; types: PackagingBalance[]};

/** A row has the customer's id. `days` has the pieces that went out less those that came back. */
export type PackagingReport = {
  totals: PackagingTotals & {days: DayValue[]};
  rows: (PackagingTotals & {id: string})[];
};
