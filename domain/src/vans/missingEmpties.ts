import type {Books} from '../books';
import type {TypeCount} from '../tally';
import type {VanLoad} from './vanLoad';

/** An unload that found empties missing said what was left on the van, as a count does. */
export type EmptiesLoss = {load: VanLoad; at: string; qtyMissing: number};

/** The first unload after a moment that found pieces of this type missing. */
export function lossFollowing(
  {vanId, typeId, at}: {vanId: string; typeId: string; at: string},
  books: Books,
): EmptiesLoss | undefined {
  return Object.values(books.vanLoads)
    .filter(load => load.vanId === vanId)
    .flatMap(load => {
      const {qtyMissing = 0, wasMissing} = load.empties.find(line => line.typeId === typeId) ?? {};
      const isLoss = qtyMissing > 0 || wasMissing;
      return isLoss && load.finishedAt ? {load, at: load.finishedAt, qtyMissing} : [];
    })
    .sort((a, b) => a.at.localeCompare(b.at))
    .find(loss => loss.at > at);
}

/** Pieces that join a van or leave it, with the loss that has already settled what the van holds. */
export type VanPieces = TypeCount & {loss: EmptiesLoss | undefined};

/** The unloads that miss so many more pieces or, below 0, fewer. */
export function lossesAfter(pieces: VanPieces[]): VanLoad[] {
  const changed = new Map<string, VanLoad>();
  for (const {typeId, qty, loss} of pieces) {
    if (!loss) continue;
    const load = changed.get(loss.load.id) ?? loss.load;
    const empties = load.empties.map(line =>
      line.typeId === typeId
        ? {...line, qtyMissing: loss.qtyMissing + qty, wasMissing: true}
        : line,
    );
    changed.set(load.id, {...load, empties});
  }
  return [...changed.values()];
}
