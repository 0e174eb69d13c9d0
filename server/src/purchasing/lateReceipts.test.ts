import {standingOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';
import {ssccOf} from '../../../tests/support/pallets';

async function awaitingLager() {
  const company = await newDock();
  const {dock, keeper, lager} = company;
  const order = await dock.orders({[lager]: 100});
  const receipt = (more = {}, line = {}) => ({
    purchaseOrderId: order,
    lines: [{productId: lager, qty: 24, ...line}],
    ...more,
  });
  const standing = async () => standingOf(await keeper.record('purchaseOrders', order));
  return {...company, order, receipt, standing};
}

test('of two receipts with one delivery note, the second is stopped', async () => {
  const {keeper, manager, receipt, lager, stockOf} = await awaitingLager();

  const answers = await Promise.all([
    keeper.attempt('receipt', receipt({deliveryNote: 'N-7'})),
    manager.attempt('receipt', receipt({deliveryNote: ' n-7'})),
  ]);

  expect(answers.find(({status}) => status === 409).body).toMatchObject({
    code: 'receiptRepeated',
    number: 'GR-0001',
  });
  expect(await stockOf(lager)).toBe(24);
});

test('a repeated delivery note goes through once it is confirmed', async () => {
  const {keeper, receipt, lager, stockOf} = await awaitingLager();
  await keeper.send('receipt', receipt({deliveryNote: 'N-7'}));

  await keeper.send('receipt', receipt({deliveryNote: 'N-7', confirmedRepeat: true}));

  expect(await stockOf(lager)).toBe(48);
});

test('the note of a reversed receipt is free again', async () => {
  const {dock, keeper, receipt} = await awaitingLager();
  await dock.reverses(await keeper.send('receipt', receipt({deliveryNote: 'N-7'})));

  expect((await keeper.attempt('receipt', receipt({deliveryNote: 'N-7'}))).status).toBe(200);
});

test('another supplier may use the same note', async () => {
  const {dock, keeper, receipt, lager} = await awaitingLager();
  const supplierId = await keeper.send('supplier', {name: 'Another'});
  const purchaseOrderId = await dock.orders({[lager]: 24}, {supplierId});
  await keeper.send('receipt', receipt({deliveryNote: 'N-7'}));

  const answer = await keeper.attempt('receipt', receipt({deliveryNote: 'N-7', purchaseOrderId}));

  expect(answer.status).toBe(200);
});

test('a pallet that two keepers counted is stopped the second time', async () => {
  const {keeper, manager, receipt} = await awaitingLager();
  await keeper.send('receipt', receipt({}, {pallets: [ssccOf(1)]}));

  const answer = await manager.attempt('receipt', receipt({}, {pallets: [ssccOf(1)]}));

  expect(answer.body.code).toBe('receiptRepeated');
});

test('goods stay where they were counted, though the order has been moved', async () => {
  const {keeper, manager, order, receipt, warehouse, lager, stockOf} = await awaitingLager();
  const north = await manager.send('warehouse', {name: 'North', type: 'fixed'});
  await manager.send('purchaseOrder', {id: order, warehouseId: north});

  await keeper.send('receipt', receipt({warehouseId: warehouse}));

  expect([await stockOf(lager), await stockOf(lager, north)]).toEqual([24, 0]);
});

test('an order that got a new line meanwhile is not closed short', async () => {
  const {dock, keeper, order, receipt, standing, lager, stout} = await awaitingLager();
  await dock.triesToEdit(order, {[lager]: 100, [stout]: 60});

  await keeper.send(
    'receipt',
    receipt({closeShort: true, confirmedShort: [{productId: lager, qty: 76}]}),
  );

  expect(await standing()).toBe('partial');
});

test('an order is closed with the shortage that the keeper saw', async () => {
  const {keeper, receipt, standing, lager} = await awaitingLager();

  await keeper.send(
    'receipt',
    receipt({closeShort: true, confirmedShort: [{productId: lager, qty: 76}]}),
  );

  expect(await standing()).toBe('closed');
});

test('reversing the receipt that closed an order opens it again', async () => {
  const {dock, keeper, receipt, standing} = await awaitingLager();

  await dock.reverses(await keeper.send('receipt', receipt({closeShort: true})));

  expect(await standing()).toBe('open');
});

test('an order that was closed by hand stays closed when a receipt is reversed', async () => {
  const {dock, keeper, order, receipt, standing} = await awaitingLager();
  const id = await keeper.send('receipt', receipt());
  await dock.closes(order);

  await dock.reverses(id);

  expect(await standing()).toBe('closed');
});

test('the lots of a line cannot hold more than the line', async () => {
  const {keeper, receipt} = await awaitingLager();

  const answer = await keeper.attempt(
    'receipt',
    receipt({}, {lots: [{lot: 'L1', bestBefore: null, qty: 25}]}),
  );

  expect(answer.body.fields).toEqual([{path: '/payload/lines/0/lots', problem: 'tooLarge'}]);
});
