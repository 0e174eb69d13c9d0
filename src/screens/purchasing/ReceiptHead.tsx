import {standingOf, type PurchaseOrder, type Receipt} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultHead} from '../../components';
import {useRecord} from '../../hooks/useRecord';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {PostedHead} from '../shared/PostedHead';
import {standingTones} from './standingTones';

type Props = {receipt: Receipt; order: PurchaseOrder | undefined};

export function ReceiptHead({receipt, order}: Props): ReactElement {
  const {number, purchaseOrderId, reversalId} = receipt;
  const {t} = useTranslation();
  const format = useFormat();
  const warehouse = useName('warehouses', receipt.warehouseId);
  const reversal = useRecord('receiptReversals', reversalId).row;
  const reverser = useName('members', reversal?.createdBy);

  if (reversalId) {
    return (
      <ResultHead
        icon="undo-variant"
        tone="quiet"
        title={number ? t('purchasing.numberReversed', {number}) : t('purchasing.reversed')}
        detail={
          reversal && `${reversal.reason}\n${reverser} · ${format.dateTime(reversal.createdAt)}`
        }
      />
    );
  }

  const standing = order && standingOf(order);
  const ofOrder = standing && {
    label: t(`purchasing.orderIs.${standing}`),
    tone: standingTones[standing],
  };
  return (
    <PostedHead
      document={receipt}
      place={warehouse}
      badge={purchaseOrderId ? ofOrder : {label: t('purchasing.noOrder'), tone: 'quiet'}}
    />
  );
}
