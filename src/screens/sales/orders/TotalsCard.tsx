import type {OrderTotals} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, KeyValue} from '../../../components';
import {useUses} from '../../../hooks/useUses';
import {useFormat} from '../../../i18n/FormatContext';

type Props = {totals: OrderTotals; children?: ReactNode};

export function TotalsCard({totals, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const usesPackaging = useUses('packagingTypes');
  return (
    <Card>
      <KeyValue label={t('orders.goods')} value={money(totals.totalCents)} />
      {usesPackaging && (
        <KeyValue label={t('orders.deposit')} value={money(totals.depositTotalCents)} />
      )}
      {children}
    </Card>
  );
}
