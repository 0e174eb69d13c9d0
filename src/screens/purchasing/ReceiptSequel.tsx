import {newestFirst, type Receipt, type ReceiptCorrection} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, SectionTitle} from '../../components';
import {useHistory} from '../../hooks/useHistory';
import {useRecord} from '../../hooks/useRecord';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {PurchaseReturnRow} from './PurchaseReturnRow';
import {ReceiptRow} from './ReceiptRow';

function CorrectionRow({correction}: {correction: ReceiptCorrection}): ReactElement {
  const {number, productId, qtyBefore, qty, reason, createdBy, createdAt} = correction;
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      icon="pencil"
      tone="warning"
      title={`${number ?? t('sync.waitingToSend')} · ${useName('products', productId)}`}
      detail={`${reason} · ${useName('members', createdBy)} · ${format.dateTime(createdAt)}`}
      trailing={`${format.number(qtyBefore)} → ${format.number(qty)}`}
    />
  );
}

/** What has followed a receipt: corrections, returns, and the receipt that took its place. */
export function ReceiptSequel({receipt}: {receipt: Receipt}): ReactElement | null {
  const {t} = useTranslation();
  const where = {receiptId: receipt.id};
  const replacement = useRecord('receipts', receipt.replacementId).row;
  const documents = [
    ...useHistory('receiptCorrections', {where}).rows,
    ...useHistory('purchaseReturns', {where}).rows,
  ];
  if (documents.length === 0 && !replacement) return null;
  return (
    <>
      <SectionTitle title={t('purchasing.sinceThen')} />
      <RowGroup>
        {replacement && <ReceiptRow receipt={replacement} />}
        {documents
          .sort(newestFirst)
          .map(document =>
            'settlement' in document ? (
              <PurchaseReturnRow key={document.id} purchaseReturn={document} />
            ) : (
              <CorrectionRow key={document.id} correction={document} />
            ),
          )}
      </RowGroup>
    </>
  );
}
