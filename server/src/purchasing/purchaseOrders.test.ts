import {dueOf, isAwaited, standingOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';

test('orders are numbered in turn', async () => {
  const {dock, lager} = await newDock();
  await dock.orders({[lager]: 1});

  const second = await dock.orders({[lager]: 1});

  expect((await dock.order(second)).number).toBe('PO-0002');
});

test("a line takes the product's cost unless it names one", async () => {
  const {dock, lager} = await newDock();

  const order = await dock.orders({[lager]: 1});

  expect((await dock.order(order)).lines[0].costCents).toBe(100);
});

test('an edit keeps the number and what has arrived', async () => {
  const {dock, lager} = await newDock();
  const order = await dock.orders({[lager]: 10});
  await dock.receives(order, lager, 10);

  await dock.triesToEdit(order, {[lager]: 15});

  expect(await dock.order(order)).toMatchObject({
    number: 'PO-0001',
    status: 'partial',
    lines: [{qtyOrdered: 15, qtyReceived: 10}],
  });
});

test('a line cannot be cut below what has arrived', async () => {
  const {dock, lager} = await newDock();
  const order = await dock.orders({[lager]: 10});
  await dock.receives(order, lager, 6);

  const answer = await dock.triesToEdit(order, {[lager]: 5});

  expect(answer.body).toMatchObject({code: 'belowReceived', lines: [{qtyReceived: 6}]});
});

test('a line that has goods cannot be left out', async () => {
  const {dock, lager, stout} = await newDock();
  const order = await dock.orders({[lager]: 10, [stout]: 10});
  await dock.receives(order, lager, 6);

  const answer = await dock.triesToEdit(order, {[stout]: 10});

  expect(answer.body.code).toBe('belowReceived');
});

test('the supplier stays once goods have arrived', async () => {
  const {dock, keeper, lager} = await newDock();
  const supplierId = await keeper.send('supplier', {name: 'Another'});
  const order = await dock.orders({[lager]: 10});
  await dock.receives(order, lager, 6);

  const answer = await dock.triesToEdit(order, {[lager]: 10}, {supplierId});

  expect(answer.body.code).toBe('purchaseOrderStarted');
});

test('an archived product cannot be ordered', async () => {
  const {dock, manager, lager} = await newDock();
  await manager.send('product', {...(await manager.record('products', lager)), archived: true});

  const answer = await manager.attempt('purchaseOrder', dock.orderPayload({[lager]: 1}));

  expect(answer.body).toMatchObject({code: 'productArchived', name: 'Lager'});
});

test('an order cannot be delivered to a van', async () => {
  const {dock, manager, lager} = await newDock();
  const warehouseId = await manager.send('warehouse', {name: 'Van', type: 'van'});

  const answer = await manager.attempt(
    'purchaseOrder',
    dock.orderPayload({[lager]: 1}, {warehouseId}),
  );

  expect(answer.body.code).toBe('needsFixedWarehouse');
});

test('closing short ends the wait and keeps the shortage on record', async () => {
  const {dock, keeper, manager, lager, stout} = await newDock();
  const keg = await manager.send('product', {
    name: 'Keg',
    barcode: 'KEG',
    unit: 'keg',
    priceCents: 1,
  });
  const purchaseOrderId = await dock.orders({[lager]: 200, [stout]: 20, [keg]: 2});
  const lines = [
    {productId: lager, qty: 50},
    {productId: stout, qty: 5},
    {productId: keg, qty: 2},
  ];

  await keeper.send('receipt', {purchaseOrderId, lines, closeShort: true});

  const order = await dock.order(purchaseOrderId);
  expect([standingOf(order), isAwaited(order)]).toEqual(['closed', false]);
  expect(order.lines.map(dueOf)).toEqual([150, 15, 0]);
});

test('a receipt that reaches a closed order is refused', async () => {
  const {dock, lager, stockOf} = await newDock();
  const order = await dock.orders({[lager]: 10});
  await dock.receives(order, lager, 4);
  await dock.closes(order);

  const answer = await dock.triesToReceive(order, lager, 6);

  expect(answer.body.code).toBe('purchaseOrderClosed');
  expect(await stockOf(lager)).toBe(4);
});

test('a receipt that reaches a cancelled order is refused', async () => {
  const {dock, keeper, lager} = await newDock();
  const purchaseOrderId = await dock.orders({[lager]: 10});
  await keeper.send('purchaseOrderCancel', {purchaseOrderId});

  const answer = await dock.triesToReceive(purchaseOrderId, lager, 6);

  expect(answer.body.code).toBe('purchaseOrderCancelled');
});

test('an order with goods cannot be cancelled', async () => {
  const {dock, keeper, lager} = await newDock();
  const purchaseOrderId = await dock.orders({[lager]: 10});
  await dock.receives(purchaseOrderId, lager, 1);

  const answer = await keeper.attempt('purchaseOrderCancel', {purchaseOrderId});

  expect(answer.body.code).toBe('purchaseOrderStarted');
});

test('an order that a keeper reopens takes goods again', async () => {
  const {dock, keeper, lager} = await newDock();
  const purchaseOrderId = await dock.orders({[lager]: 10});
  await dock.closes(purchaseOrderId);

  await keeper.send('purchaseOrderReopen', {purchaseOrderId});

  expect((await dock.triesToReceive(purchaseOrderId, lager, 10)).status).toBe(200);
});

test('the fill rate leaves out an excess and orders that are not due yet', async () => {
  const {dock, keeper, supplier, lager, stout} = await newDock();
  const order = await dock.orders({[lager]: 10, [stout]: 10});
  await dock.receives(order, lager, 12, {confirmedExcess: 2});
  await dock.receives(order, stout, 5);
  await dock.orders({[lager]: 500}, {expectedOn: '2099-01-01'});

  const fillRate = await keeper.call('GET', `/suppliers/${supplier}/fill-rate`);

  expect(fillRate).toEqual({ordered: 20, filled: 15});
});
