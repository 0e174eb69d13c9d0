import {levelOf, pricesFor, totalForSaleOf, type Product} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, ListRow, RowGroup, SectionTitle} from '../../components';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useLevelText} from '../shared/goods/useLevelText';
import {warehouseIcons} from '../shared/goods/warehouseIcons';
import {usePriceWords} from '../shared/usePriceWords';
import {iconOf, useProductWords} from '../shared/useProductWords';
import {DueOnOrders} from './DueOnOrders';
import {StockBadge} from './StockBadge';

type Props = {product: Product; onPress?(): void};

/** A product, its stock in every warehouse and in the vans that carry it, and what is on order. */
export function ProductSummary({product, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  const prices = usePriceWords().prices(pricesFor(product, null));
  const textOf = useLevelText();
  const stock = useTable('stock');
  const warehouses = useWarehouses().filter(({id, type}) => {
    const {qty, damaged} = levelOf(stock, id, product.id);
    return type === 'fixed' || qty + damaged > 0;
  });
  return (
    <>
      <Card onPress={onPress}>
        <ListRow
          icon={iconOf(product)}
          title={product.name}
          detail={`${words.packing(product)}\n${prices}`}
          trailing={
            product.archived ? (
              <Badge tone="quiet" label={t('catalogue.archived')} />
            ) : (
              <StockBadge product={product} qty={totalForSaleOf(stock, product.id)} />
            )
          }
        />
      </Card>
      {warehouses.length > 0 && <SectionTitle title={t('stock.stock')} />}
      <RowGroup>
        {warehouses.map(({id, name, type}) => {
          const level = levelOf(stock, id, product.id);
          return (
            <ListRow
              key={id}
              icon={warehouseIcons[type]}
              tone={level.qty > 0 ? 'good' : 'quiet'}
              title={name}
              detail={textOf(level, product)}
              trailing={format.number(level.qty)}
            />
          );
        })}
      </RowGroup>
      <DueOnOrders product={product} />
    </>
  );
}
