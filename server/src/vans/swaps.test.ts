import {stockOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {moment} from '../../../tests/support/moment';
import {newTrade} from '../../../tests/support/trade';

/** The driver has a van with 10 lager, and can be moved to an empty spare. */
async function withASpareVan() {
  const company = await newTrade();
  const {trade, manager, driver, van, lager} = company;
  await trade.loadsVan(10);
  const spare = await manager.send('warehouse', {name: 'Van 2', type: 'van'});
  return {
    ...company,
    spare,
    async swaps() {
      await manager.send('warehouse', {id: van, driverId: null});
      await manager.send('warehouse', {id: spare, driverId: driver.userId});
    },
    countOf: (warehouseId, qtyCounted, countedAt) => ({
      warehouseId,
      reason: 'Routine count',
      lines: [{productId: lager, qtyCounted, countedAt, deliveriesApart: []}],
    }),
    on: async vanId => stockOf((await manager.books()).stock, vanId, lager),
  };
}

test('a driver’s count of a van stands, though it syncs after they have left that van', async () => {
  const {driver, van, swaps, countOf, on} = await withASpareVan();
  const count = countOf(van, 8, await moment());
  await swaps();

  await driver.send('stockCount', count);

  expect(await on(van)).toBe(8);
});

test('a driver can’t count a van after leaving it', async () => {
  const {driver, van, swaps, countOf} = await withASpareVan();
  await swaps();

  const {body} = await driver.attempt('stockCount', countOf(van, 8, await moment()));

  expect(body.code).toBe('notOwnVan');
});

test('a count is held against the deliveries of whoever drove the van then', async () => {
  const {trade, keeper, van, swaps, countOf, on} = await withASpareVan();
  await trade.dispatches(await trade.orders(24));
  const count = countOf(van, 34, await moment());
  await swaps();

  await keeper.send('stockCount', count);

  expect(await on(van)).toBe(10);
});

test('a late cancellation is not lost in a count from before the driver had that van', async () => {
  const {trade, keeper, spare, swaps, countOf, on} = await withASpareVan();
  const orderId = await trade.dispatches(await trade.orders(24));
  const createdAt = await moment();
  await keeper.send('stockCount', countOf(spare, 0, await moment()));
  await swaps();

  await keeper.send('orderCancel', {orderId, reason: 'The store rang'}, {createdAt});

  expect(await on(spare)).toBe(24);
});

test('nor is a late pick of a cancelled order', async () => {
  const {trade, keeper, driver, spare, swaps, countOf, on} = await withASpareVan();
  const orderId = await trade.orders(24);
  await keeper.send('orderCancel', {orderId, reason: 'The store rang'});
  const createdAt = await moment();
  await keeper.send('stockCount', countOf(spare, 0, await moment()));
  await swaps();

  await keeper.send('dispatch', {orderId, driverId: driver.userId, handedOver: true}, {createdAt});

  expect(await on(spare)).toBe(24);
});
