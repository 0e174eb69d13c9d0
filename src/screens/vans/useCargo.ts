import {sumOf, type Level, type TypeCount} from '@draybook/domain';
import {useMemo} from 'react';
import {useSetAsideSales} from '../../hooks/useSetAsideSales';
import {useByName, useRow, useTable} from '../../hooks/workspace';

type Held = TypeCount & {name: string};

type Cargo = {
  goods: Record<string, Level>;
  packaging: Held[];
  caps: Held[];
  lines: {productId: string; qty: number}[];
  totals: {products: number; empties: number; caps: number};
};

/** What is really on a van, so without the goods of sales that are set aside. */
export function useCargo(vanId: string): Cargo {
  const levels = useTable('stock')[vanId];
  const counts = useRow('vanHoldings', vanId)?.counts ?? {};
  const {sold} = useSetAsideSales(vanId);
  const goods = useMemo(() => {
    const left = {...levels};
    for (const [id, level] of Object.entries(left))
      if (sold.has(id)) left[id] = {...level, qty: Math.max(0, level.qty - (sold.get(id) ?? 0))};
    return left;
  }, [levels, sold]);

  function heldOf(types: {id: string; name: string}[]): Held[] {
    return types
      .map(({id, name}) => ({typeId: id, name, qty: counts[id] ?? 0}))
      .filter(held => held.qty > 0);
  }

  const packaging = heldOf(useByName('packagingTypes'));
  const caps = heldOf(useByName('capTypes'));
  const lines = Object.entries(goods).flatMap(([productId, {qty}]) =>
    qty > 0 ? [{productId, qty}] : [],
  );
  const totals = {
    products: lines.length,
    empties: sumOf(packaging, held => held.qty),
    caps: sumOf(caps, held => held.qty),
  };
  return {goods, lines, packaging, caps, totals};
}
