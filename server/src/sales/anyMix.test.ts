import {randomUUID} from 'node:crypto';
import {balanceOf, sumOf} from '@draybook/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

const step = fc.record({
  kind: fc.constantFrom('order', 'paidNow', 'deliver', 'sign', 'cancel', 'pay', 'void', 'return'),
  qty: fc.integer({min: 1, max: 12}),
  pick: fc.nat(),
});

function takeOne(ids, pick) {
  return ids.splice(pick % ids.length, 1)[0];
}

/** Plays the steps at one store, and returns its account and its documents. */
async function play(steps) {
  const {trade, manager, store, warehouse, lager} = await newTrade();
  const unsigned = [];
  const payments = [];

  const moves = {
    order: async ({qty}) => unsigned.push(await trade.orders(qty)),
    deliver: ({qty}) => trade.delivers(qty),
    async paidNow({qty}) {
      const id = randomUUID();
      payments.push(await trade.collects(qty * 200, {forOrderId: id}));
      unsigned.push(await trade.orders(qty, {id}));
    },
    async sign({pick}) {
      const orderId = takeOne(unsigned, pick);
      if (orderId) await trade.getsSigned(await trade.dispatches(orderId));
    },
    async cancel({pick}) {
      const orderId = takeOne(unsigned, pick);
      if (orderId) await manager.send('orderCancel', {orderId, reason: 'Closed'});
    },
    async pay({qty, pick}) {
      payments.push(await trade.collects(qty * 173, {orderIds: unsigned.slice(0, pick % 3)}));
    },
    async void({pick}) {
      const paymentId = takeOne(payments, pick);
      if (paymentId) await manager.send('paymentVoid', {paymentId, reason: 'Bounced'});
    },
    return: ({qty}) =>
      manager.send('salesReturn', {
        customerId: store,
        warehouseId: warehouse,
        lines: [{productId: lager, qty, reason: 'unsold'}],
      }),
  };
  for (const each of steps) await moves[each.kind](each);

  const all = async table => (await manager.call('GET', `/history/${table}`)).rows;
  return {
    account: await trade.account(),
    signed: (await all('orders')).filter(order => order.status === 'signed'),
    paid: (await all('payments')).filter(payment => !payment.voidedAt),
    returned: await all('salesReturns'),
  };
}

test(
  'after any mix of steps, the balance is signed orders less payments and returns',
  {timeout: 120_000},
  () => {
    const mixes = fc.array(step, {minLength: 15, maxLength: 25, size: 'max'});
    const holds = fc.asyncProperty(mixes, async steps => {
      const {account, signed, paid, returned} = await play(steps);

      expect(balanceOf(account)).toBe(
        sumOf(signed, order => order.totalCents) -
          sumOf(paid, payment => payment.amountCents) -
          sumOf(returned, salesReturn => salesReturn.creditCents),
      );
    });
    return fc.assert(holds, {seed: 1, numRuns: 6});
  },
);
