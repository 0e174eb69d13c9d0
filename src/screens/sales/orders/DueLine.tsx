import type {Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';

export function DueLine({order, dueCents}: {order: Order; dueCents: number}): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  return dueCents > 0 ? (
    <KeyValue label={t('orders.stillDue')} value={money(dueCents)} tone="warning" />
  ) : (
    <KeyValue label={t('orders.paid')} value={money(order.totalCents)} tone="good" />
  );
}
