import type {ByUnit} from './byUnit';

export const arrivalFigures = ['ordered', 'received', 'short', 'over', 'refused'] as const;

export type ArrivalFigure = (typeof arrivalFigures)[number] | 'filled';

/** Units, and the number of receipts. */
export type ArrivalTotals = Record<ArrivalFigure | 'arrivals', number> & {
  byUnit: ByUnit<ArrivalFigure>;
};

/** A row has the supplier's id. */
export type ArrivalsReport = {totals: ArrivalTotals; rows: (ArrivalTotals & {id: string})[]};
