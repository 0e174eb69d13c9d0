import type {ManagerNotice, NoticeTable} from '@draybook/domain';
import {useGo} from '../../hooks/useGo';
import {useShownRecordId} from '../../hooks/useShownRecordId';
import type {ScreenParams} from '../../params';

const screens = {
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

/** Opens the record that a notice is about. */
export function useOpenNotice({
  documentTable,
  documentId,
}: ManagerNotice): (() => void) | undefined {
  const go = useGo();
  const id = useShownRecordId(documentTable, documentId);
  return id ? (): void => go.to(screens[documentTable], {id}) : undefined;
}
