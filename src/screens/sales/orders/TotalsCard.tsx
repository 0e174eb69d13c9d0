import type {OrderTotals} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, KeyValue, Text} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';

type Props = {totals: OrderTotals; children?: ReactNode};

export function TotalsCard({totals, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  return (
    <Card>
      <KeyValue label={t('orders.goods')} value={money(totals.totalCents)} />
      {children}
      {totals.depositTotalCents > 0 && (
        <>
          <Divider />
          <KeyValue label={t('orders.deposit')} value={money(totals.depositTotalCents)} />
          <Text variant="detail">{t('orders.depositText')}</Text>
        </>
      )}
    </Card>
  );
}
