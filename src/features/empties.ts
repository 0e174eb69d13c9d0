import {selectBooks} from './books';
import type {State} from './store';

export type TypeTable = 'packagingTypes' | 'capTypes';

/** Packaging and caps each stay out of sight until the company has a type of them. */
export function selectUses(state: State, table: TypeTable): boolean {
  return Object.keys(selectBooks(state)[table]).length > 0;
}

export function selectUsesEmpties(state: State): boolean {
  return selectUses(state, 'packagingTypes') || selectUses(state, 'capTypes');
}
