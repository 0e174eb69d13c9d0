import {levelOf} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {moment} from '../../../tests/support/moment';
import {newTrade} from '../../../tests/support/trade';

/** The driver brings 24 lager, and has none of their own on the van. */
async function atTheDoor() {
  const company = await newTrade();
  const {trade, keeper, driver, van, lager} = company;
  const id = await trade.dispatches(await trade.orders(24));
  return {
    ...company,
    id,
    leaves: (qty, reason = 'unsold') => ({notTaken: [{productId: lager, qty, reason}]}),
    onVan: async () => levelOf((await driver.books()).stock, van, lager),
    takesPhoto: (more = {}) =>
      driver.send('deliveryPhoto', {deliveryId: id, photoId: randomUUID(), ...more}),
    cancels: () => keeper.send('orderCancel', {orderId: id, reason: 'The store rang'}),
    countsEmptyVan: (more = {}) =>
      driver.send('stockCount', {
        warehouseId: van,
        reason: 'Routine count',
        lines: [{productId: lager, qtyCounted: 0, ...more}],
      }),
  };
}

test('a store that takes 18 of 24 is told the final amount, and owes that', async () => {
  const {trade, driver, id, leaves, onVan} = await atTheDoor();

  await driver.call('POST', `/deliveries/${id}/code`, leaves(6));
  await trade.guesses(id, await trade.code());

  const [texts, code] = [await driver.call('GET', '/dev/texts'), await trade.code()];
  expect(texts.findLast(text => text.body.startsWith(code)).body).toContain('36.00 USD');
  expect([await trade.balance(), (await onVan()).qty]).toEqual([3_600, 6]);
});

test('a code for the whole order forgets what a rejected photo left out', async () => {
  const {trade, id, leaves, takesPhoto} = await atTheDoor();
  await takesPhoto(leaves(6));
  await trade.rejects(id);

  await trade.getsSigned(id);

  expect(await trade.balance()).toBe(4_800);
});

test('goods that are refused as broken are damaged', async () => {
  const {trade, id, leaves, takesPhoto, onVan} = await atTheDoor();
  await takesPhoto(leaves(6, 'broken'));

  await trade.approves(id);

  expect(await onVan()).toMatchObject({qty: 0, damaged: 6});
});

test.each([
  [25, 'beyondOrder'],
  [24, 'nothingLeft'],
])('leaving %i of 24 gets neither a code nor a photo', async (qty, code) => {
  const {driver, id, leaves, takesPhoto} = await atTheDoor();

  await expect(driver.call('POST', `/deliveries/${id}/code`, leaves(qty))).rejects.toThrow(code);
  await expect(takesPhoto(leaves(qty))).rejects.toThrow(code);
});

test('approving a photo undoes a cancellation that was made meanwhile', async () => {
  const {trade, id, cancels, takesPhoto, onVan} = await atTheDoor();
  await cancels();
  await takesPhoto();

  await trade.approves(id);

  expect([await trade.balance(), (await onVan()).qty]).toEqual([4_800, 0]);
});

test('rejecting that photo leaves the order cancelled', async () => {
  const {trade, driver, id, cancels, takesPhoto, onVan} = await atTheDoor();
  await cancels();
  await takesPhoto();

  await trade.rejects(id);

  expect((await driver.record('deliveries', id)).status).toBe('cancelled');
  expect([await trade.balance(), (await onVan()).qty]).toEqual([0, 24]);
});

test('undoing a cancellation does not undo a count that was made since', async () => {
  const {trade, id, cancels, takesPhoto, countsEmptyVan, onVan} = await atTheDoor();
  await cancels();
  await moment();
  await countsEmptyVan();
  await takesPhoto();

  const {status} = await trade.approves(id);

  expect([status, (await onVan()).qty]).toEqual([200, 0]);
});

test('a count that listed a delivery apart does not lose it, though it was cancelled before', async () => {
  const {id, cancels, countsEmptyVan, onVan} = await atTheDoor();
  await cancels();

  await countsEmptyVan({deliveriesApart: [id]});

  expect((await onVan()).qty).toBe(24);
});

test('a photo by a driver who lost the delivery meanwhile signs it for that driver', async () => {
  const {trade, keeper, driver, hire, id, takesPhoto} = await atTheDoor();
  const driverId = (await hire('driver')).userId;
  await keeper.send('dispatch', {orderId: id, driverId, fromDriverId: driver.userId});
  await takesPhoto();

  await trade.approves(id);

  expect(await keeper.record('orders', id)).toMatchObject({
    status: 'signed',
    driverId: driver.userId,
  });
});

test('a photo is approved only if it is the one that the manager saw', async () => {
  const {trade, id, takesPhoto} = await atTheDoor();
  const photoId = randomUUID();
  await takesPhoto({photoId});
  await trade.rejects(id);
  await takesPhoto();

  expect((await trade.approves(id, {photoId})).body.code).toBe('photoChanged');
});
