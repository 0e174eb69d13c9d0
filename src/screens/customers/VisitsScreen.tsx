import {canOwnRoute, type Visit} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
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

  function dayTitleOf(visit: Visit): string {
    const day = format.dayOf(visit.checkInAt);
    return day === today ? t('shell.today') : `${format.weekday(day)} · ${format.day(day)}`;
  }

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
      renderItem={visit => (
        <RowGroup>
          <VisitRow visit={visit} />
        </RowGroup>
      )}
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
