import type {Payment} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components';
import {useName} from '../../../features/hooks';
import {useGo} from '../../../navigation/useGo';
import {Amount} from './Amount';
import {useNumberAndDay} from './useNumberAndDay';

export function PaymentRow({payment}: {payment: Payment}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const numberAndDay = useNumberAndDay();
  const {id, method, amountCents, voidedAt} = payment;
  const tone = voidedAt ? 'quiet' : 'good';
  const label = t(voidedAt ? 'money.void' : `money.methods.${method}`);
  return (
    <ListRow
      icon={method === 'cash' ? 'cash' : 'bank'}
      tone={tone}
      title={useName('customers', payment.customerId)}
      detail={numberAndDay(payment.number, payment.createdAt)}
      trailing={<Amount cents={amountCents} tone={tone} label={label} />}
      onPress={() => go.to('Payment', {id})}
    />
  );
}
