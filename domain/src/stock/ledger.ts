import type {CountTakenBack, LedgerEntry, ShelfCount, StockMoveKind} from './moves';
import {levelOf, type Shelf, type StockLevels} from './stock';

/** A new document has no number yet. The server gives it one as it saves these rows. */
export type NewEntry = Omit<LedgerEntry, 'id'>;

/** A count as the ledger remembers it. `qty` is the difference that it found. */
export type CountMark = Omit<NewEntry, 'damaged'> & Pick<ShelfCount, 'deliveriesApart'>;

/** What posting needs to know of the past. */
export type Ledger = {
  /** The sum of the moves that this count didn't see. */
  unseenBy(count: ShelfCount): number;
  /** The counts of a shelf after a moment, oldest first, without those being taken back. */
  countsAfter(shelf: Shelf, at: string): CountMark[];
  /** What a count has added to its shelf, with the corrections to it. */
  addedBy(count: CountTakenBack): number;
};

/** The moves that settle whether a delivery's goods are the van's own again. */
export const deliveryEndings: StockMoveKind[] = ['orderCancel', 'orderRestored', 'notTaken'];

function saw(count: CountMark, {kind, documentId}: NewEntry): boolean {
  return !(deliveryEndings.includes(kind) && count.deliveriesApart.includes(documentId));
}

/** For a move that today's stock already holds, since it was counted: the first count that saw it. */
export function firstCountToSee(entry: NewEntry, ledger: Ledger): CountMark | undefined {
  const counts = ledger.countsAfter(entry, entry.happenedAt);
  const latest = counts.at(-1);
  return latest && saw(latest, entry) ? counts.find(count => saw(count, entry)) : undefined;
}

/** As much of the ledger as a phone can tell from its levels. Its next sync brings the truth. */
export function ledgerBehind(levels: StockLevels): Ledger {
  return {
    unseenBy({warehouseId, productId, at, qtyShown, qty: counted}): number {
      const {qty, movedAt} = levelOf(levels, warehouseId, productId);
      const changeSince = movedAt && movedAt > at ? qty - (qtyShown ?? qty) : 0;
      // Some of that change may date from before the count, so it is no reason to refuse it.
      return Math.max(changeSince, -counted);
    },
    countsAfter({warehouseId, productId}, at): CountMark[] {
      const {countedAt: happenedAt} = levelOf(levels, warehouseId, productId);
      if (!happenedAt || happenedAt <= at) return [];
      const unknown = {qty: 0, documentId: '', documentNumber: null, userId: ''};
      return [
        {...unknown, warehouseId, productId, happenedAt, kind: 'stockCount', deliveriesApart: []},
      ];
    },
    addedBy: () => 0,
  };
}
