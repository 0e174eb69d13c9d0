import {valueOfReceipt} from '@draybook/domain';
import {expect, test} from 'vitest';
import {dayOfAgo, daysAgo, newLedger} from '../../../tests/support/money';

/** Five days ago 50 lager were due, and this many came. Each has a deposit of $0.10. */
async function afterAnArrivalOf(qty) {
  const company = await newLedger();
  const {dock, keeper, money, lager} = company;
  const purchaseOrderId = await keeper.send(
    'purchaseOrder',
    dock.orderPayload({[lager]: 50}, {expectedOn: dayOfAgo(5)}),
    {createdAt: daysAgo(7)},
  );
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

test.each([30, 80])(
  'a day on which 30 of 50 came stands when the order is changed to %i',
  async qty => {
    const {dock, purchaseOrderId, lager, thatDay} = await afterAnArrivalOf(30);

    expect((await dock.triesToEdit(purchaseOrderId, {[lager]: qty})).status).toBe(200);

    expect(await thatDay('arrivals')).toMatchObject({totals: {ordered: 50, short: 20}});
  },
);

test('a missed day stands when its order gets another day, supplier and product', async () => {
  const {dock, keeper, purchaseOrderId, stout, thatDay} = await afterAnArrivalOf(0);
  const before = await thatDay('arrivals');
  const supplierId = await keeper.send('supplier', {name: 'Vale Cider House'});

  const edit = await dock.triesToEdit(
    purchaseOrderId,
    {[stout]: 10},
    {supplierId, expectedOn: dayOfAgo(-3)},
  );

  expect([edit.status, await thatDay('arrivals')]).toEqual([200, before]);
});

test('a missed day stays short when its order is cancelled', async () => {
  const {keeper, purchaseOrderId, thatDay} = await afterAnArrivalOf(0);

  await keeper.send('purchaseOrderCancel', {purchaseOrderId});

  expect(await thatDay('arrivals')).toMatchObject({totals: {short: 50}});
});

test('an order that was cancelled before its day stays out of it when it is reopened', async () => {
  const {keeper, purchaseOrderId, thatDay} = await afterAnArrivalOf(0);
  await keeper.send('purchaseOrderCancel', {purchaseOrderId}, {createdAt: daysAgo(6)});

  await keeper.send('purchaseOrderReopen', {purchaseOrderId});

  expect(await thatDay('arrivals')).toMatchObject({totals: {short: 0}});
});

test('an edit that syncs late counts from the day on which it was made', async () => {
  const {dock, keeper, purchaseOrderId: id, lager, thatDay} = await afterAnArrivalOf(30);

  await keeper.send('purchaseOrder', dock.orderPayload({[lager]: 40}, {id}), {
    createdAt: daysAgo(6),
  });

  expect(await thatDay('arrivals')).toMatchObject({totals: {short: 10}});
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
