import {valueOfReceipt} from '@draybook/domain';
import {expect, test} from 'vitest';
import {dayOfAgo, daysAgo, newLedger} from '../../../tests/support/money';

/** Five days ago 50 lager were due, and this many came. Each has a deposit of $0.10. */
async function afterAnArrivalOf(qty) {
  const company = await newLedger();
  const {dock, keeper, money, lager} = company;
  const purchaseOrderId = await dock.orders({[lager]: 50}, {expectedOn: dayOfAgo(5)});
  const receipt = {purchaseOrderId, lines: [{productId: lager, qty}]};
  const receiptId = qty && (await keeper.send('receipt', receipt, {createdAt: daysAgo(5)}));
  const thatDay = name => money.report(name, dayOfAgo(5));
  return {...company, purchaseOrderId, receiptId, thatDay};
}

test.each([30, 0])('a day on which %i of 50 came stays short when the rest comes', async qty => {
  const {dock, purchaseOrderId, lager, thatDay} = await afterAnArrivalOf(qty);

  await dock.receives(purchaseOrderId, lager, 50 - qty);

  expect(await thatDay('arrivals')).toMatchObject({totals: {received: qty, short: 50 - qty}});
});

test("goods that go back for replacement later stay among that day's arrivals", async () => {
  const {dock, receiptId, lager, thatDay} = await afterAnArrivalOf(50);

  expect((await dock.returns(receiptId, lager, 5, 'replace')).status).toBe(200);

  expect(await thatDay('arrivals')).toMatchObject({totals: {received: 50, short: 0}});
});

test.each(['packaging', 'packaging-owed'])('%s keeps the deposit of its day', async name => {
  const {manager, money, crate, thatDay} = await afterAnArrivalOf(50);
  await money.delivered(50, daysAgo(5));

  for (const depositCents of [20, 10, 30])
    await manager.send('packagingType', {id: crate, depositCents});

  expect(await thatDay(name)).toMatchObject({totals: {depositCents: 500}});
});

test('a receipt keeps the deposit of its day', async () => {
  const {manager, crate, receiptId} = await afterAnArrivalOf(50);

  await manager.send('packagingType', {id: crate, depositCents: 20});

  const receipt = await manager.record('receipts', receiptId);
  expect(valueOfReceipt(receipt, (await manager.books()).packagingTypes).depositCents).toBe(500);
});
