import {addDays, customerIdsOf, dayOf, weekdayOf} from '@draybook/domain';
import {screen} from '@testing-library/react-native';
import {openPhone} from '../support/phone';
import {dailyRoute, deli, withStores} from '../support/stores';
import {newTrade} from '../support/trade';

test('a manager builds a route and puts its stops in order', async () => {
  const {manager, driver, stores} = await withStores('Bar', 'Kiosk');
  const [bar, kiosk] = stores;
  const phone = await openPhone(manager);
  await phone.open('RouteForm');

  await phone.type('Name', 'Old Town');
  await phone.tap('Owner');
  await phone.tap((await manager.record('members', driver.userId)).name);
  await phone.tap('Thursday');
  for (const control of ['Add stops', 'Bar', 'Kiosk', 'Done']) await phone.tap(control);
  await phone.tap('Move up: Kiosk');
  await phone.tap('Save');
  await phone.sees('Saved');
  await phone.hasSentAll();

  const [route] = Object.values((await manager.books()).routes);
  expect(route).toMatchObject({ownerId: driver.userId, weekdays: [4]});
  expect(customerIdsOf(route)).toEqual([kiosk, bar]);
});

test('a route that is renamed offline keeps the store that a rep added meanwhile', async () => {
  const {manager, rep, stores} = await withStores('Bar');
  const routeId = await manager.send('route', dailyRoute(rep, stores));
  const phone = await openPhone(manager);
  await phone.goOffline();
  await phone.open('Routes');
  await phone.tap('Old Town');
  await phone.type('Name', 'Harbour');
  await phone.tap('Save');
  await phone.sees('Saved');
  const added = await rep.send('customer', {...deli, routeId});

  await phone.goOnline();

  await phone.hasSentAll();
  expect(customerIdsOf(await rep.record('routes', routeId))).toEqual([...stores, added]);
});

test("a route for another weekday is not today's", async () => {
  const {manager, rep, stores} = await withStores('Bar');
  const inTwoDays = addDays(dayOf(new Date(), 'UTC'), 2);
  await manager.send('route', dailyRoute(rep, stores, {weekdays: [weekdayOf(inTwoDays)]}));
  const phone = await openPhone(rep);

  await phone.open('Route');

  expect(await screen.findByText('No stops today')).toBeVisible();
});

test('a visit without signal counts on the route at once', async () => {
  const {manager, rep, stores} = await withStores('Bar', 'Kiosk');
  await manager.send('route', dailyRoute(rep, stores));
  const phone = await openPhone(rep);
  await phone.goOffline();
  await phone.open('Route');

  await phone.tap('Check in');
  await phone.tap('Check out');

  expect(await screen.findByText('1 of 2')).toBeVisible();
});

test("a stop's takings leave out a cancelled order", async () => {
  const {manager, rep, trade, store} = await newTrade();
  await manager.send('route', dailyRoute(rep, [store]));
  await trade.orders(30);
  await rep.send('orderCancel', {orderId: await trade.orders(5), reason: 'Ordered twice'});
  await trade.collects(2_000);
  const phone = await openPhone(rep);

  await phone.open('Route');

  expect(await screen.findByText('Order $60.00 · paid $20.00')).toBeVisible();
});

test('a stop leaves out the empties of a void recovery', async () => {
  const {trade, manager, rep, store, crate} = await newTrade();
  const recovers = qty =>
    rep.send('recovery', {
      customerId: store,
      kind: 'packaging',
      counts: [{typeId: crate, qty}],
      vanId: null,
    });
  await manager.send('route', dailyRoute(rep, [store]));
  await recovers(3);
  const recoveryId = await recovers(30);
  await trade.approves(recoveryId);
  await manager.send('recoveryVoid', {recoveryId, reason: 'Miscounted'});
  const phone = await openPhone(rep);

  await phone.open('Route');

  expect(await phone.sees('3 empties back')).not.toEqual([]);
});
