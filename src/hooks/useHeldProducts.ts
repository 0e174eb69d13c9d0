import type {Product} from '@draybook/domain';
import {useMemo} from 'react';
import {useByName} from './workspace';

/** The products of which these levels hold any, by name. */
export function useHeldProducts(levels: Record<string, number> | undefined): Product[] {
  const products = useByName('products');
  return useMemo(() => products.filter(product => levels?.[product.id]), [products, levels]);
}
