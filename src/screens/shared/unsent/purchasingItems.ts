import type {Books, purchasingCommands} from '@draybook/domain';
import type {ItemWordings} from './ItemWording';
import {nameIn} from './nameIn';

type Named = {supplierId?: string; purchaseOrderId?: string | null};

function supplierOf({supplierId, purchaseOrderId}: Named, books: Books): string | undefined {
  const order = books.purchaseOrders[purchaseOrderId ?? ''];
  return books.suppliers[order?.supplierId ?? supplierId ?? '']?.name;
}

export const purchasingItems: ItemWordings<keyof typeof purchasingCommands> = {
  supplier: {
    icon: 'factory',
    title: 'purchasing.supplier',
    subjectOf: nameIn('suppliers'),
    fix: (refused, go) => go.to('SupplierForm', {refused}),
  },
  purchaseOrder: {
    icon: 'truck-delivery',
    title: 'purchasing.purchaseOrder',
    subjectOf: ({id, supplierId}, books) => supplierOf({supplierId, purchaseOrderId: id}, books),
    fix: (refused, go) => go.to('PurchaseOrderForm', {refused}),
  },
  purchaseOrderCancel: {icon: 'cancel', title: 'purchasing.cancelOrder', subjectOf: supplierOf},
  purchaseOrderClose: {icon: 'lock', title: 'purchasing.closeOrder', subjectOf: supplierOf},
  purchaseOrderReopen: {icon: 'lock-open', title: 'purchasing.reopenOrder', subjectOf: supplierOf},
  receipt: {
    icon: 'truck-check',
    title: 'purchasing.receipt',
    subjectOf: supplierOf,
    fix(refused, go) {
      const {purchaseOrderId = null, supplierId = '', warehouseId = ''} = refused;
      go.to('ArrivalCount', {purchaseOrderId, supplierId, warehouseId, refused});
    },
  },
  receiptReversal: {
    icon: 'undo-variant',
    title: 'purchasing.reversal',
    subjectOf: ({receiptId}, books) => books.receipts[receiptId]?.number,
  },
  receiptCorrection: {
    icon: 'pencil',
    title: 'purchasing.correction',
    subjectOf: ({receiptId}, books) => books.receipts[receiptId]?.number,
  },
  receivingSettings: {icon: 'calendar-alert', title: 'purchasing.shelfLife', subjectOf: () => null},
  purchaseReturn: {
    icon: 'keyboard-return',
    title: 'purchasing.return',
    subjectOf: supplierOf,
    fix: (initial, go) => go.to('PurchaseReturnForm', {initial}),
  },
  supplierInvoice: {
    icon: 'file-check',
    title: 'buying.invoice',
    subjectOf: supplierOf,
    centsOf: ({amountCents}) => amountCents,
    fix: (initial, go) => go.to('SupplierInvoiceForm', {initial}),
  },
  supplierInvoiceVoid: {
    icon: 'cancel',
    title: 'corrections.supplierInvoiceVoid.done',
    subjectOf: ({supplierInvoiceId}, books) =>
      books.supplierInvoices[supplierInvoiceId]?.invoiceNumber,
  },
};
