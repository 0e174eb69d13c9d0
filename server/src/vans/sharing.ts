import {stockRoles} from '@draybook/domain';
import {sql} from 'kysely';
import {decisionFields, documentFields} from '../database/fields';
import {byNumber, holdsProductLike, namedLike} from '../history/search';
import {everyRow, openOrOwnRows} from '../sync/conditions';
import type {SharingOf} from '../sync/Sharing';

export const vanSharing: SharingOf<'vanHoldings' | 'vanLoads'> = {
  vanHoldings: {fields: {id: 'plain', counts: 'plain'}, roles: stockRoles},
  vanLoads: {
    fields: {
      ...documentFields,
      ...decisionFields,
      vanId: 'plain',
      warehouseId: 'plain',
      direction: 'plain',
      lines: 'plain',
      damaged: 'plain',
      empties: 'plain',
      status: 'plain',
      rest: 'plain',
    },
    roles: stockRoles,
    visible: ({role, orgId, userId}) =>
      role === 'driver'
        ? sql`van_id = (select id from warehouses where org_id = ${orgId} and driver_id = ${userId})`
        : everyRow,
    kept: caller =>
      caller.role === 'driver'
        ? everyRow
        : sql`${openOrOwnRows(caller)} or approver_id = ${caller.userId}`,
    history: {
      filters: ['vanId', 'status'],
      search: search =>
        sql`${byNumber(search)}
          or van_id in ${namedLike('warehouses', search)}
          or ${holdsProductLike(search)}`,
    },
  },
};
