import {selectBooks} from './books';
import type {State} from './store';

/** Van loads and their report stay out of sight until the company has a van. */
export function selectUsesVans(state: State): boolean {
  return Object.values(selectBooks(state).warehouses).some(({type}) => type === 'van');
}

/** Transfers stay out of sight until there is a second warehouse to send to. */
export function selectUsesTransfers(state: State): boolean {
  return (
    Object.values(selectBooks(state).warehouses).filter(({type}) => type === 'fixed').length > 1
  );
}
