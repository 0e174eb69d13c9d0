import type {DayValue} from './period';

/** Signed orders less the credit of returns, beside the same for the period before. */
export type NetSales = {netCents: number; beforeCents: number};

/** Today isn't over, so it is left out of a comparison, and so is the day that stands beside it. */
export function wholeDaysOf(sales: NetSales, today: NetSales | undefined): NetSales {
  return {
    netCents: sales.netCents - (today?.netCents ?? 0),
    beforeCents: sales.beforeCents - (today?.beforeCents ?? 0),
  };
}

export type SalesTotals = NetSales & {
  orders: number;
  returnedCents: number;
  days: DayValue[];
  /** Today's part of the two figures, if it has one. */
  today?: NetSales;
};

export const salesViews = ['day', 'product', 'customer'] as const;

export type SalesView = (typeof salesViews)[number];

export type SalesRow = NetSales & {
  /** The day, or the id of the product or the customer. */
  id: string;
  /** Units less credited returns for a product, and otherwise signed orders. */
  count: number;
};

export type SalesReport = {
  totals: SalesTotals;
  rows: SalesRow[];
  /** Today's part of the rows that have one. */
  rowsOfToday?: SalesRow[];
};

/** A signed order or, with negative `cents`, a return. */
export type SalesDocument = {
  kind: 'order' | 'salesReturn';
  id: string;
  number: string;
  customerId: string;
  at: string;
  cents: number;
};
