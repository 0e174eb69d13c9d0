import {checkInvoice, orderedCostOf} from '@draybook/domain';
import {screen} from '@testing-library/react-native';
import {openPhone} from '../../support/phone';
import {updatedInACellar, upgradedFrom} from '../../support/release';

test('an order from 1.0 keeps its total once its product has a case cost', async () => {
  const {manager, ids} = await upgradedFrom('1.0');
  await manager.send('product', {id: ids.stout, caseCostCents: 1_500});

  await manager.send('purchaseOrder', {id: ids.partialOrder, note: 'Back door'});

  const {lines} = await manager.record('purchaseOrders', ids.partialOrder);
  expect(orderedCostOf(lines)).toBe(120 * 150);
});

test("a receipt and a return from 1.0 are invoiced at their order's costs", async () => {
  const {manager, ids} = await upgradedFrom('1.0');

  const id = await manager.send('supplierInvoice', {
    supplierId: ids.supplier,
    invoiceNumber: '1001',
    day: '2025-03-14',
    amountCents: (48 - 2) * 150,
    receiptIds: [ids.partialReceipt],
    returnIds: [ids.purchaseReturn],
  });

  expect(checkInvoice(await manager.record('supplierInvoices', id)).differenceCents).toBe(0);
});

test("1.0's products get their usual supplier from their last receipt", async () => {
  const {manager, ids} = await upgradedFrom('1.0');

  expect((await manager.record('products', ids.lager)).supplierId).toBe(ids.supplier);
});

test('a receipt from 1.0 shows its value before the first sync', async () => {
  const {manager, storage, ids} = await upgradedFrom('1.0');
  const phone = await openPhone(manager, updatedInACellar(storage.manager));

  await phone.open('Receipt', {id: ids.partialReceipt});

  expect(await screen.findByText('$72.00')).toBeVisible();
});
