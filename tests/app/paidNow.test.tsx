import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {queued, startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test('an order that the server refused for credit can be fixed by paying now', async () => {
  const {trade, rep, store} = await newTrade({creditLimitCents: 2_000});
  const phone = await openPhone(rep);
  await startOrder(phone, store, 10);
  await trade.delivers(10);
  await phone.tap('Submit order');

  await phone.tap('Fix');
  await phone.tap('Paid now');
  await phone.tap('Submit order');

  expect(await screen.findByText('SO-0002')).toBeVisible();
});

test('"paid now" collects only what the store hasn’t paid ahead', async () => {
  const {trade, rep, store} = await newTrade({creditLimitCents: 0});
  await trade.collects(500);
  const phone = await openPhone(rep);
  await startOrder(phone, store, 10);

  await phone.tap('Paid now');
  await phone.tap('Submit order');

  await phone.sees('SO-0001');
  expect(await trade.balance()).toBe(-2_000);
});

test('"paid now" isn’t taken again when the app dies between the payment and the order', async () => {
  const {rep, store} = await newTrade({creditLimitCents: 0});
  const phone = await openPhone(rep);
  await phone.goOffline();
  await startOrder(phone, store, 10);
  await phone.tap('Paid now');
  const {setMany} = phone.device.storage;
  const disk = jest.spyOn(phone.device.storage, 'setMany').mockImplementation(values => {
    const isOrder = Object.values(values).some(text => text.includes('"entity":"order"'));
    return isOrder ? new Promise(() => {}) : setMany(values);
  });
  fireEvent.press(screen.getByLabelText('Submit order'));
  await phone.sees('The payment is already taken');
  disk.mockRestore();

  await phone.restart();
  await phone.open('OrderForm', {customerId: store});
  await phone.tap('Submit order');

  await waitFor(() => expect(queued(phone)).toEqual(['payment', 'order']));
});

test('"paid now" takes no money for an order that the phone refuses', async () => {
  const {rep, manager, store, crate} = await newTrade();
  await manager.send('packagingType', {id: crate, name: 'Crate', depositCents: 100_000_000_000});
  const phone = await openPhone(rep);
  await phone.goOffline();
  await startOrder(phone, store, 10);
  await phone.tap('Paid now');

  await phone.tap('Submit order');

  await phone.sees(/The total is too large/);
  expect(queued(phone)).toEqual([]);
});
