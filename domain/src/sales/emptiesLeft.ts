import type {Books} from '../books';
import {minus, negated, type TypeCount} from '../tally';
import {heldOnVan} from '../vans/holdings';
import type {VanLoad} from '../vans/vanLoad';
import type {Recovery} from './recovery';
import {isCollected} from './recoveryStatus';

/** Empties that came onto a van or, below 0, left it. */
type Change = {at: string; counts: TypeCount[]};

function changeOf({decidedAt, createdAt, empties, rest}: VanLoad): Change {
  const gone = empties.map(({typeId, qtyRequested, qtyScanned}) => ({
    typeId,
    qty: Math.max(qtyScanned ?? 0, rest === 'missing' ? qtyRequested : 0),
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

/** As many of a recovery's empties as can still be on its van: the fewest that it has held since. */
export function emptiesLeftOf(
  {createdAt, counts}: Recovery,
  vanId: string,
  books: Books,
): TypeCount[] {
  const newestFirst = changesOn(vanId, books)
    .filter(change => change.at > createdAt)
    .sort((a, b) => b.at.localeCompare(a.at));

  let held = heldOnVan(books, vanId);
  const levels = [held];
  for (const change of newestFirst) levels.push((held = minus(held, change.counts)));
  return counts.map(({typeId, qty}) => {
    const fewest = levels.reduce((least, level) => Math.min(least, level[typeId] ?? 0), qty);
    return {typeId, qty: Math.max(0, fewest)};
  });
}
