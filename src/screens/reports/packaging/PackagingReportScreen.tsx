import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented} from '../../../components';
import type {StartingPeriod} from '../../../params/reports';
import {PeriodChips} from '../frame/PeriodChips';
import {usePeriod} from '../frame/usePeriod';
import {AtStoresPage} from './AtStoresPage';
import {OwedPage} from './OwedPage';

const views = ['stores', 'suppliers'] as const;
const pages = {stores: AtStoresPage, suppliers: OwedPage};

export function PackagingReportScreen(initial: StartingPeriod): ReactElement {
  const {t} = useTranslation();
  const filter = usePeriod(initial.period);
  const [view, setView] = useState<(typeof views)[number]>('stores');
  const ViewPage = pages[view];
  return (
    <ViewPage
      period={filter.period}
      filter={
        <>
          <PeriodChips {...filter} />
          <Segmented
            options={views.map(value => ({value, label: t(`empties.${value}`)}))}
            value={view}
            onChange={setView}
          />
        </>
      }
    />
  );
}
