import type {Books} from '../books';
import {minus, negated, type TypeCount} from '../tally';
import {heldOnVan} from '../vans/holdings';
import {lossFollowing, type VanPieces} from '../vans/missingEmpties';
import type {VanLoad} from '../vans/vanLoad';
import type {Recovery} from './recovery';
import {isCollected} from './recoveryStatus';

/** Empties that came onto a van or, below 0, left it. */
type Change = {at: string; counts: TypeCount[]};

function changeOf({decidedAt, createdAt, empties}: VanLoad): Change {
  const gone = empties.map(({typeId, qtyScanned, qtyMissing = 0}) => ({
    typeId,
    qty: (qtyScanned ?? 0) + qtyMissing,
  }));
  return {at: decidedAt ?? createdAt, counts: negated(gone)};
}

function changesOn(vanId: string, books: Books): Change[] {
  const collected = Object.values(books.recoveries)
    .filter(each => each.vanId === vanId && isCollected(each.status))
    .map(({createdAt, counts}) => ({at: createdAt, counts}));
  const unloaded = Object.values(books.vanLoads)
    .filter(load => load.vanId === vanId && load.status === 'approved')
    .map(changeOf);
  return [...collected, ...unloaded];
}

/**
 * As many of a recovery's empties as can't have been unloaded: the fewest that its van has held
 * since. If an unload has found some missing, they are among those.
 */
export function emptiesLeftOf(
  {createdAt, counts}: Recovery,
  vanId: string,
  books: Books,
): VanPieces[] {
  const newestFirst = changesOn(vanId, books)
    .filter(change => change.at > createdAt)
    .sort((a, b) => b.at.localeCompare(a.at));

  const heldNow = heldOnVan(books, vanId);
  let held = heldNow;
  const before = newestFirst.map(({at, counts: moved}) => ({
    at,
    held: (held = minus(held, moved)),
  }));
  return counts.map(({typeId, qty}) => {
    const loss = lossFollowing({vanId, typeId, at: createdAt}, books);
    const atMost = Math.min(qty, loss ? loss.qtyMissing : (heldNow[typeId] ?? 0));
    const fewest = before
      .filter(level => !loss || level.at <= loss.at)
      .reduce((least, level) => Math.min(least, level.held[typeId] ?? 0), atMost);
    return {typeId, qty: Math.max(0, fewest), loss};
  });
}
