import {forSaleOf, productIdsOf, type Product, type Warehouse} from '@draybook/domain';
import {useMemo} from 'react';
import {useRecord} from '../../../hooks/useRecord';
import {useByName, useTable} from '../../../hooks/workspace';

/** What can be sold from there: the store's last order first, then the rest of what it has bought. */
export function useOffered(customerId: string, from: Warehouse): Product[] {
  const stock = useTable('stock');
  const products = useByName('products');
  const purchases = useRecord('customerPurchases', customerId).row;

  return useMemo(() => {
    const lastOrdered = new Set(productIdsOf(purchases?.lastOrder?.lines ?? []));
    function placeOf({id}: Product): number {
      if (lastOrdered.has(id)) return 0;
      return purchases?.products[id] ? 1 : 2;
    }
    return products
      .filter(
        ({id, archived}) => !archived && (from.type !== 'van' || forSaleOf(stock, from.id, id)),
      )
      .sort((a, b) => placeOf(a) - placeOf(b));
  }, [products, purchases, stock, from]);
}
