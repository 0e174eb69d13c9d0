import {expect, test} from 'vitest';
import {dayOfAgo, newLedger} from '../../../tests/support/money';

test('a debit is paid like an invoice', async () => {
  const {money, rep} = await newLedger();
  await money.adjusts(7_110);

  const {covers} = await rep.record('payments', await money.paid(7_110));

  expect(covers).toMatchObject([{number: 'ADJ-0001', table: 'adjustments', cents: 7_110}]);
});

test('a debit ages from its day', async () => {
  const {money} = await newLedger();

  await money.adjusts(7_110, {day: dayOfAgo(61)});

  expect((await money.report('receivables')).totals).toMatchObject({
    over60: 7_110,
    balanceCents: 7_110,
  });
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'])(
  'its day is the company’s own in %s',
  async timeZone => {
    const {money} = await newLedger({timeZone});

    await money.adjusts(100, {day: dayOfAgo(5)});

    const owed = async days =>
      (await money.report('receivables', dayOfAgo(days))).totals.balanceCents;
    expect([await owed(6), await owed(5)]).toEqual([0, 100]);
  },
);

test('a credit covers the oldest invoice', async () => {
  const {trade, money} = await newLedger();
  const orderId = await trade.delivers(10);

  await money.adjusts(-500);

  expect((await trade.account()).invoices).toMatchObject([{orderId, dueCents: 1_500}]);
});

test('an adjustment is not a sale', async () => {
  const {money} = await newLedger();

  await money.adjusts(7_110);

  expect((await money.report('sales-by-customer')).rows).toEqual([]);
});

test('packaging is adjusted without money', async () => {
  const {trade, money, crate} = await newLedger();
  await trade.delivers(10);

  await money.adjusts(0, {packaging: [{typeId: crate, qty: -4}]});

  expect([(await trade.account()).packaging, await trade.balance()]).toEqual([{[crate]: 6}, 2_000]);
});

test('an adjustment changes something', async () => {
  const {manager, store} = await newLedger();

  expect(
    (await manager.attempt('adjustment', {customerId: store, amountCents: 0, reason: 'None'}))
      .status,
  ).toBe(400);
});

test('an adjustment is not dated in the future', async () => {
  const {manager, store} = await newLedger();
  const adjustment = {customerId: store, amountCents: 100, reason: 'Later', day: dayOfAgo(-2)};

  expect((await manager.attempt('adjustment', adjustment)).body.code).toBe('dayInFuture');
});
