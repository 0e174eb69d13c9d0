import {sumOf} from '../lists';

/** One product in one warehouse or van. */
export type Shelf = {warehouseId: string; productId: string};

export type Level = {
  /** Sellable goods that are physically there. */
  qty: number;
  /** Promised to orders that aren't picked yet. A loss can leave it above `qty`. */
  reserved: number;
  /** Held apart from `qty`, and never sold. */
  damaged: number;
  countedAt: string | null;
  /** When goods last came or went. */
  movedAt: string | null;
};

export type Stock = Shelf & Level;

/** By warehouse and then by product. */
export type StockLevels = Record<string, Record<string, Level>>;

const nothing: Level = {qty: 0, reserved: 0, damaged: 0, countedAt: null, movedAt: null};

export function shelfKeyOf({warehouseId, productId}: Shelf): string {
  return warehouseId + productId;
}

export function levelOf(levels: StockLevels, warehouseId: string, productId: string): Level {
  return levels[warehouseId]?.[productId] ?? nothing;
}

export function stockOf(levels: StockLevels, warehouseId: string, productId: string): number {
  return levelOf(levels, warehouseId, productId).qty;
}

export function forSaleIn({qty, reserved}: Pick<Level, 'qty' | 'reserved'> = nothing): number {
  return Math.max(0, qty - reserved);
}

export function forSaleOf(levels: StockLevels, warehouseId: string, productId: string): number {
  return forSaleIn(levels[warehouseId]?.[productId]);
}

export function totalForSaleOf(levels: StockLevels, productId: string): number {
  return sumOf(Object.values(levels), warehouse => forSaleIn(warehouse[productId]));
}
