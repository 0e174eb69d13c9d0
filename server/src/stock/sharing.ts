import {roles, stockRoles, warehouseRoles, type Stock} from '@draybook/domain';
import {sql} from 'kysely';
import {documentFields, type Fields} from '../database/fields';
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

/** Every role gets every level. */
export const stockFields: Fields<Stock> = {
  warehouseId: 'plain',
  productId: 'plain',
  qty: 'plain',
  reserved: 'plain',
  damaged: 'plain',
  countedAt: 'instant',
  movedAt: 'instant',
};

export const stockSharing: SharingOf<'warehouses' | 'transfers' | 'stockCounts' | 'damageNotes'> = {
  warehouses: {
    fields: {
      id: 'plain',
      name: 'plain',
      type: 'plain',
      driverId: 'plain',
      formerDriverIds: 'plain',
      replacedDrivers: 'plain',
      archived: 'plain',
    },
    roles,
  },
  transfers: {
    fields: {
      ...documentFields,
      fromId: 'plain',
      toId: 'plain',
      lines: 'plain',
      status: 'plain',
      receivedBy: 'plain',
      lossReason: 'plain',
      cancellation: 'plain',
    },
    roles: warehouseRoles,
    history: {filters: ['status'], search: transfersLike},
  },
  damageNotes: {
    fields: {
      ...documentFields,
      warehouseId: 'plain',
      action: 'plain',
      reason: 'plain',
      lines: 'plain',
    },
    roles: warehouseRoles,
    kept: ownRows,
    history: {filters: ['warehouseId'], search: countsLike},
  },
  stockCounts: {
    fields: {...documentFields, warehouseId: 'plain', reason: 'plain', lines: 'plain'},
    roles: stockRoles,
    visible: caller => (caller.role === 'driver' ? ownRows(caller) : everyRow),
    kept: ownRows,
    history: {filters: ['warehouseId'], search: countsLike},
  },
};
