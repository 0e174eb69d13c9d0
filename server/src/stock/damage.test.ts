import {levelOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

async function with100() {
  const company = await newTrade({inStock: 100});
  const {manager, keeper, supplier, store, warehouse, lager} = company;
  const lines = (qty, more = {}) => [{productId: lager, qty, reason: 'broken', ...more}];
  return {
    ...company,
    level: async (placeId = warehouse) => levelOf((await keeper.books()).stock, placeId, lager),
    takesBack: (qty, reason, warehouseId = warehouse) =>
      manager.send('salesReturn', {customerId: store, warehouseId, lines: lines(qty, {reason})}),
    notes: (action, qty) =>
      keeper.attempt('damageNote', {
        warehouseId: warehouse,
        action,
        reason: 'Dropped',
        lines: lines(qty),
      }),
    sendsBack: (qty, more = {}) =>
      keeper.attempt('purchaseReturn', {
        supplierId: supplier,
        warehouseId: warehouse,
        receiptId: null,
        settlement: 'credit',
        lines: lines(qty, more),
      }),
  };
}

test.each(['broken', 'expired', 'recalled'])(
  'goods that come back %s are not for sale',
  async reason => {
    const {takesBack, level} = await with100();

    await takesBack(10, reason);

    expect(await level()).toMatchObject({qty: 100, damaged: 10});
  },
);

test.each([
  ['markDamaged', {qty: 96, damaged: 14}],
  ['markGood', {qty: 104, damaged: 6}],
  ['writeOff', {qty: 100, damaged: 6}],
])('with 10 damaged, %s of 4 leaves %o', async (action, after) => {
  const {takesBack, notes, level} = await with100();
  await takesBack(10, 'broken');

  await notes(action, 4);

  expect(await level()).toMatchObject(after);
});

test('only damaged goods are written off', async () => {
  const {notes} = await with100();

  expect((await notes('writeOff', 1)).body.code).toBe('damagedShort');
});

test('a write-off is told to the managers', async () => {
  const {manager, notes} = await with100();
  await notes('markDamaged', 4);

  await notes('writeOff', 4);

  expect(Object.values((await manager.books()).notices)).toMatchObject([
    {matter: {kind: 'goodsWrittenOff', lines: [{qty: 4}]}},
  ]);
});

test('broken goods for the supplier come from the damaged ones first', async () => {
  const {notes, sendsBack, level} = await with100();
  await notes('markDamaged', 10);

  await sendsBack(12);

  expect(await level()).toMatchObject({qty: 88, damaged: 0});
});

test('a return that names damaged goods never takes sound ones instead', async () => {
  const {sendsBack} = await with100();

  expect((await sendsBack(5, {qtyDamaged: 5})).body.code).toBe('damagedShort');
});

test('damaged goods are still damaged once they are unloaded', async () => {
  const {trade, van, lager, takesBack, level} = await with100();
  await takesBack(10, 'broken', van);
  const damaged = [{productId: lager, qtyRequested: 10}];

  await trade.approves(await trade.requestsLoad(0, {direction: 'unload', lines: [], damaged}));

  expect([await level(), await level(van)]).toMatchObject([{qty: 100, damaged: 10}, {damaged: 0}]);
});
