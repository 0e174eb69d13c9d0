import type {DayValue} from './period';

/** Signed orders less the credit of returns, beside the same for the period before. */
export type NetSales = {netCents: number; beforeCents: number};

export type SalesTotals = NetSales & {orders: number; returnedCents: number; days: DayValue[]};

export const salesViews = ['day', 'product', 'customer'] as const;

export type SalesView = (typeof salesViews)[number];

export type SalesRow = NetSales & {
  /** The day, or the id of the product or the customer. */
  id: string;
  /** Units less credited returns for a product, and otherwise signed orders. */
  count: number;
};

export type SalesReport = {totals: SalesTotals; rows: SalesRow[]};

/** A signed order or, with negative `cents`, a return. */
export type SalesDocument = {
  kind: 'order' | 'salesReturn';
  id: string;
  number: string;
  customerId: string;
  at: string;
  cents: number;
};
