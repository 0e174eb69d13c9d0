import {levelOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {moment} from '../../../tests/support/moment';
import {daysAgo, newLedger} from '../../../tests/support/money';

/** The store bought 10 lager for $20, and some came back. */
async function afterReturning(qty) {
  const company = await newLedger();
  await company.trade.delivers(10);
  const salesReturnId = await company.money.returned(qty);
  const voids = () => company.manager.attempt('salesReturnVoid', {salesReturnId, reason: 'A typo'});
  return {...company, salesReturnId, voids};
}

test('the manager is told of returned goods that the store never bought', async () => {
  const {money, lager} = await afterReturning(1_000_000);

  expect(await money.notices()).toEqual([
    {kind: 'neverBought', lines: [{productId: lager, qty: 999_990}]},
  ]);
});

test('voiding a return takes its goods out of stock', async () => {
  const {voids, stockOf, lager} = await afterReturning(1_000_000);

  await voids();

  expect(await stockOf(lager)).toBe(990);
});

test('voiding a return makes its invoice and its packaging due again', async () => {
  const {trade, voids, crate} = await afterReturning(4);

  await voids();

  expect(await trade.account()).toMatchObject({
    invoices: [{number: 'SO-0001', dueCents: 2_000}],
    packaging: {[crate]: 10},
  });
});

test('a void return says who voided it, and why', async () => {
  const {manager, voids, salesReturnId} = await afterReturning(4);

  await voids();

  expect(await manager.record('salesReturns', salesReturnId)).toMatchObject({
    voidedBy: manager.userId,
    voidReason: 'A typo',
  });
});

test('a return is voided once', async () => {
  const {trade, voids} = await afterReturning(4);
  await voids();

  expect([(await voids()).body.code, await trade.balance()]).toEqual(['alreadyVoided', 2_000]);
});

test('of a return that was entered twice, the second gets the credit when the first is voided', async () => {
  const {trade, money, voids} = await afterReturning(10);
  await money.returned(10);

  await voids();

  expect(await trade.balance()).toBe(0);
});

test('a count made since a return stands when it is voided and entered again', async () => {
  const {manager, money, voids, salesReturnId, warehouse, lager, stockOf} =
    await afterReturning(40);
  await moment();
  await manager.send('stockCount', {
    warehouseId: warehouse,
    reason: 'Weekly',
    lines: [{productId: lager, qtyCounted: 994}],
  });

  await voids();
  await manager.send('salesReturn', money.returnOf(4, {replacesId: salesReturnId}));

  expect(await stockOf(lager)).toBe(994);
});

/** A van with 30 to sell took back 10 broken lager. They were unloaded, and then the return was voided. */
async function afterVoidingBrokenGoods() {
  const company = await newLedger();
  const {trade, money, manager, driver, lager, van} = company;
  const broken = qty =>
    money.returnOf(qty, {warehouseId: van, lines: [{productId: lager, qty, reason: 'broken'}]});
  await trade.loadsVan(30);
  const salesReturnId = await driver.send('salesReturn', broken(10));
  const damaged = [{productId: lager, qtyRequested: 10}];
  await trade.approves(await trade.requestsLoad(0, {direction: 'unload', lines: [], damaged}));
  await manager.send('salesReturnVoid', {salesReturnId, reason: 'A typo'});
  return {
    entersAgain: qty => manager.send('salesReturn', {...broken(qty), replacesId: salesReturnId}),
    onVan: async () => levelOf((await manager.books()).stock, van, lager),
  };
}

test('voiding a return of broken goods that have left takes no sellable ones', async () => {
  const {onVan} = await afterVoidingBrokenGoods();

  expect(await onVan()).toMatchObject({qty: 30, damaged: 0});
});

test('a return that is entered again brings only the broken goods that had not left', async () => {
  const {entersAgain, onVan} = await afterVoidingBrokenGoods();

  await entersAgain(12);

  expect(await onVan()).toMatchObject({qty: 30, damaged: 2});
});

/** The rep took $500 in cash three days ago, which should have been $50. */
async function afterAWrongPayment() {
  const company = await newLedger();
  const paymentId = await company.money.paid(50_000, daysAgo(3));
  const again = {
    customerId: company.store,
    amountCents: 5_000,
    method: 'cash',
    orderIds: [],
    replacesId: paymentId,
  };
  const voids = () => company.manager.send('paymentVoid', {paymentId, reason: 'A typo'});
  return {...company, again, voids};
}

test('a payment that is entered again keeps its time and its cash holder', async () => {
  const {manager, money, again, voids} = await afterAWrongPayment();
  await voids();

  const id = await manager.send('payment', again);

  expect((await manager.record('payments', id)).createdAt).toBe(daysAgo(3));
  expect([(await money.bag()).heldCents, (await money.bag(manager)).heldCents]).toEqual([5_000, 0]);
});

test('a payment is entered again only once', async () => {
  const {manager, again, voids} = await afterAWrongPayment();
  await voids();
  await manager.send('payment', again);

  expect((await manager.attempt('payment', again)).body.code).toBe('alreadyReplaced');
});

test('a payment that stands is not entered again', async () => {
  const {manager, again} = await afterAWrongPayment();

  expect((await manager.attempt('payment', again)).body.code).toBe('notVoided');
});

test('only a manager enters a payment again', async () => {
  const {driver, again, voids} = await afterAWrongPayment();
  await voids();

  expect((await driver.attempt('payment', again)).status).toBe(403);
});
