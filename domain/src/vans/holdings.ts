import type {Books} from '../books';
import {minus, plus, type Tally, type TypeCount} from '../tally';

/** The recovered packaging and caps on a van. It has the van's id. */
export type VanHolding = {id: string; counts: Tally};

export function heldOnVan(books: Pick<Books, 'vanHoldings'>, vanId: string): Tally {
  return books.vanHoldings[vanId]?.counts ?? {};
}

export function putOnVan(books: Books, vanId: string, counts: TypeCount[]): VanHolding {
  return {id: vanId, counts: plus(heldOnVan(books, vanId), counts)};
}

/** It stops at none, since a recovery may be rejected after its empties were unloaded. */
export function takenOffVan(books: Books, vanId: string, counts: TypeCount[]): VanHolding {
  const left = Object.entries(minus(heldOnVan(books, vanId), counts));
  return {id: vanId, counts: Object.fromEntries(left.filter(([, qty]) => qty > 0))};
}
