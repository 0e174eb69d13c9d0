import type {PurchaseReturnPayload, ReceiptPayload, SupplierInvoicePayload} from '@draybook/domain';
import type {RecordFormParams} from './recordForm';

/** What stands at the dock: a supplier's delivery, with or without an order. */
export type Truck = {
  purchaseOrderId: string | null;
  supplierId: string;
  warehouseId: string;
  /** The reversed receipt that is being entered again. */
  replacesId?: string;
  /** The refused receipt that is being fixed. */
  refused?: ReceiptPayload;
};

export type PurchasingList = 'Arrivals' | 'Receipts' | 'Suppliers' | 'PurchaseReturns';

export type PurchasingParams = {
  ArrivalCount: Truck;
  ArrivalReview: Truck;
  NoOrder: object;
  Receipt: {id: string; isJustPosted?: boolean};
  PurchaseOrder: {id: string; isJustSaved?: boolean};
  PurchaseOrderForm: RecordFormParams<'purchaseOrder'>;
  PurchaseReturn: {id: string};
  PurchaseReturnForm: {initial?: Partial<PurchaseReturnPayload>};
  Supplier: {id: string};
  SupplierForm: RecordFormParams<'supplier'>;
};

export type InvoiceList = 'SupplierInvoices';

export type InvoiceParams = {
  SupplierInvoice: {id: string};
  SupplierInvoiceForm: {initial?: Partial<SupplierInvoicePayload>};
};
