import type {Warehouse} from '@draybook/domain';
import {useMemo} from 'react';
import {selectBooks} from '../features/books';
import {useWarehouses} from './useWarehouses';
import {useWorkspace} from './workspace';

/** The one with the most kinds of goods comes first, which makes it a form's default. */
export function useFixedWarehouses(): Warehouse[] {
  const warehouses = useWarehouses();
  const {store} = useWorkspace();
  return useMemo(() => {
    const {stock} = selectBooks(store.getState());
    const rangeOf = ({id}: Warehouse): number => Object.keys(stock[id] ?? {}).length;
    return warehouses.filter(each => each.type === 'fixed').sort((a, b) => rangeOf(b) - rangeOf(a));
  }, [warehouses, store]);
}
