import {vanSums, type VanDay} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StartingPeriod} from '../../../params/reports';
import {useProductWords} from '../../shared/useProductWords';
import {PeriodChips} from '../frame/PeriodChips';
import {ReportPage} from '../frame/ReportPage';
import {useNames} from '../frame/useNames';
import {usePeriod} from '../frame/usePeriod';
import {useReport} from '../frame/useReport';
import type {Table} from '../frame/useShareCsv';
import {MissingCard} from './MissingCard';
import {VanDayCard} from './VanDayCard';

function isCarriedOver({standing, missing, emptiesMissing}: VanDay): boolean {
  return standing === 'flagged' && missing + emptiesMissing === 0;
}

export function VansReportScreen({period: initial}: StartingPeriod): ReactElement {
  const {t} = useTranslation();
  const words = useProductWords();
  const filter = usePeriod(initial);
  const vanOf = useNames('warehouses', 'vanId');
  const productOf = useNames('products', 'productId');

  /** A line for each unit, and one for missing empties. */
  function linesOf({byUnit, worst, emptiesMissing, ...row}: VanDay): Table {
    const head = [row.day, vanOf(row), t(`reports.vans.standings.${row.standing}`)];
    const largest = worst.map(line => `${productOf(line)}: ${line.difference}`).join('; ');
    const goods = byUnit.map((part, index) => [
      ...head,
      words.unit(part.unit),
      ...vanSums.map(figure => part[figure]),
      index === 0 ? largest : null,
    ]);
    const empties = vanSums.map(figure => (figure === 'missing' ? emptiesMissing : null));
    return emptiesMissing > 0 ? [...goods, [...head, t('vans.empties'), ...empties, null]] : goods;
  }

  return (
    <ReportPage
      title={t('reports.vans.title')}
      report={useReport('vans', filter.period)}
      filter={<PeriodChips {...filter} />}
      summary={({answer, period}) => <MissingCard {...answer} period={period} />}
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
          t('catalogue.unit'),
          ...vanSums.map(figure => t(`reports.vans.figures.${figure}`)),
          t('reports.columns.largestDifferences'),
        ],
        ...rows.flatMap(linesOf),
      ]}
      empty={{icon: 'truck', title: t('reports.vans.none'), text: t('reports.vans.noneText')}}
      note={t('reports.vans.note')}
    />
  );
}
