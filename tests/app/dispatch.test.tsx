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

test("an order can't leave short", async () => {
  const {trade, keeper} = await newTrade();
  await trade.orders(30);
  const phone = await openAtDispatch(keeper, 'To pick 1');

  await phone.scan(barcodes.lagerCase);
  await phone.tap('Assign');

  await phone.sees('6 short');
  expect(screen.queryByText('Send it out')).toBeNull();
});

test('the keeper is warned when unsigned orders take a store over its limit', async () => {
  const {trade, keeper} = await newTrade({creditLimitCents: 10_000});
  await trade.orders(30);
  await trade.orders(30);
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
