import {expect, test} from 'vitest';
import {daysAgo, newLedger} from '../../../tests/support/money';

const lineWith = (productId, charges) => ({
  lines: [{productId, qty: 1, priceCents: 200, ...charges}],
});

test('a price that was replaced 13 days ago is still good', async () => {
  const {trade, money} = await newLedger();
  await money.reprices(250, daysAgo(13));

  expect((await trade.triesToOrder(1)).status).toBe(200);
});

test('a price that was replaced 15 days ago is refused', async () => {
  const {trade, money} = await newLedger();
  await money.reprices(250, daysAgo(15));

  expect((await trade.triesToOrder(1)).body).toMatchObject({code: 'priceExpired', name: 'Lager'});
});

test('an order that syncs late is judged by the day on which it was taken', async () => {
  const {trade, money, rep} = await newLedger();
  await money.reprices(250, daysAgo(15));

  const answer = await rep.attempt('order', trade.orderPayload(1), {createdAt: daysAgo(5)});

  expect(answer.status).toBe(200);
});

test('a van sale that was handed over stands at a price that has expired', async () => {
  const {trade, money, driver} = await newLedger();
  await trade.loadsVan(10);
  await money.reprices(250, daysAgo(15));

  const id = await trade.sellsFromVan(1, {handedOver: true});

  expect(await driver.record('orders', id)).toMatchObject({totalCents: 200});
});

test('the manager is told of a sale below today’s price', async () => {
  const {trade, money, lager} = await newLedger();
  await money.reprices(250);

  await trade.orders(1);

  expect(await money.notices()).toEqual([
    {kind: 'oldPrice', lines: [{productId: lager, chargedCents: 200, todayCents: 250}]},
  ]);
});

test('nobody is told of a sale above today’s price', async () => {
  const {trade, money} = await newLedger();
  await money.reprices(150);

  await trade.orders(1);

  expect(await money.notices()).toEqual([]);
});

test.each([0, 7])('a deposit of %d, which the crate never had, is refused', async depositCents => {
  const {trade, lager} = await newLedger();

  expect((await trade.triesToOrder(1, lineWith(lager, {depositCents}))).status).toBe(409);
});

test.each([
  [13, 200],
  [15, 409],
])('a deposit that was replaced %d days ago is answered with %d', async (days, status) => {
  const {trade, manager, lager, crate} = await newLedger();
  await manager.send('packagingType', {id: crate, depositCents: 15}, {createdAt: daysAgo(days)});

  expect((await trade.triesToOrder(1, lineWith(lager, {depositCents: 10}))).status).toBe(status);
});

test('the deposit of a product’s earlier packaging is still good', async () => {
  const {trade, manager, lager} = await newLedger();
  const packagingTypeId = await manager.send('packagingType', {name: 'Tray', depositCents: 25});
  await manager.send('product', {id: lager, packagingTypeId});

  expect((await trade.triesToOrder(1, lineWith(lager, {depositCents: 10}))).status).toBe(200);
});

test('so is a deposit that its earlier packaging has since replaced', async () => {
  const {trade, manager, lager, crate} = await newLedger();
  await manager.send('packagingType', {id: crate, depositCents: 15});
  const packagingTypeId = await manager.send('packagingType', {name: 'Tray', depositCents: 25});
  await manager.send('product', {id: lager, packagingTypeId});

  expect((await trade.triesToOrder(1, lineWith(lager, {depositCents: 10}))).status).toBe(200);
});
