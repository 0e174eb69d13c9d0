import {randomUUID} from 'node:crypto';
import {rowNamed} from '../rowNamed';
import type {Phone, Shot} from '../Shot';
import {tellPhone} from '../tellPhone';

async function adjust(phone: Phone): Promise<void> {
  const customerId = (await rowNamed(phone, 'customers', 'Orchard Hotel')).id;
  const initial = {customerId, amountCents: -2_400, reason: 'A case was flat', packaging: []};
  await phone.go('AdjustmentForm', {initial});
}

export const shots: Shot[] = [
  {name: 'adjustment-form', role: 'manager', open: adjust},
  {
    name: 'adjustment',
    role: 'manager',
    open: async phone => phone.go('Adjustment', {id: (await phone.rows('adjustments'))[0]?.id}),
  },
  {
    name: 'refund-form',
    role: 'rep',
    async open(phone) {
      const customerId = (await rowNamed(phone, 'customers', 'Beach Hut Snacks')).id;
      const account = (await phone.rows('customerAccounts')).find(({id}) => id === customerId);
      const paidAhead = {
        documentId: randomUUID(),
        cents: 4_800,
        at: new Date().toISOString(),
        orderIds: [],
        forOrderId: null,
      };
      await tellPhone(phone, {changes: {customerAccounts: [{...account, unapplied: [paidAhead]}]}});
      await phone.go('RefundForm', {initial: {customerId, amountCents: 4_800}});
    },
  },
  {
    name: 'refund',
    role: 'rep',
    open: async phone => phone.go('Refund', {id: (await phone.rows('refunds'))[0]?.id}),
  },
  {
    name: 'return-void',
    role: 'rep',
    async open(phone) {
      const returns = await phone.rows('salesReturns');
      await phone.go('SalesReturn', {id: returns.find(taken => taken.voidedAt)?.id});
    },
  },
];
