import {unpaidOrdersOf} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

/** Two invoices of $20 each. */
async function owing() {
  const company = await newTrade();
  const {trade, manager} = company;
  return {
    ...company,
    older: await trade.delivers(10),
    newer: await trade.delivers(10),
    voids: paymentId => manager.attempt('paymentVoid', {paymentId, reason: 'Bounced'}),
    async dues() {
      const unpaid = unpaidOrdersOf(await trade.account());
      return Object.fromEntries(unpaid.map(order => [order.orderId, order.dueCents]));
    },
  };
}

test('a payment covers the oldest invoice first', async () => {
  const {trade, newer, dues} = await owing();

  await trade.collects(2_500);

  expect(await dues()).toEqual({[newer]: 1_500});
});

test('a payment covers the chosen invoice before an older one', async () => {
  const {trade, older, newer, dues} = await owing();

  await trade.collects(2_500, {orderIds: [newer]});

  expect(await dues()).toEqual({[older]: 1_500});
});

test('the rest of a payment covers an order that is signed later', async () => {
  const {trade, rep} = await owing();
  const payment = await trade.collects(4_500);

  await trade.delivers(10);

  const {covers} = await rep.record('payments', payment);
  expect(covers.at(-1)).toMatchObject({number: 'SO-0003', cents: 500});
});

test('money for a chosen order waits until that order is signed', async () => {
  const {trade, older, newer, dues} = await owing();
  const order = await trade.orders(5);

  await trade.collects(1_000, {orderIds: [order]});
  await trade.getsSigned(await trade.dispatches(order));

  expect(await dues()).toEqual({[older]: 2_000, [newer]: 2_000});
});

test('only as much waits as the unsigned order costs', async () => {
  const {trade, older, newer, dues} = await owing();

  await trade.collects(1_500, {forOrderId: await trade.orders(5)});

  expect(await dues()).toEqual({[older]: 1_500, [newer]: 2_000});
});

test('two payments for one unsigned order wait with no more than it costs', async () => {
  const {trade} = await newTrade();
  await trade.delivers(50);
  const orderIds = [await trade.orders(50)];

  await trade.collects(6_000, {orderIds});
  await trade.collects(14_000, {orderIds});

  expect((await trade.account()).invoices).toEqual([]);
});

test('a payment that ticks two unsigned orders leaves nothing due on either', async () => {
  const {trade} = await newTrade();
  const orderIds = [await trade.orders(10), await trade.orders(5)];

  await trade.collects(3_000, {orderIds});

  expect(unpaidOrdersOf(await trade.account())).toEqual([]);
});

test('money left on the account counts against an order before it is signed', async () => {
  const {trade} = await newTrade();
  await trade.collects(1_500);

  const orderId = await trade.orders(10);

  expect(unpaidOrdersOf(await trade.account())).toEqual([{orderId, dueCents: 500}]);
});

test('money for an order that is still to arrive counts against no other', async () => {
  const {trade} = await newTrade();
  const orderId = await trade.orders(10);

  await trade.collects(1_500, {forOrderId: randomUUID()});

  expect(unpaidOrdersOf(await trade.account())).toEqual([{orderId, dueCents: 2_000}]);
});

test('"paid now" pays the order behind it, and not an older debt', async () => {
  const {trade, older, newer, dues} = await owing();
  const id = randomUUID();

  const paymentId = await trade.collects(1_000, {forOrderId: id});
  await trade.delivers(5, {id, paymentId});

  expect(await dues()).toEqual({[older]: 2_000, [newer]: 2_000});
});

test('"paid now" lets a store with a limit of 0 buy', async () => {
  const {trade} = await newTrade({creditLimitCents: 0});
  const id = randomUUID();

  await trade.collects(1_000, {forOrderId: id});

  expect((await trade.triesToOrder(5, {id})).status).toBe(200);
});

test('money paid for an order that is cancelled covers other invoices', async () => {
  const {trade, rep, newer, dues} = await owing();
  const orderId = await trade.orders(10);
  await trade.collects(2_000, {forOrderId: orderId});

  await rep.send('orderCancel', {orderId, reason: 'Closed'});

  expect(await dues()).toEqual({[newer]: 2_000});
});

test('money for an order that was paid meanwhile covers other invoices at once', async () => {
  const {trade, older, dues} = await owing();
  await trade.collects(2_000);

  await trade.collects(2_000, {forOrderId: older});

  expect(await dues()).toEqual({});
});

test('voiding a payment makes its invoices due again, once', async () => {
  const {trade, older, newer, dues, voids} = await owing();
  const payment = await trade.collects(5_000);

  await voids(payment);
  const again = await voids(payment);

  expect(again.body.code).toBe('paymentVoided');
  expect(await dues()).toEqual({[older]: 2_000, [newer]: 2_000});
});

test('a payment that steps in for a voided one lists each invoice once', async () => {
  const {trade, rep, older, newer, voids} = await owing();
  const first = await trade.collects(500);
  const second = await trade.collects(4_000);

  await voids(first);

  expect((await rep.record('payments', second)).covers).toMatchObject([
    {orderId: older, cents: 2_000},
    {orderId: newer, cents: 2_000},
  ]);
});

test('only a manager voids a payment', async () => {
  const {trade, rep} = await newTrade();
  const paymentId = await trade.collects(500);

  expect((await rep.attempt('paymentVoid', {paymentId, reason: 'Oops'})).status).toBe(403);
});

test('a payment that is sent twice counts once', async () => {
  const {trade} = await owing();

  await trade.collects(500, {id: await trade.collects(500)});

  expect(await trade.balance()).toBe(3_500);
});

test.each([0, -500, 0.5])('a payment of %s cents is not valid', async amountCents => {
  const {rep, store} = await newTrade();
  const payment = {customerId: store, amountCents, method: 'cash', orderIds: []};

  expect((await rep.attempt('payment', payment)).status).toBe(400);
});
