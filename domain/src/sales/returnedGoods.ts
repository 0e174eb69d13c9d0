import {qtyByProduct} from '../lists';
import {isDamage, type ReturnLine} from '../returnLines';
import {levelOf, type StockLevels} from '../stock/stock';
import type {CreditedLine} from './returnCredit';
import type {SalesReturn} from './salesReturn';

/** Shares out so many units of each product among its damaged lines, the first line first. */
function damagedShares(lines: ReturnLine[], units: Map<string, number>): number[] {
  const left = new Map(units);
  return lines.map(line => {
    const available = left.get(line.productId) ?? 0;
    const share = isDamage(line) ? Math.min(line.qty, available) : 0;
    left.set(line.productId, available - share);
    return share;
  });
}

/**
 * A return's lines as it is voided. Damaged goods that were unloaded or written off since can't be
 * taken out again, and sellable ones must not go in their place.
 */
export function linesWhenVoided(
  {warehouseId, lines}: SalesReturn,
  stock: StockLevels,
): (CreditedLine & {qtyGone: number})[] {
  const damaged = new Map(
    lines.map(({productId}) => [productId, levelOf(stock, warehouseId, productId).damaged]),
  );
  const stillThere = damagedShares(lines, damaged);
  return lines.map((line, place) => ({
    ...line,
    qtyGone: isDamage(line) ? line.qty - (stillThere[place] ?? 0) : 0,
  }));
}

/** What a return brings into stock. One that is entered again doesn't bring back what had gone. */
export function goodsBroughtBy(
  {warehouseId, lines}: SalesReturn,
  original: SalesReturn | undefined,
): ReturnLine[] {
  if (original?.warehouseId !== warehouseId) return lines;
  const gone = original.lines.map(({productId, qtyGone = 0}) => ({productId, qty: qtyGone}));
  const shares = damagedShares(lines, qtyByProduct(gone));
  return lines.map((line, place) => ({...line, qty: line.qty - (shares[place] ?? 0)}));
}
