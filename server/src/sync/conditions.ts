import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import type {Condition} from './Sharing';

export const everyRow: Condition = sql`true`;
export const openRows: Condition = sql`finished_at is null`;

export function ownRows({userId}: Caller): Condition {
  return sql`created_by = ${userId}`;
}

export function openOrOwnRows(caller: Caller): Condition {
  return sql`${openRows} or ${ownRows(caller)}`;
}
