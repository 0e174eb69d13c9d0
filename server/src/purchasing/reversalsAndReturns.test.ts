import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';

async function afterReceiving(qty, ordered) {
  const company = await newDock();
  const order = await company.dock.orders({[company.lager]: ordered});
  return {...company, order, receipt: await company.dock.receives(order, company.lager, qty)};
}

test('reversing the receipt that overfilled an order makes it partial again', async () => {
  const {dock, order, lager, stockOf} = await afterReceiving(4, 10);
  const second = await dock.receives(order, lager, 8, {confirmedExcess: 2});

  await dock.reverses(second);

  expect([await stockOf(lager), await dock.statusOf(order)]).toEqual([4, 'partial']);
});

test('reversing every receipt opens the order and keeps all four ledger rows', async () => {
  const {dock, order, receipt, lager, ledgerOf} = await afterReceiving(4, 10);
  await dock.reverses(await dock.receives(order, lager, 8, {confirmedExcess: 2}));

  await dock.reverses(receipt);

  expect(await dock.statusOf(order)).toBe('open');
  expect((await ledgerOf(lager)).map(entry => [entry.documentNumber, entry.qty])).toEqual([
    ['RV-0002', -4],
    ['RV-0001', -8],
    ['GR-0002', 8],
    ['GR-0001', 4],
  ]);
});

test('a receipt whose goods are gone cannot be reversed', async () => {
  const {dock, receipt, lager, stockOf} = await afterReceiving(30, 30);
  await dock.returns(null, lager, 25);

  const answer = await dock.reverses(receipt);

  expect(answer.body).toMatchObject({code: 'stockShort', lines: [{available: 5, shortfall: 25}]});
  expect(await stockOf(lager)).toBe(5);
});

test('a receipt is reversed at most once', async () => {
  const {dock, receipt, lager} = await afterReceiving(5, 5);
  await dock.stocks(lager, 20);
  await dock.reverses(receipt);

  expect((await dock.reverses(receipt)).body.code).toBe('receiptReversed');
});

test('a receipt cannot be reversed after a return', async () => {
  const {dock, receipt, lager} = await afterReceiving(5, 5);
  await dock.stocks(lager, 20);
  await dock.returns(receipt, lager, 1);

  expect((await dock.reverses(receipt)).body.code).toBe('receiptHasReturns');
});

test('a return is capped by what its receipt brought, less earlier returns', async () => {
  const {dock, receipt, lager, stockOf} = await afterReceiving(5, 5);
  await dock.stocks(lager, 20);
  await dock.returns(receipt, lager, 2);

  const answer = await dock.returns(receipt, lager, 4);

  expect(answer.body).toMatchObject({code: 'beyondReceipt', lines: [{returnable: 3}]});
  expect(await stockOf(lager)).toBe(23);
});

test('a return is capped by stock', async () => {
  const {dock, lager} = await afterReceiving(5, 5);

  const answer = await dock.returns(null, lager, 7);

  expect(answer.body).toMatchObject({code: 'stockShort', lines: [{shortfall: 2}]});
});

test('goods returned to be replaced are due again', async () => {
  const {dock, order, receipt, lager} = await afterReceiving(5, 5);

  await dock.returns(receipt, lager, 2, 'replace');

  expect(await dock.order(order)).toMatchObject({
    status: 'partial',
    lines: [{qtyReceived: 3, qtyReturned: 2}],
  });
});

test('goods returned for credit are not due again', async () => {
  const {dock, order, receipt, lager} = await afterReceiving(5, 5);

  await dock.returns(receipt, lager, 2, 'credit');

  expect(await dock.order(order)).toMatchObject({status: 'received', lines: [{qtyReturned: 2}]});
});

test('nothing can be returned against a reversed receipt', async () => {
  const {dock, receipt, lager} = await afterReceiving(5, 5);
  await dock.stocks(lager, 20);
  await dock.reverses(receipt);

  expect((await dock.returns(receipt, lager, 1)).body.code).toBe('receiptReversed');
});
