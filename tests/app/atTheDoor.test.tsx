import {screen} from '@testing-library/react-native';
import {openPhone} from '../support/phone';
import {atTheDoor} from '../support/signOff';

async function takes6Of10(phone) {
  await phone.tap('The store takes less');
  await phone.type('Lager, Loose units', '6');
  await phone.tap('Done');
}

async function signOffByPhoto(phone) {
  for (const control of ['By photo', 'Take the photo', 'Send photo']) await phone.tap(control);
}

test('with no signal, a store signs by photo for only what it takes', async () => {
  const {phone, trade, id} = await atTheDoor();
  await phone.goOffline();

  await takes6Of10(phone);
  await signOffByPhoto(phone);
  await phone.sees('To collect');
  await phone.goOnline();
  await phone.hasSentAll();
  await trade.approves(id);

  expect(await trade.balance()).toBe(1_200);
});

test('the driver sees what is left to pay once the store takes less', async () => {
  const {phone} = await atTheDoor();

  await takes6Of10(phone);

  expect(await screen.findByText('Still to pay')).toBeVisible();
  expect(screen.queryByText('$20.00')).toBeNull();
});

test('the code is asked for beside the amount that the store takes', async () => {
  const {phone} = await atTheDoor();
  await takes6Of10(phone);

  await phone.tap('Send code');

  expect(await screen.findByText(/^\$12\.00 · 6\s/)).toBeVisible();
});

test('taking less after a code was sent needs a new code', async () => {
  const {phone, trade, id} = await atTheDoor();
  await phone.goOffline();
  await trade.sendsCode(id);
  await phone.goOnline();
  await phone.sees('Enter the code');

  await takes6Of10(phone);

  expect(await screen.findByText('Send code')).toBeVisible();
});

test('a driver is told of an order that was cancelled on the road', async () => {
  const {phone, keeper, id} = await atTheDoor();
  await keeper.send('orderCancel', {orderId: id, reason: 'The store rang'});

  await phone.restart();

  expect(await screen.findByText('The order for Corner Pantry is cancelled')).toBeVisible();
});

test('a manager is told that a photo’s order was cancelled meanwhile', async () => {
  const {phone, manager, keeper, id} = await atTheDoor();
  await phone.goOffline();
  await signOffByPhoto(phone);
  await keeper.send('orderCancel', {orderId: id, reason: 'The store rang'});
  await phone.goOnline();
  await phone.hasSentAll();
  screen.unmount();

  await (await openPhone(manager)).open('Approval', {kind: 'deliveries', id});

  expect(await screen.findByText('This order was cancelled meanwhile')).toBeVisible();
  expect(screen.queryByText(/sends the delivery back to its driver/)).toBeNull();
});
