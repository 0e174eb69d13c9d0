import type {StockCountPayload} from '@draybook/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectBooks} from '../../../features/books';
import {useAppSelector, useByName} from '../../../features/hooks';
import {useDraft, type Draft} from '../../../features/useDraft';
import type {ExpectedLine} from '../../shared/counting/ExpectedLine';
import {useSetAsideSales} from '../useSetAsideSales';
import {blankStockCount, draftOf, type StockCountDraft} from './stockCountDraft';

export type StockCountParams = {warehouseId: string; refused?: StockCountPayload};

type Counting = {draft: Draft<StockCountDraft>; expected: ExpectedLine[]};

export function countKeyOf({warehouseId, refused}: StockCountParams): string {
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
        .filter(({id}) => levels?.[id] || sold.has(id))
        .map(({id}) => {
          const qtySold = sold.get(id) ?? 0;
          return {
            productId: id,
            qtyExpected: (levels?.[id] ?? 0) - qtySold,
            note: qtySold > 0 ? t('stock.counts.soldUnsent', {count: qtySold}) : undefined,
          };
        }),
    [products, levels, sold, t],
  );
  return {draft, expected};
}
