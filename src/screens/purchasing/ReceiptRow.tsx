import {type Receipt} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';

export function ReceiptRow({receipt}: {receipt: Receipt}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, number, reversalId} = receipt;
  const goods = useGoodsSummary(receipt.lines).stacked;
  return (
    <ListRow
      icon="clipboard-check"
      tone={reversalId ? 'quiet' : 'good'}
      title={[number ?? t('sync.waitingToSend'), receipt.deliveryNote].filter(Boolean).join(' · ')}
      detail={`${useName('suppliers', receipt.supplierId)} · ${format.day(format.dayOf(receipt.createdAt))}`}
      trailing={reversalId ? <Badge tone="quiet" label={t('purchasing.reversed')} /> : goods}
      onPress={() => go.to('Receipt', {id})}
    />
  );
}
