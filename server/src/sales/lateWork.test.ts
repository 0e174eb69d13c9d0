import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {daysAgo, newLedger} from '../../../tests/support/money';

test('a return gets its credit once the photo of an earlier delivery is approved', async () => {
  const {trade, money, crate} = await newLedger();
  const orderId = await money.photographs(48);
  await money.returned(6);

  await trade.approves(orderId);

  expect([await trade.balance(), (await trade.account()).packaging]).toEqual([
    8_400,
    {[crate]: 42},
  ]);
});

test('approving that photo closes the notice of goods that were never bought', async () => {
  const {trade, money, manager} = await newLedger();
  const orderId = await money.photographs(48);
  await money.returned(6);

  await trade.approves(orderId);

  expect(Object.values((await manager.books()).notices)).toMatchObject([{seenBy: manager.userId}]);
});

test('a return that syncs late gets no credit for goods that were signed for after it', async () => {
  const {trade, money} = await newLedger();
  await trade.delivers(10);

  await money.returned(6, daysAgo(1));

  expect(await trade.balance()).toBe(2_000);
  expect(await money.notices()).toMatchObject([{kind: 'neverBought'}]);
});

test('a payment that syncs late covers the invoice that was oldest when it was taken', async () => {
  const {money, rep} = await newLedger();
  const older = await money.delivered(10, daysAgo(9));
  const newer = await money.delivered(10, daysAgo(5));
  const second = await money.paid(2_000, daysAgo(2));

  const first = await money.paid(2_000, daysAgo(7));

  expect((await rep.record('payments', first)).covers).toMatchObject([{orderId: older}]);
  expect((await rep.record('payments', second)).covers).toMatchObject([{orderId: newer}]);
});

test('"paid now" still pays its order when that syncs days later', async () => {
  const {trade, money} = await newLedger();
  const [older, id] = [await money.delivered(10, daysAgo(9)), randomUUID()];
  await money.paid(1_000, daysAgo(5), {forOrderId: id});
  await money.paid(100);

  await money.delivered(5, daysAgo(5), {id});

  expect((await trade.account()).invoices).toMatchObject([{orderId: older, dueCents: 1_900}]);
});
