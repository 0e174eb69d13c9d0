import {groupBy, sumOf, type Period, type VanDay, type VansReport} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';
import {useProductWords} from '../../shared/useProductWords';
import {ChartCard} from '../chart/ChartCard';
import {useChartUnit} from '../chart/useChartUnit';
import {useDayBars} from '../chart/useDayBars';
import {useUnitsText} from '../frame/useUnitsText';

type Props = VansReport & {period: Period};

/** What went missing from all vans, day by day. */
export function MissingCard({totals, rows, period}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const unitsText = useUnitsText();
  const words = useProductWords();
  const barsOf = useDayBars();
  const {chosen, chips} = useChartUnit(
    totals.byUnit
      .filter(part => part.missing > 0)
      .map(({unit, missing}) => ({unit, count: missing})),
  );

  const missingOf = ({byUnit}: VanDay): number =>
    byUnit.find(part => part.unit === chosen?.unit)?.missing ?? 0;
  const days = [...groupBy(rows, row => row.day)].map(([day, vans]) => ({
    day,
    value: sumOf(vans, missingOf),
  }));
  return (
    <ChartCard
      label={t('reports.vans.figures.missing')}
      figure={chosen ? words.units(chosen.count, chosen.unit) : format.number(0)}
      badge={
        totals.flaggedVans > 0
          ? {
              label: t('reports.vans.flaggedVans', {count: totals.flaggedVans}),
              tone: totals.missing + totals.emptiesMissing > 0 ? 'bad' : 'quiet',
            }
          : {label: t('reports.vans.nothingFlagged'), tone: 'good'}
      }
      filter={chips}
      measure="count"
      bars={barsOf(period, days).map(bar => ({...bar, tone: 'bad'}))}>
      {totals.emptiesMissing > 0 && (
        <KeyValue
          label={t('vans.report.missingEmpties')}
          value={format.number(totals.emptiesMissing)}
          tone="bad"
        />
      )}
      <KeyValue
        label={t('vans.report.carriedOver')}
        value={unitsText(totals.byUnit, 'stayed')}
        tone="quiet"
      />
    </ChartCard>
  );
}
