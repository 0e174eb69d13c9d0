import type {Transfer} from '@draybook/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, Notice} from '../../components';
import {useDraftValue} from '../../hooks/useDraft';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useTable} from '../../hooks/workspace';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import {useGoodsText} from '../shared/goods/useGoodsText';
import {useWayText} from '../shared/goods/useWayText';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {TransferCard} from './TransferCard';
import {useTransferDraft} from './useTransferDraft';

type Filter = 'all' | 'sent' | 'received';

const placesOf = ({fromId, toId}: Transfer): string[] => [fromId, toId];

function DraftNotice(): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const {fromId, toId, lines} = useDraftValue(useTransferDraft(), whole => whole);
  const way = useWayText(fromId, toId);
  const {title: units} = useGoodsSummary(lines);
  if (lines.length === 0) return null;
  return (
    <Notice
      icon="pencil-outline"
      title={t('transfers.draftOf', {units})}
      detail={way}
      onPress={() => go.to('TransferForm', {})}
    />
  );
}

export function TransfersScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const sent = Object.values(useTable('transfers')).filter(({status}) => status === 'sent');
  const {rows, paging} = useHistory('transfers', {
    where: filter === 'all' ? {} : {status: filter},
    search: {query, textOf: useGoodsText(placesOf)},
    onlyThisPhone: filter === 'sent',
  });

  const renderTransfer = useCallback(
    (transfer: Transfer) => (
      <TransferCard transfer={transfer} onPress={() => go.to('Transfer', {id: transfer.id})} />
    ),
    [go],
  );

  return (
    <ListPage
      header={<ListHeader title={t('transfers.transfers')} />}
      search={{value: query, onChange: setQuery, placeholder: t('stock.searchDocuments')}}
      above={
        <>
          <Chips<Filter>
            options={[
              {value: 'all', label: t('shell.all')},
              {value: 'sent', label: t('transfers.statuses.sent'), count: sent.length},
              {value: 'received', label: t('transfers.statuses.received')},
            ]}
            value={filter}
            onChange={setFilter}
          />
          <DraftNotice />
        </>
      }
      data={rows}
      paging={paging}
      renderItem={renderTransfer}
      empty={{
        icon: 'swap-horizontal',
        title: t(`transfers.none.${filter}`),
        text: t('transfers.noneText'),
      }}
      create={{label: t('transfers.new'), onPress: () => go.to('TransferForm', {})}}
    />
  );
}
