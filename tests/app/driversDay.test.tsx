import {addDays, dayOf} from '@draybook/domain';
import {screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {addLager} from '../support/ordering';
import {openPhone} from '../support/phone';
import {dailyRoute, deli} from '../support/stores';
import {newTrade} from '../support/trade';

test('a rep names the delivery day', async () => {
  const {rep, store} = await newTrade();
  const deliverOn = addDays(dayOf(new Date(), 'UTC'), 2);
  const phone = await openPhone(rep);
  await phone.open('OrderForm', {customerId: store});
  await addLager(phone, 24);

  await phone.tap(/^Delivery day/);
  await phone.type('Day (YYYY-MM-DD)', deliverOn);
  for (const control of ['OK', /^Submit/]) await phone.tap(control);

  await phone.sees(/^For \w+day/);
  await phone.hasSentAll();
  expect(Object.values((await rep.books()).orders)).toMatchObject([{deliverOn}]);
});

test("a driver's stops are in route order", async () => {
  const {trade, manager, rep, driver, store} = await newTrade();
  const bridge = await manager.send('customer', {...deli, approve: true});
  await manager.send('route', dailyRoute(rep, [bridge, store]));
  for (const customerId of [store, bridge])
    await trade.dispatches(await trade.orders(1, {customerId}));

  const phone = await openPhone(driver);

  const stops = await phone.sees(/^(Corner Pantry|Bridge Deli)$/);
  expect(stops.map(stop => stop.props.children)).toEqual(['Bridge Deli', 'Corner Pantry']);
});

test('the delivery that was signed last is listed first', async () => {
  const {trade, manager, driver, store} = await newTrade();
  const bridge = await manager.send('customer', {
    ...trade.storeFields,
    name: 'Bridge Deli',
    approve: true,
  });
  const firstOut = await trade.dispatches(await trade.orders(1, {customerId: store}));
  await trade.delivers(1, {customerId: bridge});
  await trade.getsSigned(firstOut);
  const phone = await openPhone(driver);

  for (const control of [/^Deliveries/, 'Signed']) await phone.tap(control);

  const stops = await phone.sees(/^(Corner Pantry|Bridge Deli)$/);
  expect(stops.map(stop => stop.props.children)).toEqual(['Corner Pantry', 'Bridge Deli']);
});

test("a deactivated driver's deliveries are reassigned together", async () => {
  const {trade, keeper, driver, manager, hire, orgId} = await newTrade();
  for (const qty of [1, 2]) await trade.dispatches(await trade.orders(qty));
  const other = await hire('driver');
  await manager.call('POST', `/dev/companies/${orgId}/leavers/${driver.userId}`);
  const phone = await openPhone(keeper);

  for (const control of ['Reassign them', 'Send it out']) await phone.tap(control);

  await phone.hasSentAll();
  expect(Object.keys((await other.books()).deliveries)).toHaveLength(2);
});

test('after five wrong codes the delivery says that it is locked', async () => {
  const {trade, driver} = await newTrade();
  const id = await trade.dispatches(await trade.orders(1));
  await trade.sendsCode(id);
  const wrong = (await trade.code()) === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < 5; tries++) await trade.guesses(id, wrong);
  const phone = await openPhone(driver);

  await phone.open('Delivery', {id});

  await phone.sees('Locked');
  expect(screen.queryByText('Enter the code')).toBeNull();
});

test("a driver's last position opens in the phone's maps", async () => {
  const {trade, manager, driver} = await newTrade();
  const id = await trade.dispatches(await trade.orders(1));
  const payload = {id: randomUUID(), lat: 38.91, lng: -77.04};
  const ping = {
    id: payload.id,
    entity: 'locationPing',
    payload,
    createdAt: new Date().toISOString(),
  };
  await driver.call('POST', '/outbox', ping);
  const openUrl = jest.fn(async () => {});
  const phone = await openPhone(manager, ({device}) => Object.assign(device, {openUrl}));
  await phone.open('Delivery', {id});

  await phone.tap(/^Last seen/);

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('38.91,-77.04'));
});
