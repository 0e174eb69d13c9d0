import {over30Of, type ReportsOverview} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow, Page} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useSyncNow} from '../../hooks/useSyncNow';
import {useUses} from '../../hooks/useUses';
import {space} from '../../theme';
import {ListHeader} from '../shared/ListHeader';
import {useProductWords} from '../shared/useProductWords';
import {fillRateCell} from './fillRateText';
import {KeptNotice} from './frame/KeptNotice';
import {NotLoaded} from './frame/NotLoaded';
import {PeriodChips} from './frame/PeriodChips';
import {useNames} from './frame/useNames';
import {usePeriod} from './frame/usePeriod';
import {usePeriodText} from './frame/usePeriodText';
import {useReport} from './frame/useReport';
import {amountOf, useShareCsv, type Table} from './frame/useShareCsv';
import {OverviewRows} from './OverviewRows';
import {SalesCard} from './sales/SalesCard';
import {changeInPercent} from './sales/useTrend';

export function ReportsScreen(): ReactElement {
  const {t} = useTranslation();
  const usesPackaging = useUses('packagingTypes');
  const words = useProductWords();
  const go = useGo();
  const periodText = usePeriodText();
  const typeOf = useNames('packagingTypes', 'typeId');
  const filter = usePeriod();
  const report = useReport('overview', filter.period, {isLive: true});
  const {shown} = report;
  const title = t('reports.reports');
  const actions = useShareCsv(title, shown, tableOf);

  function inUnit(label: string, unit: string): string {
    return `${label} (${words.unit(unit)})`;
  }

  function tableOf({sales, vans, receivables, packaging, arrivals}: ReportsOverview): Table {
    return [
      [t('reports.columns.figure'), t('reports.columns.total')],
      [t('reports.columns.netSales'), amountOf(sales.netCents)],
      [t('reports.columns.periodBefore'), amountOf(sales.beforeCents)],
      [t('reports.columns.change'), changeInPercent(sales, sales.today)],
      [t('reports.today.vans'), vans.flaggedVans],
      ...vans.byUnit.map(({unit, missing}) => [
        inUnit(t('stock.moveKinds.vanLoss'), unit),
        missing,
      ]),
      [t('reports.debts.title'), amountOf(receivables.balanceCents)],
      [t('reports.debts.over30'), amountOf(over30Of(receivables))],
      ...(usesPackaging ? [[t('reports.packaging.title'), amountOf(packaging.depositCents)]] : []),
      ...packaging.types.filter(type => type.held !== 0).map(type => [typeOf(type), type.held]),
      [t('purchasing.arrivals'), arrivals.arrivals],
      ...arrivals.byUnit.flatMap(({unit, ordered, short}) => [
        [inUnit(t('reports.arrivals.units.ordered'), unit), ordered],
        [inUnit(t('reports.arrivals.units.short'), unit), short],
      ]),
      [`${t('purchasing.fillRate')} (%)`, fillRateCell(arrivals)],
    ];
  }

  return (
    <Page
      {...useSyncNow()}
      header={
        <ListHeader title={title} detail={shown && periodText(shown.period)} actions={actions} />
      }>
      <PeriodChips {...filter} />
      <KeptNotice report={report} />
      {shown ? (
        <>
          <SalesCard totals={shown.answer.sales} period={shown.period}>
            <View style={styles.link}>
              <ListRow
                title={t('reports.sales.open')}
                onPress={() => go.to('SalesReport', {period: filter.choice})}
              />
            </View>
          </SalesCard>
          <OverviewRows overview={shown.answer} period={filter.choice} />
        </>
      ) : (
        <NotLoaded report={report} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  link: {marginVertical: -space.sm},
});
