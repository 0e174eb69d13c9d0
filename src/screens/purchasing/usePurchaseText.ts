import type {PurchaseOrder, PurchaseReturn} from '@draybook/domain';
import {useCallback} from 'react';
import {useTable} from '../../hooks/workspace';

/** What an order or a return is found by: its number, its supplier and its products. */
export function usePurchaseText(): (document: PurchaseOrder | PurchaseReturn) => string {
  const suppliers = useTable('suppliers');
  const products = useTable('products');
  return useCallback(
    ({number, supplierId, lines}) =>
      [
        number,
        suppliers[supplierId]?.name,
        ...lines.map(line => products[line.productId]?.name),
      ].join(' '),
    [suppliers, products],
  );
}
