import {z} from 'zod';
import {limits} from '../limits';
import {qtyByProduct} from '../lists';
import {Refused} from '../refusal';
import {returnLines} from '../returnLines';
import {totalsOf, type Order, type OrderLine, type TakenOff} from '../sales/order';

/** What the store leaves with the driver. */
export const notTakenLines = z.array(returnLines.element).max(limits.lines, 'tooManyLines');

/** What a line holds and costs when some of it comes off. */
function lineWithLess(line: OrderLine, qtyOff: number): OrderLine {
  return {...line, qty: line.qty - qtyOff};
}

/** The store pays for what is left. A line with nothing left goes. */
export function orderWithLess(order: Order, off: readonly TakenOff[]): Order {
  if (off.length === 0) return order;
  const [held, leaving] = [qtyByProduct(order.lines), qtyByProduct(off)];
  if ([...leaving].some(([productId, qty]) => qty > (held.get(productId) ?? 0)))
    throw new Refused('That is more than the order holds.', {code: 'beyondOrder'});
  const lines = order.lines
    .map(line => lineWithLess(line, leaving.get(line.productId) ?? 0))
    .filter(line => line.qty > 0);
  if (lines.length === 0) throw new Refused('Nothing is left of the order.', {code: 'nothingLeft'});
  return {...order, ...totalsOf(lines), lines, takenOff: [...order.takenOff, ...off]};
}
