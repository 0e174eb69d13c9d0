import {loadsHoldingUp, openDeliveriesOn, stockOf, type VanLoad} from '@draybook/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectBooks} from '../../features/books';
import type {DraftKey} from '../../features/draftShapes';
import {useDraft, type Draft} from '../../hooks/useDraft';
import {useSetAsideSales} from '../../hooks/useSetAsideSales';
import {useAppSelector, useByName, useTable, useWorkspace} from '../../hooks/workspace';
import type {StockCountParams} from '../../params/stock';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';
import {
  blankStockCount,
  draftOf,
  withMoments,
  type Sight,
  type StockCountDraft,
} from './stockCountDraft';

type Counting = {draft: Draft<StockCountDraft>; expected: ExpectedLine[]};

export function countKeyOf({warehouseId, refused}: StockCountParams): DraftKey<'stockCount'> {
  return `stockCount/${refused?.id ?? warehouseId}`;
}

/** The load that keeps a product out of a count of this place, by default now. */
export function useLoadHoldingUp(
  warehouseId: string,
): (productId: string, at?: string) => VanLoad | undefined {
  const {actor} = useWorkspace();
  const vanLoads = useTable('vanLoads');
  return useMemo(() => {
    const [find, now] = [loadsHoldingUp({vanLoads}, warehouseId), actor().at];
    return (productId, at = now) => find(productId, at);
  }, [vanLoads, warehouseId, actor]);
}

/** A draft that dates each line as it is counted. */
function useDatedDraft(
  params: StockCountParams,
  sold: Map<string, number>,
): Draft<StockCountDraft> {
  const {warehouseId, refused} = params;
  const {store, actor} = useWorkspace();
  const draft = useDraft(countKeyOf(params), () =>
    refused ? draftOf(refused) : blankStockCount(),
  );
  return useMemo(() => {
    function sightOf(productId: string): Sight {
      const books = selectBooks(store.getState());
      const driverId = books.warehouses[warehouseId]?.driverId ?? null;
      return {
        at: actor().at,
        qtyExpected: stockOf(books.stock, warehouseId, productId) - (sold.get(productId) ?? 0),
        deliveriesApart: openDeliveriesOn(books, {driverId}).map(delivery => delivery.id),
      };
    }

    return {
      ...draft,
      update: change => draft.update(before => withMoments(before, change(before), sightOf)),
    };
  }, [draft, store, actor, warehouseId, sold]);
}

export function useStockCount(params: StockCountParams): Counting {
  const {warehouseId} = params;
  const {t} = useTranslation();
  const products = useByName('products');
  const levels = useAppSelector(state => selectBooks(state).stock[warehouseId]);
  const {sold} = useSetAsideSales(warehouseId);
  const loadHoldingUp = useLoadHoldingUp(warehouseId);
  const expected = useMemo(() => {
    function noteOf(productId: string): string | undefined {
      if (loadHoldingUp(productId)) return t('stock.counts.leftOut.onPendingLoad');
      const count = sold.get(productId);
      return count ? t('stock.counts.soldUnsent', {count}) : undefined;
    }

    return products
      .filter(({id}) => levels?.[id]?.qty || sold.has(id))
      .map(({id}) => ({
        productId: id,
        qtyExpected: (levels?.[id]?.qty ?? 0) - (sold.get(id) ?? 0),
        note: noteOf(id),
      }));
  }, [products, levels, sold, loadHoldingUp, t]);
  return {draft: useDatedDraft(params, sold), expected};
}
