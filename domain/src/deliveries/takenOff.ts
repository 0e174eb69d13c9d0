import {z} from 'zod';
import {splitLine} from '../catalogue/cases';
import {limits} from '../limits';
import {qtyByProduct, summedLines, sumOf} from '../lists';
import {Refused} from '../refusal';
import {returnLines} from '../returnLines';
import {totalsOf, type Order, type TakenOff} from '../sales/order';
import type {Goods} from '../stock/moves';

/** What the store leaves with the driver. */
export const notTakenLines = z.array(returnLines.element).max(limits.lines, 'tooManyLines');

export function mustBeWithinOrder(goods: Goods, ordered: Goods): void {
  const held = qtyByProduct(ordered);
  if (summedLines(goods).some(({productId, qty}) => qty > (held.get(productId) ?? 0)))
    throw new Refused('That is more than the order holds.', {code: 'beyondOrder'});
}

export function leavesSomeOf({lines}: Order, off: Goods): boolean {
  return sumOf(off, line => line.qty) < sumOf(lines, line => line.qty);
}

export function mustLeaveSomeOf(order: Order, off: Goods): void {
  mustBeWithinOrder(off, order.lines);
  if (!leavesSomeOf(order, off))
    throw new Refused('Nothing is left of the order.', {code: 'nothingLeft'});
}

/** The store pays for what is left. A line with nothing left goes. */
export function orderWithLess(order: Order, off: readonly TakenOff[]): Order {
  if (off.length === 0) return order;
  mustLeaveSomeOf(order, off);
  const leaving = qtyByProduct(off);
  const lines = order.lines
    .map(line => splitLine(line, leaving.get(line.productId) ?? 0).left)
    .filter(line => line.qty > 0);
  return {...order, ...totalsOf(lines), lines, takenOff: [...order.takenOff, ...off]};
}
