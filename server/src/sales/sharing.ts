import {fieldRoles, roles, warehouseRoles} from '@draybook/domain';
import {sql} from 'kysely';
import {byCustomer, byNumber} from '../history/search';
import {openOrOwnRows, ownRows} from '../sync/conditions';
import type {Condition, Search, SharingOf} from '../sync/Sharing';

function search(typed: Search): Condition {
  return sql`${byNumber(typed)} or ${byCustomer(typed)}`;
}

export const salesSharing: SharingOf<
  | 'customerAccounts'
  | 'customerPurchases'
  | 'orders'
  | 'ious'
  | 'payments'
  | 'salesReturns'
  | 'recoveries'
> = {
  customerAccounts: {roles},
  customerPurchases: {
    roles: fieldRoles,
    kept: ({role, userId}) => sql`sellers ->> ${role} = ${userId}`,
  },
  orders: {
    roles,
    kept: caller =>
      warehouseRoles.includes(caller.role)
        ? openOrOwnRows(caller)
        : sql`${ownRows(caller)} or driver_id = ${caller.userId}`,
    history: {filters: ['customerId', 'createdBy', 'status'], search},
  },
  // An open IOU raises the credit limit, so everyone who sells or dispatches needs it.
  ious: {
    roles,
    kept: openOrOwnRows,
    history: {filters: ['customerId', 'status'], search},
  },
  payments: {
    roles: fieldRoles,
    kept: ownRows,
    history: {filters: ['customerId', 'createdBy'], search},
  },
  salesReturns: {
    roles: fieldRoles,
    kept: ownRows,
    history: {filters: ['customerId', 'createdBy'], search},
  },
  recoveries: {
    roles: fieldRoles,
    kept: caller => (caller.role === 'manager' ? openOrOwnRows(caller) : ownRows(caller)),
    history: {filters: ['customerId', 'createdBy', 'status'], search},
  },
};
