import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

/** All 50 lager are on the van, with 24 crates. `levels` are those of the warehouse and of the van. */
async function fullVan() {
  const company = await newTrade({inStock: 50});
  const {trade, driver, lager, van, crate, store, stockOf} = company;
  await trade.loadsVan(50);
  const counts = [{typeId: crate, qty: 24}];
  await driver.send('recovery', {customerId: store, kind: 'packaging', counts, vanId: van});
  return {
    ...company,
    unloads: qty => trade.requestsLoad(qty, {direction: 'unload'}),
    unloadsCrates: qtyRequested =>
      trade.requestsLoad(0, {
        direction: 'unload',
        lines: [],
        empties: [{typeId: crate, qtyRequested}],
      }),
    levels: async () => [await stockOf(lager), await stockOf(lager, van)],
    cratesHeld: async () => (await driver.record('vanHoldings', van)).counts[crate] ?? 0,
  };
}

test('an approved unload brings the goods back into the warehouse', async () => {
  const {trade, unloads, levels} = await fullVan();

  await trade.approves(await unloads(50));

  expect(await levels()).toEqual([50, 0]);
});

test('an unload that is scanned short has to say where the rest is', async () => {
  const {trade, lager, unloads} = await fullVan();

  const {body} = await trade.approves(await unloads(50), {lines: [{productId: lager, qty: 44}]});

  expect(body.code).toBe('restUnexplained');
});

test('a rest that is on the van stays in its stock', async () => {
  const {trade, lager, unloads, levels} = await fullVan();

  await trade.approves(await unloads(50), {lines: [{productId: lager, qty: 44}], rest: 'onVan'});

  expect(await levels()).toEqual([44, 6]);
});

test('a rest that is missing leaves the van as a loss', async () => {
  const {trade, lager, unloads, levels, ledgerOf} = await fullVan();

  await trade.approves(await unloads(50), {lines: [{productId: lager, qty: 44}], rest: 'missing'});

  expect(await levels()).toEqual([44, 0]);
  expect((await ledgerOf(lager))[0]).toMatchObject({kind: 'vanLoss', qty: -6});
});

test('empties stay on the van until their unload is approved', async () => {
  const {trade, unloadsCrates, cratesHeld} = await fullVan();
  const id = await unloadsCrates(20);
  const whilePending = await cratesHeld();

  await trade.approves(id);

  expect([whilePending, await cratesHeld()]).toEqual([24, 4]);
});

test.each([
  ['onVan', 4],
  ['missing', 0],
])('20 of 24 crates with the rest %s leave the van with %i', async (rest, left) => {
  const {trade, crate, unloadsCrates, cratesHeld} = await fullVan();

  await trade.approves(await unloadsCrates(24), {empties: [{typeId: crate, qty: 20}], rest});

  expect(await cratesHeld()).toBe(left);
});

test('an unload cannot ask for more empties than the van holds', async () => {
  const {unloadsCrates} = await fullVan();

  await expect(unloadsCrates(25)).rejects.toThrow('emptiesShort');
});

test('two unloads cannot both take the same empties off', async () => {
  const {trade, unloadsCrates} = await fullVan();
  const [first, second] = [await unloadsCrates(24), await unloadsCrates(24)];
  await trade.approves(first);

  expect((await trade.approves(second)).body.code).toBe('emptiesGone');
});

test('asking to unload less does not hide what is missing', async () => {
  const {trade, lager, unloads, levels} = await fullVan();

  await trade.approves(await unloads(48), {lines: [{productId: lager, qty: 48, rest: 'missing'}]});

  expect(await levels()).toEqual([48, 0]);
});

test('some of a rest can stay while the others are missing', async () => {
  const {trade, lager, unloads, levels} = await fullVan();
  const lines = [{productId: lager, qty: 38, rest: 'missing', qtyLeft: 10}];

  await trade.approves(await unloads(40), {lines});

  expect(await levels()).toEqual([38, 10]);
});

test('a sale after the request is not missing', async () => {
  const {trade, keeper, lager, unloads} = await fullVan();
  const id = await unloads(50);
  await trade.sellsFromVan(5);

  await trade.approves(id, {lines: [{productId: lager, qty: 43}], rest: 'missing'});

  expect((await keeper.record('vanLoads', id)).lines).toMatchObject([{qtyMissing: 2}]);
});

test('each line has its own answer', async () => {
  const {trade, lager, crate, unloads, levels, cratesHeld} = await fullVan();

  await trade.approves(await unloads(50), {
    lines: [{productId: lager, qty: 44, rest: 'onVan'}],
    empties: [{typeId: crate, qty: 20, rest: 'missing'}],
  });

  expect([await levels(), await cratesHeld()]).toEqual([[44, 6], 0]);
});
