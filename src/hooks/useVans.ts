import type {Warehouse} from '@draybook/domain';
import {useWarehouses} from './useWarehouses';

export function useVans(): Warehouse[] {
  return useWarehouses().filter(warehouse => warehouse.type === 'van');
}
