import type {Order, Payment} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup, SectionTitle} from '../../../components';
import {useHistory} from '../../../hooks/useHistory';
import {PaymentRow} from '../money/PaymentRow';

function isFor({id, status}: Order, {covers, orderIds, forOrderId}: Payment): boolean {
  if (status === 'signed') return covers.some(cover => cover.orderId === id);
  return forOrderId === id || orderIds.includes(id);
}

export function OrderPayments({order}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  const {rows} = useHistory('payments', {where: {customerId: order.customerId}});
  const payments = rows.filter(payment => isFor(order, payment));
  if (payments.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('money.payments')} />
      <RowGroup>
        {payments.map(payment => (
          <PaymentRow
            key={payment.id}
            isAtStore
            payment={payment}
            partCents={payment.covers.find(cover => cover.orderId === order.id)?.cents}
          />
        ))}
      </RowGroup>
    </>
  );
}
