import {sumOf} from '../lists';
import type {ArrivingLine, Lot, RefusedReason} from './receipt';

/**
 * At the dock, refused goods are part of what was counted. On a receipt, `qty` is only what goes
 * into stock. This leads from one to the other, and back.
 */

/** `qty` is null where nobody said how much of the line is of this lot. */
export type CountedLot = {
  lot: string;
  bestBefore: string | null;
  qty: number | null;
  qtyRefused: number;
};

export type CountedGoods = {
  qty: number;
  qtyRefused: number;
  refusedReason: RefusedReason | null;
  lots: CountedLot[];
};

export function takenOf({qty, qtyRefused}: Pick<CountedGoods, 'qty' | 'qtyRefused'>): number {
  return Math.max(0, qty - qtyRefused);
}

/** A lot with no quantity may be all that the other lots leave of the line. */
export function mostOfLot(goods: CountedGoods, lot: CountedLot): number {
  return lot.qty ?? Math.max(0, goods.qty - sumOf(goods.lots, each => each.qty ?? 0));
}

/** Hands out a total: each call gets what it asks for, until none is left. */
function shareOut(total: number): (wanted: number) => number {
  let left = Math.max(0, total);
  return wanted => {
    const share = Math.min(wanted, left);
    left -= share;
    return share;
  };
}

function oldestFirst(a: CountedLot, b: CountedLot): number {
  return (a.bestBefore ?? '9').localeCompare(b.bestBefore ?? '9');
}

/**
 * Makes the figures of a line agree: its lots and refused goods are within its count. Refused
 * goods that must be of some lot, and weren't given one, are of the oldest.
 */
export function reconciled<Goods extends CountedGoods>(goods: Goods): Goods {
  const qtyRefused = Math.min(goods.qtyRefused, goods.qty);
  const counted = shareOut(goods.qty);
  const lots = goods.lots.map(lot => ({
    ...lot,
    qty: lot.qty === null ? null : counted(lot.qty),
    qtyRefused: 0,
  }));
  const unstated = shareOut(goods.qty - sumOf(lots, lot => lot.qty ?? 0));
  let unplaced = qtyRefused;

  function refuse(lot: CountedLot, most: number): void {
    const wanted = Math.min(most, unplaced);
    const placed = lot.qty === null ? unstated(wanted) : Math.min(wanted, lot.qty - lot.qtyRefused);
    lot.qtyRefused += placed;
    unplaced -= placed;
  }

  lots.forEach((lot, index) => refuse(lot, goods.lots[index]?.qtyRefused ?? 0));
  const mayBeOfNoLot = goods.refusedReason !== 'expired' && lots.every(lot => lot.qty !== null);
  if (mayBeOfNoLot) unplaced -= unstated(unplaced);
  for (const lot of [...lots].sort(oldestFirst)) refuse(lot, unplaced);
  return {...goods, qtyRefused, lots};
}

/** Sets how much of one lot is refused. The line's total follows. */
export function withLotRefused<Goods extends CountedGoods>(
  goods: Goods,
  index: number,
  qtyRefused: number,
): Goods {
  const before = reconciled(goods);
  return {
    ...before,
    qtyRefused: before.qtyRefused + qtyRefused - (before.lots[index]?.qtyRefused ?? 0),
    lots: before.lots.map((lot, at) => (at === index ? {...lot, qtyRefused} : lot)),
  };
}

function receivedLotOf({lot, bestBefore, qty, qtyRefused}: CountedLot): Lot {
  return {
    lot,
    bestBefore,
    ...(qty !== null && {qty: qty - qtyRefused}),
    ...(qtyRefused > 0 && {qtyRefused}),
  };
}

export function receivedOf(counted: CountedGoods): Omit<CountedGoods, 'lots'> & {lots: Lot[]} {
  const {qtyRefused, refusedReason, lots} = reconciled(counted);
  return {
    qty: takenOf(counted),
    qtyRefused,
    refusedReason: qtyRefused > 0 ? refusedReason : null,
    lots: lots
      .filter(lot => lot.qty !== 0 && (lot.lot.trim() || lot.bestBefore))
      .map(receivedLotOf),
  };
}

export function countedOf(line: ArrivingLine): CountedGoods {
  const {qtyRefused = 0, refusedReason = null, lots = []} = line;
  return {
    qty: line.qty + qtyRefused,
    qtyRefused,
    refusedReason,
    lots: lots.map(lot => ({
      ...lot,
      qty: lot.qty === undefined ? null : lot.qty + (lot.qtyRefused ?? 0),
      qtyRefused: lot.qtyRefused ?? 0,
    })),
  };
}
