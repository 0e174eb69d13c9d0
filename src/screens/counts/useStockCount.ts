import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectBooks} from '../../features/books';
import type {DraftKey} from '../../features/draftShapes';
import {useDraft, type Draft} from '../../hooks/useDraft';
import {useSetAsideSales} from '../../hooks/useSetAsideSales';
import {useAppSelector, useByName} from '../../hooks/workspace';
import type {StockCountParams} from '../../params/stock';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';
import {blankStockCount, draftOf, type StockCountDraft} from './stockCountDraft';

type Counting = {draft: Draft<StockCountDraft>; expected: ExpectedLine[]};

export function countKeyOf({warehouseId, refused}: StockCountParams): DraftKey<'stockCount'> {
  return `stockCount/${refused?.id ?? warehouseId}`;
}

export function useStockCount(params: StockCountParams): Counting {
  const {warehouseId, refused} = params;
  const {t} = useTranslation();
  const products = useByName('products');
  const levels = useAppSelector(state => selectBooks(state).stock[warehouseId]);
  const {sold} = useSetAsideSales(warehouseId);
  const draft = useDraft(countKeyOf(params), () =>
    refused ? draftOf(refused, sold) : blankStockCount(),
  );
  const expected = useMemo(
    () =>
      products
        .filter(({id}) => levels?.[id]?.qty || sold.has(id))
        .map(({id}) => {
          const qtySold = sold.get(id) ?? 0;
          return {
            productId: id,
            qtyExpected: (levels?.[id]?.qty ?? 0) - qtySold,
            note: qtySold > 0 ? t('stock.counts.soldUnsent', {count: qtySold}) : undefined,
          };
        }),
    [products, levels, sold, t],
  );
  return {draft, expected};
}
