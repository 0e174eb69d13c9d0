import {arrivalFigures, type ArrivalsReport} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, ListRow, ProgressBar, Row} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useFormat} from '../../i18n/FormatContext';
import type {StartingPeriod} from '../../params/reports';
import {space} from '../../theme';
import {ChartCard} from './chart/ChartCard';
import {fillRateCell, fillRateText} from './fillRateText';
import {PeriodChips} from './frame/PeriodChips';
import {ReportPage} from './frame/ReportPage';
import {useNames} from './frame/useNames';
import {usePeriod} from './frame/usePeriod';
import {useReport} from './frame/useReport';

const tones = {
  ordered: 'accent',
  received: 'good',
  short: 'bad',
  over: 'warning',
  refused: 'quiet',
} as const;
const faults = ['short', 'over', 'refused'] as const;

type CardProps = {row: ArrivalsReport['rows'][number]; name: string};

function SupplierCard({row, name}: CardProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const found = faults.filter(fault => row[fault] > 0);
  const details = [
    t('reports.arrivals.count', {count: row.arrivals}),
    t('reports.arrivals.receivedOf', {received: row.received, ordered: row.ordered}),
  ];
  return (
    <Card onPress={() => go.to('Supplier', {id: row.id})}>
      <ListRow
        icon="factory"
        title={name}
        detail={details.join(' · ')}
        trailing={fillRateText(row, format)}
      />
      <ProgressBar total={row.ordered} segments={[{value: row.filled, tone: 'good'}]} />
      {found.length > 0 && (
        <Row gap={space.sm} wrap>
          {found.map(fault => (
            <Badge
              key={fault}
              tone={tones[fault]}
              label={t(`reports.arrivals.${fault}`, {count: row[fault]})}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function ArrivalsReportScreen({period: initial}: StartingPeriod): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const filter = usePeriod(initial);
  const nameOf = useNames('suppliers', 'id');
  return (
    <ReportPage
      title={t('reports.arrivals.title')}
      report={useReport('arrivals', filter.period)}
      filter={<PeriodChips {...filter} />}
      summary={({answer: {totals}}) => (
        <ChartCard
          label={t('purchasing.fillRate')}
          figure={fillRateText(totals, format)}
          badge={{label: t('reports.arrivals.count', {count: totals.arrivals}), tone: 'quiet'}}
          measure="count"
          bars={arrivalFigures.map(figure => ({
            label: t(`reports.arrivals.figures.${figure}`),
            title: t(`reports.arrivals.units.${figure}`),
            value: totals[figure],
            tone: tones[figure],
          }))}
        />
      )}
      keyExtractor={row => row.id}
      renderItem={row => <SupplierCard row={row} name={nameOf(row)} />}
      textOf={nameOf}
      tableOf={({rows}) => [
        [
          t('purchasing.supplier'),
          t('purchasing.arrivals'),
          ...arrivalFigures.map(figure => t(`reports.arrivals.units.${figure}`)),
          `${t('purchasing.fillRate')} (%)`,
        ],
        ...rows.map(row => [
          nameOf(row),
          row.arrivals,
          ...arrivalFigures.map(figure => row[figure]),
          fillRateCell(row),
        ]),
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
