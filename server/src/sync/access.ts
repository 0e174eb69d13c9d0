import {roles, type Rows, type TableName} from '@draybook/domain';
import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import {cashSharing} from '../cash/sharing';
import {catalogueSharing} from '../catalogue/sharing';
import {customerSharing} from '../customers/sharing';
import {deliverySharing} from '../deliveries/sharing';
import {emptiesSharing} from '../empties/sharing';
import {noticeSharing} from '../notices/sharing';
import {purchasingSharing} from '../purchasing/sharing';
import {salesSharing} from '../sales/sharing';
import {stockSharing} from '../stock/sharing';
import {vanSharing} from '../vans/sharing';
import {everyRow} from './conditions';
import type {Condition, Sharing} from './Sharing';

export const sharing: {[Table in TableName]: Sharing<Rows[Table]>} = {
  members: {
    fields: {id: 'plain', name: 'plain', role: 'plain', isAdmin: 'plain', active: 'plain'},
    roles,
  },
  ...catalogueSharing,
  ...stockSharing,
  ...purchasingSharing,
  ...customerSharing,
  ...salesSharing,
  ...cashSharing,
  ...deliverySharing,
  ...vanSharing,
  ...emptiesSharing,
  ...noticeSharing,
};

export function visibleTo(caller: Caller, table: TableName): Condition {
  return sql`(${sharing[table].visible?.(caller) ?? everyRow})`;
}

export function keptBy(caller: Caller, table: TableName, recentSince: string): Condition {
  const {kept, history} = sharing[table];
  const isCurrent = history ? sql`finished_at is null or finished_at > ${recentSince}` : everyRow;
  return sql`${visibleTo(caller, table)} and (${isCurrent}) and (${kept?.(caller) ?? everyRow})`;
}

export function hiddenFrom(caller: Caller, table: TableName): string[] {
  return sharing[table].hidden?.(caller) ?? [];
}
