import {expect, test} from 'vitest';
import {newBuyer} from '../../../tests/support/buying';

/** 100 cases were billed, and the receipt says 96. */
async function overbilled() {
  const company = await newBuyer();
  const receiptId = await company.takesCases(96);
  const {purchaseOrderId} = await company.keeper.record('receipts', receiptId);
  const correction = {receiptId, productId: company.lager, qty: 2_400, reason: 'Miscounted'};
  const invoice = await company.bills(125_900, [receiptId], {includesDeposits: true});
  return {...company, receiptId, purchaseOrderId, correction, invoice};
}

test('the difference follows a corrected receipt', async () => {
  const {keeper, correction, invoice, differenceOn} = await overbilled();

  await keeper.send('receiptCorrection', correction);

  expect(await differenceOn(invoice)).toBe(0);
});

test('the managers are told when invoiced goods change in value', async () => {
  const {keeper, manager, correction, invoice} = await overbilled();

  await keeper.send('receiptCorrection', correction);

  expect(Object.values((await manager.books()).notices)).toMatchObject([
    {documentId: invoice, matter: {kind: 'invoicedValueChanged', amountCents: 5_036}},
  ]);
});

test('a reversed receipt counts as nothing on its invoice', async () => {
  const {dock, receiptId, invoice, differenceOn} = await overbilled();

  await dock.reverses(receiptId);

  expect(await differenceOn(invoice)).toBe(125_900);
});

test('a receipt that is entered again takes its place on the invoice', async () => {
  const {dock, keeper, lager, receiptId, purchaseOrderId, invoice, differenceOn} =
    await overbilled();
  await dock.reverses(receiptId);

  await keeper.send('receipt', {
    purchaseOrderId,
    replacesId: receiptId,
    lines: [{productId: lager, qty: 2_400}],
  });

  expect(await differenceOn(invoice)).toBe(0);
});

test('the difference follows a cost that is put right on the order', async () => {
  const {keeper, lager, purchaseOrderId, invoice, differenceOn} = await overbilled();

  await keeper.send('purchaseOrder', {
    id: purchaseOrderId,
    lineEdits: {put: [{productId: lager, caseCostCents: 1_300}], removed: []},
  });

  expect(await differenceOn(invoice)).toBe(125_900 - 96 * 1_300);
});

test('the difference follows corrected packaging', async () => {
  const {keeper, manager, receiptId, invoice, differenceOn} = await overbilled();
  const typeId = await manager.send('packagingType', {name: 'Pallet', depositCents: 1_000});

  await keeper.send('packagingCorrection', {
    receiptId,
    packaging: [{typeId, qty: 2}],
    reason: 'Forgotten',
  });

  expect(await differenceOn(invoice)).toBe(3_036);
});

test('a receipt that was reversed first can go on no invoice', async () => {
  const {dock, takesCases, triesToBill} = await newBuyer();
  const receipt = await takesCases(1);
  await dock.reverses(receipt);

  const {body} = await triesToBill(1_259, [receipt]);

  expect(body.code).toBe('receiptReversed');
});
