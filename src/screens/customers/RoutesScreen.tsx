import {canOwnRoute, type Route} from '@draybook/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, RowGroup, useSearch} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useByName, useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useArchiveFilter} from '../shared/archiving';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {dayOnWeekday} from './weekdays';

export function RoutesScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const members = useTable('members');
  const {shown, chips} = useArchiveFilter(useByName('routes'));
  const [query, setQuery] = useState('');
  const textOf = useCallback(
    ({name, ownerId}: Route) => [name, members[ownerId]?.name].join(' '),
    [members],
  );

  function renderRoute(route: Route): ReactElement {
    const owner = members[route.ownerId];
    const isServed = !!owner && canOwnRoute(owner);
    const days = route.weekdays.map(weekday => format.shortWeekday(dayOnWeekday(weekday)));
    return (
      <RowGroup>
        <ListRow
          icon="routes"
          tone={isServed ? 'accent' : 'warning'}
          title={route.name}
          detail={`${isServed ? owner.name : t('customers.needsOwner')} · ${days.join(', ')}`}
          trailing={
            <Badge tone="quiet" label={t('customers.stopCount', {count: route.stops.length})} />
          }
          onPress={() => go.to('RouteForm', {initial: {id: route.id}})}
        />
      </RowGroup>
    );
  }

  return (
    <ListPage
      header={<ListHeader title={t('customers.routes')} />}
      search={{value: query, onChange: setQuery, placeholder: t('customers.searchRoutes')}}
      above={chips}
      data={useSearch(shown, query, textOf)}
      renderItem={renderRoute}
      empty={{
        icon: 'map-marker-path',
        title: t('customers.noRoutes'),
        text: t('customers.noRoutesText'),
      }}
      create={{label: t('customers.newRoute'), onPress: () => go.to('RouteForm', {})}}
    />
  );
}
