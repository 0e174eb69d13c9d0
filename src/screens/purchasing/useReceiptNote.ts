import {
  excessOf,
  missingOf,
  type PurchaseOrder,
  type Receipt,
  type ReceiptLine,
} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useHistory} from '../../hooks/useHistory';
import {useShareNote} from '../../hooks/useShareNote';
import {useName, useTable} from '../../hooks/workspace';
import {useTypeParagraph} from '../empties/useTypeParagraph';
import {useProductWords} from '../shared/useProductWords';
import {useLotsOfLine} from './useLotText';

/** Shares the goods-received note: what came, and how it differs from what was due. */
export function useReceiptNote(
  receipt: Receipt,
  order: PurchaseOrder | undefined,
): () => Promise<void> {
  const {t} = useTranslation();
  const words = useProductWords();
  const lots = useLotsOfLine();
  const shareNote = useShareNote('receipts');
  const typesUnder = useTypeParagraph();
  const products = useTable('products');
  const supplier = useName('suppliers', receipt.supplierId);
  const warehouse = useName('warehouses', receipt.warehouseId);
  const keeper = useName('members', receipt.createdBy);
  const corrections = useHistory('receiptCorrections', {where: {receiptId: receipt.id}}).rows;

  function received(line: ReceiptLine): string {
    const product = products[line.productId];
    const goods = `${words.cases(line.qty, product, line.caseSize)} × ${product?.name}`;
    const ofLots = lots.received(line).join('; ');
    return ofLots ? `${goods} (${ofLots})` : goods;
  }

  function differences(line: ReceiptLine): string[] {
    const {productId, qtyRefused, refusedReason} = line;
    const why = refusedReason && [t(`purchasing.reasons.${refusedReason}`), ...lots.refused(line)];
    const found = [
      receipt.purchaseOrderId && excessOf(line) > 0 && t('counting.over', {count: excessOf(line)}),
      missingOf(line) > 0 && t('counting.short', {count: missingOf(line)}),
      why && `${t('counting.refused', {count: qtyRefused})} (${why.join('; ')})`,
    ].filter(Boolean);
    return found.length > 0 ? [`${products[productId]?.name}: ${found.join(', ')}`] : [];
  }

  return () => {
    const different = [
      ...receipt.lines.flatMap(differences),
      ...receipt.turnedAway.map(
        ({code, qty}) =>
          `${t('purchasing.unknownCode', {code})}: ${t('counting.refused', {count: qty})}`,
      ),
    ];
    return shareNote(t('purchasing.receivedNote'), receipt, [
      [
        `${t('purchasing.supplier')}: ${supplier}`,
        !!order?.number && `${t('purchasing.purchaseOrder')}: ${order.number}`,
        !receipt.purchaseOrderId && t('purchasing.deliveryWithoutOrder'),
        !!receipt.deliveryNote && `${t('purchasing.deliveryNote')}: ${receipt.deliveryNote}`,
        `${t('stock.warehouse')}: ${warehouse}`,
        `${t('purchasing.receivedBy')}: ${keeper}`,
        !!receipt.reversalId && t('purchasing.reversed'),
        ...corrections.map(({productId, qtyBefore, qty}) =>
          t('purchasing.correctedFrom', {product: products[productId]?.name, qtyBefore, qty}),
        ),
      ],
      [t('purchasing.received'), ...receipt.lines.filter(line => line.qty > 0).map(received)],
      different.length > 0
        ? [t('purchasing.differences'), ...different]
        : [t('purchasing.noDifferences')],
      typesUnder(t('empties.cameIn'), receipt.packaging),
      typesUnder(t('empties.handedBack'), receipt.handedBack),
    ]);
  };
}
