import {expect, test} from 'vitest';
import {moment} from '../../../tests/support/moment';
import {newTrade} from '../../../tests/support/trade';

/** 30 of the main warehouse's 100 lager are on their way to an empty depot. */
async function withTransferSent() {
  const company = await newTrade({inStock: 100});
  const {manager, keeper, warehouse: warehouseId, lager: productId} = company;
  const depot = await manager.send('warehouse', {name: 'East depot', type: 'fixed'});
  const lines = [{productId, qty: 30}];
  const transferId = await keeper.send('transfer', {fromId: warehouseId, toId: depot, lines});
  return {
    manager,
    cancels: (more = {}) => keeper.attempt('transferCancel', {transferId, reason: 'No', ...more}),
    receives: () => keeper.attempt('transferReceipt', {transferId, lines}),
    async counts(qtyCounted) {
      const counted = [{productId, qtyCounted, countedAt: await moment()}];
      await keeper.send('stockCount', {warehouseId, reason: 'Weekly', lines: counted});
    },
    levels: async () => [await company.stockOf(productId), await company.stockOf(productId, depot)],
  };
}

test('a cancelled transfer puts its goods back', async () => {
  const {cancels, levels} = await withTransferSent();

  await cancels();

  expect(await levels()).toEqual([100, 0]);
});

test('a transfer is cancelled only once', async () => {
  const {cancels} = await withTransferSent();
  await cancels();

  expect((await cancels()).body.code).toBe('transferCancelled');
});

test('a received transfer cannot be cancelled', async () => {
  const {cancels, receives} = await withTransferSent();
  await receives();

  expect((await cancels()).body.code).toBe('transferReceived');
});

test('goods that never left, and were counted meanwhile, are not added twice', async () => {
  const {cancels, counts, levels} = await withTransferSent();
  await counts(100);

  await cancels();

  expect(await levels()).toEqual([100, 0]);
});

test('goods that come back after a count are added to it', async () => {
  const {cancels, counts, levels} = await withTransferSent();
  await counts(70);

  await cancels({cameBack: true});

  expect(await levels()).toEqual([100, 0]);
});

test('goods that arrive after all undo the cancellation, with a notice', async () => {
  const {cancels, receives, levels, manager} = await withTransferSent();
  await cancels();

  await receives();

  expect(await levels()).toEqual([70, 30]);
  expect(Object.values((await manager.books()).notices)).toMatchObject([
    {matter: {kind: 'overridden', refusal: {code: 'transferCancelled'}}},
  ]);
});
