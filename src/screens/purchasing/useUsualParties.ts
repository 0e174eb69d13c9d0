import {useFixedWarehouses} from '../../hooks/useFixedWarehouses';
import {useByName} from '../../hooks/workspace';

/** What a purchasing form starts with: the main warehouse, and the supplier if there is just one. */
export function useUsualParties(): {supplierId?: string; warehouseId?: string} {
  const suppliers = useByName('suppliers');
  return {
    supplierId: suppliers.length === 1 ? suppliers[0]?.id : undefined,
    warehouseId: useFixedWarehouses()[0]?.id,
  };
}
