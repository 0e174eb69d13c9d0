import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, KeyValue} from '../../../components';
import {useCredit} from '../../../hooks/useCredit';
import {useFormat} from '../../../i18n/FormatContext';

export function AccountCard({customerId}: {customerId: string | undefined}): ReactElement | null {
  const {t} = useTranslation();
  const {money} = useFormat();
  const credit = useCredit(customerId);
  if (!credit) return null;

  const {balanceCents, unsignedCents, limitCents, iouCents, overCents} = credit;
  return (
    <Card>
      <KeyValue
        label={t(balanceCents < 0 ? 'money.paidAhead' : 'money.balance')}
        value={money(Math.abs(balanceCents))}
        tone={overCents > 0 ? 'bad' : undefined}
      />
      {unsignedCents > 0 && <KeyValue label={t('money.unsigned')} value={money(unsignedCents)} />}
      <KeyValue label={t('money.creditLimit')} value={money(limitCents)} />
      {iouCents > 0 && <KeyValue label={t('money.openIous')} value={money(iouCents)} />}
    </Card>
  );
}
