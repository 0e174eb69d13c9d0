import {heldOnVan} from '@draybook/domain';
import {expect, test} from 'vitest';
import {moment} from '../../../tests/support/moment';
import {newTrade} from '../../../tests/support/trade';

async function newRound() {
  const company = await newTrade();
  const {rep, driver, trade, store, van, crate} = company;
  const crates = (qty, more = {}) => ({
    customerId: store,
    kind: 'packaging' as const,
    counts: [{typeId: crate, qty}],
    vanId: null,
    ...more,
  });
  return {
    ...company,
    crates,
    recovers: qty => rep.send('recovery', crates(qty)),
    recoversOntoVan: qty => driver.send('recovery', crates(qty, {vanId: van})),
    cratesAtStore: async () => (await trade.account()).packaging[crate] ?? 0,
    async unloads(qtyRequested) {
      const unload = {direction: 'unload', lines: [], empties: [{typeId: crate, qtyRequested}]};
      await trade.approves(await trade.requestsLoad(0, unload));
      await moment();
    },
    cratesOnVan: async () => heldOnVan(await driver.books(), van)[crate] ?? 0,
  };
}

test('a recorded recovery leaves the store’s account as it is', async () => {
  const {trade, recovers, cratesAtStore} = await newRound();
  await trade.delivers(30);

  await recovers(24);

  expect(await cratesAtStore()).toBe(30);
});

test('a confirmed recovery comes off what the store holds', async () => {
  const {trade, recovers, cratesAtStore} = await newRound();
  await trade.delivers(30);

  await trade.approves(await recovers(24));

  expect(await cratesAtStore()).toBe(6);
});

test('a rejected recovery leaves the store’s account as it is', async () => {
  const {trade, recovers, cratesAtStore} = await newRound();
  await trade.delivers(30);

  await trade.rejects(await recovers(24));

  expect(await cratesAtStore()).toBe(30);
});

test('a recovery needs no order, and can leave the store in credit', async () => {
  const {trade, recovers, cratesAtStore} = await newRound();

  await trade.approves(await recovers(24));

  expect(await cratesAtStore()).toBe(-24);
});

test('deposits stay out of the money balance', async () => {
  const {trade, recovers} = await newRound();
  await trade.delivers(30);

  await trade.approves(await recovers(24));

  expect(await trade.balance()).toBe(6_000);
});

test('confirmed caps are counted apart from packaging', async () => {
  const {manager, rep, trade, store} = await newRound();
  const crown = await manager.send('capType', {name: 'Crown cap'});
  const counts = [{typeId: crown, qty: 200}];

  await trade.approves(
    await rep.send('recovery', {customerId: store, kind: 'cap', counts, vanId: null}),
  );

  const {caps, packaging} = await trade.account();
  expect([caps, packaging]).toEqual([{[crown]: 200}, {}]);
});

test('a driver’s recovery is on the van before it is confirmed', async () => {
  const {recoversOntoVan, cratesOnVan} = await newRound();

  await recoversOntoVan(24);

  expect(await cratesOnVan()).toBe(24);
});

test('a confirmation leaves the empties on the van', async () => {
  const {trade, recoversOntoVan, cratesOnVan} = await newRound();

  await trade.approves(await recoversOntoVan(24));

  expect(await cratesOnVan()).toBe(24);
});

test('a rejection takes its empties off the van', async () => {
  const {trade, recoversOntoVan, cratesOnVan} = await newRound();
  await recoversOntoVan(5);

  await trade.rejects(await recoversOntoVan(24));

  expect(await cratesOnVan()).toBe(5);
});

test('a rejection after the unload takes the van no lower than empty', async () => {
  const {trade, crate, recoversOntoVan, cratesOnVan} = await newRound();
  const recovery = await recoversOntoVan(24);
  const unload = {direction: 'unload', lines: [], empties: [{typeId: crate, qtyRequested: 20}]};
  await trade.approves(await trade.requestsLoad(0, unload));

  await trade.rejects(recovery);

  expect(await cratesOnVan()).toBe(0);
});

test('rejecting empties that were unloaded leaves later ones on the van', async () => {
  const {trade, recoversOntoVan, unloads, cratesOnVan} = await newRound();
  const first = await recoversOntoVan(20);
  await unloads(20);
  await recoversOntoVan(30);

  await trade.rejects(first);

  expect(await cratesOnVan()).toBe(30);
});

test('empties that were unloaded don’t come back on the van when they are counted again', async () => {
  const {trade, driver, van, crates, recoversOntoVan, unloads, cratesOnVan} = await newRound();
  const replacesId = await recoversOntoVan(200);
  await unloads(20);
  await trade.rejects(replacesId);

  await driver.send('recovery', crates(20, {vanId: van, replacesId}));

  expect(await cratesOnVan()).toBe(0);
});

test('voiding a confirmed recovery gives its empties back to the store', async () => {
  const {trade, manager, recoversOntoVan, cratesAtStore, cratesOnVan} = await newRound();
  await trade.delivers(30);
  const recoveryId = await recoversOntoVan(24);
  await trade.approves(recoveryId);

  await manager.send('recoveryVoid', {recoveryId, reason: 'Another store’s'});

  expect([await cratesAtStore(), await cratesOnVan()]).toEqual([30, 0]);
});

test('a recovery that waits for a decision is not voided', async () => {
  const {manager, recovers} = await newRound();

  const answer = await manager.attempt('recoveryVoid', {
    recoveryId: await recovers(24),
    reason: 'No',
  });

  expect(answer.body.code).toBe('notConfirmed');
});

test('only its driver puts empties on a van', async () => {
  const {rep, crates, van} = await newRound();

  const answer = await rep.attempt('recovery', crates(24, {vanId: van}));

  expect(answer).toMatchObject({status: 409, body: {code: 'notOwnVan'}});
});

test.each([0, -1, 1.5])('a count is a whole number above 0, unlike %d', async qty => {
  const {rep, crates} = await newRound();

  const answer = await rep.attempt('recovery', crates(qty));

  expect(answer).toMatchObject({status: 400, body: {fields: [{path: '/payload/counts/0/qty'}]}});
});

test('a recovery counts something', async () => {
  const {rep, crates} = await newRound();

  const answer = await rep.attempt('recovery', {...crates(24), counts: []});

  expect(answer).toMatchObject({status: 400, body: {fields: [{problem: 'nothingCounted'}]}});
});

test('a recovery counts each type once', async () => {
  const {rep, crates} = await newRound();
  const {counts} = crates(12);

  const answer = await rep.attempt('recovery', {...crates(24), counts: [...counts, ...counts]});

  expect(answer).toMatchObject({status: 400, body: {fields: [{path: '/payload/counts'}]}});
});

test('packaging can’t be handed in as caps', async () => {
  const {rep, crates} = await newRound();

  const answer = await rep.attempt('recovery', crates(24, {kind: 'cap'}));

  expect(answer).toMatchObject({status: 409, body: {code: 'notFound'}});
});

test('a keeper records no recoveries', async () => {
  const {keeper, crates} = await newRound();

  expect(await keeper.attempt('recovery', crates(24))).toMatchObject({status: 403});
});
