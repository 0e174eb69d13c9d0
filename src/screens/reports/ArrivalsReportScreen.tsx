import {arrivalFigures, type ArrivalsReport, type ArrivalTotals} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Column, KeyValue, ListRow, ProgressBar} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useFormat} from '../../i18n/FormatContext';
import type {StartingPeriod} from '../../params/reports';
import {space} from '../../theme';
import {useProductWords} from '../shared/useProductWords';
import {ChartCard} from './chart/ChartCard';
import {useChartUnit} from './chart/useChartUnit';
import {fillRateCell, fillRateText} from './fillRateText';
import {PeriodChips} from './frame/PeriodChips';
import {ReportPage} from './frame/ReportPage';
import {useNames} from './frame/useNames';
import {usePeriod} from './frame/usePeriod';
import {useReport} from './frame/useReport';
import {useUnitsText} from './frame/useUnitsText';

const tones = {
  ordered: 'accent',
  received: 'good',
  short: 'bad',
  over: 'warning',
  refused: 'quiet',
} as const;

type CardProps = {row: ArrivalsReport['rows'][number]; name: string};

function SupplierCard({row, name}: CardProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const unitsText = useUnitsText();
  return (
    <Card onPress={() => go.to('Supplier', {id: row.id})}>
      <ListRow
        icon="factory"
        title={name}
        detail={t('reports.arrivals.count', {count: row.arrivals})}
        trailing={fillRateText(row, format)}
      />
      <ProgressBar total={row.ordered} segments={[{value: row.filled, tone: 'good'}]} />
      <Column gap={space.xs}>
        {arrivalFigures
          .filter(figure => row[figure] > 0)
          .map(figure => (
            <KeyValue
              key={figure}
              label={t(`reports.arrivals.figures.${figure}`)}
              value={unitsText(row.byUnit, figure)}
              tone={tones[figure]}
            />
          ))}
      </Column>
    </Card>
  );
}

function FillRateCard({totals}: {totals: ArrivalTotals}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {chosen, chips} = useChartUnit(totals.byUnit);
  return (
    <ChartCard
      label={t('purchasing.fillRate')}
      figure={fillRateText(totals, format)}
      badge={{label: t('reports.arrivals.count', {count: totals.arrivals}), tone: 'quiet'}}
      filter={chips}
      measure="count"
      bars={arrivalFigures.map(figure => ({
        label: t(`reports.arrivals.figures.${figure}`),
        title: t(`reports.arrivals.units.${figure}`),
        value: chosen?.[figure] ?? 0,
        tone: tones[figure],
      }))}
    />
  );
}

export function ArrivalsReportScreen({period: initial}: StartingPeriod): ReactElement {
  const {t} = useTranslation();
  const words = useProductWords();
  const filter = usePeriod(initial);
  const nameOf = useNames('suppliers', 'id');
  return (
    <ReportPage
      title={t('reports.arrivals.title')}
      report={useReport('arrivals', filter.period)}
      filter={<PeriodChips {...filter} />}
      summary={({answer}) => <FillRateCard totals={answer.totals} />}
      keyExtractor={row => row.id}
      renderItem={row => <SupplierCard row={row} name={nameOf(row)} />}
      textOf={nameOf}
      tableOf={({rows}) => [
        [
          t('purchasing.supplier'),
          t('purchasing.arrivals'),
          t('catalogue.unit'),
          ...arrivalFigures.map(figure => t(`reports.arrivals.units.${figure}`)),
          `${t('purchasing.fillRate')} (%)`,
        ],
        ...rows.flatMap(row =>
          row.byUnit.map((part, index) => [
            nameOf(row),
            index === 0 ? row.arrivals : null,
            words.unit(part.unit),
            ...arrivalFigures.map(figure => part[figure]),
            fillRateCell(part),
          ]),
        ),
      ]}
      empty={{
        icon: 'factory',
        title: t('reports.arrivals.none'),
        text: t('reports.arrivals.noneText'),
      }}
      note={t('reports.arrivals.note')}
    />
  );
}
