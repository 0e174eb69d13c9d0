import {isPurchaseReturn, newestFirst, type PurchaseOrder} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, ListRow, RowGroup, SectionTitle} from '../../components';
import {useHistory} from '../../hooks/useHistory';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {PurchaseReturnRow} from './PurchaseReturnRow';
import {ReceiptRow} from './ReceiptRow';

/** What has happened to an order, newest first. */
export function OrderTimeline({order}: {order: PurchaseOrder}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const where = {purchaseOrderId: order.id};
  const documents = [
    ...useHistory('receipts', {where}).rows,
    ...useHistory('purchaseReturns', {where}).rows,
  ];
  const endedAt = order.cancelledAt ?? order.closedAt;
  return (
    <Column>
      <SectionTitle title={t('shell.history')} />
      <RowGroup>
        {endedAt && (
          <ListRow
            icon="lock"
            tone="quiet"
            title={t(
              order.cancelledAt ? 'purchasing.standings.cancelled' : 'purchasing.standings.closed',
            )}
            detail={format.dateTime(endedAt)}
          />
        )}
        {documents
          .sort(newestFirst)
          .map(document =>
            isPurchaseReturn(document) ? (
              <PurchaseReturnRow key={document.id} purchaseReturn={document} />
            ) : (
              <ReceiptRow key={document.id} receipt={document} />
            ),
          )}
        <ListRow
          icon="file-document-plus-outline"
          title={t('purchasing.orderMade')}
          detail={`${format.dateTime(order.createdAt)} · ${useName('members', order.createdBy)}`}
        />
      </RowGroup>
    </Column>
  );
}
