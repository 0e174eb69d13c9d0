import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

async function with48OnTheVan() {
  const company = await newTrade();
  await company.trade.loadsVan(48);
  const notices = async () => Object.values((await company.manager.books()).notices);
  return {...company, matters: async () => (await notices()).map(notice => notice.matter)};
}

const meanwhile = [
  ['overCredit', ({manager, store}) => manager.send('customer', {id: store, creditLimitCents: 0})],
  ['productArchived', ({manager, lager}) => manager.send('product', {id: lager, archived: true})],
  ['notOwnVan', ({manager, van}) => manager.send('warehouse', {id: van, driverId: null})],
];

test.each(meanwhile)('a sale that was handed over is recorded despite %s', async (code, change) => {
  const company = await with48OnTheVan();
  const {trade, lager, van, stockOf, matters} = company;
  await change(company);
  await expect(trade.sellsFromVan(40)).rejects.toThrow(code);

  await trade.sellsFromVan(40, {handedOver: true});

  expect(await stockOf(lager, van)).toBe(8);
  expect(await matters()).toMatchObject([{kind: 'overridden', refusal: {code}}]);
});

test('a sale that overrides no rule raises no notice', async () => {
  const {trade, matters} = await with48OnTheVan();

  await trade.sellsFromVan(40, {handedOver: true});

  expect(await matters()).toEqual([]);
});

test('handing over does not take a van below 0', async () => {
  const {trade} = await with48OnTheVan();

  await expect(trade.sellsFromVan(49, {handedOver: true})).rejects.toThrow('stockShort');
});

test('handing over does not excuse a price that the product never had', async () => {
  const {trade, lager} = await with48OnTheVan();
  const lines = [{productId: lager, qty: 1, priceCents: 1}];

  await expect(trade.sellsFromVan(1, {handedOver: true, lines})).rejects.toThrow('unknownPrice');
});

test("handing over does not open a van that was never the driver's", async () => {
  const {trade, van, hire} = await with48OnTheVan();
  const sale = trade.orderPayload(1, {mode: 'van', warehouseId: van, handedOver: true});

  expect((await (await hire('driver')).attempt('order', sale)).body.code).toBe('notOwnVan');
});

test('a plain order is checked in full, whatever it claims', async () => {
  const {trade} = await newTrade({creditLimitCents: 0});

  expect((await trade.triesToOrder(1, {handedOver: true})).body.code).toBe('overCredit');
});

test('a cancelled van sale is told to the managers', async () => {
  const {trade, driver, matters} = await with48OnTheVan();

  await driver.send('orderCancel', {orderId: await trade.sellsFromVan(10), reason: 'No cash'});

  expect(await matters()).toEqual([{kind: 'vanSaleCancelled', amountCents: 2_000}]);
});

test('goods taken back onto a van count, though the van was reassigned meanwhile', async () => {
  const {manager, driver, store, van, lager, stockOf} = await newTrade();
  await manager.send('warehouse', {id: van, driverId: null});
  const lines = [{productId: lager, qty: 4, reason: 'unsold'}];

  await driver.send('salesReturn', {customerId: store, warehouseId: van, lines});

  expect(await stockOf(lager, van)).toBe(4);
});
