import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

async function withPhotoSent(item = {}) {
  const company = await newTrade();
  const id = await company.trade.dispatches(await company.trade.orders(10));
  await company.driver.send('deliveryPhoto', {deliveryId: id, photoId: randomUUID()}, item);
  return {...company, id, delivery: () => company.driver.record('deliveries', id)};
}

test('the store owes a delivery only once its photo is approved', async () => {
  const {trade, id} = await withPhotoSent();
  expect(await trade.balance()).toBe(0);

  await trade.approves(id);

  expect(await trade.balance()).toBe(2_000);
});

test('an approved photo signs the delivery as of when it was taken', async () => {
  const createdAt = new Date(Date.now() - 3_600_000).toISOString();
  const {trade, id, delivery} = await withPhotoSent({createdAt});

  await trade.approves(id);

  expect(await delivery()).toMatchObject({status: 'signed', signedAt: createdAt});
});

test('a rejected photo sends the delivery back to its driver, with the reason', async () => {
  const {trade, id, delivery} = await withPhotoSent();

  await trade.rejects(id, 'No goods in sight');

  expect(await delivery()).toMatchObject({status: 'assigned', rejectReason: 'No goods in sight'});
});

test('a code still signs a delivery whose photo was rejected', async () => {
  const {trade, id, delivery} = await withPhotoSent();
  await trade.rejects(id);

  await trade.getsSigned(id);

  expect((await delivery()).status).toBe('signed');
});

test('while a photo waits, the delivery gets no code, no other driver and no cancelling', async () => {
  const {trade, keeper, driver, id} = await withPhotoSent();

  const answers = [
    await trade.sendsCode(id),
    await keeper.attempt('dispatch', {orderId: id, driverId: driver.userId}),
    await keeper.attempt('orderCancel', {orderId: id, reason: 'Too slow'}),
  ];

  expect(answers.map(({body}) => body.code)).toEqual(Array(3).fill('photoAwaitsDecision'));
});
