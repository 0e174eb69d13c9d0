import type {PurchaseOrder, PurchaseOrderLine} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useShareNote} from '../../hooks/useShareNote';
import {useName, useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

/** Shares a purchase order as its supplier needs it. */
export function useOrderNote(order: PurchaseOrder): () => Promise<void> {
  const {t} = useTranslation();
  const format = useFormat();
  const shareNote = useShareNote('purchaseOrders');
  const products = useTable('products');
  const supplier = useName('suppliers', order.supplierId);
  const warehouse = useName('warehouses', order.warehouseId);

  function textOf({productId, qtyOrdered, costCents}: PurchaseOrderLine): string {
    const {name, barcode, itemNumber} = products[productId] ?? {};
    const goods = `${format.number(qtyOrdered)} × ${name} (${barcode || itemNumber})`;
    return costCents === null
      ? goods
      : `${goods}, ${t('catalogue.each', {price: format.money(costCents)})}`;
  }

  return () =>
    shareNote(t('purchasing.purchaseOrder'), order, [
      [
        `${t('purchasing.supplier')}: ${supplier}`,
        `${t('stock.warehouse')}: ${warehouse}`,
        `${t('purchasing.expectedOn')}: ${format.dayWithYear(order.expectedOn)}`,
      ],
      order.lines.filter(line => line.qtyOrdered > 0).map(textOf),
      [order.note],
    ]);
}
