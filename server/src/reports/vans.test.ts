import {expect, test} from 'vitest';
import {ownServer} from '../../../tests/support/ownServer';
import {newTrade} from '../../../tests/support/trade';
import {changeMember} from '../accounts/members';

/**
 * A van in New York with 50 lager loaded on Sunday 8 March 2026, when summer time starts. Reports
 * are read at noon on Monday.
 */
async function loadedVan(loadedAt = '08T07:00') {
  const readOn = new Date('2026-03-09T12:00-04:00');
  let now = readOn;
  const on = time => (now = new Date(`2026-03-${time}-04:00`));
  const server = await ownServer({clock: () => now});
  const company = await newTrade({serverUrl: server.url, timeZone: 'America/New_York'});
  const {trade, manager, lager} = company;
  on(loadedAt);
  await trade.loadsVan(50);
  now = new Date(now.getTime() + 60_000);

  function report(path) {
    now = readOn;
    return manager.call('GET', `/reports/${path}`);
  }
  const asksToUnload = qty => trade.requestsLoad(qty, {direction: 'unload'});
  return {
    ...company,
    on,
    report,
    asksToUnload,
    unloads: async (qtyRequested, qty = qtyRequested, rest = undefined) =>
      trade.approves(await asksToUnload(qtyRequested), {lines: [{productId: lager, qty}], rest}),
    days: async () => (await report('vans?from=2026-03-01&to=2026-03-09')).rows,
  };
}

test('a day balances when loaded − sold + returned − unloaded is 0', async () => {
  const {trade, driver, store, van, lager, unloads, days} = await loadedVan();
  await trade.getsSigned(await trade.sellsFromVan(30));
  const lines = [{productId: lager, qty: 4, reason: 'unsold'}];
  await driver.send('salesReturn', {customerId: store, warehouseId: van, lines});
  await unloads(24);

  expect(await days()).toMatchObject([
    {day: '2026-03-08', standing: 'balanced', loaded: 50, sold: 30, returned: 4, unloaded: 24},
  ]);
});

test('a difference is split into what stayed on the van and what went missing', async () => {
  const {trade, lager, unloads, days} = await loadedVan();
  await trade.sellsFromVan(30);
  await unloads(17, 15, 'missing');

  expect(await days()).toMatchObject([
    {standing: 'flagged', worst: [{productId: lager, difference: 5, stayed: 3, missing: 2}]},
  ]);
});

test('an unsigned van sale counts, and a cancelled one is taken back', async () => {
  const {trade, driver, days} = await loadedVan();
  await trade.sellsFromVan(30);
  await driver.send('orderCancel', {orderId: await trade.sellsFromVan(8), reason: 'Closed'});

  expect(await days()).toMatchObject([{sold: 30}]);
});

test('an order from the warehouse is no van movement', async () => {
  const {trade, days} = await loadedVan();
  await trade.delivers(10);

  expect(await days()).toMatchObject([{sold: 0}]);
});

test('a sale made offline at 23:59 counts on that day', async () => {
  const {trade, driver, van, on, days} = await loadedVan();
  const sale = trade.orderPayload(50, {mode: 'van', warehouseId: van});
  on('09T08:00');
  await driver.send('order', sale, {createdAt: '2026-03-08T23:59:00-04:00'});

  expect(await days()).toMatchObject([{day: '2026-03-08', sold: 50, standing: 'balanced'}]);
});

test('an evening’s unload closes that day, though it is approved the next morning', async () => {
  const {trade, on, asksToUnload, days} = await loadedVan();
  on('08T19:00');
  const unload = await asksToUnload(50);
  on('09T07:00');
  await trade.approves(unload);

  expect(await days()).toMatchObject([{day: '2026-03-08', unloaded: 50, standing: 'balanced'}]);
});

test('a day is not flagged while its unload waits for approval', async () => {
  const {asksToUnload, days} = await loadedVan();
  await asksToUnload(50);

  expect(await days()).toMatchObject([{standing: 'unloading'}]);
});

test('today’s van is still out until it is unloaded', async () => {
  const {days} = await loadedVan('09T07:00');

  expect(await days()).toMatchObject([{day: '2026-03-09', standing: 'out', stayed: 50}]);
});

test('today’s van is flagged once it is unloaded short', async () => {
  const {unloads, days} = await loadedVan('09T07:00');
  await unloads(45);

  expect(await days()).toMatchObject([{standing: 'flagged', stayed: 5, missing: 0}]);
});

test('a flagged day is listed before a later day that is not', async () => {
  const {trade, on, days} = await loadedVan();
  on('09T07:00');
  await trade.loadsVan(10);

  expect(await days()).toMatchObject([
    {day: '2026-03-08', standing: 'flagged'},
    {day: '2026-03-09', standing: 'out'},
  ]);
});

