import type {HistoryPage, LedgerEntry} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Chips, ListRow} from '../../components';
import {historyPaging, pagingOf} from '../../hooks/useHistory';
import {useByName, useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {onlineApi} from '../../services/onlineApi';
import {SignedQty} from '../shared/goods/SignedQty';
import {ListPage} from '../shared/ListPage';
import {ScreenHeader} from '../shared/ScreenHeader';
import {useOpenDocument} from './useOpenDocument';

const {useMovesInfiniteQuery} = onlineApi.injectEndpoints({
  endpoints: build => ({
    moves: build.infiniteQuery<
      HistoryPage<LedgerEntry>,
      {productId: string; warehouseId?: string},
      string | null
    >({
      infiniteQueryOptions: historyPaging,
      query: ({queryArg, pageParam: before}) => ({
        url: '/stock/moves',
        params: {...queryArg, before},
      }),
      providesTags: ['OwnWork'],
    }),
  }),
});

function MoveCard({move}: {move: LedgerEntry}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const place = useName('warehouses', move.warehouseId);
  const person = useName('members', move.userId);
  const where = [move.documentNumber, place].filter(Boolean).join(' · ');
  const isIn = move.qty > 0;
  return (
    <Card onPress={useOpenDocument(move)}>
      <ListRow
        icon={isIn ? 'tray-arrow-down' : 'tray-arrow-up'}
        tone={isIn ? 'good' : 'warning'}
        title={t(`stock.moveKinds.${move.kind}`)}
        detail={`${where}\n${format.dateTime(move.happenedAt)} · ${person}`}
        trailing={<SignedQty qty={move.qty} />}
      />
    </Card>
  );
}

export function MovementsScreen({productId}: {productId: string}): ReactElement {
  const {t} = useTranslation();
  const warehouses = useByName('warehouses');
  const [warehouseId, setWarehouseId] = useState('');
  const moves = useMovesInfiniteQuery({productId, warehouseId: warehouseId || undefined});
  const options = [{id: '', name: t('shell.all')}, ...warehouses].map(({id, name}) => ({
    value: id,
    label: name,
  }));
  return (
    <ListPage
      header={
        <ScreenHeader title={t('stock.movements')} subtitle={useName('products', productId)} />
      }
      above={
        warehouses.length > 1 && (
          <Chips options={options} value={warehouseId} onChange={setWarehouseId} />
        )
      }
      data={moves.currentData?.pages.flatMap(page => page.rows) ?? []}
      renderItem={move => <MoveCard move={move} />}
      paging={pagingOf(moves)}
      empty={{
        icon: 'history',
        title: t('stock.noMovements'),
        text: t('stock.noMovementsText'),
      }}
    />
  );
}
