import {expect, test} from 'vitest';
import {moment} from '../../../tests/support/moment';
import {newLedger} from '../../../tests/support/money';

/** The driver recorded 20 crates. Only 2 came off the van, and the keeper said the rest were missing. */
async function afterALoss() {
  const company = await newLedger();
  const {trade, keeper, driver, store, van, crate} = company;
  const recovers = (qty, more = {}, item = {}) =>
    driver.send(
      'recovery',
      {customerId: store, kind: 'packaging', counts: [{typeId: crate, qty}], vanId: van, ...more},
      item,
    );
  const recoveryId = await recovers(20);
  const beforeUnload = await moment();
  const empties = [{typeId: crate, qtyRequested: 2}];
  const unloadId = await trade.requestsLoad(0, {direction: 'unload', lines: [], empties});
  await trade.approves(unloadId, {empties: [{typeId: crate, qty: 2, rest: 'missing'}]});
  await moment();
  const crates = async () => ({
    onVan: (await keeper.record('vanHoldings', van)).counts[crate] ?? 0,
    missing: (await keeper.record('vanLoads', unloadId)).empties[0].qtyMissing,
  });
  return {...company, recovers, recoveryId, beforeUnload, crates};
}

test('a recovery that syncs after an unload found empties missing adds to that loss', async () => {
  const {recovers, beforeUnload, crates} = await afterALoss();

  await recovers(5, {}, {createdAt: beforeUnload});

  expect(await crates()).toEqual({onVan: 0, missing: 23});
});

test('rejecting a mistyped recovery takes back the loss that it caused', async () => {
  const {trade, recovers, recoveryId, crates} = await afterALoss();
  await recovers(30);

  await trade.rejects(recoveryId);

  expect(await crates()).toEqual({onVan: 30, missing: 0});
});

test.each([
  [2, 0],
  [5, 3],
])('counted again as %i, the recovery leaves %i missing', async (qty, missing) => {
  const {trade, recovers, recoveryId, crates} = await afterALoss();
  await trade.rejects(recoveryId);

  await recovers(qty, {replacesId: recoveryId});

  expect(await crates()).toEqual({onVan: 0, missing});
});
