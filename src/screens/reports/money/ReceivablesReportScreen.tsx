import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented} from '../../../components';
import type {ReceivablesParams} from '../../../params/reports';
import {moneyViews} from '../../../params/reports';
import {PeriodChips} from '../frame/PeriodChips';
import {usePeriod} from '../frame/usePeriod';
import {CollectionsPage} from './CollectionsPage';
import {DebtsPage} from './DebtsPage';
import {OverdueIousPage} from './OverdueIousPage';

const pages = {debts: DebtsPage, ious: OverdueIousPage, collections: CollectionsPage};

export function ReceivablesReportScreen(initial: ReceivablesParams): ReactElement {
  const {t} = useTranslation();
  const filter = usePeriod(initial.period);
  const [view, setView] = useState(initial.view ?? 'debts');
  const ViewPage = pages[view];
  return (
    <ViewPage
      period={filter.period}
      filter={
        <>
          <PeriodChips {...filter} />
          <Segmented
            options={moneyViews.map(value => ({value, label: t(`reports.${value}.view`)}))}
            value={view}
            onChange={setView}
          />
        </>
      }
    />
  );
}
