import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {sellingCases} from '../../../tests/support/cases';
import {daysAgo, newLedger} from '../../../tests/support/money';

async function creditsFor({money, manager}, quantities) {
  const credits = [];
  for (const qty of quantities)
    credits.push((await manager.record('salesReturns', await money.returned(qty))).creditCents);
  return credits;
}

/** Lager in crates of 20, with deposits of $0.08 a bottle and $1.50 a crate. */
async function sellingCrates() {
  const company = await newLedger();
  const {manager, lager} = company;
  const bottle = await manager.send('packagingType', {name: 'Bottle', depositCents: 8});
  const crate = await manager.send('packagingType', {name: 'Crate of 20', depositCents: 150});
  await manager.send('product', {
    id: lager,
    caseSize: 20,
    packagingTypeId: bottle,
    casePackagingTypeId: crate,
  });
  return {...company, bottle, crate};
}

test('10 cases of 24 at 10.99 come to 109.90', async () => {
  const {trade, rep, bottles} = await sellingCases();

  const id = await trade.orders(240, bottles(240));

  expect((await rep.record('orders', id)).totalCents).toBe(10_990);
});

test('a line sent without a case price is charged by the unit', async () => {
  const {trade, rep, bottles} = await sellingCases();

  const id = await trade.orders(240, bottles(240, {casePriceCents: undefined}));

  expect((await rep.record('orders', id)).totalCents).toBe(12_000);
});

test('a line keeps the case size and price that it was sold at', async () => {
  const company = await sellingCases();
  const {money, manager, lager, bottles} = company;
  await money.delivered(48, undefined, bottles(48));

  await manager.send('product', {id: lager, caseSize: 20, casePriceCents: 949});

  expect(await creditsFor(company, [24])).toEqual([1099]);
});

test('a case and a bottle picked short come off as a case and a share of one', async () => {
  const {trade, keeper, driver, lager, bottles} = await sellingCases();
  const orderId = await trade.orders(240, bottles(240));

  await keeper.send('dispatch', {
    orderId,
    driverId: driver.userId,
    lines: [{productId: lager, qty: 215}],
  });

  expect((await keeper.record('orders', orderId)).totalCents).toBe(10_990 - 1099 - 46);
});

test('what was not taken and what is returned later add up to the case', async () => {
  const {trade, money, driver, lager, bottles} = await sellingCases();
  const deliveryId = await trade.dispatches(await trade.orders(24, bottles(24)));
  const notTaken = [{productId: lager, qty: 5, reason: 'broken' as const}];
  await driver.send('deliveryPhoto', {deliveryId, photoId: randomUUID(), notTaken});
  await trade.approves(deliveryId);
  expect(await trade.balance()).toBe(1099 - 229);

  await money.returned(19);

  expect(await trade.balance()).toBe(0);
});

test('returns are credited as loose units, and then as shares that add up to the case', async () => {
  const company = await sellingCases();
  await company.money.delivered(30, undefined, company.bottles(30));

  expect(await creditsFor(company, [6, 8, 8, 8])).toEqual([300, 366, 367, 366]);
});

test('a case that comes back for two reasons is credited as a case', async () => {
  const {money, rep, lager, bottles} = await sellingCases();
  await money.delivered(30, undefined, bottles(30));
  const lines = [
    {productId: lager, qty: 20, reason: 'unsold'},
    {productId: lager, qty: 4, reason: 'broken'},
  ];

  const id = await rep.send('salesReturn', money.returnOf(24, {lines}));

  expect((await rep.record('salesReturns', id)).creditCents).toBe(1099);
});

test('voiding a return makes its case whole again', async () => {
  const company = await sellingCases();
  const {money, manager, bottles} = company;
  await money.delivered(30, undefined, bottles(30));

  await manager.send('salesReturnVoid', {
    salesReturnId: await money.returned(10),
    reason: 'A slip',
  });

  expect(await creditsFor(company, [24])).toEqual([1099]);
});

test('the sales report has a product at its case prices, less returns', async () => {
  const {money, bottles} = await sellingCases();
  await money.delivered(240, undefined, bottles(240));
  await money.returned(25);

  expect((await money.report('sales-by-product')).rows).toMatchObject([
    {netCents: 10_990 - 1099 - 46},
  ]);
});

