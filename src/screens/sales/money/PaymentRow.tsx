import type {Payment} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {DocumentRow, type RowPlace} from '../DocumentRow';
import {useWhoAndWhy} from '../useWhoAndWhy';
import {Amount} from './Amount';

type Props = RowPlace & {
  payment: Payment;
  /** Under an order: as much of the payment as went to it. */
  partCents?: number;
};

export function PaymentRow({
  payment,
  partCents = payment.amountCents,
  isAtStore,
}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {money} = useFormat();
  const {id, method, amountCents, voidedAt} = payment;
  const isPart = partCents < amountCents;
  const tone = voidedAt ? 'quiet' : 'good';
  const label = t(voidedAt ? 'money.void' : `money.methods.${method}`);
  return (
    <DocumentRow
      document={payment}
      kind={isPart ? t('money.partOf', {amount: money(amountCents)}) : t('money.payment')}
      isAtStore={isAtStore}
      note={useWhoAndWhy(payment.voidedBy, payment.voidReason)}
      icon={method === 'cash' ? 'cash' : 'bank'}
      tone={tone}
      trailing={<Amount cents={partCents} tone={tone} label={label} />}
      onPress={() => go.to('Payment', {id})}
    />
  );
}
