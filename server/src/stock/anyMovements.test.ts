import {inTransitOf, lostInTransit, stockOf, sumOf} from '@draybook/domain';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {expect, test, vi} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

vi.setConfig({testTimeout: 120_000});

/** Returns the document's id, whether or not a rule refuses it. */
async function tries(client, entity, payload) {
  const id = randomUUID();
  const {status} = await client.attempt(entity, {id, ...payload});
  expect([200, 404, 409]).toContain(status);
  return id;
}

async function movesVan({driver, trade, van, warehouse, lager}, direction, {qty, off, pick}) {
  const lines = [{productId: lager, qtyRequested: qty}];
  const id = await tries(driver, 'vanLoad', {
    vanId: van,
    warehouseId: warehouse,
    direction,
    lines,
    empties: [],
  });
  const rest = pick % 2 ? 'missing' : 'onVan';
  if (pick % 5 === 0) await trade.rejects(id);
  else await trade.approves(id, {lines: [{productId: lager, qty: qty + off}], rest});
}

const oneOf = (ids, pick) => ids[pick % ids.length] ?? randomUUID();

/** `off` is how far a count is from what was expected, and `pick` makes a step's other choices. */
const movements = {
  arrive: async ({dock, lager, receipts}, {qty}) => receipts.push(await dock.stocks(lager, qty)),
  reverse: ({dock, receipts}, {pick}) => dock.reverses(oneOf(receipts, pick)),
  sendBack: ({dock, lager}, {qty}) => dock.returns(null, lager, qty),
  async transfer({keeper, places, lager, transfers}, {qty, pick}) {
    const [fromId, toId] = pick % 3 ? places : [places[1], places[0]];
    const id = await tries(keeper, 'transfer', {fromId, toId, lines: [{productId: lager, qty}]});
    transfers.push({id, qty});
  },
  async receiveTransfer({keeper, lager, transfers}, {off, pick}) {
    const sent = transfers[pick % transfers.length];
    if (!sent) return;
    const lines = [{productId: lager, qty: sent.qty + off}];
    await tries(keeper, 'transferReceipt', {transferId: sent.id, lines, lossReason: 'Broken'});
  },
  count: ({keeper, places, lager}, {qty, off, pick}) =>
    tries(keeper, 'stockCount', {
      warehouseId: oneOf(places, pick),
      reason: 'Routine count',
      lines: [{productId: lager, qtyShown: qty, qtyCounted: qty + off}],
    }),
  load: (company, step) => movesVan(company, 'load', {...step, qty: step.qty * 3}),
  unload: (company, step) => movesVan(company, 'unload', step),
  order: async ({rep, trade, orders}, {qty}) =>
    orders.push(await tries(rep, 'order', trade.orderPayload(qty))),
  dispatch: ({keeper, driver, orders}, {pick}) =>
    tries(keeper, 'dispatch', {orderId: oneOf(orders, pick), driverId: driver.userId}),
  sellFromVan: async ({driver, trade, van, orders}, {qty}) =>
    orders.push(
      await tries(driver, 'order', trade.orderPayload(qty, {mode: 'van', warehouseId: van})),
    ),
  cancel: ({manager, orders}, {pick}) =>
    tries(manager, 'orderCancel', {orderId: oneOf(orders, pick), reason: 'Closed'}),
  takeBack: ({manager, store, places, lager}, {qty, pick}) =>
    tries(manager, 'salesReturn', {
      customerId: store,
      warehouseId: oneOf(places, pick),
      lines: [{productId: lager, qty, reason: 'unsold'}],
    }),
};

const everyMovementThrice = Object.keys(movements).flatMap(name => [name, name, name]);
const whole = {minLength: everyMovementThrice.length, maxLength: everyMovementThrice.length};

const step = fc.record({
  qty: fc.integer({min: 2, max: 12}),
  off: fc.integer({min: -2, max: 1}),
  pick: fc.nat(),
});

/** What came from suppliers, and where it went other than into stock. */
async function accountsOf({manager, lager, ledgerOf}) {
  const rowsOf = async table => (await manager.call('GET', `/history/${table}`)).rows;
  const unitsOn = rows => sumOf(rows, row => row.lines[0].qty);
  const transfers = await rowsOf('transfers');
  // A reversal corrects the count that followed its receipt, so only the ledger has a count's sum.
  const found = (await ledgerOf(lager)).filter(({kind}) =>
    ['stockCount', 'vanLoss'].includes(kind),
  );
  return {
    bought:
      unitsOn((await rowsOf('receipts')).filter(receipt => !receipt.reversalId)) -
      unitsOn(await rowsOf('purchaseReturns')),
    inTransit: inTransitOf(transfers)[lager] ?? 0,
    atCustomers:
      unitsOn((await rowsOf('orders')).filter(order => order.status === 'delivering')) -
      unitsOn(await rowsOf('salesReturns')),
    lost: sumOf(transfers, lostInTransit) - sumOf(found, move => move.qty),
  };
}

function afterAnyMovements(check) {
  const anyOrder = fc.noBias(fc.shuffledSubarray(everyMovementThrice, whole));
  const holds = fc.asyncProperty(anyOrder, fc.array(step, whole), async (names, steps) => {
    const trading = await newTrade({inStock: 60});
    const depot = await trading.manager.send('warehouse', {name: 'East depot', type: 'fixed'});
    const places = [trading.warehouse, depot, trading.van];
    const company = {...trading, places, receipts: [], transfers: [], orders: []};
    for (const [index, name] of names.entries()) await movements[name](company, steps[index]);
    await check(company);
  });
  return fc.assert(holds, {seed: 1, numRuns: 4, endOnFailure: true});
}

test('after any movements, goods are neither made nor lost', () =>
  afterAnyMovements(async company => {
    const {bought, inTransit, atCustomers, lost} = await accountsOf(company);
    const {stock} = await company.manager.books();
    const inStock = sumOf(company.places, id => stockOf(stock, id, company.lager));

    expect(inStock + inTransit + atCustomers + lost).toBe(bought);
  }));

test('after movements of all 12 kinds, the stock of each place equals its ledger', async () => {
  const kinds = new Set();

  await afterAnyMovements(async ({manager, places, lager, ledgerOf}) => {
    const [{stock}, ledger] = [await manager.books(), await ledgerOf(lager)];
    const sumAt = id => sumOf(ledger, move => (move.warehouseId === id ? move.qty : 0));
    for (const move of ledger) kinds.add(move.kind);

    expect(places.map(sumAt)).toEqual(places.map(id => stockOf(stock, id, lager)));
  });

  expect(kinds.size).toBe(12);
});
