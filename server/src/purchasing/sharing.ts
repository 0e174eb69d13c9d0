import {warehouseRoles} from '@draybook/domain';
import {sql} from 'kysely';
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

export const purchasingSharing: SharingOf<
  'suppliers' | 'purchaseOrders' | 'receipts' | 'receiptReversals' | 'purchaseReturns'
> = {
  suppliers: {roles: warehouseRoles},
  purchaseOrders: {
    roles: warehouseRoles,
    history: {filters: ['supplierId', 'status'], search: bySupplierNumberOrProduct},
  },
  receipts: {
    roles: warehouseRoles,
    history: {filters: ['supplierId', 'purchaseOrderId'], search: bySupplierNumberNoteOrLot},
  },
  receiptReversals: {roles: warehouseRoles, history: {filters: ['receiptId']}},
  purchaseReturns: {
    roles: warehouseRoles,
    history: {filters: ['supplierId', 'purchaseOrderId'], search: bySupplierNumberOrProduct},
  },
};
