import {randomUUID} from 'node:crypto';
import {MOST_COUNTED_LINES} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

function countOf(warehouseId, productId, qtyShown, qtyCounted) {
  return {warehouseId, reason: 'Routine count', lines: [{productId, qtyShown, qtyCounted}]};
}

test('a count sets opening stock', async () => {
  const {keeper, warehouse, stout, stockOf} = await newTrade();

  await keeper.send('stockCount', countOf(warehouse, stout, 0, 48));

  expect(await stockOf(stout)).toBe(48);
});

test('a sale made between counting and posting is kept', async () => {
  const {keeper, trade, warehouse, lager, stockOf} = await newTrade({inStock: 100});
  await trade.orders(10);

  await keeper.send('stockCount', countOf(warehouse, lager, 100, 97));

  expect(await stockOf(lager)).toBe(87);
});

test('a line that matches leaves no row in the ledger', async () => {
  const {keeper, warehouse, lager, ledgerOf} = await newTrade({inStock: 100});

  await keeper.send('stockCount', countOf(warehouse, lager, 100, 100));

  expect(await ledgerOf(lager)).toMatchObject([{kind: 'receipt'}]);
});

test('a difference that would take stock below 0 is refused', async () => {
  const {keeper, trade, warehouse, lager} = await newTrade({inStock: 10});
  await trade.orders(3);

  const {body} = await keeper.attempt('stockCount', countOf(warehouse, lager, 10, 0));

  expect(body).toMatchObject({code: 'stockShort', lines: [{shortfall: 3}]});
});

test('a count needs a reason', async () => {
  const {keeper, warehouse, stout} = await newTrade();

  const {body} = await keeper.attempt('stockCount', {
    ...countOf(warehouse, stout, 0, 1),
    reason: ' ',
  });

  expect(body.code).toBe('invalid');
});

test('a driver counts their own van', async () => {
  const {driver, van, lager, stockOf} = await newTrade();

  await driver.send('stockCount', countOf(van, lager, 0, 6));

  expect(await stockOf(lager, van)).toBe(6);
});

test('a driver cannot count a warehouse', async () => {
  const {driver, warehouse, stout} = await newTrade();

  const {body} = await driver.attempt('stockCount', countOf(warehouse, stout, 0, 6));

  expect(body.code).toBe('notOwnVan');
});

test('a driver cannot read the counts of others', async () => {
  const {keeper, driver, warehouse, stout} = await newTrade();
  const id = await keeper.send('stockCount', countOf(warehouse, stout, 0, 6));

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
