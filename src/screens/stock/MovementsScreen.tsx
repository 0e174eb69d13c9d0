import type {HistoryPage, Movement} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../components';
import {historyPaging, pagingOf} from '../../hooks/useHistory';
import {useByName, useName} from '../../hooks/workspace';
import {onlineApi, readsFrom} from '../../services/onlineApi';
import {ListPage} from '../shared/ListPage';
import {ScreenHeader} from '../shared/ScreenHeader';
import {MoveCard} from './MoveCard';

const {useMovesInfiniteQuery} = onlineApi.injectEndpoints({
  endpoints: build => ({
    moves: build.infiniteQuery<
      HistoryPage<Movement>,
      {productId: string; warehouseId?: string},
      string | null
    >({
      infiniteQueryOptions: historyPaging,
      query: ({queryArg, pageParam: before}) => ({
        url: '/stock/moves',
        params: {...queryArg, before},
      }),
      providesTags: readsFrom('stock'),
    }),
  }),
});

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
