import {oldestFirst} from '../documents';
import {qtyByProduct, summedLines} from '../lists';
import type {Order} from '../sales/order';

type Line = {productId: string; qty: number};

/** What one order gets of the goods that were picked for several. It has all the order's lines. */
export type Share = {order: Order; picked: Line[]};

/** One line for each product that any of the orders holds. */
export function pickListOf(orders: readonly Order[]): Line[] {
  return summedLines(orders.flatMap(order => order.lines));
}

/** Where goods are lacking, those who ordered first are served first. */
export function shareOut(orders: readonly Order[], picked: readonly Line[]): Share[] {
  const left = qtyByProduct(picked);
  function take({productId, qty: ordered}: Line): Line {
    const there = left.get(productId) ?? 0;
    const qty = Math.min(ordered, there);
    left.set(productId, there - qty);
    return {productId, qty};
  }
  return [...orders].sort(oldestFirst).map(order => ({order, picked: order.lines.map(take)}));
}

/** An order that gets nothing stays to be picked. */
export function getsAnything({picked}: Share): boolean {
  return picked.some(line => line.qty > 0);
}
