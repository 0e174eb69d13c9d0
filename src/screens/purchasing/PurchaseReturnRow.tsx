import {type PurchaseReturn} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';

export function PurchaseReturnRow({
  purchaseReturn,
}: {
  purchaseReturn: PurchaseReturn;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, number, supplierId, createdAt, lines} = purchaseReturn;
  return (
    <ListRow
      icon="keyboard-return"
      tone="warning"
      title={number ?? t('sync.waitingToSend')}
      detail={`${useName('suppliers', supplierId)} · ${format.day(format.dayOf(createdAt))}`}
      trailing={useGoodsSummary(lines).stacked}
      onPress={() => go.to('PurchaseReturn', {id})}
    />
  );
}
