import {canOwnRoute, type Visit} from '@draybook/domain';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, RowGroup} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useByName, useRole, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {useCustomerText} from '../shared/useCustomerText';
import {VisitRow} from './VisitRow';

function renderVisit(visit: Visit): ReactElement {
  return (
    <RowGroup>
      <VisitRow visit={visit} />
    </RowGroup>
  );
}

export function VisitsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const today = useToday();
  const people = useByName('members').filter(canOwnRoute);
  const seesOthers = useRole() === 'manager' && people.length > 1;
  const [query, setQuery] = useState('');
  const [userId, setUserId] = useState('');
  const {rows, paging} = useHistory('visits', {
    where: userId ? {userId} : {},
    search: {query, textOf: useCustomerText()},
  });

  const dayTitleOf = useMemo(() => {
    // Formatting a date is slow, and hundreds of visits share a day.
    const titleOf = weakMapMemoize((day: string) =>
      day === today ? t('shell.today') : `${format.weekday(day)} · ${format.day(day)}`,
    );
    return (visit: Visit): string => titleOf(format.dayOf(visit.checkInAt));
  }, [today, t, format]);

  return (
    <ListPage
      header={<ListHeader title={t('customers.visits')} />}
      search={{value: query, onChange: setQuery, placeholder: t('customers.searchByStore')}}
      above={
        seesOthers && (
          <Chips
            label={t('customers.person')}
            options={[
              {value: '', label: t('customers.everyone')},
              ...people.map(({id, name}) => ({value: id, label: name})),
            ]}
            value={userId}
            onChange={setUserId}
          />
        )
      }
      data={rows}
      paging={paging}
      sectionOf={dayTitleOf}
      renderItem={renderVisit}
      empty={{
        icon: 'map-marker-check',
        title: t('customers.records.visits.none'),
        text: t('customers.noVisitsText'),
        action: {
          icon: 'store',
          label: t('customers.chooseStore'),
          onPress: () => go.toList('Customers'),
        },
      }}
    />
  );
}
