import {daysIn, salesViews, type NetSales, type SalesRow, type SalesView} from '@draybook/domain';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, KeyValue, ListRow, Segmented, Text} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useTable, useToday} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import type {StartingPeriod} from '../../../params/reports';
import {iconOf, useProductWords} from '../../shared/useProductWords';
import {Amount} from '../frame/Amount';
import {PeriodChips} from '../frame/PeriodChips';
import {ReportPage} from '../frame/ReportPage';
import {useNames} from '../frame/useNames';
import {usePeriod} from '../frame/usePeriod';
import {usePeriodText} from '../frame/usePeriodText';
import {useReport} from '../frame/useReport';
import {amountOf} from '../frame/useShareCsv';
import {SalesCard} from './SalesCard';
import {changeInPercent, useTrend} from './useTrend';

type RowProps = {row: SalesRow; view: SalesView; name: string; today: NetSales | undefined};

const SalesRowCard = memo(function SalesRowCard({row, view, name, today}: RowProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const words = useProductWords();
  const periodText = usePeriodText();
  const trendOf = useTrend();
  const {id, count} = row;
  const product = useTable('products')[id];
  const orders = t('reports.sales.orders', {count});
  const trailing = <Amount cents={row.netCents} note={trendOf(row, today)} />;
  return (
    <Card>
      {view === 'day' && (
        <ListRow
          icon="calendar"
          title={periodText({from: id, to: id})}
          detail={orders}
          trailing={trailing}
          onPress={() => go.to('SalesOfDay', {day: id})}
        />
      )}
      {view === 'product' && (
        <ListRow
          icon={iconOf(product)}
          title={name}
          detail={words.cases(count, product)}
          trailing={trailing}
          onPress={() => go.to('Product', {id})}
        />
      )}
      {view === 'customer' && (
        <ListRow
          icon="store"
          title={name}
          detail={orders}
          trailing={trailing}
          onPress={() => go.to('Customer', {id})}
        />
      )}
    </Card>
  );
});

export function SalesReportScreen({period: initial}: StartingPeriod): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const filter = usePeriod(initial);
  const [view, setView] = useState<SalesView>('day');
  const nameOf = useNames(view === 'product' ? 'products' : 'customers', 'id');
  const report = useReport(`sales-by-${view}`, filter.period);
  const today = useToday();
  const trendOf = useTrend();

  function todaysPartOf(row: SalesRow): NetSales | undefined {
    if (row.id === today) return row;
    return report.shown?.answer.rowsOfToday?.find(({id}) => id === row.id);
  }

  return (
    <ReportPage
      title={t('reports.sales.title')}
      report={report}
      filter={
        <>
          <PeriodChips {...filter} />
          <Segmented
            options={salesViews.map(value => ({value, label: t(`reports.sales.by.${value}`)}))}
            value={view}
            onChange={setView}
          />
        </>
      }
      summary={({answer: {totals}, period}) => (
        <SalesCard totals={totals} period={period}>
          <KeyValue
            label={t('reports.sales.signedOrders', {count: totals.orders})}
            value={format.money(totals.netCents + totals.returnedCents)}
          />
          <KeyValue
            label={t('reports.kinds.salesReturn')}
            value={format.money(-totals.returnedCents)}
          />
          <KeyValue
            label={t('reports.sales.before', {count: daysIn(period)})}
            value={format.money(totals.beforeCents)}
            tone="quiet"
          />
          {totals.today && trendOf(totals, totals.today) && (
            <Text variant="detail">{t('reports.sales.withoutToday')}</Text>
          )}
        </SalesCard>
      )}
      keyExtractor={row => row.id}
      renderItem={row => (
        <SalesRowCard row={row} view={view} name={nameOf(row)} today={todaysPartOf(row)} />
      )}
      textOf={view === 'day' ? undefined : nameOf}
      tableOf={({rows}) => [
        [
          t(`reports.columns.${view}`),
          t(view === 'product' ? 'reports.columns.units' : 'reports.columns.orders'),
          t('reports.columns.netSales'),
          t('reports.columns.periodBefore'),
          t('reports.columns.change'),
        ],
        ...rows.map(row => [
          view === 'day' ? row.id : nameOf(row),
          row.count,
          amountOf(row.netCents),
          amountOf(row.beforeCents),
          changeInPercent(row, todaysPartOf(row)),
        ]),
      ]}
      empty={{icon: 'chart-bar', title: t('reports.sales.none'), text: t('reports.sales.noneText')}}
      note={t('reports.sales.note')}
    />
  );
}
