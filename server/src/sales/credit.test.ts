import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

/** The store owes $900 of its $1,000. Lager is $2. */
async function nearItsLimit() {
  const company = await newTrade();
  await company.trade.delivers(450);
  return company;
}

async function withIou(amountCents) {
  const company = await nearItsLimit();
  const iouId = await company.trade.appliesForIou(amountCents);
  await company.trade.approves(iouId);
  return {...company, iouId, iou: () => company.manager.record('ious', iouId)};
}

test('an order may reach the limit exactly', async () => {
  const {trade} = await nearItsLimit();

  expect((await trade.triesToOrder(50)).status).toBe(200);
});

test('an order over the limit is refused with its figures', async () => {
  const {trade} = await nearItsLimit();

  expect((await trade.triesToOrder(100)).body).toMatchObject({
    code: 'overCredit',
    balanceCents: 90_000,
    limitCents: 100_000,
    overCents: 10_000,
  });
});

test('an order that isn’t signed yet uses credit', async () => {
  const {trade} = await newTrade({creditLimitCents: 10_000});
  await trade.orders(40);

  expect((await trade.triesToOrder(40)).body).toMatchObject({
    unsignedCents: 8_000,
    overCents: 6_000,
  });
});

test('"paid now" is spent once', async () => {
  const {trade} = await newTrade({creditLimitCents: 0});
  const id = randomUUID();
  await trade.collects(5_000, {forOrderId: id});
  await trade.orders(25, {id});

  expect((await trade.triesToOrder(25)).body).toMatchObject({code: 'overCredit', overCents: 5_000});
});

test('a payment makes room under the limit', async () => {
  const {trade} = await nearItsLimit();

  await trade.collects(10_000);

  expect((await trade.triesToOrder(100)).status).toBe(200);
});

test('an approved IOU adds to the limit', async () => {
  const {trade} = await withIou(15_000);

  expect((await trade.triesToOrder(100)).status).toBe(200);
});

test('IOUs that wait or were rejected add nothing', async () => {
  const {trade} = await nearItsLimit();
  await trade.appliesForIou(15_000);
  await trade.rejects(await trade.appliesForIou(15_000));

  expect((await trade.triesToOrder(100)).body.iouCents).toBe(0);
});

test('an IOU that a manager settled adds nothing, and leaves the balance', async () => {
  const {trade, manager, iouId} = await withIou(15_000);

  await manager.send('iouSettle', {iouId});

  expect((await trade.triesToOrder(100)).body).toMatchObject({iouCents: 0, balanceCents: 90_000});
});

test('only a manager settles an IOU by hand', async () => {
  const {rep, iouId} = await withIou(15_000);

  expect((await rep.attempt('iouSettle', {iouId})).status).toBe(403);
});

test('only payments that name an IOU count towards it', async () => {
  const {trade, iouId, iou} = await withIou(15_000);

  await trade.collects(10_000, {iouId});
  await trade.collects(10_000);

  expect(await iou()).toMatchObject({status: 'approved', paidCents: 10_000});
});

test('an IOU is settled once its payments reach its amount', async () => {
  const {trade, iouId, iou} = await withIou(15_000);

  await trade.collects(10_000, {iouId});
  await trade.collects(5_000, {iouId});

  expect((await iou()).status).toBe('settled');
});

test('voiding its payment opens an IOU again', async () => {
  const {trade, manager, iouId, iou} = await withIou(15_000);
  const paymentId = await trade.collects(15_000, {iouId});

  await manager.send('paymentVoid', {paymentId, reason: 'Bounced'});

  expect(await iou()).toMatchObject({status: 'approved', finishedAt: null});
});

test('an IOU whose payment was entered twice stays settled when the first is voided', async () => {
  const {trade, manager, iouId, iou} = await withIou(15_000);
  const paymentId = await trade.collects(15_000, {iouId});
  await trade.collects(15_000, {iouId});

  await manager.send('paymentVoid', {paymentId, reason: 'Entered twice'});

  expect((await iou()).status).toBe('settled');
});

test('a payment that names an undecided IOU doesn’t approve it', async () => {
  const {trade, rep} = await nearItsLimit();
  const iouId = await trade.appliesForIou(15_000);

  await trade.collects(1, {iouId});

  expect((await rep.record('ious', iouId)).status).toBe('submitted');
});

test('an IOU can’t be due in the past', async () => {
  const {rep, store} = await newTrade();
  const iou = {customerId: store, amountCents: 100, dueDate: '2020-01-01', reason: 'A fair'};

  expect((await rep.attempt('iou', iou)).body.code).toBe('dueDatePassed');
});

test('an open IOU reaches the phone of everyone who sells', async () => {
  const {driver, iouId} = await withIou(15_000);

  expect(Object.keys((await driver.books()).ious)).toEqual([iouId]);
});
