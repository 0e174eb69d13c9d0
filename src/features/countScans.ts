import {
  limits,
  PALLETS_PER_LINE,
  qtyOfScan,
  reconciled,
  sumOf,
  type CountedLot,
  type Lot,
  type Pack,
} from '@draybook/domain';
import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Page} from '../utils/pages';
import {
  lineOf,
  withLine,
  withoutLine,
  type Count,
  type CountedLine,
  type CountedScan,
  type Stray,
} from './count';

/** What scans add to a count, and how they come off it again. */

const UNDO_DEPTH = 100;

export type KnownStray = Extract<Stray, {kind: 'known'}>;

function isSameLot(a: Omit<Lot, 'qty'>, b: Omit<Lot, 'qty'>): boolean {
  return a.lot.toUpperCase() === b.lot.toUpperCase() && a.bestBefore === b.bestBefore;
}

function lotsWith(lots: CountedLot[], scan: KnownStray, qty: number | null): CountedLot[] {
  const {lot, bestBefore} = scan;
  if (!lot && !bestBefore) return lots;
  if (!lots.some(each => isSameLot(each, scan)))
    return [...lots, {lot, bestBefore, qty, qtyRefused: 0}];
  return lots.map(each =>
    isSameLot(each, scan) && each.qty !== null ? {...each, qty: each.qty + (qty ?? 0)} : each,
  );
}

/** Adds a scan's lot and pallet to its line. With a null quantity, the line's figure stays. */
export function withMarkings<Draft extends Count>(
  count: Draft,
  scan: KnownStray,
  qty: number | null,
): Draft {
  const before = reconciled(lineOf(count, scan.productId));
  return withLine(count, scan.productId, {
    qty: before.qty + (qty ?? 0),
    qtyRefused: before.qtyRefused,
    lots: lotsWith(before.lots, scan, qty),
    pallets: scan.sscc ? [...new Set([...before.pallets, scan.sscc])] : before.pallets,
  });
}

export function fitsOnLine(count: Count, scan: KnownStray): boolean {
  const {qty, lots, pallets} = lineOf(count, scan.productId);
  return (
    qty + qtyOfScan(scan) <= limits.qty &&
    lotsWith(lots, scan, null).length <= limits.lotsPerLine &&
    (!scan.sscc || pallets.length < PALLETS_PER_LINE)
  );
}

export function withScan<Draft extends Count>(
  count: Draft,
  scan: KnownStray,
  qtyExpected: number,
): Draft {
  const {id, productId, lot, bestBefore, sscc} = scan;
  const counted = {id, productId, lot, bestBefore, sscc, qty: qtyOfScan(scan)};
  const scans = [...count.scans.slice(1 - UNDO_DEPTH), counted];
  return withLine(withMarkings({...count, scans}, scan, counted.qty), productId, {qtyExpected});
}

function takenOff<Draft extends Count>(count: Draft, scan: CountedScan): Draft {
  const before = reconciled(lineOf(count, scan.productId));
  if (before.qty <= scan.qty) return withoutLine(count, scan.productId);

  const lots = before.lots.map(lot =>
    isSameLot(lot, scan) && lot.qty !== null ? {...lot, qty: Math.max(0, lot.qty - scan.qty)} : lot,
  );
  const refusedAndGone = sumOf(lots, lot => Math.max(0, lot.qtyRefused - (lot.qty ?? Infinity)));
  return withLine(count, scan.productId, {
    qty: before.qty - scan.qty,
    qtyRefused: before.qtyRefused - refusedAndGone,
    lots: lots.filter(lot => lot.qty !== 0),
    pallets: before.pallets.filter(sscc => sscc !== scan.sscc),
  });
}

/** Takes a scan back, whether it was counted or still waits. */
export function withoutScan<Draft extends Count>(count: Draft, id: string): Draft {
  const scan = count.scans.find(each => each.id === id);
  const rest = {
    ...count,
    scans: count.scans.filter(each => each !== scan),
    strays: count.strays.filter(stray => stray.id !== id),
  };
  return scan ? takenOff(rest, scan) : rest;
}

// Each pallet label is looked up, and a scan changes only one page.
const productsByPallet = weakMapMemoize(
  (page: Page<CountedLine>) =>
    new Map(
      Object.entries(page).flatMap(([productId, line]) =>
        line.pallets.map(sscc => [sscc, productId] as const),
      ),
    ),
);

/** The product, or the unknown code, that this count has on a pallet. */
export function goodsOnPallet(count: Count, sscc: string): string | undefined {
  const stray = count.strays.find(each => each.sscc === sscc);
  if (stray) return stray.kind === 'known' ? stray.productId : stray.key;
  return count.pages.map(page => productsByPallet(page).get(sscc)).find(Boolean);
}

/** The waiting scans of a code, but for those that first need their number of cases. */
export function straysOf(count: Pick<Count, 'strays'>, key: string): Stray[] {
  return count.strays.filter(stray => stray.key === key && stray.packs !== null);
}

export function withoutStrays<Draft extends Count>(count: Draft, strays: Stray[]): Draft {
  const ids = new Set(strays.map(stray => stray.id));
  return {...count, strays: count.strays.filter(stray => !ids.has(stray.id))};
}

export function withStraysCounted<Draft extends Count>(
  count: Draft,
  strays: Stray[],
  {productId, units}: Pack,
  qtyExpected: number,
): Draft {
  return strays.reduce(
    (sum, stray) => withScan(sum, {...stray, productId, units, kind: 'known'}, qtyExpected),
    withoutStrays(count, strays),
  );
}
