import {addDays, dayOf} from '@draybook/domain';
import {screen} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {openPhone} from '../support/phone';
import {dailyRoute, deli} from '../support/stores';
import {newTrade} from '../support/trade';

/** Corner Pantry and then Bridge Deli have each ordered a case of lager. */
async function twoOrders() {
  const company = await newTrade();
  const {trade, manager, keeper} = company;
  const bridge = await manager.send('customer', {...deli, approve: true});
  const ids = [await trade.orders(24), await trade.orders(24, {customerId: bridge})];

  /** How much of each order is on the road. */
  async function sentOut() {
    const orders = await Promise.all(ids.map(id => keeper.record('orders', id)));
    return orders.map(order => (order.status === 'delivering' ? order.lines[0].qty : 0));
  }
  return {...company, bridge, ids, sentOut};
}

async function atDispatch(keeper, ...controls) {
  const phone = await openPhone(keeper);
  await phone.open('Dispatch');
  for (const control of controls) await phone.tap(control);
  return phone;
}

async function sendsOut(phone) {
  await phone.tap('Send it out');
  await phone.sees(/^On the road \d/);
  await phone.hasSentAll();
}

test('only the selected orders leave', async () => {
  const {keeper, sentOut} = await twoOrders();
  const phone = await atDispatch(keeper, 'Select', 'Select all', 'Corner Pantry', 'Pick 1 order');

  await phone.tap('Everything is picked');
  await sendsOut(phone);

  expect(await sentOut()).toEqual([0, 24]);
});

test("a route's chip leaves only its stores", async () => {
  const {manager, keeper, rep, bridge} = await twoOrders();
  await manager.send('route', dailyRoute(rep, [bridge]));

  const phone = await atDispatch(keeper, 'Old Town');

  await phone.sees('To pick 1');
  expect(screen.queryByText('Corner Pantry')).toBeNull();
});

test("a second tap on a route's chip brings the other stores back", async () => {
  const {manager, keeper, rep, bridge} = await twoOrders();
  await manager.send('route', dailyRoute(rep, [bridge]));

  await atDispatch(keeper, 'Old Town', 'Old Town');

  expect(await screen.findByText('To pick 2')).toBeVisible();
});

test("an order for a later day is not picked with today's", async () => {
  const {trade, keeper} = await twoOrders();
  await trade.orders(24, {deliverOn: addDays(dayOf(new Date(), 'UTC'), 3)});

  const phone = await atDispatch(keeper);

  await phone.sees('To pick 3');
  expect(screen.getByText('Pick 2 orders')).toBeVisible();
});

test('on a shelf that is short, the latest order gets less', async () => {
  const {keeper, warehouse, lager, sentOut} = await twoOrders();
  const lines = [{productId: lager, qtyCounted: 25}];
  await keeper.send('stockCount', {warehouseId: warehouse, reason: 'Routine count', lines});
  const phone = await atDispatch(keeper, 'Pick 2 orders');
  for (const code of [barcodes.lagerCase, barcodes.lager]) await phone.scan(code);

  for (const control of ['Assign', 'Send it short']) await phone.tap(control);
  await sendsOut(phone);

  expect(await sentOut()).toEqual([24, 1]);
});

test('the keeper can give a short pick to another store', async () => {
  const {keeper, sentOut} = await twoOrders();
  const phone = await atDispatch(keeper, 'Pick 2 orders');
  await phone.scan(barcodes.lagerCase);
  await phone.tap('Assign');

  await phone.type('Bridge Deli', '24');
  await phone.sees('Lager: 48 shared out, but 24 picked');
  await phone.type('Corner Pantry', '0');
  await phone.tap('Send it short');
  await sendsOut(phone);

  expect(await sentOut()).toEqual([0, 24]);
});

test('a half-picked list is offered on going back to Dispatch', async () => {
  const phone = await atDispatch((await twoOrders()).keeper, 'Pick 2 orders');
  await phone.scan(barcodes.lagerCase);

  await phone.tap('Back');

  expect(await screen.findByText('Go on with the pick list')).toBeVisible();
});

test('a half-picked list is still there after a restart', async () => {
  const phone = await atDispatch((await twoOrders()).keeper, 'Pick 2 orders');
  await phone.scan(barcodes.lagerCase);

  await phone.restart();
  await phone.open('Dispatch');
  await phone.tap('Go on with the pick list');

  expect(await screen.findByText('24 counted')).toBeVisible();
});

test('Dispatch counts only the orders that are still on a half-picked list', async () => {
  const {keeper, manager, ids} = await twoOrders();
  const phone = await atDispatch(keeper, 'Pick 2 orders');
  await phone.scan(barcodes.lagerCase);
  await phone.tap('Back');

  await manager.send('orderCancel', {orderId: ids[0], reason: 'Closed this week'});
  await phone.tap('Sync now');

  expect(await screen.findByText('1 order')).toBeVisible();
});

test('goods picked for an order that is cancelled meanwhile go back on the shelf', async () => {
  const {keeper, manager, ids} = await twoOrders();
  const phone = await atDispatch(keeper, 'Pick 2 orders', 'Everything is picked');
  await phone.goOffline();

  await manager.send('orderCancel', {orderId: ids[0], reason: 'Closed this week'});
  await phone.goOnline();

  expect(await screen.findByText('Too much is picked')).toBeVisible();
});
