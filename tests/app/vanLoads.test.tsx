import {screen} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {typeLager} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test('an unload starts from what the van holds, empties included', async () => {
  const {trade, driver, store, van, crate} = await newTrade();
  await trade.loadsVan(30);
  const counts = [{typeId: crate, qty: 8}];
  await driver.send('recovery', {customerId: store, kind: 'packaging', counts, vanId: van});
  const phone = await openPhone(driver);
  await phone.open('Van');

  await phone.tap('Unload');
  await phone.tap('Submit');

  await phone.sees(/VL-0002/);
  expect((await driver.call('GET', '/history/vanLoads?status=pending')).rows).toMatchObject([
    {direction: 'unload', lines: [{qtyRequested: 30}], empties: [{qtyRequested: 8}]},
  ]);
});

test('a keeper who scans an unload short says that the rest is missing', async () => {
  const {trade, keeper, lager, van, stockOf} = await newTrade({inStock: 30});
  await trade.loadsVan(30);
  const id = await trade.requestsLoad(30, {direction: 'unload'});
  const phone = await openPhone(keeper);
  await phone.open('VanLoad', {id});

  await phone.tap('Scan');
  await phone.scan(barcodes.lagerCase);
  await phone.tap('Compare');
  await phone.tap('The rest is missing');
  await phone.tap('Approve');

  await phone.sees('Approved');
  expect([await stockOf(lager), await stockOf(lager, van)]).toEqual([24, 0]);
});

test('a shortfall that the server finds at approval shows with its product', async () => {
  const {trade, keeper} = await newTrade({inStock: 50});
  const id = await trade.requestsLoad(50);
  const phone = await openPhone(keeper);
  await phone.open('VanLoad', {id});
  await phone.tap('Counts match');
  await trade.orders(2);

  await phone.tap('Approve');

  expect(await screen.findByText('Lager: 2 short, 48 in stock')).toBeVisible();
});

test('the driver sees why a load was rejected', async () => {
  const {trade, driver} = await newTrade();
  await trade.rejects(await trade.requestsLoad(50), 'Too much for one day');
  const phone = await openPhone(driver);

  await phone.open('Van');

  expect(await screen.findByText('Too much for one day')).toBeVisible();
});

test('a driver without a van is told who can fix that', async () => {
  const {hire} = await newTrade();
  const phone = await openPhone(await hire('driver'));

  await phone.open('Van');

  expect(await screen.findByText(/Ask a manager/)).toBeVisible();
});

test('a keeper sees what the van should hold, whatever the driver asked to unload', async () => {
  const {trade, keeper, lager, van, stockOf} = await newTrade({inStock: 48});
  await trade.loadsVan(48);
  const id = await trade.requestsLoad(46, {direction: 'unload'});
  const phone = await openPhone(keeper);
  await phone.open('VanLoad', {id});

  await phone.tap('Counts match');
  await phone.sees('Where are the other 2?');
  await phone.tap('The rest is missing');
  await phone.tap('Approve');

  await phone.sees('Approved');
  expect([await stockOf(lager), await stockOf(lager, van)]).toEqual([46, 0]);
});

test('an unload goes to where the van was loaded', async () => {
  const {trade, manager, driver, lager} = await newTrade();
  const warehouseId = await manager.send('warehouse', {name: 'West depot', type: 'fixed'});
  const lines = [{productId: lager, qtyCounted: 30}];
  await manager.send('stockCount', {warehouseId, reason: 'Opening stock', lines});
  await trade.approves(await trade.requestsLoad(30, {warehouseId}));
  const phone = await openPhone(driver);

  await phone.open('VanLoadForm', {initial: {direction: 'unload'}});

  expect(await screen.findByText('West depot')).toBeVisible();
});

test('a rejected load is corrected and sent again', async () => {
  const {trade, driver} = await newTrade();
  const id = await trade.requestsLoad(50);
  await trade.rejects(id, 'Too much for one day');
  const phone = await openPhone(driver);
  await phone.open('VanLoad', {id});

  await phone.tap('Correct and send again');
  await typeLager(phone, 24);
  await phone.tap('Submit');

  await phone.sees(/VL-0002/);
  expect((await driver.call('GET', '/history/vanLoads?status=pending')).rows).toMatchObject([
    {lines: [{qtyRequested: 24}]},
  ]);
});
