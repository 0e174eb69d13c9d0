import type {Books, RowLists} from '../books';
import {oldestFirst, type Document} from '../documents';
import {groupBy, sumOf} from '../lists';
import {plus, type Tally, type TypeCount} from '../tally';

/**
 * The empties that a fixed warehouse holds, or the packaging that is owed to a supplier. It has that
 * holder's id. A figure is below 0 once more has been handed back than the books knew of.
 */
export type EmptiesBalance = {id: string; counts: Tally};

/** What a warehouse held at a moment or, by their statement, what a supplier was owed. */
export type EmptiesCount = Document & {
  warehouseId: string | null;
  supplierId: string | null;
  note: string;
  /** `qtyBooked` is what the books had for that moment. It follows work that arrives late. */
  lines: (TypeCount & {qtyBooked: number})[];
};

/** Pieces that are added to a warehouse's or a supplier's figure or, below 0, taken off it. */
export type EmptiesMove = TypeCount & {holderId: string; at: string};

export function emptiesOf(books: Pick<Books, 'emptiesBalances'>, holderId: string): Tally {
  return books.emptiesBalances[holderId]?.counts ?? {};
}

/** The first count of this type, at this holder, from that moment on. */
export function countFollowing(
  {holderId, typeId, at}: Omit<EmptiesMove, 'qty'>,
  books: Books,
): EmptiesCount | undefined {
  return Object.values(books.emptiesCounts)
    .filter(count => (count.warehouseId ?? count.supplierId) === holderId && count.createdAt >= at)
    .sort(oldestFirst)
    .find(count => count.lines.some(line => line.typeId === typeId));
}

function netOf(moves: EmptiesMove[]): EmptiesMove[] {
  return [...groupBy(moves, ({holderId, typeId, at}) => `${holderId} ${typeId} ${at}`).values()]
    .map(alike => ({...alike[0], qty: sumOf(alike, move => move.qty)}))
    .filter(move => move.qty !== 0);
}

function withBooked(count: EmptiesCount, {typeId, qty}: TypeCount): EmptiesCount {
  const lines = count.lines.map(line =>
    line.typeId === typeId ? {...line, qtyBooked: line.qtyBooked + qty} : line,
  );
  return {...count, lines};
}

export type PostedEmpties = Pick<RowLists, 'emptiesBalances' | 'emptiesCounts'>;

/** A count has already seen what happened before it, so such a move only changes its difference. */
export function postEmpties(moves: EmptiesMove[], books: Books): PostedEmpties {
  const balances = new Map<string, EmptiesBalance>();
  const counts = new Map<string, EmptiesCount>();
  for (const move of netOf(moves)) {
    const count = countFollowing(move, books);
    if (count) {
      counts.set(count.id, withBooked(counts.get(count.id) ?? count, move));
    } else {
      const id = move.holderId;
      const held = balances.get(id)?.counts ?? emptiesOf(books, id);
      balances.set(id, {id, counts: plus(held, [move])});
    }
  }
  return {emptiesBalances: [...balances.values()], emptiesCounts: [...counts.values()]};
}
