import {vanDirections, type VanLoad, type Warehouse} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Fab,
  Figures,
  KeyValue,
  List,
  ListRow,
  NoMatch,
  Page,
  RowGroup,
  SearchField,
  SectionTitle,
  Tile,
  TileGrid,
} from '../../components';
import {useProductSearch} from '../../hooks/catalogue';
import {useGo} from '../../hooks/useGo';
import {useHeldProducts} from '../../hooks/useHeldProducts';
import {useHistory} from '../../hooks/useHistory';
import {useSyncNow} from '../../hooks/useSyncNow';
import {useUses} from '../../hooks/useUses';
import {useMyVan} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {DeliveriesApart} from '../shared/goods/DeliveriesApart';
import {HeldProductCard} from '../shared/goods/HeldProductCard';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';
import {ListHeader} from '../shared/ListHeader';
import {directionIcons} from './directionIcons';
import {NoVan} from './NoVan';
import {useCargo} from './useCargo';
import {VanLoadCard} from './VanLoadCard';

const RECENT_LOADS = 3;
const PRODUCTS_AT_A_GLANCE = 6;
const figures = ['products', 'empties', 'caps'] as const;

/** A rejection stays on top until the driver asks again. The loads come newest first. */
function needsAttention({status}: VanLoad, index: number): boolean {
  return status === 'pending' || (status === 'rejected' && index === 0);
}

function cardOf(load: VanLoad): ReactElement {
  return <VanLoadCard key={load.id} load={load} />;
}

function VanPage({van}: {van: Warehouse}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {goods, lines, packaging, caps, totals} = useCargo(van.id);
  const held = useHeldProducts(goods);
  const loads = useHistory('vanLoads', {where: {vanId: van.id}}).rows;
  const recent = loads.filter((load, index) => !needsAttention(load, index)).slice(0, RECENT_LOADS);
  const [query, setQuery] = useState('');
  const isUsed = {products: true, empties: useUses('packagingTypes'), caps: useUses('capTypes')};
  const load = useGoodsSummary(lines).title;
  const hasGoods = held.length > 0;

  const above = (
    <>
      <Figures
        figures={figures
          .filter(name => isUsed[name])
          .map(name => ({
            label: t(`vans.${name}`),
            value: format.number(totals[name]),
            tone: name === 'products' ? 'accent' : undefined,
          }))}>
        {hasGoods && <KeyValue label={t('stock.goods')} value={load} />}
      </Figures>
      <TileGrid>
        {vanDirections.map(direction => (
          <Tile
            key={direction}
            icon={directionIcons[direction]}
            label={t(`vans.verbs.${direction}`)}
            onPress={() => go.to('VanLoadForm', {initial: {direction}})}
          />
        ))}
        <Tile
          icon="clipboard-list"
          label={t('vans.count')}
          onPress={() => go.to('StockCounting', {warehouseId: van.id})}
        />
      </TileGrid>
      {loads.filter(needsAttention).map(cardOf)}
      {hasGoods && <SectionTitle title={t('vans.onVan')} />}
      {(held.length > PRODUCTS_AT_A_GLANCE || query !== '') && (
        <SearchField value={query} onChange={setQuery} placeholder={t('catalogue.search')} />
      )}
    </>
  );

  const below = (
    <>
      <DeliveriesApart placeId={van.id} />
      {totals.empties + totals.caps > 0 && <SectionTitle title={t('vans.empties')} />}
      <RowGroup>
        {[...packaging, ...caps].map(({typeId, name, qty}) => (
          <ListRow key={typeId} title={name} trailing={format.number(qty)} />
        ))}
      </RowGroup>
      {recent.length > 0 && (
        <SectionTitle
          title={t('vans.recent')}
          action={{label: t('vans.seeAll'), onPress: () => go.toList('VanLoads')}}
        />
      )}
      {recent.map(cardOf)}
    </>
  );

  return (
    <Page
      scroll={false}
      header={<ListHeader title={van.name} />}
      fab={
        hasGoods && (
          <Fab icon="cart" label={t('vans.sell')} onPress={() => go.to('OrderForm', {})} />
        )
      }>
      <List
        {...useSyncNow()}
        data={useProductSearch(held, query)}
        keyExtractor={product => product.id}
        renderItem={product => <HeldProductCard product={product} level={goods[product.id]} />}
        header={above}
        footer={below}
        empty={
          hasGoods ? (
            <NoMatch />
          ) : (
            <EmptyState icon="van-utility" title={t('vans.empty')} text={t('vans.emptyText')} />
          )
        }
        roomForFab={hasGoods}
      />
    </Page>
  );
}

export function VanScreen(): ReactElement {
  const {t} = useTranslation();
  const refresh = useSyncNow();
  const van = useMyVan();
  if (van) return <VanPage van={van} />;
  return (
    <Page {...refresh} header={<ListHeader title={t('vans.van')} />}>
      <NoVan />
    </Page>
  );
}
