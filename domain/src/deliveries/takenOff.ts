import {z} from 'zod';
import {splitLine} from '../catalogue/cases';
import {limits} from '../limits';
import {qtyByProduct} from '../lists';
import {Refused} from '../refusal';
import {returnLines} from '../returnLines';
import {totalsOf, type Order, type TakenOff} from '../sales/order';

/** What the store leaves with the driver. */
export const notTakenLines = z.array(returnLines.element).max(limits.lines, 'tooManyLines');

/** The store pays for what is left. A line with nothing left goes. */
export function orderWithLess(order: Order, off: readonly TakenOff[]): Order {
  if (off.length === 0) return order;
  const [held, leaving] = [qtyByProduct(order.lines), qtyByProduct(off)];
  if ([...leaving].some(([productId, qty]) => qty > (held.get(productId) ?? 0)))
    throw new Refused('That is more than the order holds.', {code: 'beyondOrder'});
  const lines = order.lines
    .map(line => splitLine(line, leaving.get(line.productId) ?? 0).left)
    .filter(line => line.qty > 0);
  if (lines.length === 0) throw new Refused('Nothing is left of the order.', {code: 'nothingLeft'});
  return {...order, ...totalsOf(lines), lines, takenOff: [...order.takenOff, ...off]};
}
