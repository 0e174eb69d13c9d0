import type {StockMoveKind} from '../stock/moves';
import type {ByUnit} from './byUnit';
import type {DayValue} from './period';

export const vanMoveKinds = [
  'vanLoad',
  'order',
  'orderCancel',
  'orderRestored',
  'notTaken',
  'pickedTwice',
  'salesReturn',
  'salesReturnVoid',
  'vanUnload',
  'vanLoss',
  'stockCount',
] as const satisfies StockMoveKind[];

/** `qty` is negative when goods leave the van. */
export type VanMove = {
  kind: (typeof vanMoveKinds)[number];
  documentId: string;
  number: string;
  at: string;
  qty: number;
};

export const vanFigures = ['loaded', 'sold', 'returned', 'unloaded'] as const;

export type VanFigures = Record<(typeof vanFigures)[number], number>;

/** What a day's products add up to. */
export const vanSums = [...vanFigures, 'unitsOff', 'stayed', 'missing', 'productsOff'] as const;

export type VanSums = ByUnit<(typeof vanSums)[number]>;

export type VanDifference = {
  productId: string;
  /** Loaded − sold + returned − unloaded, which is also `stayed` + `missing`. */
  difference: number;
  /** Negative when the van used up goods from an earlier day. */
  stayed: number;
  /** Lost at an unload or a count. Negative when a count found more. */
  missing: number;
};

/**
 * In the order in which they are listed. A difference is not yet a fault while the van is `out`
 * today, or `unloading` with an unload that waits for approval.
 */
export const vanStandings = ['flagged', 'unloading', 'out', 'balanced'] as const;

export type VanStanding = (typeof vanStandings)[number];

/** One van on one day. No product's surplus covers another's shortage in these sums. */
export type VanDay = VanFigures & {
  vanId: string;
  day: string;
  standing: VanStanding;
  productsOff: number;
  unitsOff: number;
  stayed: number;
  missing: number;
  /** Packaging and caps that an unload found missing. */
  emptiesMissing: number;
  byUnit: VanSums;
  /** The few products that are furthest off, those with missing goods first. */
  worst: VanDifference[];
};

/** Of the flagged days alone, apart from `vanDays` and `open`. */
export type VanTotals = {
  vanDays: number;
  /** Days that are still out or unloading. */
  open: number;
  flaggedVans: number;
  unitsOff: number;
  stayed: number;
  missing: number;
  emptiesMissing: number;
  byUnit: VanSums;
  first: VanDay | null;
  /** What went missing on each day. */
  days: DayValue[];
};

export type VansReport = {totals: VanTotals; rows: VanDay[]};

export type VanLine = VanFigures & VanDifference & {isOff: boolean; moves: VanMove[]};

export type VanDayReport = {totals: VanDay | null; rows: VanLine[]};
