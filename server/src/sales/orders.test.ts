import {limits, unsignedOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

async function editLager({manager, lager}, fields) {
  await manager.send('product', {...(await manager.record('products', lager)), ...fields});
}

test('an order totals its goods and its deposit apart', async () => {
  const {trade, rep} = await newTrade();

  const order = await rep.record('orders', await trade.orders(24));

  expect(order).toMatchObject({number: 'SO-0001', totalCents: 4_800, depositTotalCents: 240});
});

test('an accepted order’s goods are no longer for sale', async () => {
  const {trade, lager, forSaleOf} = await newTrade({inStock: 10});

  await trade.orders(4);

  expect(await forSaleOf(lager)).toBe(6);
});

test('an order for 12 of 10 is refused with a shortfall of 2', async () => {
  const {trade} = await newTrade({inStock: 10});

  const answer = await trade.triesToOrder(12);

  expect(answer).toMatchObject({status: 409, body: {code: 'stockShort', lines: [{shortfall: 2}]}});
});

test('of two orders at once for the last 10 units, one goes through', async () => {
  const {trade} = await newTrade({inStock: 10});

  const answers = await Promise.all([trade.triesToOrder(10), trade.triesToOrder(10)]);

  expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
});

test('an order that is sent twice reserves its goods once', async () => {
  const {trade, lager, forSaleOf} = await newTrade({inStock: 10});
  const id = await trade.orders(4);

  await trade.orders(4, {id});

  expect(await forSaleOf(lager)).toBe(6);
});

test('an order stands beside the balance until it is signed', async () => {
  const {trade} = await newTrade();

  await trade.orders(10);
  await trade.delivers(5);

  expect([await trade.balance(), unsignedOf(await trade.account())]).toEqual([1_000, 2_000]);
});

test('a customer who waits for approval can’t order', async () => {
  const {trade, rep} = await newTrade();
  const customerId = await rep.send('customer', trade.storeFields);

  expect((await trade.triesToOrder(1, {customerId})).body.code).toBe('customerNotApproved');
});

test('an order made before a price change keeps its price', async () => {
  const company = await newTrade();
  await editLager(company, {priceCents: 250});

  const id = await company.trade.orders(10);

  expect((await company.rep.record('orders', id)).totalCents).toBe(2_000);
});

test('a price that the product never had is refused', async () => {
  const {trade, lager} = await newTrade();

  const {body} = await trade.triesToOrder(1, {lines: [{productId: lager, qty: 1, priceCents: 1}]});

  expect(body).toMatchObject({code: 'unknownPrice', name: 'Lager'});
});

test('an archived product can’t be ordered', async () => {
  const company = await newTrade();
  await editLager(company, {archived: true});

  expect((await company.trade.triesToOrder(1)).body.code).toBe('productArchived');
});

test('a total too large to count in whole cents is refused', async () => {
  const company = await newTrade();
  await editLager(company, {priceCents: limits.cents});
  const lines = [{productId: company.lager, qty: limits.qty, priceCents: limits.cents}];

  expect((await company.trade.triesToOrder(1, {lines})).body.code).toBe('totalTooLarge');
});

test('a van sale takes the van’s stock and has its delivery at once', async () => {
  const {trade, driver, lager, van, stockOf} = await newTrade();
  await trade.loadsVan(50);

  const id = await trade.sellsFromVan(20);

  expect(await stockOf(lager, van)).toBe(30);
  expect((await driver.record('deliveries', id)).status).toBe('assigned');
});

test('a driver can’t sell from another driver’s van', async () => {
  const {trade, hire, van} = await newTrade();
  const sale = trade.orderPayload(1, {mode: 'van', warehouseId: van});

  expect((await (await hire('driver')).attempt('order', sale)).body.code).toBe('notOwnVan');
});

test.each(['driver', 'keeper'])('a %s can’t place a plain order', async role => {
  const company = await newTrade();

  expect((await company[role].attempt('order', company.trade.orderPayload(1))).status).toBe(403);
});

test('a plain order can’t be drawn from a van', async () => {
  const {trade, van} = await newTrade();

  expect((await trade.triesToOrder(1, {warehouseId: van})).body.code).toBe('needsFixedWarehouse');
});

test('a cancelled order frees its goods, once', async () => {
  const {trade, rep, lager, forSaleOf} = await newTrade({inStock: 10});
  const cancellation = {orderId: await trade.orders(4), reason: 'Closed'};

  await rep.send('orderCancel', cancellation);
  const again = await rep.attempt('orderCancel', cancellation);

  expect([again.body.code, await forSaleOf(lager)]).toEqual(['orderCancelled', 10]);
});

test('cancelling an order cancels its delivery', async () => {
  const {trade, keeper} = await newTrade();
  const orderId = await trade.dispatches(await trade.orders(4));

  await keeper.send('orderCancel', {orderId, reason: 'Closed'});

  expect((await keeper.record('deliveries', orderId)).status).toBe('cancelled');
});

test('a signed order can’t be cancelled', async () => {
  const {trade, manager} = await newTrade();
  const orderId = await trade.delivers(4);

  const {body} = await manager.attempt('orderCancel', {orderId, reason: 'Closed'});

  expect(body.code).toBe('orderSigned');
});

test('a rep can’t cancel another rep’s order', async () => {
  const {trade, hire} = await newTrade();
  const cancellation = {orderId: await trade.orders(4), reason: 'Closed'};

  expect((await (await hire('rep')).attempt('orderCancel', cancellation)).status).toBe(403);
});
