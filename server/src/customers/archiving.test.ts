import {customerIdsOf, stopsFor} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newCompany} from '../../../tests/support/company';
import {dailyRoute, withStores} from '../../../tests/support/stores';
import {newTrade} from '../../../tests/support/trade';

test('an archived store leaves every route', async () => {
  const {manager, rep, stores} = await withStores('Closed', 'Open');
  const routes = [
    await manager.send('route', dailyRoute(rep, stores)),
    await manager.send('route', dailyRoute(rep, stores)),
  ];

  await manager.send('customer', {id: stores[0], archived: true});

  const books = await manager.books();
  expect(routes.map(id => customerIdsOf(books.routes[id]))).toEqual([[stores[1]], [stores[1]]]);
});

test('a late edit of a route does not bring an archived store back', async () => {
  const {manager, rep, stores} = await withStores('Closed');
  const id = await manager.send('route', dailyRoute(rep, []));
  await manager.send('customer', {id: stores[0], archived: true});

  await manager.send('route', {id, stops: stopsFor(stores)});

  expect((await manager.record('routes', id)).stops).toEqual([]);
});

test('only a manager archives a store', async () => {
  const {rep, stores} = await withStores('Corner Pantry');

  expect((await rep.attempt('customer', {id: stores[0], archived: true})).status).toBe(403);
});

test('an archived store gets no new order', async () => {
  const {manager, rep, store, warehouse, lager} = await newTrade();
  await manager.send('customer', {id: store, archived: true});

  const {body} = await rep.attempt('order', {
    customerId: store,
    warehouseId: warehouse,
    mode: 'normal',
    lines: [{productId: lager, qty: 1, priceCents: 200}],
  });

  expect(body.code).toBe('archived');
});

test('an archived route lets go of its stores, and has them again when restored', async () => {
  const {manager, rep, stores} = await withStores('Corner Pantry');
  const id = await manager.send('route', dailyRoute(rep, stores));
  const routeAfter = async archived => {
    await manager.send('route', {id, archived});
    return (await manager.record('customers', stores[0])).routeId;
  };

  expect([await routeAfter(true), await routeAfter(false)]).toEqual([null, id]);
});

test('a warehouse can be archived only when it is empty', async () => {
  const {manager, warehouse, lager} = await newCompany();
  const archivingWith = async qtyCounted => {
    await manager.send('stockCount', {
      warehouseId: warehouse,
      reason: 'Count',
      lines: [{productId: lager, qtyCounted}],
    });
    return (await manager.attempt('warehouse', {id: warehouse, archived: true})).status;
  };

  expect([await archivingWith(5), await archivingWith(0)]).toEqual([409, 200]);
});

test('an archived van frees its driver', async () => {
  const {manager, driver} = await newCompany();
  const id = await manager.send('warehouse', {name: 'Van', type: 'van', driverId: driver.userId});

  await manager.send('warehouse', {id, archived: true});

  expect(await manager.record('warehouses', id)).toMatchObject({archived: true, driverId: null});
});
