import {stockOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {moment} from '../../../tests/support/moment';
import {newTrade} from '../../../tests/support/trade';

/** The van has 10 lager of its own. An order of 24 is to be picked, and the driver's phone never lists it. */
async function vanWithTen() {
  const company = await newTrade();
  const {trade, keeper, driver, van, lager} = company;
  await trade.loadsVan(10);
  const orderId = await trade.orders(24);
  return {
    ...company,
    orderId,
    picks: (createdAt = new Date().toISOString()) =>
      keeper.send('dispatch', {orderId, driverId: driver.userId, handedOver: true}, {createdAt}),
    counts: (qtyCounted, more = {}) =>
      driver.send('stockCount', {
        warehouseId: van,
        reason: 'Routine count',
        lines: [{productId: lager, qtyCounted, deliveriesApart: [], ...more}],
      }),
    lineOf: async id => (await keeper.record('stockCounts', id)).lines[0],
    onVan: async () => stockOf((await keeper.books()).stock, van, lager),
  };
}

test('a line that may include a delivery which the phone did not list is left out', async () => {
  const {picks, counts, lineOf, onVan} = await vanWithTen();
  await picks();

  const id = await counts(34);

  expect([await onVan(), (await lineOf(id)).leftOut]).toEqual([10, 'unlistedDelivery']);
});

test('a line that finds goods missing stands, whatever the phone listed', async () => {
  const {picks, counts, onVan} = await vanWithTen();
  await picks();

  await counts(8);

  expect(await onVan()).toBe(8);
});

test('a surplus stands once the phone lists the delivery', async () => {
  const {orderId, picks, counts, onVan} = await vanWithTen();
  await picks();

  await counts(12, {deliveriesApart: [orderId]});

  expect(await onVan()).toBe(12);
});

test('a surplus that was counted before the pick stands', async () => {
  const {picks, counts, onVan} = await vanWithTen();
  const countedAt = await moment();
  await picks();

  await counts(12, {countedAt});

  expect(await onVan()).toBe(12);
});

test('the line is left out though the delivery was signed before the count synced', async () => {
  const {trade, orderId, picks, counts, onVan} = await vanWithTen();
  await picks();
  const countedAt = await moment();
  await trade.getsSigned(orderId);

  await counts(34, {countedAt});

  expect(await onVan()).toBe(10);
});

test('the line is left out though the delivery has changed vans since', async () => {
  const {keeper, driver, hire, orderId, picks, counts, onVan} = await vanWithTen();
  await picks();
  const countedAt = await moment();
  const driverId = (await hire('driver')).userId;
  await keeper.send('dispatch', {orderId, driverId, fromDriverId: driver.userId});

  await counts(34, {countedAt});

  expect(await onVan()).toBe(10);
});

test('a pick that syncs after the count takes the line back', async () => {
  const {picks, counts, lineOf, onVan} = await vanWithTen();
  const pickedAt = await moment();
  const id = await counts(34);

  await picks(pickedAt);

  expect([await onVan(), (await lineOf(id)).leftOut]).toEqual([10, 'unlistedDelivery']);
});

test('a late pick also takes back a second count, which agreed with the first', async () => {
  const {picks, counts, onVan} = await vanWithTen();
  const pickedAt = await moment();
  await counts(34);
  await counts(34);

  await picks(pickedAt);

  expect(await onVan()).toBe(10);
});

test('a late pick leaves a count that found goods missing', async () => {
  const {picks, counts, onVan} = await vanWithTen();
  const pickedAt = await moment();
  await counts(8);

  await picks(pickedAt);

  expect(await onVan()).toBe(8);
});

test('a late pick takes nothing off a van whose unload has found that surplus missing', async () => {
  const {trade, lager, picks, counts, onVan} = await vanWithTen();
  const pickedAt = await moment();
  await counts(34);
  const lines = [{productId: lager, qty: 4, rest: 'missing', qtyLeft: 6}];
  await trade.approves(await trade.requestsLoad(34, {direction: 'unload'}), {lines});

  await picks(pickedAt);

  expect(await onVan()).toBe(6);
});

test.each([
  ['before', ['sale', 'pick']],
  ['after', ['pick', 'sale']],
])('an earlier sale that syncs %s the late pick still leaves the van', async (_when, order) => {
  const {trade, driver, van, picks, counts, onVan} = await vanWithTen();
  const createdAt = await moment();
  const sale = trade.orderPayload(3, {mode: 'van', warehouseId: van, handedOver: true});
  const late = {sale: () => driver.send('order', sale, {createdAt}), pick: () => picks(createdAt)};
  await counts(31);

  for (const work of order) await late[work]();

  expect(await onVan()).toBe(7);
});
