import {heldOnVan, stockOf, type VanLoadPayload} from '@draybook/domain';
import {useSetAsideSales} from '../../hooks/useSetAsideSales';
import {useByName, useMyVan, useTable} from '../../hooks/workspace';

/** The lines of an unload that takes everything off a van. */
export function useWholeCargo(): (
  vanId: string,
) => Pick<VanLoadPayload, 'lines' | 'damaged' | 'empties'> {
  const products = useByName('products');
  const stock = useTable('stock');
  const vanHoldings = useTable('vanHoldings');
  const {sold} = useSetAsideSales(useMyVan()?.id ?? '');
  return vanId => ({
    lines: products
      .map(({id}) => ({
        productId: id,
        qtyRequested: stockOf(stock, vanId, id) - (sold.get(id) ?? 0),
      }))
      .filter(line => line.qtyRequested > 0),
    damaged: Object.entries(stock[vanId] ?? {})
      .map(([productId, level]) => ({productId, qtyRequested: level.damaged}))
      .filter(line => line.qtyRequested > 0),
    empties: Object.entries(heldOnVan({vanHoldings}, vanId)).map(([typeId, qtyRequested]) => ({
      typeId,
      qtyRequested,
    })),
  });
}
