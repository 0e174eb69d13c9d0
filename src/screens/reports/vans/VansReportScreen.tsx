import {vanFigures, type VanDay} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyValue} from '../../../components';
import {useUsesEmpties} from '../../../hooks/useUses';
import {useFormat} from '../../../i18n/FormatContext';
import type {StartingPeriod} from '../../../params/reports';
import {ChartCard} from '../chart/ChartCard';
import {useDayBars} from '../chart/useDayBars';
import {PeriodChips} from '../frame/PeriodChips';
import {ReportPage} from '../frame/ReportPage';
import {useNames} from '../frame/useNames';
import {usePeriod} from '../frame/usePeriod';
import {useReport} from '../frame/useReport';
import {VanDayCard} from './VanDayCard';

const figures = [...vanFigures, 'unitsOff', 'stayed', 'missing', 'productsOff'] as const;

function isCarriedOver({standing, missing, emptiesMissing}: VanDay): boolean {
  return standing === 'flagged' && missing + emptiesMissing === 0;
}

export function VansReportScreen({period: initial}: StartingPeriod): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const usesEmpties = useUsesEmpties();
  const barsOf = useDayBars();
  const filter = usePeriod(initial);
  const vanOf = useNames('warehouses', 'vanId');
  const productOf = useNames('products', 'productId');
  return (
    <ReportPage
      title={t('reports.vans.title')}
      report={useReport('vans', filter.period)}
      filter={<PeriodChips {...filter} />}
      summary={({answer: {totals}, period}) => (
        <ChartCard
          label={t('reports.vans.figures.missing')}
          figure={format.number(totals.missing)}
          badge={
            totals.flaggedVans > 0
              ? {
                  label: t('reports.vans.flaggedVans', {count: totals.flaggedVans}),
                  tone: totals.missing + totals.emptiesMissing > 0 ? 'bad' : 'quiet',
                }
              : {label: t('reports.vans.nothingFlagged'), tone: 'good'}
          }
          measure="count"
          bars={barsOf(period, totals.days).map(bar => ({...bar, tone: 'bad'}))}>
          {totals.emptiesMissing > 0 && (
            <KeyValue
              label={t('vans.report.missingEmpties')}
              value={format.number(totals.emptiesMissing)}
              tone="bad"
            />
          )}
          <KeyValue
            label={t('vans.report.carriedOver')}
            value={format.number(totals.stayed)}
            tone="quiet"
          />
        </ChartCard>
      )}
      keyExtractor={row => row.vanId + row.day}
      sectionOf={row =>
        t(isCarriedOver(row) ? 'vans.report.carriedOver' : `reports.vans.standings.${row.standing}`)
      }
      renderItem={row => <VanDayCard vanDay={row} />}
      textOf={vanOf}
      tableOf={({rows}) => [
        [
          t('reports.columns.day'),
          t('stock.types.van'),
          t('reports.columns.status'),
          ...figures.map(figure => t(`reports.vans.figures.${figure}`)),
          t('reports.columns.largestDifferences'),
          ...(usesEmpties ? [t('vans.report.missingEmpties')] : []),
        ],
        ...rows.map(row => [
          row.day,
          vanOf(row),
          t(`reports.vans.standings.${row.standing}`),
          ...figures.map(figure => row[figure]),
          row.worst.map(line => `${productOf(line)}: ${line.difference}`).join('; '),
          ...(usesEmpties ? [row.emptiesMissing] : []),
        ]),
      ]}
      empty={{icon: 'truck', title: t('reports.vans.none'), text: t('reports.vans.noneText')}}
      note={t('reports.vans.note')}
    />
  );
}
