import {expect, test} from 'vitest';
import {moment} from '../../../tests/support/moment';
import {newTrade} from '../../../tests/support/trade';

async function with100() {
  const company = await newTrade({inStock: 100});
  const {keeper, manager, supplier, warehouse, lager} = company;
  const depot = await manager.send('warehouse', {name: 'Depot', type: 'fixed'});
  const lines = qty => [{productId: lager, qty, confirmedExcess: qty}];
  const dated = createdAt => (createdAt ? {createdAt} : {});
  return {
    ...company,
    stock: () => company.stockOf(lager),
    counts: (qtyCounted, countedAt = undefined) =>
      manager.send('stockCount', {
        warehouseId: warehouse,
        reason: 'Routine count',
        lines: [{productId: lager, qtyCounted, countedAt, qtyShown: 100}],
      }),
    receives: (qty, at = undefined) =>
      keeper.send(
        'receipt',
        {supplierId: supplier, warehouseId: warehouse, lines: lines(qty)},
        dated(at),
      ),
    sendsAway: (qty, at = undefined) =>
      keeper.send('transfer', {fromId: warehouse, toId: depot, lines: lines(qty)}, dated(at)),
  };
}

test('two people who each count 90 leave 90', async () => {
  const {counts, stock} = await with100();

  await counts(90);
  await counts(90);

  expect(await stock()).toBe(90);
});

test('goods that leave between counting and posting stay gone', async () => {
  const {counts, sendsAway, stock} = await with100();
  const countedAt = await moment();
  await sendsAway(10);

  await counts(98, countedAt);

  expect(await stock()).toBe(88);
});

test('a posted count shows what the books held at its moment', async () => {
  const {manager, counts, sendsAway} = await with100();
  await sendsAway(5);
  const countedAt = await moment();
  await sendsAway(10);

  const {lines} = await manager.record('stockCounts', await counts(93, countedAt));

  expect(lines).toMatchObject([{qtyShown: 95, qtyCounted: 93}]);
});

test('a count that is older than the latest changes nothing, and says so', async () => {
  const {manager, counts, stock} = await with100();
  const earlier = await moment();
  await counts(90);

  const {lines} = await manager.record('stockCounts', await counts(97, earlier));

  expect([await stock(), lines[0].leftOut]).toEqual([90, 'countedSince']);
});

test('a count dated in the future counts as of now', async () => {
  const {counts, receives, stock} = await with100();
  await counts(90, '2999-01-01T00:00:00+02:00');

  await receives(10);

  expect(await stock()).toBe(100);
});

test('a count is refused when more has left since than it found', async () => {
  const {counts, sendsAway} = await with100();
  const countedAt = await moment();
  await sendsAway(3);

  await expect(counts(0, countedAt)).rejects.toThrow('"shortfall":3');
});

test('a receipt that was already counted is posted with a correction to that count', async () => {
  const {counts, receives, stock, ledgerOf, lager} = await with100();
  const receivedAt = await moment();
  await counts(148);
  await counts(148);

  await receives(48, receivedAt);

  expect(await stock()).toBe(148);
  expect(await ledgerOf(lager)).toContainEqual(
    expect.objectContaining({kind: 'stockCount', qty: -48, documentNumber: 'SC-0001'}),
  );
});

test('a late move that explains a loss is told to the managers', async () => {
  const {manager, counts, sendsAway, stock} = await with100();
  const sentAt = await moment();
  await counts(0);

  await sendsAway(60, sentAt);

  expect(await stock()).toBe(0);
  expect(Object.values((await manager.books()).notices)).toMatchObject([
    {documentTable: 'transfers', matter: {kind: 'lossReduced', lines: [{qty: 60}]}},
  ]);
});

test('a count leaves out a product that was on a pending load', async () => {
  const {manager, trade, counts, stock} = await with100();
  const load = await trade.requestsLoad(30);
  const countedAt = await moment();
  await trade.approves(load);

  const {lines} = await manager.record('stockCounts', await counts(70, countedAt));

  expect([await stock(), lines[0].leftOut]).toEqual([70, 'onPendingLoad']);
});
