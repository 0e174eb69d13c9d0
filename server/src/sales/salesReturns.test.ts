import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

/** The store has signed for this much lager, at $2.00 and in a crate each. */
async function afterBuying(qty) {
  const company = await newTrade();
  const {trade, rep, store, warehouse, lager} = company;
  const order = await trade.delivers(qty);
  const returnOf = (returned, more = {}) => ({
    customerId: store,
    warehouseId: warehouse,
    lines: [{productId: lager, qty: returned, reason: 'unsold' as const}],
    ...more,
  });
  const takesBack = async (returned, more = {}, by = rep) =>
    by.record('salesReturns', await by.send('salesReturn', returnOf(returned, more)));
  return {...company, order, returnOf, takesBack};
}

test('returned goods go back into the chosen warehouse', async () => {
  const {manager, takesBack, lager, stockOf} = await afterBuying(10);
  const depot = await manager.send('warehouse', {name: 'East depot', type: 'fixed'});

  await takesBack(4, {warehouseId: depot});

  expect([await stockOf(lager), await stockOf(lager, depot)]).toEqual([990, 4]);
});

test('the credit counts like a payment against the open invoice', async () => {
  const {trade, takesBack, order} = await afterBuying(10);

  await takesBack(4);

  expect((await trade.account()).invoices).toMatchObject([{orderId: order, dueCents: 1_200}]);
});

test('the credit of a store that owes nothing goes to its next order', async () => {
  const {trade, takesBack} = await afterBuying(10);
  await trade.collects(2_000);
  await takesBack(4);

  const next = await trade.delivers(5);

  expect((await trade.account()).invoices).toMatchObject([{orderId: next, dueCents: 200}]);
});

test.each([
  [101, 20_250],
  [4, 850],
])('%d units are credited at what they were charged, newest first', async (qty, creditCents) => {
  const {manager, trade, takesBack, lager} = await afterBuying(100);
  await manager.send('product', {id: lager, priceCents: 250});
  await trade.delivers(1, {lines: [{productId: lager, qty: 1, priceCents: 250}]});
  await manager.send('product', {id: lager, priceCents: 900});

  expect(await takesBack(qty)).toMatchObject({creditCents});
});

test('units beyond what was bought go into stock with no credit', async () => {
  const {takesBack, lager, stockOf} = await afterBuying(10);

  const taken = await takesBack(14);

  expect(taken).toMatchObject({creditCents: 2_000, lines: [{qty: 14, qtyCredited: 10}]});
  expect(await stockOf(lager)).toBe(1_004);
});

test('units that were returned before are not credited again', async () => {
  const {takesBack} = await afterBuying(10);
  await takesBack(7);

  expect(await takesBack(7)).toMatchObject({creditCents: 600});
});

test('two lines of one product share what was bought', async () => {
  const {takesBack, lager} = await afterBuying(10);
  const lines = ['broken', 'unsold'].map(reason => ({productId: lager, qty: 6, reason}));

  const taken = await takesBack(12, {lines});

  expect(taken.lines).toMatchObject([{qtyCredited: 6}, {qtyCredited: 4}]);
});

test('an order that is not signed yet earns no credit', async () => {
  const {trade, takesBack} = await afterBuying(1);
  await trade.orders(10);

  expect(await takesBack(5)).toMatchObject({creditCents: 200});
});

test('only credited units take their packaging off the account', async () => {
  const {trade, takesBack} = await afterBuying(10);

  await takesBack(14);

  expect((await trade.account()).packaging).toEqual({});
});

test('a driver’s return goes onto the van', async () => {
  const {driver, takesBack, van, lager, stockOf} = await afterBuying(10);

  const taken = await takesBack(4, {warehouseId: van}, driver);

  expect([taken.kind, await stockOf(lager, van)]).toEqual(['van', 4]);
});

test('a driver returns into no other place than their own van', async () => {
  const {driver, returnOf} = await afterBuying(10);

  const answer = await driver.attempt('salesReturn', returnOf(4));

  expect(answer).toMatchObject({status: 409, body: {code: 'notOwnVan'}});
});

test('every line needs a reason', async () => {
  const {rep, returnOf, lager} = await afterBuying(10);

  const answer = await rep.attempt(
    'salesReturn',
    returnOf(4, {lines: [{productId: lager, qty: 4}]}),
  );

  expect(answer).toMatchObject({status: 400, body: {fields: [{path: '/payload/lines/0/reason'}]}});
});

test('an archived product can still be returned', async () => {
  const {manager, takesBack, lager} = await afterBuying(10);
  await manager.send('product', {...(await manager.record('products', lager)), archived: true});

  expect(await takesBack(4)).toMatchObject({creditCents: 800});
});

test('a posted return can’t be changed', async () => {
  const {rep, trade, takesBack, returnOf} = await afterBuying(10);
  const {id} = await takesBack(4);

  const again = await rep.attempt('salesReturn', returnOf(6, {id}));

  expect([again.body.code, await trade.balance()]).toEqual(['alreadyPosted', 1_200]);
});

test('a keeper takes no customer returns', async () => {
  const {keeper, returnOf} = await afterBuying(10);

  expect(await keeper.attempt('salesReturn', returnOf(4))).toMatchObject({status: 403});
});
