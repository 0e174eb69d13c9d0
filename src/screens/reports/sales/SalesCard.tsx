import type {Period, SalesTotals} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../i18n/FormatContext';
import {ChartCard} from '../chart/ChartCard';
import {useDayBars} from '../chart/useDayBars';
import {useTrend} from './useTrend';

type Props = {totals: SalesTotals; period: Period; children: ReactNode};

export function SalesCard({totals, period, children}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const barsOf = useDayBars();
  const trendOf = useTrend();
  return (
    <ChartCard
      label={t('reports.sales.title')}
      figure={format.wholeMoney(totals.netCents)}
      badge={trendOf(totals, totals.today)}
      bars={barsOf(period, totals.days)}
      measure="cents">
      {children}
    </ChartCard>
  );
}
