import {DAY_MS} from '@draybook/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {newBuyer} from '../support/buying';
import {addLager} from '../support/ordering';
import {openPhone} from '../support/phone';

/** 24 lager are left of a level of 96, and stout is plentiful. */
async function lowOnLager() {
  const company = await newBuyer();
  await company.manager.send('product', {id: company.lager, lowStockQty: 96});
  await company.dock.stocks(company.lager, 24);
  await company.dock.stocks(company.stout, 50);
  return company;
}

async function typeInvoice(phone, number, amount) {
  await phone.type('Invoice number', number);
  await phone.type('Amount before tax', amount);
}

test('a suggested line shows its figures, and is costed by the case', async () => {
  const phone = await openPhone((await lowOnLager()).keeper);
  await phone.open('PurchaseOrderForm');

  await phone.tap('Add what’s low');

  expect(await screen.findByText(/low-stock level 96 · for sale 24 · due 0/)).toBeVisible();
  expect(screen.getByText('72 bottles · $37.77')).toBeVisible();
});

test('a suggestion leaves a quantity that was typed', async () => {
  const phone = await openPhone((await lowOnLager()).keeper);
  await phone.open('PurchaseOrderForm');
  await addLager(phone, 2_400);

  await phone.tap('Add what’s low');

  await phone.sees('Everything that is low is on this order.');
  expect(screen.getByText('$1,259.00')).toBeVisible();
});

test("an order offers its supplier's products first", async () => {
  const {dock, keeper, stout} = await newBuyer();
  await dock.stocks(stout, 6);
  const phone = await openPhone(keeper);
  await phone.open('PurchaseOrderForm');

  await phone.tap('Add a product');

  expect((await phone.sees(/^(Lager|Stout)$/))[0]).toHaveTextContent('Stout');
});

test('an order shared without signal speaks of cases', async () => {
  const {dock, keeper, lager} = await newBuyer();
  const id = await dock.orders({[lager]: 2_400});
  const phone = await openPhone(keeper);
  await phone.goOffline();
  await phone.open('PurchaseOrder', {id});

  await phone.tap('Share');

  await waitFor(() =>
    expect(phone.shared[0].message).toContain('case of 24): 100 cases · $12.59 a case'),
  );
});

test('the Low filter lists what is low, with what is still due', async () => {
  const {dock, keeper, lager} = await lowOnLager();
  await dock.orders({[lager]: 48});
  const phone = await openPhone(keeper);
  await phone.tap('Stock');

  await phone.tap('Low · 1');

  expect(await screen.findByText(/Low-stock level 96 · 2 cases still due/)).toBeVisible();
  expect(screen.queryByText('Stout')).toBeNull();
});

test("a product's page shows its open orders, and no empty van", async () => {
  const {dock, manager, lager} = await newBuyer();
  await manager.send('warehouse', {name: 'Van 1', type: 'van'});
  await dock.orders({[lager]: 72});
  const phone = await openPhone(manager);

  await phone.open('Product', {id: lager});

  expect(await screen.findByText(/^3 cases · Main warehouse/)).toBeVisible();
  expect(screen.queryByText('Van 1')).toBeNull();
});

test('an invoice entered from a receipt shows the difference beside the shortage', async () => {
  const {manager, takesCases} = await newBuyer();
  const id = await takesCases(96);
  const phone = await openPhone(manager);
  await phone.open('Receipt', {id});

  await phone.tap('Enter invoice');
  await typeInvoice(phone, 'HB-1001', '1259');
  await phone.tap('Save invoice');

  await phone.sees('SI-0001 · Harbour Brewing');
  expect(screen.getByText('$50.36 too much')).toBeVisible();
  expect(screen.getByText('4 cases short')).toBeVisible();
});

test('a receipt that phones no longer keep can be ticked', async () => {
  const {dock, keeper, manager, lager} = await newBuyer();
  const receipt = {
    purchaseOrderId: await dock.orders({[lager]: 24}),
    lines: [{productId: lager, qty: 24}],
  };
  await keeper.send('receipt', receipt, {
    createdAt: new Date(Date.now() - 30 * DAY_MS).toISOString(),
  });
  const phone = await openPhone(manager);
  await phone.open('SupplierInvoiceForm');

  await typeInvoice(phone, 'HB-1001', '12.59');
  await phone.tap('GR-0001');
  await phone.tap('Save invoice');

  await phone.sees('SI-0001 · Harbour Brewing');
  expect(screen.getByText('Matches')).toBeVisible();
});

test('a manager without signal learns that a colleague has entered the invoice', async () => {
  const {manager, supplier, takesCases, bills} = await newBuyer();
  const receiptIds = [await takesCases(100)];
  const phone = await openPhone(manager);
  await phone.goOffline();
  await phone.open('SupplierInvoiceForm', {initial: {supplierId: supplier, receiptIds}});
  await typeInvoice(phone, 'HB-1001', '1259');
  await phone.tap('Save invoice');
  await bills(125_900, receiptIds);

  await phone.goOnline();

  expect(await phone.sees(/Invoice HB-1001 of this supplier has been entered/)).not.toEqual([]);
});

test('a void invoice is entered again with its ticks', async () => {
  const {manager, takesCases, bills} = await newBuyer();
  const id = await bills(12_590, [await takesCases(100)]);
  const phone = await openPhone(manager);
  await phone.open('SupplierInvoice', {id});
  await phone.tap('More actions');
  await phone.tap('Void this invoice');
  await phone.type('Reason', 'Mistyped');
  await phone.tap('Void the invoice');

  await phone.tap('Enter it again');
  await phone.type('Amount before tax', '1259');
  await phone.tap('Save invoice');

  await phone.sees('SI-0002 · Harbour Brewing');
  expect(screen.getByText('Matches')).toBeVisible();
});

test('"Not invoiced" hides a receipt that has its invoice', async () => {
  const {keeper, takesCases, bills} = await newBuyer();
  await bills(1_259, [await takesCases(1)]);
  await takesCases(2);
  const phone = await openPhone(keeper);
  await phone.open('Receipts');
  await phone.sees('GR-0001');

  await phone.tap('Not invoiced');

  await waitFor(() => expect(screen.queryByText('GR-0001')).toBeNull());
  expect(screen.getByText('GR-0002')).toBeVisible();
});
