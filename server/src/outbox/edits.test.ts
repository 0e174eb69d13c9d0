import {DAY_MS, editables} from '@draybook/domain';
import {expect, test} from 'vitest';
import {barcodes} from '../../../tests/support/company';
import {newDock} from '../../../tests/support/dock';
import {dailyRoute, deli} from '../../../tests/support/stores';
import {newTrade} from '../../../tests/support/trade';

const recordOf = {
  product: ({lager}) => lager,
  packagingType: ({crate}) => crate,
  capType: ({manager}) => manager.send('capType', {name: 'Gold'}),
  priceList: ({manager}) => manager.send('priceList', {name: 'Bars'}),
  supplier: ({supplier}) => supplier,
  purchaseOrder: ({dock, lager}) => dock.orders({[lager]: 48}),
  warehouse: ({van}) => van,
  customer: ({store}) => store,
  route: ({manager, rep, store}) => manager.send('route', dailyRoute(rep, [store])),
};

test.each(Object.keys(editables))('an edit of a %s may leave out every field', async entity => {
  const company = await newTrade();
  const id = await recordOf[entity](company);
  const stored = () => company.manager.record(editables[entity].table, id);
  const before = await stored();

  await company.manager.send(entity, {id});

  expect(await stored()).toEqual(before);
});

test.each(Object.keys(editables))('a new %s needs its fields', async entity => {
  const {manager} = await newDock();

  const {status, body} = await manager.attempt(entity, {});

  expect([status, body.fields[0].problem]).toEqual([400, 'required']);
});

test('two edits of one order line, to its quantity and to its cost, are both kept', async () => {
  const {dock, keeper, lager: productId} = await newDock();
  const id = await dock.orders({[productId]: 48});

  for (const change of [{qtyOrdered: 72}, {costCents: 90}])
    await keeper.send('purchaseOrder', {
      id,
      lineEdits: {put: [{productId, ...change}], removed: []},
    });

  expect((await dock.order(id)).lines).toMatchObject([{qtyOrdered: 72, costCents: 90}]);
});

test('a new cost does not bring back a line that was taken out', async () => {
  const {dock, keeper, lager, stout} = await newDock();
  const id = await dock.orders({[lager]: 48, [stout]: 12});
  await keeper.send('purchaseOrder', {id, lineEdits: {put: [], removed: [stout]}});

  await keeper.send('purchaseOrder', {
    id,
    lineEdits: {put: [{productId: stout, costCents: 90}], removed: []},
  });

  expect((await dock.order(id)).lines).toMatchObject([{productId: lager}]);
});

test('taking out one case barcode keeps another that was added meanwhile', async () => {
  const {manager, lager: id} = await newDock();
  await manager.send('productBarcode', {productId: id, barcode: 'LAGER-6', units: 6});

  await manager.send('product', {id, caseBarcodeEdits: {put: [], removed: [barcodes.lagerCase]}});

  expect((await manager.record('products', id)).caseBarcodes).toEqual([
    {barcode: 'LAGER-6', units: 6},
  ]);
});

test('an edit made before a rejection leaves the store rejected', async () => {
  const {trade, rep} = await newTrade();
  const id = await rep.send('customer', deli);
  await trade.rejects(id, 'No licence');

  await rep.send(
    'customer',
    {id, contact: 'The cook'},
    {createdAt: new Date(Date.now() - DAY_MS).toISOString()},
  );

  expect(await rep.record('customers', id)).toMatchObject({
    contact: 'The cook',
    status: 'rejected',
    rejectReason: 'No licence',
  });
});
