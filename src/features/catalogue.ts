import {indexBarcodes, type Product} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {useSearch} from '../components';
import {selectBooks} from './books';
import type {State} from './store';

/** Built once per catalogue, so a scan is one lookup however many products there are. */
export const selectBarcodeIndex = createSelector(
  [(state: State): Record<string, Product> => selectBooks(state).products],
  products => indexBarcodes(Object.values(products)),
);

function productText({name, barcode, caseBarcodes}: Product): string {
  return [name, barcode, ...caseBarcodes.map(each => each.barcode)].join(' ');
}

export function useProductSearch(products: readonly Product[], query: string): readonly Product[] {
  return useSearch(products, query, productText);
}
