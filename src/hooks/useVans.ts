import type {Warehouse} from '@draybook/domain';
import {useByName} from './workspace';

export function useVans(): Warehouse[] {
  return useByName('warehouses').filter(warehouse => warehouse.type === 'van');
}
