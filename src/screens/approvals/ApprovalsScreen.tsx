import type {ApprovalKind} from '@draybook/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, useSearch} from '../../components';
import {kindsDecidedBy, selectWaiting, type WaitingItem} from '../../features/approvals';
import {useMinute} from '../../hooks/useClock';
import {useAppSelector, useRole, useTable} from '../../hooks/workspace';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {WaitingCard} from './WaitingCard';

export function ApprovalsScreen(): ReactElement {
  const {t} = useTranslation();
  const role = useRole();
  const now = useMinute();
  const customers = useTable('customers');
  const warehouses = useTable('warehouses');
  const members = useTable('members');
  const waiting = useAppSelector(state => selectWaiting(state, role));
  const isClear = waiting.length === 0;
  const kinds = kindsDecidedBy(role);
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<ApprovalKind | 'all'>('all');

  const subjectOf = useCallback(
    (item: WaitingItem): string => {
      if (item.kind === 'customers') return item.row.name;
      const subject =
        item.kind === 'vanLoads' ? warehouses[item.row.vanId] : customers[item.row.customerId];
      return subject?.name ?? '';
    },
    [customers, warehouses],
  );
  const textOf = useCallback(
    (item: WaitingItem) => [subjectOf(item), members[item.senderId]?.name].join(' '),
    [subjectOf, members],
  );
  const found = useSearch(waiting, query, textOf);

  function itemsOf(chosen: ApprovalKind | 'all'): readonly WaitingItem[] {
    return chosen === 'all' ? found : found.filter(item => item.kind === chosen);
  }

  return (
    <ListPage
      header={<ListHeader title={t('approvals.approvals')} />}
      search={
        isClear
          ? undefined
          : {value: query, onChange: setQuery, placeholder: t('shell.searchByName')}
      }
      above={
        !isClear &&
        kinds.length > 1 && (
          <Chips
            label={t('approvals.kind')}
            options={(['all', ...kinds] as const).map(value => ({
              value,
              label: t(value === 'all' ? 'shell.all' : `approvals.kinds.${value}`),
              count: itemsOf(value).length,
            }))}
            value={kind}
            onChange={setKind}
          />
        )
      }
      data={itemsOf(kind)}
      renderItem={item => <WaitingCard item={item} subject={subjectOf(item)} now={now} />}
      empty={{
        icon: 'check-decagram',
        title: t(isClear ? 'approvals.nothingWaits' : 'approvals.noneOfThisKind'),
        text: t('approvals.nothingWaitsText', {context: role}),
      }}
    />
  );
}
