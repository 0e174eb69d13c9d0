import {randomUUID} from 'node:crypto';
import {addDays, dayOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {emptyCompany} from '../../../tests/support/company';
import {newTrade} from '../../../tests/support/trade';

const today = dayOf(new Date(), 'UTC');
const thisWeek = `from=${addDays(today, -5)}&to=${addDays(today, 1)}`;

test.each(['keeper', 'rep', 'driver'])('a %s may not read reports', async role => {
  const company = await emptyCompany();

  expect((await company[role].request('GET', `/reports/overview?${thisWeek}`)).status).toBe(403);
});

test.each([
  ['366 days', 'from=2024-01-01&to=2024-12-31', 200],
  ['367 days', 'from=2024-01-01&to=2025-01-01', 400],
  ['days in the wrong order', 'from=2024-01-02&to=2024-01-01', 400],
  ['a day that doesn’t exist', 'from=2024-02-30&to=2024-03-01', 400],
  ['no days', '', 400],
])('a period of %s (%s) is answered with %i', async (_what, query, status) => {
  const {manager} = await emptyCompany();

  expect((await manager.request('GET', `/reports/overview?${query}`)).status).toBe(status);
});

test('a company’s reports hold nothing of another’s trade', async () => {
  const {trade} = await newTrade();
  await trade.loadsVan(50);
  await trade.delivers(10);
  const {manager} = await emptyCompany();

  expect(await manager.call('GET', `/reports/overview?${thisWeek}`)).toMatchObject({
    sales: {netCents: 0},
    vans: {vanDays: 0},
    receivables: {balanceCents: 0},
    packaging: {types: []},
    arrivals: {arrivals: 0},
  });
});

test('a sign-off by photo counts on the day of the photo, not of its approval', async () => {
  const {trade, manager, driver} = await newTrade();
  const day = addDays(today, -2);
  const deliveryId = await trade.dispatches(await trade.orders(10));
  const photo = {deliveryId, photoId: randomUUID()};
  await driver.send('deliveryPhoto', photo, {createdAt: `${day}T15:00:00Z`});

  await trade.approves(deliveryId, {kind: 'deliveries'});

  const {totals} = await manager.call('GET', `/reports/sales-by-day?${thisWeek}`);
  expect(totals.days).toEqual([{day, value: 2_000}]);
});

test('a return that is sent twice counts once', async () => {
  const {trade, manager, rep, store, warehouse, lager} = await newTrade();
  await trade.delivers(10);
  const lines = [{productId: lager, qty: 3, reason: 'unsold'}];
  const salesReturn = {id: randomUUID(), customerId: store, warehouseId: warehouse, lines};

  await rep.send('salesReturn', salesReturn);
  await rep.send('salesReturn', salesReturn);

  const {totals} = await manager.call('GET', `/reports/sales-by-day?${thisWeek}`);
  expect(totals.returnedCents).toBe(600);
});
