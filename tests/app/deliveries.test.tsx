import {screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';
import {atTheDoor, enterCode} from '../support/signOff';
import {newTrade} from '../support/trade';

test("the countdowns hold when the phone's clock is two hours fast", async () => {
  const {phone} = await atTheDoor();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 7_200_000);

  try {
    await phone.tap('Send code');

    await phone.sees(/It works for another 14:\d\d/);
    expect(screen.getByRole('button', {name: /^Send again in 0:\d\d/})).toBeDisabled();
  } finally {
    clock.mockRestore();
  }
});

test("the phone's storage holds neither the code nor a hash", async () => {
  const {trade, phone} = await atTheDoor();
  await phone.tap('Send code');
  await phone.sees('Ask for the 6-digit code');
  const code = await trade.code();

  await enterCode(phone, code);

  await phone.sees('Delivery signed');
  const stored = [...phone.storage.entries.values()].join();
  expect(stored).not.toMatch(new RegExp(`"${code}"|[0-9a-f]{64}|hash`, 'i'));
});

test('a van sale that is still in the outbox is sent before its code', async () => {
  const {trade, driver, store} = await newTrade();
  await trade.loadsVan(24);
  const phone = await openPhone(driver);
  await phone.goOffline();
  await startOrder(phone, store, 24);
  await phone.tap('Confirm sale');
  await phone.sees(/^Connection needed for a code/);
  phone.line.isCut = false;

  await phone.tap('Send code');

  await phone.sees('SO-0001 · Corner Pantry');
  expect(await trade.code()).toMatch(/^\d{6}$/);
});

test.each([
  ['noGateway', /isn’t set up to send texts/],
  ['tooManyTexts', /^Too many codes/],
])('a code refused with %s says so, and the photo is offered', async (code, words) => {
  const {phone} = await atTheDoor();
  phone.line.faults.push({path: '/deliveries', fault: {status: 409, body: JSON.stringify({code})}});

  await phone.tap('Send code');

  await phone.sees(words);
  await phone.tap('Sign off by photo');
  await phone.sees('Take the photo');
});

test('a sign-off by photo that was made offline reaches the manager', async () => {
  const {phone, delivery} = await atTheDoor();
  await phone.goOffline();

  for (const control of ['By photo', 'Take the photo', 'Send photo']) await phone.tap(control);
  await phone.sees('The photo awaits a manager');
  await phone.goOnline();

  await phone.hasSentAll();
  expect((await delivery()).status).toBe('photo_pending');
});

test('a rejected photo comes back with its reason, to be signed anew', async () => {
  const {trade, driver, phone, id} = await atTheDoor();
  await driver.send('deliveryPhoto', {deliveryId: id, photoId: randomUUID()});

  await trade.rejects(id, 'No goods in sight');
  await phone.goOnline();

  await phone.sees('No goods in sight');
  expect(screen.getByRole('button', {name: 'Send code'})).toBeEnabled();
});

test('a signed delivery leads to a payment of what it is worth', async () => {
  const {trade, phone, id} = await atTheDoor();
  await trade.getsSigned(id);
  await phone.goOnline();

  await phone.tap('Take payment');

  expect(await screen.findByDisplayValue('20.00')).toBeVisible();
});

test("a driver who couldn't deliver tells the warehouse why", async () => {
  const {phone, delivery} = await atTheDoor();

  await phone.tap('Couldn’t deliver');
  await phone.type('Reason', 'Closed');
  await phone.tap('Tell the warehouse');

  await phone.sees(/^Not delivered/);
  await phone.hasSentAll();
  expect((await delivery()).failureReason).toBe('Closed');
});
