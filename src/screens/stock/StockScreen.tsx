import {inTransitOf, type Level} from '@draybook/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, Segmented} from '../../components';
import {useProductSearch} from '../../hooks/catalogue';
import {useFixedWarehouses} from '../../hooks/useFixedWarehouses';
import {useGo} from '../../hooks/useGo';
import {useHeldProducts} from '../../hooks/useHeldProducts';
import {useVans} from '../../hooks/useVans';
import {useMay, useTable} from '../../hooks/workspace';
import {useImportAction} from '../imports/useImportAction';
import {HeldProductCard} from '../shared/goods/HeldProductCard';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {DamagedNotice} from './DamagedNotice';
import {useLowStock} from './useLowStock';

const IN_TRANSIT = 'inTransit';

function asLevels(units: Record<string, number>): Record<string, Partial<Level>> {
  return Object.fromEntries(Object.entries(units).map(([productId, qty]) => [productId, {qty}]));
}

export function StockScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const mayReceive = useMay('receipt');
  const importing = useImportAction('stock');
  const stock = useTable('stock');
  const transfers = useTable('transfers');
  const inTransit = useMemo(() => asLevels(inTransitOf(Object.values(transfers))), [transfers]);
  const vans = useVans();
  const road = {id: IN_TRANSIT, name: t('transfers.statuses.sent')};
  const places = [
    ...useFixedWarehouses(),
    ...(Object.keys(inTransit).length > 0 ? [road] : []),
    ...vans,
  ];

  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const placeId = (places.find(place => place.id === chosenId) ?? places[0])?.id ?? '';
  const levels = placeId === IN_TRANSIT ? inTransit : stock[placeId];
  const coming = useMemo(
    () => inTransitOf(Object.values(transfers).filter(({toId}) => toId === placeId)),
    [transfers, placeId],
  );
  const isVan = vans.some(van => van.id === placeId);
  const keepsIt = mayReceive && !isVan && placeId !== IN_TRANSIT;
  const markDamaged = {
    icon: 'glass-fragile',
    label: t('stock.damage.title'),
    onPress: (): void => go.to('DamageNoteForm', {initial: {warehouseId: placeId}}),
  } as const;
  const held = useHeldProducts(levels, coming);
  const low = useLowStock(placeId);
  const [filter, setFilter] = useState<'all' | 'low'>('all');
  const hasLow = keepsIt && low.products.length > 0;
  const showsLow = hasLow && filter === 'low';
  const receive = {
    icon: 'truck-check',
    label: t('stock.receiveGoods'),
    onPress: (): void => go.toList(placeId === IN_TRANSIT ? 'Transfers' : 'Arrivals'),
  } as const;
  const order = {
    label: t('purchasing.newOrder'),
    onPress: (): void => go.to('PurchaseOrderForm', {initial: {warehouseId: placeId}}),
  };

  return (
    <ListPage
      header={
        <ListHeader
          title={t('stock.stock')}
          detail={t('catalogue.productCount', {count: held.length})}
          actions={keepsIt && held.length > 0 ? [...importing, markDamaged] : importing}
        />
      }
      search={{value: query, onChange: setQuery, placeholder: t('catalogue.search')}}
      above={
        <>
          {places.length > 1 && (
            <Chips
              options={places.map(({id, name}) => ({value: id, label: name}))}
              value={placeId}
              onChange={setChosenId}
            />
          )}
          {hasLow && (
            <Segmented
              options={[
                {value: 'all', label: t('buying.inStock')},
                {value: 'low', label: `${t('buying.low')} · ${low.products.length}`},
              ]}
              value={filter}
              onChange={setFilter}
            />
          )}
          {keepsIt && !showsLow && <DamagedNotice warehouseId={placeId} />}
        </>
      }
      data={useProductSearch(showsLow ? low.products : held, query)}
      renderItem={product => (
        <HeldProductCard
          product={product}
          level={levels?.[product.id]}
          qtyComing={coming[product.id]}
          note={showsLow ? low.noteOf(product) : undefined}
        />
      )}
      empty={{
        icon: 'warehouse',
        title: t('stock.empty'),
        text: t(isVan ? 'vans.emptyText' : 'stock.emptyText'),
      }}
      create={mayReceive && !isVan && (showsLow ? order : receive)}
    />
  );
}
