import {qtyByProduct, type Entity} from '@draybook/domain';
import {useMemo} from 'react';
import {selectSetAside} from '../features/outboxSelectors';
import type {OutboxItem} from '../features/outboxSlice';
import {useAppSelector} from './workspace';

type SetAsideSales = {sales: OutboxItem<'order'>[]; sold: Map<string, number>};

function itemsOf<Name extends Entity>(items: OutboxItem[], entity: Name): OutboxItem<Name>[] {
  return items.filter((item): item is OutboxItem<Name> => item.entity === entity);
}

/** The van's sales that the server hasn't accepted. Their goods have left the van, not the books. */
export function useSetAsideSales(vanId: string): SetAsideSales {
  const items = useAppSelector(selectSetAside);
  return useMemo(() => {
    const cancelledIds = itemsOf(items, 'orderCancel').map(item => item.payload.orderId);
    const sales = itemsOf(items, 'order').filter(
      ({payload: {id, mode, warehouseId}}) =>
        mode === 'van' && warehouseId === vanId && !cancelledIds.includes(id),
    );
    return {sales, sold: qtyByProduct(sales.flatMap(sale => sale.payload.lines))};
  }, [items, vanId]);
}
