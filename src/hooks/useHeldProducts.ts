import type {Level, Product} from '@draybook/domain';
import {useMemo} from 'react';
import {useByName} from './workspace';

/** The products of which these levels hold any, sound or damaged, or of which some are coming, by name. */
export function useHeldProducts(
  levels: Record<string, Partial<Level>> | undefined,
  coming?: Record<string, number>,
): Product[] {
  const products = useByName('products');
  return useMemo(
    () => products.filter(({id}) => levels?.[id]?.qty || levels?.[id]?.damaged || coming?.[id]),
    [products, levels, coming],
  );
}
