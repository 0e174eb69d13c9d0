import {roles, stockRoles, warehouseRoles} from '@draybook/domain';
import {sql} from 'kysely';
import {byNumber, holdsProductLike, namedLike} from '../history/search';
import {everyRow, ownRows} from '../sync/conditions';
import type {Condition, Search, SharingOf} from '../sync/Sharing';

function byNumberOrProduct(search: Search): Condition {
  return sql`${byNumber(search)} or ${holdsProductLike(search)}`;
}

function transfersLike(search: Search): Condition {
  const places = namedLike('warehouses', search);
  return sql`from_id in ${places} or to_id in ${places} or ${byNumberOrProduct(search)}`;
}

function countsLike(search: Search): Condition {
  return sql`warehouse_id in ${namedLike('warehouses', search)} or ${byNumberOrProduct(search)}`;
}

export const stockSharing: SharingOf<'warehouses' | 'transfers' | 'stockCounts'> = {
  warehouses: {roles},
  transfers: {roles: warehouseRoles, history: {filters: ['status'], search: transfersLike}},
  stockCounts: {
    roles: stockRoles,
    visible: caller => (caller.role === 'driver' ? ownRows(caller) : everyRow),
    kept: ownRows,
    history: {filters: ['warehouseId'], search: countsLike},
  },
};
