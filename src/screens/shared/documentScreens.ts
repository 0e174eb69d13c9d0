import type {NoticeTable} from '@draybook/domain';
import type {ScreenParams} from '../../params';

/** The screen that shows a row of each table. */
export const documentScreens = {
  receipts: 'Receipt',
  purchaseReturns: 'PurchaseReturn',
  supplierInvoices: 'SupplierInvoice',
  purchaseOrders: 'PurchaseOrder',
  receiptReversals: 'Receipt',
  receiptCorrections: 'Receipt',
  transfers: 'Transfer',
  stockCounts: 'StockCount',
  damageNotes: 'DamageNote',
  orders: 'Order',
  ious: 'Iou',
  payments: 'Payment',
  salesReturns: 'SalesReturn',
  recoveries: 'Recovery',
  refunds: 'Refund',
  adjustments: 'Adjustment',
  cashHandIns: 'CashHandIn',
  deliveries: 'Delivery',
  vanLoads: 'VanLoad',
  emptiesCounts: 'EmptiesCount',
} as const satisfies Record<NoticeTable, keyof ScreenParams>;
