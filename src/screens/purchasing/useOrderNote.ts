import type {PurchaseOrder, PurchaseOrderLine} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useShareNote} from '../../hooks/useShareNote';
import {useName, useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useOrderTerms} from './useOrderTerms';

/** Shares a purchase order as its supplier needs it. */
export function useOrderNote(order: PurchaseOrder): () => Promise<void> {
  const {t} = useTranslation();
  const format = useFormat();
  const shareNote = useShareNote('purchaseOrders');
  const products = useTable('products');
  const supplier = useName('suppliers', order.supplierId);
  const warehouse = useName('warehouses', order.warehouseId);
  const termsOf = useOrderTerms();

  function textOf(line: PurchaseOrderLine): string {
    const {name, barcode, itemNumber} = products[line.productId] ?? {};
    const packing = line.caseSize ? `, ${t('catalogue.caseOf', {size: line.caseSize})}` : '';
    return `${name} (${barcode || itemNumber}${packing}): ${termsOf(line)}`;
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
