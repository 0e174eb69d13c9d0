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

/** What is owed at the end of a period, and what came in and went back during it. */
export type OwedPackaging = {
  typeId: string;
  owed: number;
  depositCents: number;
  cameIn: number;
  wentBack: number;
};

type OwedTotals = {depositCents: number; types: OwedPackaging[]};

/** A row has the supplier's id. */
export type PackagingOwedReport = {totals: OwedTotals; rows: (OwedTotals & {id: string})[]};