test('a count that finds goods gone flags its day', async () => {
  const {driver, van, lager, on, days} = await loadedVan();
  on('09T07:00');
  const lines = [{productId: lager, qtyShown: 50, qtyCounted: 44}];
  await driver.send('stockCount', {warehouseId: van, reason: 'Morning count', lines});

  expect((await days())[0]).toMatchObject({day: '2026-03-09', standing: 'flagged', missing: 6});
});

test('a product lists the movements behind its difference', async () => {
  const {trade, van, unloads, report} = await loadedVan();
  const sale = await trade.sellsFromVan(30);
  await unloads(20, 14, 'missing');

  const {rows} = await report(`van-day?day=2026-03-08&vanId=${van}`);

  expect(rows[0].moves).toMatchObject([
    {kind: 'vanLoad', number: 'VL-0001', qty: 50},
    {kind: 'order', number: 'SO-0001', documentId: sale, qty: -30},
    {kind: 'vanUnload', number: 'VL-0002', qty: -14},
    {kind: 'vanLoss', number: 'VL-0002', qty: -6},
  ]);
});

test('a day at a glance counts the vans flagged the day before', async () => {
  const {unloads, report} = await loadedVan();
  await unloads(50, 44, 'missing');

  expect((await report('glance?day=2026-03-09')).vans).toMatchObject({flaggedVans: 1, missing: 6});
});

test('of a load that stays overnight, only what is missing makes the headline', async () => {
  const {trade, on, unloads, report} = await loadedVan('08T19:00');
  on('09T09:00');
  await trade.sellsFromVan(30);
  await unloads(20, 18, 'missing');

  expect((await report('vans?from=2026-03-08&to=2026-03-09')).totals).toMatchObject({
    missing: 2,
    stayed: 50,
    days: [
      {day: '2026-03-09', value: 2},
      {day: '2026-03-08', value: 0},
    ],
  });
});

test('a driver’s own count does not hide what a keeper found missing', async () => {
  const {driver, van, lager, on, unloads, days} = await loadedVan();
  await unloads(50, 48, 'missing');
  on('08T20:00');
  const lines = [{productId: lager, qtyCounted: 2}];
  await driver.send('stockCount', {warehouseId: van, reason: 'Found them', lines});

  expect(await days()).toMatchObject([{standing: 'flagged', missing: 2}]);
});

test('a keeper who once drove the van does not count as its driver', async () => {
  const {manager, driver, hire, orgId, van, lager, on, days} = await loadedVan();
  const successor = await hire('driver');
  await manager.send('warehouse', {id: van, driverId: successor.userId});
  await changeMember((await ownServer()).db, orgId, {id: driver.userId, role: 'keeper'});
  const countOf = qtyCounted => ({
    warehouseId: van,
    reason: 'Check',
    lines: [{productId: lager, qtyCounted}],
  });
  on('08T07:10');
  await driver.send('stockCount', countOf(48));
  on('08T07:20');
  await successor.send('stockCount', countOf(50));

  expect(await days()).toMatchObject([{missing: 2}]);
});

test('a late sale that explains an unload’s loss balances that unload’s day', async () => {
  const {trade, driver, van, on, unloads, days} = await loadedVan();
  on('08T19:00');
  await unloads(50, 48, 'missing');
  on('09T08:00');
  const sale = trade.orderPayload(2, {mode: 'van', warehouseId: van, handedOver: true});
  await driver.send('order', sale, {createdAt: '2026-03-08T12:00:00-04:00'});

  expect(await days()).toMatchObject([{day: '2026-03-08', standing: 'balanced'}]);
});

test('missing empties flag their day', async () => {
  const {trade, driver, store, van, crate, on, days} = await loadedVan();
  const counts = [{typeId: crate, qty: 24}];
  await driver.send('recovery', {customerId: store, kind: 'packaging', counts, vanId: van});
  on('09T07:00');
  const empties = [{typeId: crate, qtyRequested: 20}];
  const id = await trade.requestsLoad(0, {direction: 'unload', lines: [], empties});
  await trade.approves(id, {empties: [{typeId: crate, qty: 20, rest: 'missing'}]});

  expect((await days())[0]).toMatchObject({
    day: '2026-03-09',
    standing: 'flagged',
    emptiesMissing: 4,
  });
});

test('a warehouse’s order that is cancelled on the road counts as returned', async () => {
  const {trade, keeper, days} = await loadedVan();
  const orderId = await trade.dispatches(await trade.orders(10));
  await keeper.send('orderCancel', {orderId, reason: 'Closed'});

  expect(await days()).toMatchObject([{sold: 0, returned: 10}]);
});
