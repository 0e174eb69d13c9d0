import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useTodaysRoute} from '../../hooks/useTodaysRoute';
import {useMay, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {OpenVisitNotice} from './OpenVisitNotice';
import {RouteTotals} from './RouteTotals';
import {StopCard} from './StopCard';

export function TodaysRouteScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const weekday = useFormat().weekday(useToday());
  const mayPlan = useMay('route');
  const {stops, totals} = useTodaysRoute();
  const wayOn: Action = mayPlan
    ? {
        icon: 'map-marker-path',
        label: t('customers.planRoutes'),
        onPress: () => go.toList('Routes'),
      }
    : {icon: 'store', label: t('customers.chooseStore'), onPress: () => go.toList('Customers')};

  return (
    <ListPage
      header={<ListHeader title={t('customers.todaysRoute')} />}
      above={
        <>
          {stops.length > 0 && <RouteTotals totals={totals} />}
          {stops.every(stop => stop.status !== 'open') && <OpenVisitNotice />}
        </>
      }
      data={stops}
      sectionOf={stop => `${stop.routeName} · ${weekday}`}
      renderItem={stop => <StopCard stop={stop} />}
      empty={{
        icon: 'routes',
        title: t('customers.noStopsToday'),
        text: t(mayPlan ? 'customers.noStopsTodayManager' : 'customers.noStopsTodayText'),
        action: wayOn,
      }}
    />
  );
}
