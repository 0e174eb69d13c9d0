import {roles, warehouseRoles} from '@draybook/domain';
import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import {voidableFields} from '../database/fields';
import {everyRow} from '../sync/conditions';
import type {Condition, SharingOf} from '../sync/Sharing';

/** Those who count cash see everyone's, and the others their own. */
function heldIn(column: string): (caller: Caller) => Condition {
  return ({role, userId}) =>
    warehouseRoles.includes(role) ? everyRow : sql`${sql.ref(column)} = ${userId}`;
}

export const cashSharing: SharingOf<'cashBags' | 'cashHandIns'> = {
  cashBags: {
    fields: {id: 'plain', heldCents: 'plain', countedAt: 'instant', shortCents: 'plain'},
    roles,
    visible: heldIn('id'),
  },
  cashHandIns: {
    fields: {
      ...voidableFields,
      kind: 'plain',
      holderId: 'plain',
      amountCents: 'plain',
      expectedCents: 'plain',
      note: 'plain',
    },
    roles,
    visible: heldIn('holder_id'),
    history: {filters: ['holderId']},
  },
};
