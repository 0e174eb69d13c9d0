import type {Warehouse} from '@draybook/domain';
import {useByName} from '../../features/hooks';

export function useVans(): Warehouse[] {
  return useByName('warehouses').filter(warehouse => warehouse.type === 'van');
}
