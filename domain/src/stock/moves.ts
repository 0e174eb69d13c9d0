import type {DocumentTable} from '../books';
import {isDamage, type ReturnLine} from '../returnLines';
import type {Shelf} from './stock';

/** Each kind of move, and the table that holds its document. */
export const moveDocuments = {
  receipt: 'receipts',
  receiptReversal: 'receiptReversals',
  receiptCorrection: 'receiptCorrections',
  purchaseReturn: 'purchaseReturns',
  transferOut: 'transfers',
  transferIn: 'transfers',
  transferCancel: 'transfers',
  stockCount: 'stockCounts',
  markDamaged: 'damageNotes',
  markGood: 'damageNotes',
  writeOff: 'damageNotes',
  order: 'orders',
  orderCancel: 'orders',
  orderRestored: 'orders',
  orderUnpicked: 'orders',
  notTaken: 'orders',
  pickedTwice: 'orders',
  salesReturn: 'salesReturns',
  salesReturnVoid: 'salesReturns',
  vanLoad: 'vanLoads',
  vanUnload: 'vanLoads',
  vanLoss: 'vanLoads',
} as const satisfies Record<string, DocumentTable>;

export type StockMoveKind = keyof typeof moveDocuments;

export type Goods = readonly {productId: string; qty: number}[];
export type ShelfQty = Shelf & {qty: number};

export type Cause = {
  kind: StockMoveKind;
  documentId: string;
  /** When it counts as having happened, if not at the command's own time. */
  at?: string;
  /** The goods have already left, so a reservation can't hold them back. */
  handedOver?: boolean;
};

/** `qty` and `damaged` are negative when goods leave. */
export type StockMove = ShelfQty &
  Cause & {
    damaged?: number;
    /** What leaves is taken from the damaged goods, as far as there are any. */
    damagedFirst?: boolean;
  };

/** What somebody found on a shelf at a moment. */
export type ShelfCount = ShelfQty & {
  kind: 'stockCount' | 'vanLoss';
  documentId: string;
  at: string;
  /** The open deliveries whose goods were on the van, and left out of `qty`. */
  deliveriesApart: string[];
  /** What the counter's phone showed. A phone has no ledger, and goes by this until it syncs. */
  qtyShown?: number;
  /** A surplus could be the goods of a delivery that isn't among those. */
  mayIncludeDelivery?: boolean;
};

/** A row of the ledger. */
export type LedgerEntry = ShelfQty & {
  id: number;
  damaged: number;
  kind: StockMoveKind;
  documentId: string;
  documentNumber: string | null;
  userId: string;
  happenedAt: string;
};

/** A posted line of a count that is left out after all. */
export type CountTakenBack = Omit<LedgerEntry, 'id' | 'qty' | 'damaged'>;

/** A row of `GET /stock/moves`. */
export type Movement = LedgerEntry & {
  /** The sellable goods once this row was posted, in the warehouse asked for or else in all. */
  balance: number;
  /** The store's or the supplier's name. */
  party: string | null;
};

export function onShelves(warehouseId: string, goods: Goods): ShelfQty[] {
  return goods
    .filter(line => line.qty !== 0)
    .map(({productId, qty}) => ({warehouseId, productId, qty}));
}

export function offShelves(warehouseId: string, goods: Goods): ShelfQty[] {
  return onShelves(warehouseId, goods).map(line => ({...line, qty: -line.qty}));
}

function movesFor(cause: Cause, lines: ShelfQty[]): StockMove[] {
  return lines.map(({warehouseId, productId, qty}) => ({warehouseId, productId, qty, ...cause}));
}

export function movesInto(warehouseId: string, goods: Goods, cause: Cause): StockMove[] {
  return movesFor(cause, onShelves(warehouseId, goods));
}

export function movesOutOf(warehouseId: string, goods: Goods, cause: Cause): StockMove[] {
  return movesFor(cause, offShelves(warehouseId, goods));
}

export function ofDamaged(moves: StockMove[]): StockMove[] {
  return moves.map(move => ({...move, qty: 0, damaged: move.qty}));
}

/** Goods that come back broken, expired or recalled are damaged. The rest can be sold again. */
export function movesBackInto(
  warehouseId: string,
  lines: readonly ReturnLine[],
  cause: Cause,
): StockMove[] {
  const sound = lines.filter(line => !isDamage(line));
  return [
    ...movesInto(warehouseId, sound, cause),
    ...ofDamaged(movesInto(warehouseId, lines.filter(isDamage), cause)),
  ];
}

/** The other way. Broken goods that were never marked damaged come off the shelf. */
export function movesBackOutOf(
  warehouseId: string,
  lines: readonly ReturnLine[],
  cause: Cause,
): StockMove[] {
  return lines.flatMap(line =>
    movesOutOf(warehouseId, [line], cause).map(move => ({...move, damagedFirst: isDamage(line)})),
  );
}
