import {managers, warehouseRoles} from '@draybook/domain';
import {sql} from 'kysely';
import {documentFields, voidableFields} from '../database/fields';
import {receiptPackagingFields} from '../empties/sharing';
import {byNumber, holdsProductLike, namedLike} from '../history/search';
import type {Condition, Search, SharingOf} from '../sync/Sharing';

function bySupplierNumberOrProduct(search: Search): Condition {
  return sql`${byNumber(search)}
    or supplier_id in ${namedLike('suppliers', search)}
    or ${holdsProductLike(search)}`;
}

function bySupplierNumberNoteOrLot(search: Search): Condition {
  return sql`${byNumber(search)}
    or delivery_note ilike ${search.pattern}
    or supplier_id in ${namedLike('suppliers', search)}
    or exists (
      select from jsonb_path_query(lines, '$[*].lots[*].lot') as lot
      where lot #>> '{}' ilike ${search.pattern}
    )`;
}

function bySupplierOrEitherNumber(search: Search): Condition {
  return sql`${byNumber(search)}
    or invoice_number ilike ${search.pattern}
    or supplier_id in ${namedLike('suppliers', search)}`;
}

export const purchasingSharing: SharingOf<
  | 'suppliers'
  | 'purchaseOrders'
  | 'receipts'
  | 'receiptReversals'
  | 'receiptCorrections'
  | 'purchaseReturns'
  | 'supplierInvoices'
  | 'receivingSettings'
> = {
  suppliers: {
    fields: {id: 'plain', name: 'plain', phone: 'plain', coverDays: 'plain', archived: 'plain'},
    roles: warehouseRoles,
  },
  purchaseOrders: {
    fields: {
      ...documentFields,
      supplierId: 'plain',
      warehouseId: 'plain',
      expectedOn: 'plain',
      note: 'plain',
      lines: 'plain',
      status: 'plain',
      closedAt: 'instant',
      closingReceiptId: 'plain',
      cancelledAt: 'instant',
      pastTerms: 'plain',
    },
    roles: warehouseRoles,
    history: {filters: ['supplierId', 'status'], search: bySupplierNumberOrProduct},
  },
  receipts: {
    fields: {
      ...documentFields,
      purchaseOrderId: 'plain',
      supplierId: 'plain',
      warehouseId: 'plain',
      lines: 'plain',
      ...receiptPackagingFields,
      turnedAway: 'plain',
      deliveryNote: 'plain',
      photoId: 'plain',
      reversalId: 'plain',
      replacementId: 'plain',
      invoiceId: 'plain',
    },
    roles: warehouseRoles,
    history: {
      filters: ['supplierId', 'purchaseOrderId', 'invoiceId', 'reversalId'],
      search: bySupplierNumberNoteOrLot,
    },
  },
  receiptReversals: {
    fields: {...documentFields, receiptId: 'plain', reason: 'plain'},
    roles: warehouseRoles,
    history: {filters: ['receiptId']},
  },
  receiptCorrections: {
    fields: {
      ...documentFields,
      receiptId: 'plain',
      productId: 'plain',
      qtyBefore: 'plain',
      qty: 'plain',
      reason: 'plain',
    },
    roles: warehouseRoles,
    history: {filters: ['receiptId']},
  },
  receivingSettings: {fields: {id: 'plain', shelfLifeDays: 'plain'}, roles: warehouseRoles},
  purchaseReturns: {
    fields: {
      ...documentFields,
      supplierId: 'plain',
      warehouseId: 'plain',
      receiptId: 'plain',
      purchaseOrderId: 'plain',
      settlement: 'plain',
      packaging: 'plain',
      invoiceId: 'plain',
      lines: 'plain',
    },
    roles: warehouseRoles,
    history: {
      filters: ['supplierId', 'purchaseOrderId', 'receiptId', 'invoiceId'],
      search: bySupplierNumberOrProduct,
    },
  },
  supplierInvoices: {
    fields: {
      ...voidableFields,
      supplierId: 'plain',
      invoiceNumber: 'plain',
      day: 'plain',
      amountCents: 'plain',
      includesDeposits: 'plain',
      covers: 'plain',
    },
    roles: managers,
    history: {filters: ['supplierId'], search: bySupplierOrEitherNumber},
  },
};
