import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';

/** 100 lager in stock, of which 30 came on an order for 48. Five of those have gone back. */
async function afterSendingBack() {
  const company = await newDock();
  const {dock, manager, keeper, supplier, warehouse, lager} = company;
  await dock.stocks(lager, 70);
  const orderId = await dock.orders({[lager]: 48});
  const receiptId = await dock.receives(orderId, lager, 30);
  const syncs = () =>
    keeper.send('purchaseReturn', {
      supplierId: supplier,
      warehouseId: warehouse,
      receiptId,
      settlement: 'replace',
      lines: [{productId: lager, qty: 5, reason: 'wrong'}],
      handedOver: true,
    });
  const matters = async () =>
    Object.values((await manager.books()).notices).map(notice => notice.matter);
  return {...company, orderId, receiptId, syncs, matters};
}

test('a return for an order that was closed meanwhile is recorded, with a notice', async () => {
  const {dock, orderId, syncs, matters, stockOf, lager} = await afterSendingBack();
  await dock.closes(orderId);

  await syncs();

  expect(await stockOf(lager)).toBe(95);
  expect(await matters()).toMatchObject([{refusal: {code: 'purchaseOrderClosed'}}]);
});

test('a return for a receipt that was reversed meanwhile is recorded without it', async () => {
  const {dock, keeper, receiptId, syncs, matters} = await afterSendingBack();
  await dock.reverses(receiptId);

  const id = await syncs();

  expect((await keeper.record('purchaseReturns', id)).receiptId).toBeNull();
  expect(await matters()).toMatchObject([{refusal: {code: 'receiptReversed'}}]);
});
