import {MOST_COUNTED_LINES} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

function countOf(warehouseId, productId, qtyCounted, countedAt = undefined) {
  return {warehouseId, reason: 'Routine count', lines: [{productId, qtyCounted, countedAt}]};
}

test('a count sets opening stock', async () => {
  const {keeper, warehouse, stout, stockOf} = await newTrade();

  await keeper.send('stockCount', countOf(warehouse, stout, 48));

  expect(await stockOf(stout)).toBe(48);
});

test('a line that matches leaves no row in the ledger', async () => {
  const {keeper, warehouse, lager, ledgerOf} = await newTrade({inStock: 100});

  await keeper.send('stockCount', countOf(warehouse, lager, 100));

  expect(await ledgerOf(lager)).toMatchObject([{kind: 'receipt'}]);
});

test('a count needs a reason', async () => {
  const {keeper, warehouse, stout} = await newTrade();

  const {body} = await keeper.attempt('stockCount', {
    ...countOf(warehouse, stout, 1),
    reason: ' ',
  });

  expect(body.code).toBe('invalid');
});

test('a driver counts their own van', async () => {
  const {driver, van, lager, stockOf} = await newTrade();

  await driver.send('stockCount', countOf(van, lager, 6));

  expect(await stockOf(lager, van)).toBe(6);
});

test('a driver cannot count a warehouse', async () => {
  const {driver, warehouse, stout} = await newTrade();

  const {body} = await driver.attempt('stockCount', countOf(warehouse, stout, 6));

  expect(body.code).toBe('notOwnVan');
});

test('a driver cannot read the counts of others', async () => {
  const {keeper, driver, warehouse, stout} = await newTrade();
  const id = await keeper.send('stockCount', countOf(warehouse, stout, 6));

  expect((await driver.request('GET', `/records/stockCounts/${id}`)).status).toBe(404);
});

test('the longest count gets past the size limits, as far as the check of its products', async () => {
  const {keeper, warehouse} = await newTrade();
  const lines = Array.from({length: MOST_COUNTED_LINES}, () => ({
    productId: randomUUID(),
    qtyShown: 1_000_000,
    qtyCounted: 1_000_000,
  }));

  const {body} = await keeper.attempt('stockCount', {
    warehouseId: warehouse,
    reason: 'Year end',
    lines,
  });

  expect(body.code).toBe('notFound');
});
