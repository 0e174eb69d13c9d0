import {useFixedWarehouses} from '../../hooks/useFixedWarehouses';
import {useInUse} from '../../hooks/useInUse';

/** What a purchasing form starts with: the main warehouse, and the supplier if there is just one. */
export function useUsualParties(): {supplierId?: string; warehouseId?: string} {
  const suppliers = useInUse('suppliers');
  return {
    supplierId: suppliers.length === 1 ? suppliers[0]?.id : undefined,
    warehouseId: useFixedWarehouses()[0]?.id,
  };
}
