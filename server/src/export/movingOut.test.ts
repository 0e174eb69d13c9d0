import {balanceOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {emptyCompany} from '../../../tests/support/company';
import {exportOf} from '../../../tests/support/downloads';
import {newLedger} from '../../../tests/support/money';
import {uploadsOf} from '../imports/testFiles';

/** Imports an export into a new company that has the same warehouses, and returns its manager. */
async function movedFrom(manager, currency = 'USD') {
  const {files} = await exportOf(manager);
  const next = await emptyCompany({currency});
  await next.manager.send('warehouse', {name: 'Main warehouse', type: 'fixed'});
  await next.manager.send('warehouse', {name: 'Van 1', type: 'van', driverId: next.driver.userId});
  for (const kind of ['products', 'customers', 'stock'] as const)
    await uploadsOf(kind).importFile(next.manager, files[`${kind}.csv`]);
  return next.manager;
}

/** A company's products, stores and stock as its phones have them, with names in place of ids. */
async function holdingsOf(manager) {
  const books = await manager.books();
  const names = Object.values<object>(books)
    .flatMap(Object.values)
    .filter(row => row.name);
  const nameOf = id => encodeURIComponent(names.find(row => row.id === id).name);
  const byName = rows =>
    JSON.parse(JSON.stringify(rows).replace(/[\da-f-]{36}/g, nameOf)).sort((a, b) =>
      `${a.name} ${a.address}`.localeCompare(`${b.name} ${b.address}`),
    );
  const fieldsOf = (row, wanted) =>
    Object.fromEntries(Object.entries(row).filter(([field]) => wanted.test(field)));
  return {
    products: byName(
      Object.keys(books.products).map(id => ({
        ...fieldsOf(books.products[id], /^(?!past|replaced)/),
        stock: Object.fromEntries(
          Object.keys(books.warehouses).map(place => [place, books.stock[place]?.[id]?.qty ?? 0]),
        ),
      })),
    ),
    stores: byName(
      Object.keys(books.customers).map(id => ({
        ...fieldsOf(
          books.customers[id],
          /^(name|phone|address|creditLimitCents|priceListId|archived)$/,
        ),
        balance: balanceOf(books.customerAccounts[id]),
        packaging: books.customerAccounts[id].packaging,
      })),
    ),
  };
}

async function expectSameAfterMoving(manager, currency?) {
  expect(await holdingsOf(await movedFrom(manager, currency))).toEqual(await holdingsOf(manager));
}

test.each(['USD', 'JPY', 'OMR'])(
  'prices, balances and quantities in %s arrive as they were',
  async currency => {
    const {trade, manager, lager, stout} = await newLedger({currency});
    await trade.delivers(10);
    await trade.loadsVan(50);
    await trade.collects(3_255);
    await manager.send('product', {
      id: lager,
      priceCents: 1_255,
      caseSize: 24,
      casePriceCents: 28_999,
    });
    await manager.send('product', {id: stout, archived: true});

    await expectSameAfterMoving(manager, currency);
  },
);

test('names that look like formulas or figures arrive as they were', async () => {
  const {manager, dock, money, trade} = await newLedger();
  for (const [place, name] of ['=1+1', "'=2", '007', '"Añejo", 7; y', "'76 Lager"].entries()) {
    await dock.stocks(
      await manager.send('product', {name, barcode: `N${place}`, unit: 'can', priceCents: 90}),
      6,
    );
    const customerId = await manager.send('customer', {
      ...trade.storeFields,
      name,
      phone: `061234567${place}`,
    });
    await manager.call('POST', `/approvals/${customerId}/approve`, {});
    await money.adjusts(500, {customerId});
  }

  await expectSameAfterMoving(manager);
});

test('codes that a spreadsheet would change, or an import would mend, arrive as they were', async () => {
  const {manager, dock} = await newLedger();
  for (const [place, code] of ['00101', '101', '2001001', '2001005', '1E5', '-7'].entries()) {
    const caseBarcodes = [{barcode: `300100${place}`, units: 6}];
    const product = {name: `Drink ${place}`, barcode: code, itemNumber: code, caseBarcodes};
    await dock.stocks(
      await manager.send('product', {...product, unit: 'can', priceCents: 90}),
      place + 1,
    );
  }

  await expectSameAfterMoving(manager);
});

test('two branches with one name and phone keep their own debts', async () => {
  const {trade, money, rep, manager} = await newLedger();
  const customerId = await rep.send('customer', {...trade.storeFields, address: '2 Mill Lane'});
  await trade.approves(customerId);
  await money.adjusts(500);
  await money.adjusts(700, {customerId});

  await expectSameAfterMoving(manager);
});

test('packaging with a comma in its name is still held', async () => {
  const {trade, manager, crate} = await newLedger();
  await manager.send('packagingType', {id: crate, name: 'Crate, 24 x 330'});
  await trade.delivers(10);

  await expectSameAfterMoving(manager);
});

test('a price list arrives with its prices and its stores', async () => {
  const {manager, lager, store} = await newLedger();
  const priceListId = await manager.send('priceList', {name: 'Bars'});
  await manager.send('listPrice', {priceListId, productId: lager, priceCents: 180});
  await manager.send('customer', {id: store, priceListId});

  await expectSameAfterMoving(manager);
});

test('a store that was never approved does not come in approved', async () => {
  const {trade, rep, manager} = await newLedger();
  await rep.send('customer', {...trade.storeFields, name: 'Hopeful Kiosk'});

  const {stores} = await holdingsOf(await movedFrom(manager));

  expect(stores).toMatchObject([{name: 'Corner Pantry'}]);
});
