import {roles, stockRoles, warehouseRoles} from '@draybook/domain';
import {sql} from 'kysely';
import {holdsProductLike} from '../history/search';
import {everyRow, ownRows} from '../sync/conditions';
import type {Condition, Search, SharingOf} from '../sync/Sharing';

function byNumberOrProduct(search: Search): Condition {
  return sql`number ilike ${search.pattern} or ${holdsProductLike(search)}`;
}

export const stockSharing: SharingOf<'warehouses' | 'transfers' | 'stockCounts'> = {
  warehouses: {roles},
  transfers: {roles: warehouseRoles, history: {filters: ['status'], search: byNumberOrProduct}},
  stockCounts: {
    roles: stockRoles,
    visible: caller => (caller.role === 'driver' ? ownRows(caller) : everyRow),
    kept: ownRows,
    history: {filters: ['warehouseId'], search: byNumberOrProduct},
  },
};
