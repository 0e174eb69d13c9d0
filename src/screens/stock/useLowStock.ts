import {isLow, stillDueOn, type Product} from '@draybook/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectAwaitedOrders} from '../../features/purchasing';
import {useAppSelector, useByName, useTable} from '../../hooks/workspace';
import {useProductWords} from '../shared/useProductWords';

type LowStock = {
  products: Product[];
  /** A product's level, and what is on order for this warehouse. */
  noteOf(product: Product): string;
};

export function useLowStock(warehouseId: string): LowStock {
  const {t} = useTranslation();
  const words = useProductWords();
  const all = useByName('products');
  const levels = useTable('stock')[warehouseId];
  const orders = useAppSelector(selectAwaitedOrders);
  const due = useMemo(
    () => stillDueOn(orders.filter(order => order.warehouseId === warehouseId)),
    [orders, warehouseId],
  );
  return {
    products: useMemo(
      () => all.filter(product => isLow(product, levels?.[product.id])),
      [all, levels],
    ),
    noteOf(product) {
      const qtyDue = due.get(product.id);
      return [
        product.lowStockQty !== null && t('buying.lowLevel', {qty: product.lowStockQty}),
        qtyDue && t('buying.qtyStillDue', {goods: words.cases(qtyDue, product)}),
      ]
        .filter(Boolean)
        .join(' · ');
    },
  };
}
