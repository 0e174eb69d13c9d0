import {sumOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatCard} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useTable, useToday, useWorkspace} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

/** The cash that this person has to hand in tonight. */
export function CashStat(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const today = useToday();
  const {userId} = useWorkspace();
  const inCash = Object.values(useTable('payments')).filter(
    ({createdBy, createdAt, method, voidedAt}) =>
      createdBy === userId && method === 'cash' && !voidedAt && format.dayOf(createdAt) === today,
  );
  return (
    <StatCard
      icon="cash"
      tone="good"
      label={t('home.cashToday')}
      figure={format.money(sumOf(inCash, payment => payment.amountCents))}
      footer={{label: t('home.paymentCount', {count: inCash.length})}}
      onPress={() => go.toList('Payments')}
    />
  );
}
