import {pricesFor, totalForSaleOf, type Product} from '@draybook/domain';
import {memo, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Chips, Column, IconBox, Row, Text} from '../../components';
import {selectBooks} from '../../features/books';
import {useProductSearch} from '../../hooks/catalogue';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useByName, useMay} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ImportInvitation} from '../imports/ImportInvitation';
import {useImportAction} from '../imports/useImportAction';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {iconOf, useProductWords} from '../shared/useProductWords';
import {StockBadge} from './StockBadge';

// Categories are trimmed, so neither of these can be the name of one.
const ALL = ' all';
const ARCHIVED = ' archived';

const ProductTile = memo(function ProductTile({product}: {product: Product}): ReactElement {
  const go = useGo();
  const format = useFormat();
  const words = useProductWords();
  const {t} = useTranslation();
  const {casePriceCents} = pricesFor(product, null);
  const qty = useAppSelector(state => totalForSaleOf(selectBooks(state).stock, product.id));
  return (
    <Card onPress={() => go.to('Product', {id: product.id})} style={styles.fill}>
      <Row justify="space-between" gap={0} wrap>
        <IconBox icon={iconOf(product)} />
        <StockBadge product={product} qty={qty} />
      </Row>
      <Column gap={0} style={styles.fill}>
        <Text variant="strong">{product.name}</Text>
        <Text variant="detail">{words.packing(product)}</Text>
        {casePriceCents !== undefined && (
          <Text variant="detail">
            {t('catalogue.aCase', {price: format.money(casePriceCents)})}
          </Text>
        )}
      </Column>
      <Text variant="strong" tone="accent" style={styles.price}>
        {format.money(product.priceCents)}
      </Text>
    </Card>
  );
});

function renderProduct(product: Product): ReactElement {
  return <ProductTile product={product} />;
}

export function ProductsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const mayEdit = useMay('product');
  const importing = useImportAction('products');
  const products = useByName('products');
  const [query, setQuery] = useState('');
  const [chosen, setFilter] = useState(ALL);

  const active = useMemo(() => products.filter(product => !product.archived), [products]);
  const categories = useMemo(
    () => [...new Set(active.map(product => product.category))].filter(Boolean).sort(),
    [active],
  );
  const hasArchived = active.length < products.length;
  // A chip goes with its last product.
  const isOffered = chosen === ARCHIVED ? hasArchived : categories.includes(chosen);
  const filter = isOffered ? chosen : ALL;
  const filtered = useMemo(() => {
    if (filter === ARCHIVED) return products.filter(product => product.archived);
    return filter === ALL ? active : active.filter(product => product.category === filter);
  }, [products, active, filter]);

  const options = [
    {value: ALL, label: t('shell.all')},
    ...categories.map(category => ({value: category, label: category})),
    ...(hasArchived ? [{value: ARCHIVED, label: t('catalogue.archived')}] : []),
  ];

  function aboveTheList(): ReactNode {
    if (options.length > 1) return <Chips options={options} value={filter} onChange={setFilter} />;
    return mayEdit && products.length === 0 && <ImportInvitation kind="products" />;
  }

  return (
    <ListPage
      header={
        <ListHeader
          title={t('catalogue.products')}
          detail={t('catalogue.productCount', {count: active.length})}
          actions={importing}
        />
      }
      search={{value: query, onChange: setQuery, placeholder: t('catalogue.search')}}
      above={aboveTheList()}
      columns={2}
      data={useProductSearch(filtered, query)}
      renderItem={renderProduct}
      empty={{
        icon: 'bottle-wine',
        title: t('catalogue.noProducts'),
        text: t(mayEdit ? 'catalogue.noProductsText' : 'catalogue.managerAddsProducts'),
      }}
      create={
        mayEdit && {label: t('catalogue.newProduct'), onPress: () => go.to('ProductForm', {})}
      }
    />
  );
}

const styles = StyleSheet.create({fill: {flexGrow: 1}, price: {fontSize: 17}});
