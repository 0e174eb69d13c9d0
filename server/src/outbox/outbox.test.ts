import {DAY_MS} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';

async function withReceiptToSend() {
  const company = await newDock();
  const purchaseOrderId = await company.dock.orders({[company.lager]: 50});
  return {
    ...company,
    receipt: {id: randomUUID(), purchaseOrderId, lines: [{productId: company.lager, qty: 10}]},
  };
}

const daysFromNow = days => new Date(Date.now() + days * DAY_MS).toISOString();
const daysSince = instant => (Date.now() - Date.parse(instant)) / DAY_MS;

test('an item sent five times at once is applied once, with one answer', async () => {
  const {keeper, receipt, lager, stockOf} = await withReceiptToSend();
  const id = randomUUID();

  const answers = await Promise.all(
    [1, 2, 3, 4, 5].map(() => keeper.attempt('receipt', receipt, {id})),
  );

  expect(answers).toEqual(Array(5).fill({status: 200, body: {id, number: 'GR-0001'}}));
  expect(await stockOf(lager)).toBe(10);
});

test('the same document under a new item id is applied once', async () => {
  const {keeper, receipt, lager, stockOf} = await withReceiptToSend();

  await keeper.send('receipt', receipt);
  await keeper.send('receipt', receipt);

  expect(await stockOf(lager)).toBe(10);
});

test('a posted document cannot be replaced by one with other figures', async () => {
  const {keeper, receipt, lager} = await withReceiptToSend();
  await keeper.send('receipt', receipt);

  const answer = await keeper.attempt('receipt', {...receipt, lines: [{productId: lager, qty: 3}]});

  expect(answer).toMatchObject({status: 409, body: {code: 'alreadyPosted'}});
});

test('a known item id for another record is refused', async () => {
  const {keeper, receipt} = await withReceiptToSend();
  const id = randomUUID();
  await keeper.send('receipt', receipt, {id});

  const answer = await keeper.attempt('receipt', {...receipt, id: randomUUID()}, {id});

  expect(answer).toMatchObject({status: 409, body: {code: 'itemIdTaken'}});
});

test('a known item whose payload an upgrade has rewritten is a repeat', async () => {
  const {keeper, supplier} = await newDock();
  const id = randomUUID();
  await keeper.send('supplier', {id: supplier, name: 'Vale', phone: '+1 202 555 0110'}, {id});

  const answer = await keeper.attempt('supplier', {id: supplier, name: 'Vale'}, {id});

  expect(answer).toEqual({status: 200, body: {id, number: null}});
});

test('a handshake names only the items that were never accepted', async () => {
  const {keeper, receipt} = await withReceiptToSend();
  const itemIds = [randomUUID(), randomUUID(), randomUUID()];
  await keeper.send('receipt', receipt, {id: itemIds[0]});
  await keeper.send('receipt', receipt, {id: itemIds[1]});

  const {unknownIds} = await keeper.call('POST', '/handshake', {itemIds});

  expect(unknownIds).toEqual([itemIds[2]]);
});

test('a refusal uses up no document number', async () => {
  const {dock, lager} = await newDock();
  await dock.stocks(lager, 5);
  await dock.returns(null, lager, 99);

  expect((await dock.returns(null, lager, 1)).body.number).toBe('PR-0001');
});

test('a rep may not post a receipt', async () => {
  const {rep, receipt} = await withReceiptToSend();

  expect(await rep.attempt('receipt', receipt)).toMatchObject({
    status: 403,
    body: {code: 'forbidden'},
  });
});

test('a record keeps when it happened and when the server got it', async () => {
  const {keeper, receipt} = await withReceiptToSend();

  await keeper.send('receipt', receipt, {createdAt: daysFromNow(-3)});

  const {createdAt, recordedAt} = await keeper.record('receipts', receipt.id);
  expect(daysSince(createdAt)).toBeCloseTo(3);
  expect(daysSince(recordedAt)).toBeCloseTo(0);
});

test('the time of a record is corrected for a phone whose clock is a year ahead', async () => {
  const {keeper, receipt} = await withReceiptToSend();

  await keeper.send('receipt', receipt, {createdAt: daysFromNow(364), sentAt: daysFromNow(365)});

  expect(daysSince((await keeper.record('receipts', receipt.id)).createdAt)).toBeCloseTo(1);
});

test("the time of a count's line is corrected for a clock that is a minute slow", async () => {
  const {keeper, receipt, warehouse: warehouseId, lager, stockOf} = await withReceiptToSend();
  await keeper.send('receipt', receipt);
  const at = new Date(Date.now() - 60_000).toISOString();
  const lines = [{productId: lager, qtyCounted: 10, countedAt: at}];

  await keeper.send(
    'stockCount',
    {warehouseId, reason: 'Weekly', lines},
    {createdAt: at, sentAt: at},
  );

  expect(await stockOf(lager)).toBe(10);
});

test('a record is never dated in the future', async () => {
  const {keeper, receipt} = await withReceiptToSend();

  await keeper.send('receipt', receipt, {createdAt: daysFromNow(30)});

  expect(daysSince((await keeper.record('receipts', receipt.id)).createdAt)).toBeCloseTo(0);
});
