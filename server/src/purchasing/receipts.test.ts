import {randomUUID} from 'node:crypto';
import {dueOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';

test('receiving 50 of 100 leaves the order partial', async () => {
  const {dock, lager, stockOf} = await newDock();
  const order = await dock.orders({[lager]: 100});

  await dock.receives(order, lager, 50);

  expect(await dock.statusOf(order)).toBe('partial');
  expect(await stockOf(lager)).toBe(50);
});

test('a second receipt is added to the first and completes the order', async () => {
  const {dock, lager, stockOf} = await newDock();
  const order = await dock.orders({[lager]: 100});

  await dock.receives(order, lager, 50);
  await dock.receives(order, lager, 50);

  expect(await dock.statusOf(order)).toBe('received');
  expect(await stockOf(lager)).toBe(100);
});

test('an excess on the running total is refused with its figures', async () => {
  const {dock, lager, stockOf} = await newDock();
  const order = await dock.orders({[lager]: 10});
  await dock.receives(order, lager, 4);

  const answer = await dock.triesToReceive(order, lager, 8);

  expect(answer).toMatchObject({
    status: 409,
    body: {code: 'overReceipt', lines: [{productId: lager, qty: 8, due: 6, excess: 2}]},
  });
  expect(await stockOf(lager)).toBe(4);
});

test('a confirmed excess goes into stock and leaves nothing due', async () => {
  const {dock, lager, stockOf} = await newDock();
  const order = await dock.orders({[lager]: 10});
  await dock.receives(order, lager, 4);

  await dock.receives(order, lager, 8, {confirmedExcess: 2});

  const {status, lines} = await dock.order(order);
  expect([status, dueOf(lines[0]), await stockOf(lager)]).toEqual(['received', 0, 12]);
});

test('a tick for 2 extra does not cover 5 extra', async () => {
  const {dock, lager} = await newDock();
  const order = await dock.orders({[lager]: 10});
  await dock.receives(order, lager, 3);

  const answer = await dock.triesToReceive(order, lager, 12, {confirmedExcess: 2});

  expect(answer.body).toMatchObject({code: 'overReceipt', lines: [{excess: 5}]});
});

test('of two receipts sent at once, only the one that fits goes through', async () => {
  const {dock, lager, stockOf} = await newDock();
  const order = await dock.orders({[lager]: 10});

  const answers = await Promise.all([7, 7].map(qty => dock.triesToReceive(order, lager, qty)));

  expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  expect(await stockOf(lager)).toBe(7);
});

test('one unconfirmed line keeps the whole receipt out', async () => {
  const {dock, keeper, lager, stout, stockOf} = await newDock();
  const purchaseOrderId = await dock.orders({[lager]: 10, [stout]: 10});
  const lines = [
    {productId: lager, qty: 5},
    {productId: stout, qty: 11},
  ];

  await keeper.attempt('receipt', {purchaseOrderId, lines});

  expect([await stockOf(lager), await stockOf(stout)]).toEqual([0, 0]);
  expect(await dock.statusOf(purchaseOrderId)).toBe('open');
});

test("one line's excess does not cover another's shortage", async () => {
  const {dock, keeper, lager, stout} = await newDock();
  const purchaseOrderId = await dock.orders({[lager]: 10, [stout]: 10});
  const lines = [
    {productId: lager, qty: 12, confirmedExcess: 2},
    {productId: stout, qty: 8},
  ];

  await keeper.send('receipt', {purchaseOrderId, lines});

  expect(await dock.statusOf(purchaseOrderId)).toBe('partial');
});

test('lines that repeat a product are added up before the check', async () => {
  const {dock, keeper, lager} = await newDock();
  const purchaseOrderId = await dock.orders({[lager]: 10});
  const line = {productId: lager, qty: 6};

  const answer = await keeper.attempt('receipt', {purchaseOrderId, lines: [line, line]});

  expect(answer.body).toMatchObject({code: 'overReceipt', lines: [{excess: 2}]});
});

test('refused goods stay out of stock and stay due', async () => {
  const {dock, lager, stockOf} = await newDock();
  const order = await dock.orders({[lager]: 5});

  await dock.receives(order, lager, 3, {qtyRefused: 2, refusedReason: 'broken'});

  const {status, lines} = await dock.order(order);
  expect([status, dueOf(lines[0]), await stockOf(lager)]).toEqual(['partial', 2, 3]);
});

test('refusing everything still posts', async () => {
  const {dock, lager} = await newDock();
  const order = await dock.orders({[lager]: 5});

  await dock.receives(order, lager, 0, {qtyRefused: 5, refusedReason: 'expired'});

  expect(await dock.order(order)).toMatchObject({status: 'open', lines: [{qtyRefused: 5}]});
});

test('refused goods need a reason', async () => {
  const {dock, lager} = await newDock();
  const order = await dock.orders({[lager]: 5});

  const answer = await dock.triesToReceive(order, lager, 3, {qtyRefused: 2});

  expect(answer).toMatchObject({
    status: 400,
    body: {fields: [{path: '/payload/lines/0/refusedReason', problem: 'required'}]},
  });
});

test('a product that is not on the order needs the tick', async () => {
  const {dock, lager, stout} = await newDock();
  const order = await dock.orders({[lager]: 5});

  const answer = await dock.triesToReceive(order, stout, 3);

  expect(answer.body).toMatchObject({code: 'overReceipt', lines: [{due: 0, excess: 3}]});
});

test('an accepted product that was not ordered becomes a line with 0 ordered', async () => {
  const {dock, lager, stout} = await newDock();
  const order = await dock.orders({[lager]: 5});

  await dock.receives(order, stout, 3, {confirmedExcess: 3});

  expect((await dock.order(order)).lines[1]).toMatchObject({qtyOrdered: 0, qtyReceived: 3});
});

test('a truck with no order is received under its supplier', async () => {
  const {dock, keeper, supplier, lager, stockOf} = await newDock();

  const receipt = await dock.stocks(lager, 24);

  expect(await keeper.record('receipts', receipt)).toMatchObject({
    supplierId: supplier,
    purchaseOrderId: null,
  });
  expect(await stockOf(lager)).toBe(24);
});

test('an archived product can still be received against its order', async () => {
  const {dock, manager, lager, stockOf} = await newDock();
  const order = await dock.orders({[lager]: 5});
  await manager.send('product', {...(await manager.record('products', lager)), archived: true});

  await dock.receives(order, lager, 5);

  expect(await stockOf(lager)).toBe(5);
});

test('a receipt for an unknown order is refused', async () => {
  const {dock, lager} = await newDock();

  const answer = await dock.triesToReceive(randomUUID(), lager, 5);

  expect(answer).toMatchObject({status: 409, body: {code: 'notFound'}});
});
