import type {Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';
import {useDueOn} from './useDueOn';

export function DueLine({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const dueCents = useDueOn(order);
  return dueCents > 0 ? (
    <KeyValue label={t('orders.stillDue')} value={money(dueCents)} tone="warning" />
  ) : (
    <KeyValue label={t('orders.paid')} value={money(order.totalCents)} tone="good" />
  );
}
