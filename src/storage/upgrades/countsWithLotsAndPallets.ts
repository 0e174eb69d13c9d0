import type {Step, Stored} from './Step';
import {mapValues} from './withFields';

type Lot = {lot: string; bestBefore: string | null};
type Line = {qty: number; qtyRefused: number; lots: Lot[]};
type Count = {
  pages: Record<string, Line>[];
  scans: {productId: string; qty: number; addedLot: Lot | null}[];
  strays: Stored[];
};

function lineOf(line: Line): Stored {
  return {
    ...line,
    qty: line.qty + line.qtyRefused,
    lots: line.lots.map(lot => ({...lot, qty: null, qtyRefused: 0})),
    pallets: [],
  };
}

/**
 * Format 1 kept refused goods apart from the counted figure, and its lots had no quantity. It
 * didn't keep which shortage an order was to be closed with, so Review asks for that again.
 */
export const countsWithLotsAndPallets: Step = {
  draft(draft, key) {
    if (!('scans' in draft)) return draft;
    const {pages, scans, strays} = draft as Count;
    const {closeShort: _closeShort, ...kept} = draft;
    return {
      ...kept,
      pages: pages.map(page => mapValues(page, lineOf)),
      scans: scans.map(({addedLot, ...scan}, index) => ({
        ...scan,
        ...(addedLot ?? {lot: '', bestBefore: null}),
        id: `scan ${index}`,
        sscc: null,
      })),
      strays: strays.map((stray, index) => ({...stray, id: `stray ${index}`, sscc: null})),
      ...(key.startsWith('arrival/') && {
        confirmedShort: [],
        turnedAway: [],
        confirmedRepeatOf: null,
      }),
    };
  },
};
