import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';
import {moment} from '../../../tests/support/moment';

async function afterReceiving120(line = {}) {
  const company = await newDock();
  const {dock, keeper, lager, warehouse} = company;
  const order = await dock.orders({[lager]: 120});
  const receipt = await dock.receives(order, lager, 120, line);
  return {
    ...company,
    order,
    receipt,
    corrects: (qty, more = {}) =>
      keeper.attempt('receiptCorrection', {
        receiptId: receipt,
        productId: lager,
        qty,
        reason: 'Miscounted',
        ...more,
      }),
    entersAgain: qty =>
      keeper.attempt('receipt', {
        purchaseOrderId: order,
        replacesId: receipt,
        lines: [{productId: lager, qty}],
      }),
    async counts(qtyCounted) {
      await moment();
      await keeper.send('stockCount', {
        warehouseId: warehouse,
        reason: 'Weekly',
        lines: [{productId: lager, qtyCounted}],
      });
      await moment();
    },
  };
}

test('120 is corrected to 96 though 12 have left, and 24 are due again', async () => {
  const {dock, order, corrects, lager, stockOf} = await afterReceiving120();
  await dock.returns(null, lager, 12);

  const answer = await corrects(96);

  expect([answer.body.number, await stockOf(lager)]).toEqual(['GC-0001', 84]);
  expect(await dock.order(order)).toMatchObject({status: 'partial', lines: [{qtyReceived: 96}]});
});

test('two people who correct one mistake correct it once', async () => {
  const {corrects, lager, stockOf} = await afterReceiving120();

  await Promise.all([corrects(96), corrects(96)]);

  expect(await stockOf(lager)).toBe(96);
});

test('a line’s only lot follows its correction', async () => {
  const {keeper, receipt, corrects} = await afterReceiving120({
    lots: [{lot: 'L1', bestBefore: null, qty: 120}],
  });

  await corrects(96);

  expect((await keeper.record('receipts', receipt)).lines).toMatchObject([
    {qty: 96, lots: [{qty: 96}]},
  ]);
});

test('a correction beyond the order needs the tick', async () => {
  const {corrects} = await afterReceiving120();

  expect((await corrects(130)).body).toMatchObject({code: 'overReceipt', lines: [{excess: 10}]});
  expect((await corrects(130, {confirmedExcess: 10})).status).toBe(200);
});

test('a line cannot be corrected below what was sent back of it', async () => {
  const {dock, receipt, corrects, lager} = await afterReceiving120();
  await dock.returns(receipt, lager, 12);

  expect((await corrects(10)).body).toMatchObject({code: 'belowReturned', qtyReturned: 12});
});

test('reversing a corrected receipt takes out what it now says', async () => {
  const {dock, order, receipt, corrects, lager, stockOf} = await afterReceiving120();
  await corrects(96);

  await dock.reverses(receipt);

  expect([await stockOf(lager), await dock.statusOf(order)]).toEqual([0, 'open']);
});

test('a correction does not undo the count that found the mistake', async () => {
  const {counts, corrects, lager, stockOf} = await afterReceiving120();
  await counts(96);

  expect((await corrects(96)).status).toBe(200);
  expect(await stockOf(lager)).toBe(96);
});

test('reversing a receipt and entering it again does not undo a count in between', async () => {
  const {dock, receipt, counts, entersAgain, lager, stockOf} = await afterReceiving120();
  await counts(96);
  await dock.reverses(receipt);

  expect((await entersAgain(96)).status).toBe(200);
  expect(await stockOf(lager)).toBe(96);
});

test('only a reversed receipt is entered again', async () => {
  const {entersAgain} = await afterReceiving120();

  expect((await entersAgain(96)).body.code).toBe('receiptNotReversed');
});

test('a receipt is entered again at most once', async () => {
  const {dock, receipt, entersAgain} = await afterReceiving120();
  await dock.reverses(receipt);
  await entersAgain(48);

  expect((await entersAgain(48)).body.code).toBe('receiptEnteredAgain');
});
