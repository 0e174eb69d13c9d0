import type {Document} from '@draybook/domain';
import {useCallback} from 'react';
import {useTable} from '../../../hooks/workspace';

/**
 * What a document that moves goods is found by: its number, its places and its products.
 * Declare `placesOf` outside the component.
 */
export function useGoodsText<Row extends Document & {lines: {productId: string}[]}>(
  placesOf: (row: Row) => string[],
): (row: Row) => string {
  const warehouses = useTable('warehouses');
  const products = useTable('products');
  return useCallback(
    row =>
      [
        row.number,
        ...placesOf(row).map(id => warehouses[id]?.name),
        ...row.lines.map(line => products[line.productId]?.name),
      ].join(' '),
    [warehouses, products, placesOf],
  );
}
