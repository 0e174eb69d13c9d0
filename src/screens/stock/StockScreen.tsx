import type {Product} from '@draybook/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Chips, ListRow} from '../../components';
import {useProductSearch} from '../../features/catalogue';
import {useByName, useMay, useTable} from '../../features/hooks';
import {useFormat} from '../../i18n/FormatContext';
import {useGo} from '../../navigation/useGo';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {iconOf, useProductWords} from '../shared/useProductWords';
import {useFixedWarehouses} from './useFixedWarehouses';

export function StockScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const words = useProductWords();
  const mayReceive = useMay('receipt');
  const products = useByName('products');
  const vans = useByName('warehouses').filter(each => each.type === 'van');
  const warehouses = [...useFixedWarehouses(), ...vans];
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const warehouseId = chosenId ?? warehouses[0]?.id ?? '';
  const levels = useTable('stock')[warehouseId];
  const held = useMemo(() => products.filter(product => levels?.[product.id]), [products, levels]);

  function renderProduct(product: Product): ReactElement {
    const qty = levels?.[product.id] ?? 0;
    return (
      <Card onPress={() => go.to('Product', {id: product.id})}>
        <ListRow
          icon={iconOf(product)}
          title={product.name}
          detail={words.cases(qty, product)}
          trailing={format.number(qty)}
        />
      </Card>
    );
  }

  return (
    <ListPage
      header={
        <ListHeader
          title={t('stock.stock')}
          detail={t('catalogue.productCount', {count: held.length})}
        />
      }
      search={{value: query, onChange: setQuery, placeholder: t('catalogue.search')}}
      above={
        <Chips
          options={warehouses.map(({id, name}) => ({value: id, label: name}))}
          value={warehouseId}
          onChange={setChosenId}
        />
      }
      data={useProductSearch(held, query)}
      renderItem={renderProduct}
      empty={{icon: 'warehouse', title: t('stock.empty'), text: t('stock.emptyText')}}
      create={
        mayReceive && {
          icon: 'truck-check',
          label: t('stock.receiveGoods'),
          onPress: () => go.toList('Arrivals'),
        }
      }
    />
  );
}
