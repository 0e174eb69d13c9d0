import type {Changes} from '../books';
import {groupBy, sumOf} from '../lists';
import {Refused} from '../refusal';

export type Stock = {warehouseId: string; productId: string; qty: number};

/** Units on hand, by warehouse and then by product. */
export type StockLevels = Record<string, Record<string, number>>;

export type StockMoveKind =
  | 'receipt'
  | 'receiptReversal'
  | 'purchaseReturn'
  | 'transferOut'
  | 'transferIn'
  | 'stockCount'
  | 'order'
  | 'orderCancel'
  | 'salesReturn'
  | 'vanLoad'
  | 'vanUnload'
  | 'vanLoss';

/** One row of the ledger. `qty` is negative when goods leave. */
export type StockMove = Stock & {kind: StockMoveKind; documentId: string};

/** A stock move as the ledger keeps it. */
export type LedgerEntry = StockMove & {
  id: number;
  documentNumber: string | null;
  userId: string;
  happenedAt: string;
};

export type Shortfall = {
  warehouseId: string;
  productId: string;
  requested: number;
  available: number;
  shortfall: number;
};

type Goods = readonly {productId: string; qty: number}[];
type Cause = Pick<StockMove, 'kind' | 'documentId'>;

export function stockOf(levels: StockLevels, warehouseId: string, productId: string): number {
  return levels[warehouseId]?.[productId] ?? 0;
}

export function totalStockOf(levels: StockLevels, productId: string): number {
  return sumOf(Object.values(levels), warehouse => warehouse[productId] ?? 0);
}

export function movesInto(warehouseId: string, goods: Goods, cause: Cause): StockMove[] {
  return goods
    .filter(line => line.qty !== 0)
    .map(({productId, qty}) => ({warehouseId, productId, qty, ...cause}));
}

export function movesOutOf(warehouseId: string, goods: Goods, cause: Cause): StockMove[] {
  return movesInto(warehouseId, goods, cause).map(move => ({...move, qty: -move.qty}));
}

/** Where these moves, taken together, would bring stock below 0. */
export function shortfallsOf(moves: readonly Stock[], levels: StockLevels): Shortfall[] {
  const perShelf = groupBy(moves, move => move.warehouseId + move.productId);
  return [...perShelf.values()]
    .map(group => {
      const {warehouseId, productId} = group[0];
      const requested = -sumOf(group, move => move.qty);
      const available = stockOf(levels, warehouseId, productId);
      return {warehouseId, productId, requested, available, shortfall: requested - available};
    })
    .filter(line => line.shortfall > 0);
}

/** Everything that a command takes from stock or adds to it, counting what it only needs. */
export function claimsOf({stockMoves = [], stockNeeded = []}: Changes): Stock[] {
  return [...stockMoves, ...stockNeeded.map(need => ({...need, qty: -need.qty}))];
}

/** Runs after every rule, on the phone and on the server, so no rule checks stock itself. */
export function mustHaveStock(claims: readonly Stock[], levels: StockLevels): void {
  const lines = shortfallsOf(claims, levels);
  if (lines.length > 0)
    throw new Refused('There is not enough stock.', {code: 'stockShort', lines});
}
