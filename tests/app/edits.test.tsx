import {customerIdsOf, stopsFor} from '@draybook/domain';
import {newDock} from '../support/dock';
import {openHeadlessPhone} from '../support/headlessPhone';
import {openPhone} from '../support/phone';
import {dailyRoute, deli, withStores} from '../support/stores';
import {newTrade} from '../support/trade';

/** Opens a record's form, lets someone else work, and then saves one changed field. */
async function editDuring(client, form, id, {meanwhile, field, text, save = 'Save'}) {
  const phone = await openPhone(client);
  await phone.open(form, {initial: {id}});
  await meanwhile();
  await phone.type(field, text);
  await phone.tap(save);
  await phone.sees('Saved');
  await phone.hasSentAll();
}

test('a new low-stock level keeps a price that changed meanwhile', async () => {
  const {manager, lager: id} = await newDock();

  await editDuring(manager, 'ProductForm', id, {
    meanwhile: () => manager.send('product', {id, priceCents: 495}),
    field: /^Low/,
    text: '12',
  });

  expect(await manager.record('products', id)).toMatchObject({priceCents: 495, lowStockQty: 12});
});

test('archiving a product offline keeps a case barcode that a colleague added', async () => {
  const {manager, stout: id} = await newDock();
  const phone = await openPhone(manager);
  await phone.goOffline();
  await phone.open('Product', {id});
  for (const control of ['More actions', /^Archive/]) await phone.tap(control);
  await manager.send('productBarcode', {productId: id, barcode: 'STOUT-6', units: 6});

  await phone.goOnline();

  await phone.hasSentAll();
  expect(await manager.record('products', id)).toMatchObject({
    archived: true,
    caseBarcodes: [{barcode: 'STOUT-6'}],
  });
});

test("a store's new contact keeps the limit and phone that changed meanwhile", async () => {
  const {manager, store: id} = await newTrade();
  const terms = {creditLimitCents: 0, phone: '+1 202 555 0199'};

  await editDuring(manager, 'CustomerForm', id, {
    meanwhile: () => manager.send('customer', {id, ...terms}),
    field: /^Contact/,
    text: 'The cook',
  });

  expect(await manager.record('customers', id)).toMatchObject({...terms, contact: 'The cook'});
});

test("a purchase order's note keeps a line that was added meanwhile", async () => {
  const {dock, keeper, lager, stout} = await newDock();
  const id = await dock.orders({[lager]: 48});

  await editDuring(keeper, 'PurchaseOrderForm', id, {
    meanwhile: () => dock.triesToEdit(id, {[lager]: 48, [stout]: 12}),
    field: /^Note/,
    text: 'Ring the bell',
    save: 'Save order',
  });

  expect(await dock.order(id)).toMatchObject({
    note: 'Ring the bell',
    lines: [{qtyOrdered: 48}, {qtyOrdered: 12}],
  });
});

test("a route's new name keeps the order and the days that it was given meanwhile", async () => {
  const {manager, rep, stores} = await withStores('Bar', 'Kiosk');
  const id = await manager.send('route', dailyRoute(rep, stores));

  await editDuring(manager, 'RouteForm', id, {
    meanwhile: () =>
      manager.send('route', {id, weekdays: [1], stops: stopsFor(stores.toReversed())}),
    field: 'Name',
    text: 'Harbour round',
  });

  const route = await manager.record('routes', id);
  expect([route.name, route.weekdays, customerIdsOf(route)]).toEqual([
    'Harbour round',
    [1],
    stores.toReversed(),
  ]);
});

test('a store stays rejected when its rep, offline, edits it as pending', async () => {
  const {trade, rep} = await newTrade();
  const id = await rep.send('customer', deli);

  await editDuring(rep, 'CustomerForm', id, {
    meanwhile: () => trade.rejects(id, 'No licence'),
    field: /^Contact/,
    text: 'The cook',
  });

  expect(await rep.record('customers', id)).toMatchObject({
    status: 'rejected',
    rejectReason: 'No licence',
  });
});

test('another edit of a record does not take the place of a refused one', async () => {
  const {manager, lager, stout} = await newDock();
  const phone = await openHeadlessPhone(manager);
  await phone.saves('product', {id: lager, barcode: 'HOUSE-1', priceCents: 495});
  await manager.send('product', {id: stout, barcode: 'HOUSE-1'});
  await phone.sync();

  await phone.saves('product', {id: lager, lowStockQty: 12});

  expect(phone.setAside()).toMatchObject([{payload: {priceCents: 495}}]);
});
