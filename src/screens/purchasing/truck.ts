import type {PurchaseOrder, ReceiptPayload} from '@draybook/domain';

/** What stands at the dock: a supplier's delivery, with or without an order. */
export type Truck = {
  purchaseOrderId: string | null;
  supplierId: string;
  warehouseId: string;
  /** The refused receipt that is being fixed. */
  refused?: ReceiptPayload;
};

export function truckOf({id, supplierId, warehouseId}: PurchaseOrder): Truck {
  return {purchaseOrderId: id, supplierId, warehouseId};
}
