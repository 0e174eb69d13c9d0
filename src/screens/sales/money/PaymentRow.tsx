import type {Payment} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../../navigation/useGo';
import {DocumentRow, type RowPlace} from '../DocumentRow';
import {Amount} from './Amount';

export function PaymentRow({payment, isAtStore}: RowPlace & {payment: Payment}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {id, method, amountCents, voidedAt} = payment;
  const tone = voidedAt ? 'quiet' : 'good';
  const label = t(voidedAt ? 'money.void' : `money.methods.${method}`);
  return (
    <DocumentRow
      document={payment}
      kind={t('money.payment')}
      isAtStore={isAtStore}
      icon={method === 'cash' ? 'cash' : 'bank'}
      tone={tone}
      trailing={<Amount cents={amountCents} tone={tone} label={label} />}
      onPress={() => go.to('Payment', {id})}
    />
  );
}
