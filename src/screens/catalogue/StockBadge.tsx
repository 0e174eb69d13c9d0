import type {Product} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components';
import {useFormat} from '../../i18n/FormatContext';

export function StockBadge({product, qty}: {product: Product; qty: number}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  if (qty === 0) return <Badge tone="bad" label={t('stock.out')} />;
  if (qty <= (product.lowStockQty ?? 0))
    return <Badge tone="warning" label={t('stock.low', {count: qty})} />;
  return <Badge tone="good" label={format.number(qty)} />;
}
