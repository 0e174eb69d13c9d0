import type {Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components';
import {useName} from '../../../features/hooks';
import {useGo} from '../../../navigation/useGo';
import {Amount} from '../money/Amount';
import {useNumberAndDay} from '../money/useNumberAndDay';
import {orderTones} from './orderTones';

export function OrderRow({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const numberAndDay = useNumberAndDay();
  const {id, status, totalCents} = order;
  const tone = orderTones[status];
  return (
    <ListRow
      icon={order.mode === 'van' ? 'truck' : 'receipt-text'}
      tone={tone}
      title={useName('customers', order.customerId)}
      detail={numberAndDay(order.number, order.createdAt)}
      trailing={<Amount cents={totalCents} tone={tone} label={t(`orders.statuses.${status}`)} />}
      onPress={() => go.to('Order', {id})}
    />
  );
}
