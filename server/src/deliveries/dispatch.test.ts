import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

async function onTheRoad() {
  const company = await newTrade();
  const orderId = await company.trade.dispatches(await company.trade.orders(10));
  return {...company, orderId, deliveryId: orderId, other: await company.hire('driver')};
}

test("a dispatched order reaches its driver's phone, and no other driver's", async () => {
  const {driver, other, orderId} = await onTheRoad();

  const {orders, deliveries} = await driver.books();

  expect([orders[orderId].status, deliveries[orderId].status]).toEqual(['delivering', 'assigned']);
  expect((await other.books()).deliveries).toEqual({});
});

test('dispatch takes the whole order off the shelf', async () => {
  const {stockOf, lager} = await onTheRoad();

  expect(await stockOf(lager)).toBe(990);
});

test.each(['rep', 'driver'])('a %s may not dispatch', async role => {
  const company = await newTrade();
  const payload = {orderId: await company.trade.orders(10), driverId: company.driver.userId};

  expect((await company[role].attempt('dispatch', payload)).status).toBe(403);
});

test('an order goes only to a driver', async () => {
  const {trade, keeper, rep} = await newTrade();
  const payload = {orderId: await trade.orders(10), driverId: rep.userId};

  expect((await keeper.attempt('dispatch', payload)).body.code).toBe('notADriver');
});

test('a cancelled order is not dispatched', async () => {
  const {trade, keeper, rep, driver} = await newTrade();
  const orderId = await trade.orders(10);
  await rep.send('orderCancel', {orderId, reason: 'Ordered twice'});

  const {body} = await keeper.attempt('dispatch', {orderId, driverId: driver.userId});

  expect(body.code).toBe('orderCancelled');
});

test('the second person to pick an order is told that it has left', async () => {
  const {manager, other, orderId} = await onTheRoad();

  const {body} = await manager.attempt('dispatch', {orderId, driverId: other.userId});

  expect(body.code).toBe('alreadyDispatched');
});

test("a delivery that is taken over leaves the first driver's phone", async () => {
  const {keeper, driver, other, orderId} = await onTheRoad();
  const {cursor} = (await driver.pull()).at(-1);

  await keeper.send('dispatch', {orderId, driverId: other.userId, fromDriverId: driver.userId});

  const [{removed}] = await driver.pull(cursor);
  expect(removed).toMatchObject({deliveries: [orderId], orders: [orderId]});
});

test('a failed delivery starts afresh with its next driver', async () => {
  const {keeper, driver, other, orderId, deliveryId} = await onTheRoad();
  await driver.send('deliveryFailure', {deliveryId, reason: 'Closed'});

  await keeper.send('dispatch', {orderId, driverId: other.userId});

  expect(await other.record('deliveries', deliveryId)).toMatchObject({
    status: 'assigned',
    failureReason: null,
  });
});

test('cancelling a failed delivery leaves its goods on the van', async () => {
  const {keeper, driver, orderId, deliveryId, stockOf, lager, van} = await onTheRoad();
  await driver.send('deliveryFailure', {deliveryId, reason: 'Closed'});

  await keeper.send('orderCancel', {orderId, reason: 'Closed for good'});

  expect((await driver.record('deliveries', deliveryId)).status).toBe('cancelled');
  expect([await stockOf(lager), await stockOf(lager, van)]).toEqual([990, 10]);
});

test('only its own driver reports a delivery as failed', async () => {
  const {other, deliveryId} = await onTheRoad();

  const {body} = await other.attempt('deliveryFailure', {deliveryId, reason: 'Closed'});

  expect(body.code).toBe('otherDriver');
});

test('a van sale stays with its driver', async () => {
  const {trade, keeper, other} = await onTheRoad();
  await trade.loadsVan(10);
  const payload = {orderId: await trade.sellsFromVan(10), driverId: other.userId};

  expect((await keeper.attempt('dispatch', payload)).body.code).toBe('vanSaleStays');
});
