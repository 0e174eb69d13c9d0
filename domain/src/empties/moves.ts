import type {Books} from '../books';
import type {PurchaseReturn} from '../purchasing/purchaseReturn';
import type {Receipt} from '../purchasing/receipt';
import type {Recovery} from '../sales/recovery';
import {isCollected} from '../sales/recoveryStatus';
import {negated, type TypeCount} from '../tally';
import type {VanLoad} from '../vans/vanLoad';
import type {EmptiesMove} from './balances';
import {spareOf} from './receiptPackaging';

function movesOf(holderId: string, at: string, counts: TypeCount[]): EmptiesMove[] {
  return counts.map(({typeId, qty}) => ({holderId, at, typeId, qty}));
}

/** A mistake is put right as of its own time. */
export function takenBack(moves: EmptiesMove[]): EmptiesMove[] {
  return moves.map(move => ({...move, qty: -move.qty}));
}

export function emptiesOfReceipt(receipt: Receipt): EmptiesMove[] {
  const {supplierId, warehouseId, createdAt, packaging, handedBack} = receipt;
  if (receipt.reversalId) return [];
  return [
    ...movesOf(supplierId, createdAt, [...packaging, ...negated(handedBack)]),
    ...movesOf(warehouseId, createdAt, [...spareOf(receipt), ...negated(handedBack)]),
  ];
}

export function emptiesOfCorrection(before: Receipt, after: Receipt): EmptiesMove[] {
  return [...takenBack(emptiesOfReceipt(before)), ...emptiesOfReceipt(after)];
}

/** Its packaging leaves with goods in it, so the warehouse's empties stay as they are. */
export function emptiesOfReturn({supplierId, createdAt, packaging}: PurchaseReturn): EmptiesMove[] {
  return movesOf(supplierId, createdAt, negated(packaging));
}

export function emptiesOfUnload({
  warehouseId,
  status,
  finishedAt,
  empties,
}: VanLoad): EmptiesMove[] {
  if (status !== 'approved' || !finishedAt) return [];
  const cameOff = empties.map(({typeId, qtyScanned}) => ({typeId, qty: qtyScanned ?? 0}));
  return movesOf(warehouseId, finishedAt, cameOff);
}

export function emptiesOfRecovery({
  warehouseId,
  status,
  createdAt,
  counts,
}: Recovery): EmptiesMove[] {
  if (!warehouseId || !isCollected(status)) return [];
  return movesOf(warehouseId, createdAt, counts);
}

/** What the documents in these books have added to a holder's figure, or taken off it, since then. */
export function emptiesMovedAfter(books: Books, holderId: string, instant: string): EmptiesMove[] {
  return [
    ...Object.values(books.receipts).flatMap(emptiesOfReceipt),
    ...Object.values(books.purchaseReturns).flatMap(emptiesOfReturn),
    ...Object.values(books.vanLoads).flatMap(emptiesOfUnload),
    ...Object.values(books.recoveries).flatMap(emptiesOfRecovery),
  ].filter(move => move.holderId === holderId && move.at > instant);
}
