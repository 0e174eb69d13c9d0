import type {PurchaseOrder} from '@draybook/domain';
import type {Truck} from '../../params/purchasing';

export function truckOf({id, supplierId, warehouseId}: PurchaseOrder): Truck {
  return {purchaseOrderId: id, supplierId, warehouseId};
}
