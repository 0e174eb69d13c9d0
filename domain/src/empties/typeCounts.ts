import {z} from 'zod';
import {mustFind, type Books} from '../books';
import * as field from '../fields';
import {limits} from '../limits';
import {plus, type TypeCount} from '../tally';

/** A brewery may be owed more bottles than any one line holds. */
export const MOST_PIECES = 100_000_000;

export const typeCounts = z
  .array(z.object({typeId: field.id, qty: field.wholeNumber(0, MOST_PIECES)}))
  .max(limits.lines, 'tooManyLines')
  .refine(field.namesEachOnce('typeId'), 'invalid');

export function typeIdsOf(counts: readonly {typeId: string}[] = []): string[] {
  return counts.map(count => count.typeId);
}

function countsIn(figures: Record<string, number>): TypeCount[] {
  return Object.entries(figures).map(([typeId, qty]) => ({typeId, qty}));
}

/** One line for each type that comes to more than 0. */
export function addedUp(counts: readonly TypeCount[]): TypeCount[] {
  return countsIn(plus({}, counts)).filter(count => count.qty > 0);
}

/** For the types that `stated` names, its figures take the place of the others. */
export function withStated(counts: readonly TypeCount[], stated: TypeCount[] = []): TypeCount[] {
  const named = new Set(typeIdsOf(stated));
  return [...counts.filter(count => !named.has(count.typeId)), ...stated];
}

export function mustBePackaging(books: Books, counts: TypeCount[] = []): void {
  for (const {typeId} of counts) mustFind(books, 'packagingTypes', typeId);
}

export function mustBePackagingOrCaps(books: Books, counts: TypeCount[] = []): void {
  mustBePackaging(
    books,
    counts.filter(({typeId}) => !books.capTypes[typeId]),
  );
}
