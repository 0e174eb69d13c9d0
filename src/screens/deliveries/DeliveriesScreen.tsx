import {isActive, type Delivery} from '@draybook/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Chips, useSearch} from '../../components';
import {selectOpenDeliveries} from '../../features/deliveries';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useAppSelector, useMyVan, useWorkspace} from '../../hooks/workspace';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {useCustomerText} from '../shared/useCustomerText';
import {CancelledOnTheRoad} from './CancelledOnTheRoad';
import {DayFigures} from './DayFigures';
import {DeliveryRow} from './DeliveryRow';
import {LocationAccess} from './location/LocationAccess';

type Filter = 'open' | 'signed' | 'all';

function renderDelivery(delivery: Delivery): ReactElement {
  return (
    <Card>
      <DeliveryRow delivery={delivery} />
    </Card>
  );
}

/** By the time that each row shows. A whole trip is dispatched in the same minute. */
function lastEndedFirst(a: Delivery, b: Delivery): number {
  return Date.parse(b.finishedAt ?? b.createdAt) - Date.parse(a.finishedAt ?? a.createdAt);
}

export function DeliveriesScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {userId} = useWorkspace();
  const van = useMyVan();
  const textOf = useCustomerText();
  const open = useAppSelector(state => selectOpenDeliveries(state, userId));
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('open');

  const showsOpen = filter === 'open';
  const found = useSearch<Delivery>(open, query, textOf);
  const history = useHistory('deliveries', {
    where: filter === 'signed' ? {status: 'signed'} : {},
    search: {query, textOf},
    onlyThisPhone: showsOpen,
  });
  const past = useMemo(() => [...history.rows].sort(lastEndedFirst), [history.rows]);

  const sectionOf = (delivery: Delivery): string =>
    t(isActive(delivery) ? 'deliveries.toDeliver' : 'deliveries.withOffice');

  return (
    <ListPage
      header={<ListHeader title={t('deliveries.deliveries')} detail={van?.name} />}
      search={{value: query, onChange: setQuery, placeholder: t('customers.searchByStore')}}
      above={
        <>
          <Chips<Filter>
            options={[
              {value: 'open', label: t('deliveries.filters.open'), count: open.length},
              {value: 'signed', label: t('deliveries.filters.signed')},
              {value: 'all', label: t('shell.all')},
            ]}
            value={filter}
            onChange={setFilter}
          />
          {showsOpen && <DayFigures />}
          {showsOpen && <CancelledOnTheRoad />}
          {open.some(isActive) && <LocationAccess />}
        </>
      }
      data={showsOpen ? found : past}
      paging={history.paging}
      sectionOf={showsOpen ? sectionOf : undefined}
      renderItem={renderDelivery}
      empty={{
        icon: 'truck-delivery',
        title: t(`deliveries.none.${filter}`),
        text: t('deliveries.noneText'),
      }}
      create={
        !!van &&
        open.length === 0 && {label: t('orders.newSale'), onPress: () => go.to('OrderForm', {})}
      }
    />
  );
}
