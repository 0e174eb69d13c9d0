import {inTransitOf, lostInTransit} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

/** 100 lager in the main warehouse, and an empty depot. */
async function twoWarehouses() {
  const company = await newTrade({inStock: 100});
  const {manager, keeper, warehouse, lager} = company;
  const depot = await manager.send('warehouse', {name: 'East depot', type: 'fixed'});
  const transferOf = qty => ({fromId: warehouse, toId: depot, lines: [{productId: lager, qty}]});
  return {
    ...company,
    depot,
    transferOf,
    sends: qty => keeper.send('transfer', transferOf(qty)),
    receives: (transferId, qty, more = {}) =>
      keeper.attempt('transferReceipt', {transferId, lines: [{productId: lager, qty}], ...more}),
    levels: async () => [await company.stockOf(lager), await company.stockOf(lager, depot)],
  };
}

test('sent goods are in transit, and in neither warehouse', async () => {
  const {keeper, lager, sends, levels} = await twoWarehouses();

  await sends(30);

  expect(await levels()).toEqual([70, 0]);
  expect(inTransitOf(Object.values((await keeper.books()).transfers))).toEqual({[lager]: 30});
});

test('receiving puts the goods into the other warehouse', async () => {
  const {sends, receives, levels} = await twoWarehouses();

  await receives(await sends(30), 30);

  expect(await levels()).toEqual([70, 30]);
});

test('a transfer beyond the stock is refused line by line, and moves nothing', async () => {
  const {keeper, lager, stout, transferOf, levels} = await twoWarehouses();
  const lines = [
    {productId: lager, qty: 102},
    {productId: stout, qty: 5},
  ];

  const {body} = await keeper.attempt('transfer', {...transferOf(1), lines});

  expect(body.lines).toMatchObject([{shortfall: 2}, {shortfall: 5}]);
  expect(await levels()).toEqual([100, 0]);
});

test('a transfer cannot go to a van', async () => {
  const {keeper, van, transferOf} = await twoWarehouses();

  const {body} = await keeper.attempt('transfer', {...transferOf(1), toId: van});

  expect(body.code).toBe('needsFixedWarehouse');
});

test('a transfer cannot end where it starts', async () => {
  const {keeper, warehouse, transferOf} = await twoWarehouses();

  const {body} = await keeper.attempt('transfer', {...transferOf(1), toId: warehouse});

  expect(body.code).toBe('invalid');
});

test('a driver cannot send a transfer', async () => {
  const {driver, transferOf} = await twoWarehouses();

  expect((await driver.attempt('transfer', transferOf(1))).body.code).toBe('forbidden');
});

test('receiving less than was sent needs a reason', async () => {
  const {sends, receives} = await twoWarehouses();

  const {body} = await receives(await sends(30), 24, {lossReason: ' '});

  expect(body.code).toBe('lossNeedsReason');
});

test('what did not arrive is a loss, and returns to no warehouse', async () => {
  const {keeper, sends, receives, levels} = await twoWarehouses();
  const id = await sends(30);

  await receives(id, 24, {lossReason: 'A case broke'});

  expect(await levels()).toEqual([70, 24]);
  expect(lostInTransit(await keeper.record('transfers', id))).toBe(6);
});

test('no more can arrive than was sent, even on two lines', async () => {
  const {lager, sends, receives} = await twoWarehouses();
  const line = {productId: lager, qty: 16};

  const {body} = await receives(await sends(30), 0, {lines: [line, line]});

  expect(body).toMatchObject({code: 'moreThanSent', lines: [{qty: 32, sent: 30}]});
});

test('two people who receive one transfer at once add its goods once', async () => {
  const {sends, receives, levels} = await twoWarehouses();
  const id = await sends(30);

  const answers = await Promise.all([receives(id, 30), receives(id, 30)]);

  expect(answers.map(answer => answer.body.code)).toContain('transferReceived');
  expect(await levels()).toEqual([70, 30]);
});

test('a transfer is found by the name of its warehouse', async () => {
  const {keeper, sends} = await twoWarehouses();
  const id = await sends(30);

  const {rows} = await keeper.call('GET', '/history/transfers?search=east');

  expect(rows).toMatchObject([{id}]);
});
