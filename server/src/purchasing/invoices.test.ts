import {checkInvoice, notTakenInBy} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newBuyer} from '../../../tests/support/buying';

test('billed for 100 cases at 12.59 when 96 were taken is 50.36 too much', async () => {
  const {takesCases, bills, differenceOn} = await newBuyer();

  const id = await bills(125_900, [await takesCases(96)]);

  expect(await differenceOn(id)).toBe(5_036);
});

test('a credit return comes off what is owed', async () => {
  const {takesCases, returnsCases, bills, differenceOn} = await newBuyer();
  const receipt = await takesCases(100);

  const id = await bills(120_864, [receipt], {returnIds: [await returnsCases(receipt, 4)]});

  expect(await differenceOn(id)).toBe(0);
});

test('an invoice of returns alone is a credit note', async () => {
  const {takesCases, returnsCases, bills, differenceOn} = await newBuyer();
  const sentBack = await returnsCases(await takesCases(100), 4);

  const id = await bills(5_000, [], {returnIds: [sentBack]});

  expect(await differenceOn(id)).toBe(36);
});

test('replaced goods are owed once', async () => {
  const {dock, lager, returnsCases, bills, differenceOn} = await newBuyer();
  const order = await dock.orders({[lager]: 2_400});
  const first = await dock.receives(order, lager, 2_400);
  const returnIds = [await returnsCases(first, 4, 'replace')];

  const id = await bills(125_900, [first, await dock.receives(order, lager, 96)], {returnIds});

  expect(await differenceOn(id)).toBe(0);
});

test.each([
  [false, 12_590],
  [true, 12_590 + 900],
])(
  'deposits, less those handed back, are compared only if included (%s)',
  async (includesDeposits, cents) => {
    const {dock, keeper, manager, lager, bills} = await newBuyer();
    const typeId = await manager.send('packagingType', {name: 'Crate', depositCents: 150});
    await manager.send('product', {id: lager, caseSize: 24, casePackagingTypeId: typeId});
    const receipt = await keeper.send('receipt', {
      purchaseOrderId: await dock.orders({[lager]: 240}),
      lines: [{productId: lager, qty: 240}],
      handedBack: [{typeId, qty: 4}],
    });

    const id = await bills(cents, [receipt], {includesDeposits});

    expect(checkInvoice(await manager.record('supplierInvoices', id))).toMatchObject({
      depositCents: 900,
      differenceCents: 0,
    });
  },
);

test('a shortage that a later receipt made up is not listed', async () => {
  const {dock, keeper, lager} = await newBuyer();
  const order = await dock.orders({[lager]: 240});
  await dock.receives(order, lager, 120, {qtyRefused: 24, refusedReason: 'broken'});
  await dock.receives(order, lager, 48);

  const {receipts} = await keeper.books();

  expect(notTakenInBy(Object.values(receipts))).toMatchObject([{qtyMissing: 48, qtyRefused: 24}]);
});

test('a receipt is on one invoice at most', async () => {
  const {takesCases, bills, triesToBill} = await newBuyer();
  const receipt = await takesCases(100);
  await bills(125_900, [receipt]);

  const {body} = await triesToBill(125_900, [receipt], {invoiceNumber: 'HB-1002'});

  expect(body).toMatchObject({code: 'alreadyInvoiced', number: 'GR-0001'});
});

test("a supplier's number is used once, in any letter case", async () => {
  const {takesCases, bills, triesToBill} = await newBuyer();
  await bills(125_900, [await takesCases(100)]);

  const {body} = await triesToBill(1_259, [await takesCases(1)], {invoiceNumber: ' hb-1001'});

  expect(body.code).toBe('invoiceNumberUsed');
});

test('another supplier may use the same number', async () => {
  const {dock, manager, lager, takesCases, bills, triesToBill} = await newBuyer();
  await bills(125_900, [await takesCases(100)]);
  const supplierId = await manager.send('supplier', {name: 'Vale Cider'});
  const receipt = await dock.receives(await dock.orders({[lager]: 24}, {supplierId}), lager, 24);

  const {body} = await triesToBill(1_259, [receipt], {supplierId});

  expect(body.number).toBe('SI-0002');
});

test("an invoice covers no other supplier's receipt", async () => {
  const {manager, takesCases, triesToBill} = await newBuyer();
  const supplierId = await manager.send('supplier', {name: 'Vale Cider'});

  const {body} = await triesToBill(1_259, [await takesCases(1)], {supplierId});

  expect(body.code).toBe('receiptOfOtherSupplier');
});

test('of two managers who enter one invoice together, one is told that it is there', async () => {
  const {manager, hire, takesCases, invoicePayload} = await newBuyer();
  const invoice = invoicePayload(125_900, [await takesCases(100)]);

  const answers = await Promise.all(
    [manager, await hire('manager')].map(each => each.attempt('supplierInvoice', invoice)),
  );

  expect(answers.map(({body}) => body.code ?? body.number).sort()).toEqual([
    'SI-0001',
    'invoiceNumberUsed',
  ]);
});

test('a void invoice frees its number, its receipts and its returns', async () => {
  const {manager, takesCases, returnsCases, bills, differenceOn} = await newBuyer();
  const receipt = await takesCases(100);
  const returnIds = [await returnsCases(receipt, 4)];
  const wrong = await bills(12_086, [receipt], {returnIds});
  await manager.send('supplierInvoiceVoid', {supplierInvoiceId: wrong, reason: 'Mistyped'});

  const id = await bills(120_864, [receipt], {returnIds, replacesId: wrong});

  expect(await differenceOn(id)).toBe(0);
});

test('"Not invoiced" leaves out invoiced and reversed receipts', async () => {
  const {dock, keeper, takesCases, bills} = await newBuyer();
  const waiting = await takesCases(1);
  await bills(1_259, [await takesCases(1)]);
  await dock.reverses(await takesCases(1));

  const {rows} = await keeper.call('GET', '/history/receipts?invoiceId=none&reversalId=none');

  expect(rows.map(row => row.id)).toEqual([waiting]);
});