test.each([
  [13, undefined],
  [15, 'priceExpired'],
])('a case price that was replaced %d days ago is refused as %s', async (days, code) => {
  const {trade, manager, lager, bottles} = await sellingCases();
  await manager.send('product', {id: lager, casePriceCents: 1149}, {createdAt: daysAgo(days)});

  expect((await trade.triesToOrder(24, bottles(24))).body.code).toBe(code);
});

test('the manager is told of a case sold below today’s price', async () => {
  const {trade, money, manager, lager, bottles} = await sellingCases();
  await manager.send('product', {id: lager, casePriceCents: 1149});

  await trade.orders(24, bottles(24));

  expect(await money.notices()).toMatchObject([{lines: [{chargedCents: 1099, todayCents: 1149}]}]);
});

test.each([{casePriceCents: 1000}, {caseSize: 48}])(
  'a line with %j, which the product never had, is refused',
  async terms => {
    const {trade, bottles} = await sellingCases();

    expect((await trade.triesToOrder(48, bottles(48, terms))).body.code).toBe('unknownPrice');
  },
);

test('an order taken before the case shrank is for the earlier case', async () => {
  const {trade, manager, lager, bottles} = await sellingCases();
  await manager.send('product', {id: lager, caseSize: 20, casePriceCents: 949});

  const id = await trade.orders(240, bottles(240));

  expect((await manager.record('orders', id)).totalCents).toBe(10_990);
});

test('10 crates of 20 book 200 bottles and 10 crates to the store, for a deposit of 31.00', async () => {
  const {trade, money, manager, bottle, crate} = await sellingCrates();

  const id = await money.delivered(200);

  expect((await trade.account()).packaging).toEqual({[bottle]: 200, [crate]: 10});
  expect((await manager.record('orders', id)).depositTotalCents).toBe(3100);
});

const inCasesOf = (caseSize, productId, more = {}) => ({
  lines: [{productId, qty: 200, priceCents: 200, caseSize, ...more}],
});

test.each([
  ['with no case price', {}],
  ['priced as its units', {casePriceCents: 40_000}],
])('a case size that the product never had is refused, %s', async (_, price) => {
  const {trade, lager} = await sellingCrates();

  const {body} = await trade.triesToOrder(200, inCasesOf(200, lager, price));

  expect(body).toMatchObject({code: 'unknownCaseSize', name: 'Lager'});
});

test('a case size that was replaced 13 days ago still books its crates', async () => {
  const {trade, money, manager, lager, crate} = await sellingCrates();
  await manager.send('product', {id: lager, caseSize: 25}, {createdAt: daysAgo(13)});

  await money.delivered(200, undefined, inCasesOf(20, lager));

  expect((await trade.account()).packaging[crate]).toBe(10);
});

test('a case size that was replaced 15 days ago is refused', async () => {
  const {trade, manager, lager} = await sellingCrates();
  await manager.send('product', {id: lager, caseSize: 25}, {createdAt: daysAgo(15)});

  const {body} = await trade.triesToOrder(200, inCasesOf(20, lager));

  expect(body.code).toBe('caseSizeExpired');
});

test('crates that are picked short come off the deposit', async () => {
  const {trade, keeper, driver, lager} = await sellingCrates();
  const orderId = await trade.orders(200);

  await keeper.send('dispatch', {
    orderId,
    driverId: driver.userId,
    lines: [{productId: lager, qty: 160}],
  });

  expect((await keeper.record('orders', orderId)).depositTotalCents).toBe(2480);
});

test.each([
  [45, 8],
  [5, 10],
])('a return of %d bottles leaves the store with %d of its 10 crates', async (qty, crates) => {
  const {trade, money, bottle, crate} = await sellingCrates();
  await money.delivered(200);

  await money.returned(qty);

  expect((await trade.account()).packaging).toEqual({[bottle]: 200 - qty, [crate]: crates});
});

test('voiding a return books its crates to the store again', async () => {
  const {trade, money, manager, crate} = await sellingCrates();
  await money.delivered(200);

  await manager.send('salesReturnVoid', {
    salesReturnId: await money.returned(45),
    reason: 'A slip',
  });

  expect((await trade.account()).packaging[crate]).toBe(10);
});
