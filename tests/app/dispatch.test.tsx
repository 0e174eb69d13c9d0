import {screen} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

async function openAtDispatch(keeper, stage) {
  const phone = await openPhone(keeper);
  await phone.open('Dispatch');
  await phone.tap(stage);
  await phone.tap('Corner Pantry');
  return phone;
}

test('an order that is picked by scanning goes to its driver', async () => {
  const {trade, keeper, driver} = await newTrade();
  const id = await trade.orders(24);
  const phone = await openAtDispatch(keeper, 'To pick 1');

  await phone.scan(barcodes.lagerCase);
  await phone.tap('Assign');
  await phone.tap('Send it out');

  await phone.sees('On the road 1');
  await phone.hasSentAll();
  expect((await driver.record('deliveries', id)).status).toBe('assigned');
});

test('an order leaves short once the keeper has seen what is lacking', async () => {
  const {trade, keeper} = await newTrade();
  const id = await trade.orders(30);
  const phone = await openAtDispatch(keeper, 'To pick 1');
  await phone.scan(barcodes.lagerCase);
  await phone.tap('Assign');
  await phone.sees('6 short');

  for (const control of ['Send it short', 'Send it out']) await phone.tap(control);

  await phone.sees('On the road 1');
  await phone.hasSentAll();
  expect((await keeper.record('orders', id)).lines).toMatchObject([{qty: 24}]);
});

test('an order shows as short when a count finds less than is reserved', async () => {
  const {trade, keeper, warehouse, lager} = await newTrade();
  await trade.orders(40);
  const lines = [{productId: lager, qtyCounted: 36}];
  await keeper.send('stockCount', {warehouseId: warehouse, reason: 'Routine count', lines});
  const phone = await openPhone(keeper);

  await phone.open('Dispatch');

  expect(await screen.findByText(/^Lager: 4 short/)).toBeVisible();
});

test('the keeper is warned when unsigned orders take a store over its limit', async () => {
  const {trade, manager, keeper, store} = await newTrade();
  await trade.orders(30);
  await trade.orders(30);
  await manager.send('customer', {id: store, creditLimitCents: 10_000});
  const phone = await openAtDispatch(keeper, 'To pick 2');

  for (const control of ['Lager', 'This line is all picked', 'Assign']) await phone.tap(control);

  await phone.sees('$20.00 over the limit once signed');
});

test('a failed delivery is given to another driver', async () => {
  const {trade, keeper, driver, hire} = await newTrade();
  const deliveryId = await trade.dispatches(await trade.orders(24));
  await driver.send('deliveryFailure', {deliveryId, reason: 'A flat tyre'});
  const other = await hire('driver');
  const phone = await openAtDispatch(keeper, 'Failed 1');

  for (const control of ['Reassign', 'nothing under way', 'Send it out']) await phone.tap(control);

  await phone.sees('On the road 1');
  await phone.hasSentAll();
  expect((await keeper.record('deliveries', deliveryId)).driverId).toBe(other.userId);
});
