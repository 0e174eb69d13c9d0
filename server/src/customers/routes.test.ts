import {customerIdsOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {dailyRoute, deli, withStores} from '../../../tests/support/stores';

test('a route keeps its stops in the order that the manager gave', async () => {
  const {manager, rep, stores} = await withStores('Bar', 'Kiosk');
  const [bar, kiosk] = stores;
  const id = await manager.send('route', dailyRoute(rep, [bar, kiosk]));

  await manager.send('route', dailyRoute(rep, [kiosk, bar], {id}));

  expect(customerIdsOf(await rep.record('routes', id))).toEqual([kiosk, bar]);
});

test('a store that is listed twice is one stop', async () => {
  const {manager, rep, stores} = await withStores('Bar');
  const stops = [1, 2].map(order => ({customerId: stores[0], order}));

  const id = await manager.send('route', dailyRoute(rep, [], {stops}));

  expect(customerIdsOf(await rep.record('routes', id))).toEqual(stores);
});

test('only a manager builds a route', async () => {
  const {rep} = await withStores();

  const answer = await rep.attempt('route', dailyRoute(rep, []));

  expect(answer.status).toBe(403);
});

test('a keeper cannot own a route', async () => {
  const {manager, keeper} = await withStores();

  const answer = await manager.attempt('route', dailyRoute(keeper, []));

  expect(answer.body.code).toBe('notInTheField');
});

test('a route needs a weekday', async () => {
  const {manager, rep} = await withStores();

  const answer = await manager.attempt('route', dailyRoute(rep, [], {weekdays: []}));

  expect(answer.status).toBe(400);
});

test("a route cannot stop at another company's store", async () => {
  const {manager, rep} = await withStores();
  const other = await withStores('Bar');

  const answer = await manager.attempt('route', dailyRoute(rep, other.stores));

  expect(answer.body.code).toBe('notFound');
});

test('a new customer becomes the last stop of their route', async () => {
  const {manager, rep, stores} = await withStores('Bar');
  const routeId = await manager.send('route', dailyRoute(rep, stores));

  const id = await rep.send('customer', {...deli, routeId});

  expect(customerIdsOf(await rep.record('routes', routeId))).toEqual([...stores, id]);
});

test('a customer who is given another route leaves the first', async () => {
  const {manager, rep, stores} = await withStores('Bridge Deli');
  const first = await manager.send('route', dailyRoute(rep, stores));
  const second = await manager.send('route', dailyRoute(rep, []));

  await rep.send('customer', {...deli, id: stores[0], routeId: second});

  const {routes} = await rep.books();
  expect([routes[first], routes[second]].map(customerIdsOf)).toEqual([[], stores]);
});

test('a customer who is taken off their only route has none', async () => {
  const {manager, rep, stores} = await withStores('Bar');
  const id = await manager.send('route', dailyRoute(rep, stores));

  await manager.send('route', dailyRoute(rep, [], {id}));

  expect((await rep.record('customers', stores[0])).routeId).toBeNull();
});

test('a customer who is taken off one of two routes keeps the other', async () => {
  const {manager, rep, stores} = await withStores('Bar');
  const first = await manager.send('route', dailyRoute(rep, stores));
  const second = await manager.send('route', dailyRoute(rep, stores));

  await manager.send('route', dailyRoute(rep, [], {id: first}));

  expect((await rep.record('customers', stores[0])).routeId).toBe(second);
});

test('saving an old copy of a route keeps the store that a rep has added since', async () => {
  const {manager, rep, stores} = await withStores('Bar', 'Kiosk');
  const id = await manager.send('route', dailyRoute(rep, stores));
  const added = await rep.send('customer', {...deli, routeId: id});

  await manager.send('route', dailyRoute(rep, [stores[1]], {id, customerIdsShown: stores}));

  expect(customerIdsOf(await rep.record('routes', id))).toEqual([stores[1], added]);
});

test('saving an old copy of a route does not bring back a store that has left it', async () => {
  const {manager, rep, stores} = await withStores('Bridge Deli');
  const id = await manager.send('route', dailyRoute(rep, stores));
  await rep.send('customer', {...deli, id: stores[0], routeId: null});

  await manager.send('route', dailyRoute(rep, stores, {id, customerIdsShown: stores}));

  expect((await rep.record('routes', id)).stops).toEqual([]);
});

test('saving an old copy of a customer keeps the route that they were given since', async () => {
  const {manager, rep, stores} = await withStores('Bridge Deli');
  const id = await manager.send('route', dailyRoute(rep, stores));

  await rep.send('customer', {...deli, id: stores[0], routeId: null, routeIdShown: null});

  expect(customerIdsOf(await rep.record('routes', id))).toEqual(stores);
});

test("a rep cannot take a store off another person's route", async () => {
  const {manager, rep, hire, stores} = await withStores('Bar');
  await manager.send('route', dailyRoute(rep, stores));

  const answer = await (await hire('rep')).attempt('customer', {id: stores[0], routeId: null});

  expect(answer.body).toMatchObject({code: 'othersRoute', name: 'Old Town'});
});

test("a rep cannot move a store from another person's route to their own", async () => {
  const {manager, rep, driver, stores} = await withStores('Bar');
  await manager.send('route', dailyRoute(driver, stores));
  const routeId = await manager.send('route', dailyRoute(rep, [], {name: 'Harbour'}));

  const answer = await rep.attempt('customer', {id: stores[0], routeId});

  expect(answer.body.code).toBe('othersRoute');
});

test("a manager takes a store off anybody's route", async () => {
  const {manager, rep, stores} = await withStores('Bar');
  const routeId = await manager.send('route', dailyRoute(rep, stores));

  await manager.send('customer', {id: stores[0], routeId: null});

  expect((await rep.record('routes', routeId)).stops).toEqual([]);
});
