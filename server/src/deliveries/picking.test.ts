import {levelOf} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

/** 100 lager on the shelf, and an order for 40 of them. */
async function toPick() {
  const company = await newTrade({inStock: 100});
  const {trade, manager, keeper, driver, warehouse, lager} = company;
  const orderId = await trade.orders(40);
  return {
    ...company,
    orderId,
    level: async () => levelOf((await keeper.books()).stock, warehouse, lager),
    matters: async () => Object.values((await manager.books()).notices).map(each => each.matter),
    picks: (qty, more = {}) =>
      keeper.attempt('dispatch', {
        orderId,
        driverId: driver.userId,
        lines: [{productId: lager, qty}],
        ...more,
      }),
    counts: qtyCounted =>
      keeper.send('stockCount', {
        warehouseId: warehouse,
        reason: 'Routine count',
        lines: [{productId: lager, qtyCounted}],
      }),
  };
}

test('an order reserves its goods, and leaves them on the shelf', async () => {
  const {level} = await toPick();

  expect(await level()).toMatchObject({qty: 100, reserved: 40});
});

test('a right count while an order is open invents no stock', async () => {
  const {counts, picks, level} = await toPick();

  await counts(100);
  await picks(40);

  expect(await level()).toMatchObject({qty: 60, reserved: 0});
});

test('a count may find less than is reserved, and nothing is then for sale', async () => {
  const {trade, counts} = await toPick();

  await counts(36);

  expect((await trade.triesToOrder(1)).body.lines).toMatchObject([{available: 0, shortfall: 1}]);
});

test('a load cannot take reserved goods', async () => {
  const {trade} = await toPick();

  await expect(trade.requestsLoad(61)).rejects.toThrow('"shortfall":1');
});

test('an order that is picked short leaves with what there is, and frees the rest', async () => {
  const {counts, picks, level} = await toPick();
  await counts(36);

  await picks(36);

  expect(await level()).toMatchObject({qty: 0, reserved: 0});
});

test('the rep sees what was picked short, and the store owes for the rest', async () => {
  const {trade, rep, orderId, picks} = await toPick();

  await picks(36);
  await trade.getsSigned(orderId);

  expect((await rep.books()).orders[orderId].takenOff).toMatchObject([{qty: 4, reason: 'short'}]);
  expect(await trade.balance()).toBe(7_200);
});

test.each([
  [41, 'beyondOrder'],
  [0, 'nothingLeft'],
])('picking %i of 40 is refused', async (qty, code) => {
  const {picks} = await toPick();

  expect((await picks(qty, {handedOver: true})).body.code).toBe(code);
});

test('goods that were handed over never take a shelf below 0', async () => {
  const {counts, picks} = await toPick();
  await counts(36);

  expect((await picks(40, {handedOver: true})).body.code).toBe('stockShort');
});

test('a transfer that has left takes reserved goods, with a notice', async () => {
  const {manager, keeper, warehouse, lager, level, matters} = await toPick();
  const toId = await manager.send('warehouse', {name: 'Depot', type: 'fixed'});
  const transfer = {fromId: warehouse, toId, lines: [{productId: lager, qty: 70}]};
  expect((await keeper.attempt('transfer', transfer)).body.code).toBe('stockShort');

  await keeper.send('transfer', {...transfer, handedOver: true});

  expect(await level()).toMatchObject({qty: 30, reserved: 40});
  expect(await matters()).toMatchObject([{refusal: {lines: [{shortfall: 10}]}}]);
});

test('goods that left for an order cancelled meanwhile are on the van, with a notice', async () => {
  const {rep, orderId, lager, van, picks, stockOf, matters} = await toPick();
  await rep.send('orderCancel', {orderId, reason: 'Ordered twice'});

  await picks(40, {handedOver: true});

  expect([await stockOf(lager), await stockOf(lager, van)]).toEqual([60, 40]);
  expect(await matters()).toMatchObject([{refusal: {code: 'orderCancelled'}}]);
});

test('a store that signs for an order cancelled meanwhile owes for what was picked', async () => {
  const {rep, driver, trade, orderId, lager, van, picks, stockOf} = await toPick();
  await rep.send('orderCancel', {orderId, reason: 'Ordered twice'});
  await picks(36, {handedOver: true});
  await driver.send('deliveryPhoto', {deliveryId: orderId, photoId: randomUUID()});

  await trade.approves(orderId);

  expect([await trade.balance(), await stockOf(lager, van)]).toEqual([7_200, 0]);
});

test("of an order that was picked for two drivers, the second lot is on its driver's van", async () => {
  const {hire, lager, van, picks, stockOf} = await toPick();
  await picks(40, {driverId: (await hire('driver')).userId});

  await picks(40, {handedOver: true});

  expect([await stockOf(lager), await stockOf(lager, van)]).toEqual([20, 40]);
});

test('one hand-over that two people record moves its goods once', async () => {
  const {picks, level} = await toPick();
  await picks(40, {handedOver: true});

  const {body} = await picks(40, {handedOver: true});

  expect([body.code, (await level()).qty]).toEqual(['alreadyDispatched', 60]);
});

test('the cancelled goods of a driver with no van go back to their warehouse', async () => {
  const {keeper, hire, orderId, picks, level} = await toPick();
  await picks(40, {driverId: (await hire('driver')).userId});

  await keeper.send('orderCancel', {orderId, reason: 'Closed'});

  expect(await level()).toMatchObject({qty: 100, reserved: 0});
});
