import {keyedBarcodesOf, type Pack, type Product} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useSearch} from '../components';
import {selectBooks} from '../features/books';
import type {State} from '../features/store';
import {Preparation} from '../utils/Preparation';
import {useAppSelector} from './workspace';

function addBarcodes(index: Map<string, Pack>, product: Product): void {
  for (const {key, units} of keyedBarcodesOf(product))
    index.set(key, {productId: product.id, units});
}

const selectIndexing = createSelector(
  [(state: State): Record<string, Product> => selectBooks(state).products],
  products => new Preparation(Object.values(products), new Map<string, Pack>(), addBarcodes),
);

/** Built once per catalogue, so a scan is one lookup however many products there are. */
export function selectBarcodeIndex(state: State): Map<string, Pack> {
  return selectIndexing(state).result();
}

/** Builds the index while the user is still aiming the camera. */
export function usePrepareBarcodeIndex(): void {
  const indexing = useAppSelector(selectIndexing);
  useEffect(() => indexing.start(), [indexing]);
}

function productText({name, barcode, itemNumber, caseBarcodes}: Product): string {
  return [name, barcode, itemNumber, ...caseBarcodes.map(each => each.barcode)].join(' ');
}

export function useProductSearch(products: readonly Product[], query: string): readonly Product[] {
  return useSearch(products, query, productText);
}
