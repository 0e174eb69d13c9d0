import {expect, test} from 'vitest';
import {ownServer} from '../../../tests/support/ownServer';
import {newTrade} from '../../../tests/support/trade';

async function tradeInKegs() {
  const server = await ownServer({clock: () => new Date('2026-03-09T12:00Z')});
  const company = await newTrade({serverUrl: server.url, inStock: 48});
  const {manager, dock} = company;
  const keg = await manager.send('product', {
    name: 'Lager keg',
    barcode: 'KEG-50',
    unit: 'keg',
    priceCents: 12_000,
  });
  await dock.stocks(keg, 3);
  const report = name => manager.call('GET', `/reports/${name}?from=2026-03-08&to=2026-03-09`);
  return {...company, keg, report};
}

test('the arrivals report keeps kegs apart from bottles', async () => {
  const {report} = await tradeInKegs();

  const {totals, rows} = await report('arrivals');

  const byUnit = [
    {unit: 'bottle', received: 48},
    {unit: 'keg', received: 3},
  ];
  expect([totals, ...rows]).toMatchObject([{byUnit}, {byUnit}]);
});

test('the van report keeps kegs apart from bottles', async () => {
  const {trade, lager, keg, report} = await tradeInKegs();
  const lines = [
    {productId: lager, qtyRequested: 48},
    {productId: keg, qtyRequested: 3},
  ];
  await trade.approves(await trade.requestsLoad(0, {lines}));
  await trade.approves(await trade.requestsLoad(0, {lines, direction: 'unload'}), {
    lines: [
      {productId: lager, qty: 46},
      {productId: keg, qty: 2},
    ],
    rest: 'missing',
  });

  const {totals, rows} = await report('vans');

  const byUnit = [
    {unit: 'bottle', loaded: 48, missing: 2},
    {unit: 'keg', loaded: 3, missing: 1},
  ];
  expect([totals, ...rows]).toMatchObject([{byUnit}, {byUnit}]);
});
