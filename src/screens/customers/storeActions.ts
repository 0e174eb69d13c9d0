import {standingOfCustomer, type Customer} from '@draybook/domain';
import type {IconName} from '../../components';
import type {Go} from '../../hooks/useGo';

/** The tables of the five things that staff do at a store. */
export const workTables = ['orders', 'payments', 'ious', 'salesReturns', 'recoveries'] as const;

export type WorkTable = (typeof workTables)[number];
export type StoreTable = WorkTable | 'visits' | 'refunds' | 'adjustments';

type StoreAction = {
  icon: IconName;
  needsApproval: boolean;
  start(customerId: string, go: Go): void;
};

export const storeActions: Record<StoreTable, StoreAction> = {
  orders: {
    icon: 'receipt-text-plus',
    needsApproval: true,
    start: (customerId, go) => go.to('OrderForm', {customerId}),
  },
  payments: {
    icon: 'cash',
    needsApproval: false,
    start: (customerId, go) => go.to('PaymentForm', {initial: {customerId}}),
  },
  ious: {
    icon: 'file-sign',
    needsApproval: true,
    start: (customerId, go) => go.to('IouForm', {initial: {customerId}}),
  },
  salesReturns: {
    icon: 'keyboard-return',
    needsApproval: false,
    start: (customerId, go) => go.to('SalesReturnForm', {initial: {customerId}}),
  },
  recoveries: {
    icon: 'recycle',
    needsApproval: false,
    start: (customerId, go) => go.to('RecoveryForm', {initial: {customerId}}),
  },
  refunds: {
    icon: 'cash-refund',
    needsApproval: false,
    start: (customerId, go) => go.to('RefundForm', {initial: {customerId}}),
  },
  adjustments: {
    icon: 'plus-minus-variant',
    needsApproval: false,
    start: (customerId, go) => go.to('AdjustmentForm', {initial: {customerId}}),
  },
  visits: {
    icon: 'map-marker-check',
    needsApproval: true,
    start: (customerId, go) => go.to('CheckIn', {customerId}),
  },
};

export function isOfferedTo(customer: Customer, table: StoreTable): boolean {
  return standingOfCustomer(customer) === 'approved' || !storeActions[table].needsApproval;
}
