import type {FillRate} from '../purchasing/supplier';

export const arrivalFigures = ['ordered', 'received', 'short', 'over', 'refused'] as const;

/** Units, and the number of receipts. */
export type ArrivalTotals = FillRate & Record<(typeof arrivalFigures)[number] | 'arrivals', number>;

/** A row has the supplier's id. */
export type ArrivalsReport = {totals: ArrivalTotals; rows: (ArrivalTotals & {id: string})[]};
