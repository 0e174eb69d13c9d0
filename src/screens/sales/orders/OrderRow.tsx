import type {Order} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../../hooks/useGo';
import {DocumentRow, type RowPlace} from '../DocumentRow';
import {Amount} from '../money/Amount';
import {orderTones} from './orderTones';

export function OrderRow({order, isAtStore}: RowPlace & {order: Order}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {id, status, totalCents} = order;
  const leftShort = status === 'delivering' && order.takenOff.length > 0;
  const tone = leftShort ? 'warning' : orderTones[status];
  return (
    <DocumentRow
      document={order}
      kind={t(order.mode === 'van' ? 'orders.vanSale' : 'orders.order')}
      isAtStore={isAtStore}
      icon={order.mode === 'van' ? 'truck' : 'receipt-text'}
      tone={tone}
      trailing={
        <Amount
          cents={totalCents}
          tone={tone}
          label={t(leftShort ? 'deliveries.less.leftShort' : `orders.statuses.${status}`)}
        />
      }
      onPress={() => go.to('Order', {id})}
    />
  );
}
