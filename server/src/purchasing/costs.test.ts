import {goodsCostOf, orderedCostOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newBuyer} from '../../../tests/support/buying';

test('100 cases bought at 12.59 come to 1,259.00', async () => {
  const {dock, lager} = await newBuyer();

  const id = await dock.orders({[lager]: 2_400});

  expect(orderedCostOf((await dock.order(id)).lines)).toBe(125_900);
});

test('loose units are bought at the unit cost', async () => {
  const {dock, lager} = await newBuyer();

  const id = await dock.orders({[lager]: 26});

  expect(orderedCostOf((await dock.order(id)).lines)).toBe(1_259 + 2 * 52);
});

test('with no unit cost, loose units are a share of a case', async () => {
  const {dock, manager, lager} = await newBuyer();
  await manager.send('product', {id: lager, costCents: null});

  const id = await dock.orders({[lager]: 6});

  expect(orderedCostOf((await dock.order(id)).lines)).toBe(315);
});

test('a line that names only a unit cost is bought by the unit', async () => {
  const {dock, lager} = await newBuyer();

  const id = await dock.orders({}, {lines: [{productId: lager, qtyOrdered: 48, costCents: 50}]});

  expect(orderedCostOf((await dock.order(id)).lines)).toBe(2_400);
});

test('a line keeps its case size and costs when the product changes', async () => {
  const {dock, manager, lager} = await newBuyer();
  const id = await dock.orders({[lager]: 24});
  await manager.send('product', {id: lager, caseSize: 20, caseCostCents: 1_100});

  await dock.triesToEdit(id, {[lager]: 48});

  expect(orderedCostOf((await dock.order(id)).lines)).toBe(2_518);
});

test('a product that comes loose can have no case cost on an order', async () => {
  const {dock, keeper, stout} = await newBuyer();
  const lines = [{productId: stout, qtyOrdered: 24, caseCostCents: 900}];

  const answer = await keeper.attempt('purchaseOrder', dock.orderPayload({}, {lines}));

  expect(answer.body).toMatchObject({code: 'noCaseSize', name: 'Stout'});
});

test("a receipt is worth the order's costs, and not today's", async () => {
  const {dock, keeper, manager, lager} = await newBuyer();
  const order = await dock.orders({[lager]: 48});
  await manager.send('product', {id: lager, caseCostCents: 1_400});

  const id = await dock.receives(order, lager, 48);

  expect(goodsCostOf((await keeper.record('receipts', id)).lines)).toBe(2_518);
});

test("a delivery with no order is worth the product's costs", async () => {
  const {dock, keeper, lager} = await newBuyer();

  const id = await dock.stocks(lager, 24);

  expect(goodsCostOf((await keeper.record('receipts', id)).lines)).toBe(1_259);
});
