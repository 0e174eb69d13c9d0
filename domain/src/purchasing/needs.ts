import {caseSizeOf, type Product} from '../catalogue/product';
import {limits} from '../limits';
import {qtyByProduct} from '../lists';
import {forSaleIn, type Level} from '../stock/stock';
import {dueOf, isAwaited, type PurchaseOrder} from './purchaseOrder';

/** How far back a product's use is measured. */
export const DAYS_OF_USE = 28;
export const USUAL_COVER_DAYS = 14;

/** One product in one warehouse, in units. */
export type Supply = {used: number; lowStockQty: number; forSale: number; due: number};

export type Suggestion = Supply & {productId: string; qty: number};

/** The answer of `GET /suppliers/:id/suggestions`. */
export type Suggestions = {
  coverDays: number;
  /** How many products in use have this usual supplier, low or not. */
  productCount: number;
  lines: Suggestion[];
};

export function qtyNeeded({used, lowStockQty, forSale, due}: Supply, coverDays: number): number {
  return Math.max(0, Math.ceil((used * coverDays) / DAYS_OF_USE) + lowStockQty - forSale - due);
}

/** Rounds up to whole cases, as far as a line can hold them. */
export function inWholeCases(
  qty: number,
  product: Pick<Product, 'caseSize' | 'caseBarcodes'>,
): number {
  const size = caseSizeOf(product) ?? 1;
  return Math.min(Math.ceil(qty / size), Math.floor(limits.qty / size)) * size;
}

/** With no level set, a product is low once a warehouse that has had it runs out. */
export function isLow({archived, lowStockQty}: Product, level: Level | undefined): boolean {
  if (archived || (lowStockQty === null && !level)) return false;
  return forSaleIn(level) <= (lowStockQty ?? 0);
}

/** By product, the units that these orders have yet to bring. */
export function stillDueOn(orders: readonly PurchaseOrder[]): Map<string, number> {
  const lines = orders.filter(isAwaited).flatMap(order => order.lines);
  return qtyByProduct(lines.map(line => ({productId: line.productId, qty: dueOf(line)})));
}
