import {fieldRoles, roles, warehouseRoles} from '@draybook/domain';
import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import {decisionFields, documentFields, voidableFields} from '../database/fields';
import {byCustomer, byNumber} from '../history/search';
import {openOrOwnRows, ownRows} from '../sync/conditions';
import type {Condition, Search, SharingOf} from '../sync/Sharing';

function search(typed: Search): Condition {
  return sql`${byNumber(typed)} or ${byCustomer(typed)}`;
}

function ownOrHandledRows(caller: Caller): Condition {
  return sql`${ownRows(caller)} or handled_by = ${caller.userId}`;
}

export const salesSharing: SharingOf<
  | 'customerAccounts'
  | 'customerPurchases'
  | 'orders'
  | 'ious'
  | 'payments'
  | 'refunds'
  | 'adjustments'
  | 'salesReturns'
  | 'recoveries'
> = {
  customerAccounts: {
    fields: {
      id: 'plain',
      invoices: 'plain',
      unapplied: 'plain',
      unsigned: 'plain',
      packaging: 'plain',
      caps: 'plain',
      lastEntryAt: 'instant',
      needsRecount: 'plain',
    },
    roles,
  },
  customerPurchases: {
    fields: {id: 'plain', products: 'plain', lastOrder: 'plain', sellers: 'plain'},
    roles: fieldRoles,
    kept: ({role, userId}) => sql`sellers ->> ${role} = ${userId}`,
  },
  orders: {
    fields: {
      ...documentFields,
      customerId: 'plain',
      warehouseId: 'plain',
      mode: 'plain',
      status: 'plain',
      totalCents: 'plain',
      depositTotalCents: 'plain',
      driverId: 'plain',
      signedAt: 'instant',
      deliverOn: 'plain',
      cancelReason: 'plain',
      replacedTotals: 'plain',
      takenOff: 'plain',
      lines: 'plain',
    },
    roles,
    kept: caller =>
      warehouseRoles.includes(caller.role)
        ? openOrOwnRows(caller)
        : sql`${ownRows(caller)} or driver_id = ${caller.userId}`,
    history: {filters: ['customerId', 'createdBy', 'status'], search},
  },
  // An open IOU raises the credit limit, so everyone who sells or dispatches needs it.
  ious: {
    fields: {
      ...documentFields,
      ...decisionFields,
      customerId: 'plain',
      amountCents: 'plain',
      paidCents: 'plain',
      dueDate: 'plain',
      reason: 'plain',
      status: 'plain',
      settledBy: 'plain',
    },
    roles,
    kept: openOrOwnRows,
    history: {filters: ['customerId', 'status'], search},
  },
  payments: {
    fields: {
      ...voidableFields,
      customerId: 'plain',
      amountCents: 'plain',
      method: 'plain',
      orderIds: 'plain',
      forOrderId: 'plain',
      iouId: 'plain',
      covers: 'plain',
      handledBy: 'plain',
      isOnPaper: 'plain',
    },
    roles: fieldRoles,
    kept: ownOrHandledRows,
    history: {filters: ['customerId', 'createdBy', 'handledBy'], search},
  },
  refunds: {
    fields: {
      ...voidableFields,
      customerId: 'plain',
      amountCents: 'plain',
      method: 'plain',
      reason: 'plain',
      handledBy: 'plain',
    },
    roles: fieldRoles,
    kept: ownOrHandledRows,
    history: {filters: ['customerId', 'handledBy'], search},
  },
  adjustments: {
    fields: {
      ...documentFields,
      customerId: 'plain',
      amountCents: 'plain',
      packaging: 'plain',
      reason: 'plain',
      day: 'plain',
      bookedAt: 'instant',
    },
    roles: fieldRoles,
    kept: ownRows,
    history: {filters: ['customerId'], search},
  },
  salesReturns: {
    fields: {
      ...voidableFields,
      kind: 'plain',
      customerId: 'plain',
      warehouseId: 'plain',
      creditCents: 'plain',
      lines: 'plain',
    },
    roles: fieldRoles,
    kept: ownRows,
    history: {filters: ['customerId', 'createdBy'], search},
  },
  recoveries: {
    fields: {
      ...voidableFields,
      ...decisionFields,
      customerId: 'plain',
      kind: 'plain',
      counts: 'plain',
      vanId: 'plain',
      warehouseId: 'plain',
      status: 'plain',
      unloaded: 'plain',
    },
    roles: fieldRoles,
    kept: caller => (caller.role === 'manager' ? openOrOwnRows(caller) : ownRows(caller)),
    history: {filters: ['customerId', 'createdBy', 'status'], search},
  },
};
