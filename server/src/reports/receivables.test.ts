import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {dayOfAgo, daysAgo, newLedger} from '../../../tests/support/money';

/** The store has owed $100 for 90 days. */
async function longInDebt() {
  const company = await newLedger();
  await company.money.delivered(50, daysAgo(90));
  const debtsOn = async days => (await company.money.report('receivables', dayOfAgo(days))).rows;
  return {...company, debtsOn};
}

test('goods that come back leave the report of an earlier day as it was', async () => {
  const {money, debtsOn} = await longInDebt();

  await money.returned(50);

  expect(await debtsOn(10)).toMatchObject([{over60: 10_000, upTo7: 0}]);
});

test('money paid ahead for a new order hides no old debt', async () => {
  const {trade, debtsOn} = await longInDebt();

  await trade.collects(10_000, {orderIds: [await trade.orders(50)]});

  expect(await debtsOn(0)).toMatchObject([{over60: 10_000, creditCents: 10_000, balanceCents: 0}]);
});

test('picking a prepaid order short leaves the report of an earlier day as it was', async () => {
  const {trade, money, rep, keeper, driver, lager, debtsOn} = await longInDebt();
  const orderId = await rep.send('order', trade.orderPayload(50), {createdAt: daysAgo(5)});
  await money.paid(10_000, daysAgo(4), {orderIds: [orderId]});

  await keeper.send('dispatch', {
    orderId,
    driverId: driver.userId,
    lines: [{productId: lager, qty: 40}],
  });
  await money.adjusts(1);

  expect([await debtsOn(2), await debtsOn(0)]).toMatchObject([
    [{over60: 10_000}],
    [{over60: 8_000}],
  ]);
});

test('"paid now" for an order that never came pays the old debt after a day', async () => {
  const {money, debtsOn} = await longInDebt();

  await money.paid(10_000, daysAgo(3), {forOrderId: randomUUID()});

  expect([await debtsOn(3), await debtsOn(2)]).toMatchObject([[{over60: 10_000}], []]);
});
