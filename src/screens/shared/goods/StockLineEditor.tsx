import {forSaleIn, type Product} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useHeldProducts} from '../../../hooks/useHeldProducts';
import {useTable} from '../../../hooks/workspace';
import {LineEditor} from '../LineEditor';
import {useProductWords} from '../useProductWords';

type Line = {productId: string; qty: number};

type Props = {
  warehouseId: string;
  value: Line[];
  onChange(lines: Line[]): void;
  error?: string;
  above: ReactNode;
  below?: ReactNode;
};

/** Picks goods out of one warehouse or van. A line beyond its stock shows as short. */
export function StockLineEditor({warehouseId, ...editor}: Props): ReactElement {
  const {t} = useTranslation();
  const words = useProductWords();
  const levels = useTable('stock')[warehouseId];

  function capOf(product: Product): {qty: number; text: string} {
    const qty = forSaleIn(levels?.[product.id]);
    return {qty, text: t('stock.inStock', {count: qty})};
  }

  return (
    <LineEditor
      {...editor}
      qtyKey="qty"
      newLine={({id}, qty) => ({productId: id, qty})}
      products={useHeldProducts(levels)}
      productDetailOf={product => capOf(product).text}
      notOfferedText={({name}) => t('stock.noneHere', {name})}
      lookOf={(line, product) => ({detail: words.cases(line.qty, product), cap: capOf(product)})}
    />
  );
}
