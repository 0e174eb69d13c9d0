import {limits} from '@draybook/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, Chips, Footer, useSearch} from '../../components';
import {kindsDecidedBy} from '../../features/approvals';
import {selectInbox, selectNotices, type InboxItem} from '../../features/inbox';
import {useMinute} from '../../hooks/useClock';
import {useSend} from '../../hooks/useSend';
import {useAppSelector, useRole, useTable} from '../../hooks/workspace';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {NoticeCard} from './NoticeCard';
import {WaitingCard} from './WaitingCard';

type Filter = InboxItem['kind'] | 'all';

/** Gives the name of the store, van or warehouse that an item is about. */
function useSubjectOf(): (item: InboxItem) => string {
  const customers = useTable('customers');
  const warehouses = useTable('warehouses');
  return useCallback(
    ({kind, row}) => {
      if (kind === 'customers') return row.name;
      if (kind === 'vanLoads') return warehouses[row.vanId]?.name ?? '';
      const place = kind === 'notices' ? warehouses[row.warehouseId ?? ''] : undefined;
      return (customers[row.customerId ?? ''] ?? place)?.name ?? '';
    },
    [customers, warehouses],
  );
}

export function ApprovalsScreen(): ReactElement {
  const {t} = useTranslation();
  const role = useRole();
  const now = useMinute();
  const send = useSend();
  const subjectOf = useSubjectOf();
  const members = useTable('members');
  const inbox = useAppSelector(state => selectInbox(state, role));
  const notices = useAppSelector(selectNotices);
  const hasNotices = notices.length > 0;
  const isBare = inbox.length === 0 && !hasNotices;
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<Filter>('all');
  const waiting = kindsDecidedBy(role).filter(
    each => each === kind || inbox.some(item => item.kind === each),
  );
  const kinds: Filter[] = hasNotices ? ['notices', ...waiting] : waiting;
  const hasChoice = waiting.length > 1 || hasNotices || kind !== 'all';

  const textOf = useCallback(
    (item: InboxItem) => [subjectOf(item), members[item.senderId]?.name].join(' '),
    [subjectOf, members],
  );
  const found = useSearch(inbox, query, textOf);
  const foundNotices = useSearch<InboxItem>(notices, query, textOf);

  function itemsOf(chosen: Filter): readonly InboxItem[] {
    return chosen === 'all' ? found : found.filter(item => item.kind === chosen);
  }

  function sectionOf(item: InboxItem): string {
    if (item.kind !== 'notices') return t('notices.toDecide');
    return t(item.row.seenBy ? 'notices.seen' : 'notices.unseen');
  }

  const noticeIds = itemsOf('notices')
    .slice(0, limits.lines)
    .map(notice => notice.id);

  return (
    <ListPage
      header={<ListHeader title={t('approvals.approvals')} />}
      search={
        isBare
          ? undefined
          : {value: query, onChange: setQuery, placeholder: t('shell.searchByName')}
      }
      above={
        !isBare &&
        hasChoice && (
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
      data={kind === 'notices' ? foundNotices : itemsOf(kind)}
      sectionOf={hasNotices ? sectionOf : undefined}
      renderItem={item =>
        item.kind === 'notices' ? (
          <NoticeCard notice={item.row} subject={subjectOf(item)} />
        ) : (
          <WaitingCard item={item} subject={subjectOf(item)} now={now} />
        )
      }
      footer={
        kind === 'notices' &&
        noticeIds.length > 1 && (
          <Footer>
            <Button
              icon="check-all"
              label={t('notices.markAllSeen')}
              onPress={() => send('noticesSeen', {id: newId(), noticeIds})}
            />
          </Footer>
        )
      }
      empty={{
        icon: 'check-decagram',
        title: t(inbox.length === 0 ? 'approvals.nothingWaits' : 'approvals.noneOfThisKind'),
        text: t('approvals.nothingWaitsText', {context: role}),
      }}
    />
  );
}
