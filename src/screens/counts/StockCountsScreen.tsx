import type {StockCount, Warehouse} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet, Notice} from '../../components';
import {useFixedWarehouses} from '../../hooks/useFixedWarehouses';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useVans} from '../../hooks/useVans';
import {useAppSelector, useMay, useRole, useWorkspace} from '../../hooks/workspace';
import {useGoodsText} from '../shared/goods/useGoodsText';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {StockCountCard} from './StockCountCard';
import {countKeyOf} from './useStockCount';

const placesOf = (count: StockCount): string[] => [count.warehouseId];

function StartedCount({place}: {place: Warehouse}): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const params = {warehouseId: place.id};
  if (!useAppSelector(state => countKeyOf(params) in state.drafts)) return null;
  return (
    <Notice
      icon="barcode-scan"
      title={t('stock.counts.goOn')}
      detail={place.name}
      onPress={() => go.to('StockCounting', params)}
    />
  );
}

function renderCount(count: StockCount): ReactElement {
  return <StockCountCard count={count} />;
}

export function StockCountsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {userId} = useWorkspace();
  const isDriver = useRole() === 'driver';
  const mayAddPlace = useMay('warehouse');
  const places = [...useFixedWarehouses(), ...useVans()].filter(
    place => !isDriver || place.driverId === userId,
  );
  const lacksVan = isDriver && places.length === 0;
  const [query, setQuery] = useState('');
  const [isChoosing, setChoosing] = useState(false);
  const {rows, paging} = useHistory('stockCounts', {
    search: {query, textOf: useGoodsText(placesOf)},
  });
  const addPlace = {
    label: t('stock.newWarehouse'),
    onPress: (): void => go.to('WarehouseForm', {}),
  };

  function start(): void {
    const [first, second] = places;
    if (first && !second) go.to('StockCounting', {warehouseId: first.id});
    else setChoosing(true);
  }

  return (
    <>
      <ListPage
        header={<ListHeader title={t('stock.counts.counts')} />}
        search={{value: query, onChange: setQuery, placeholder: t('stock.searchDocuments')}}
        above={places.map(place => (
          <StartedCount key={place.id} place={place} />
        ))}
        data={rows}
        paging={paging}
        renderItem={renderCount}
        empty={{
          icon: 'clipboard-list',
          title: t('stock.counts.none'),
          text: t(lacksVan ? 'vans.noVanText' : 'stock.counts.noneText'),
        }}
        create={!lacksVan && {label: t('stock.counts.new'), onPress: start}}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t('stock.counts.where')}
          options={places.map(({id, name, type}) => ({
            id,
            title: name,
            detail: t(`stock.types.${type}`),
          }))}
          emptyText={t('stock.managerAddsWarehouses')}
          create={mayAddPlace ? addPlace : undefined}
          onPick={warehouseId => go.to('StockCounting', {warehouseId})}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
