import {screen} from '@testing-library/react-native';
import {openHeadlessPhone} from '../support/headlessPhone';
import {openPhone} from '../support/phone';
import {updatedInACellar} from '../support/release';
import {atTheDoor, enterCode} from '../support/signOff';
import {newTrade} from '../support/trade';

/** A sync that the user didn't ask for. */
async function reconnects(phone) {
  await phone.goOffline();
  await phone.goOnline();
}

test("a manager's open list shows others' work after any sync", async () => {
  const {manager, trade} = await newTrade();
  await trade.collects(1_100);
  const phone = await openPhone(manager);
  await phone.open('Main', {screen: 'Tabs', params: {screen: 'Payments'}});
  await phone.sees('$11.00');

  await trade.collects(4_200);
  await reconnects(phone);

  expect(await screen.findByText('$42.00')).toBeVisible();
});

test("a list that is opened again shows others' work before the next sync", async () => {
  const {manager, trade} = await newTrade();
  await trade.collects(1_100);
  const phone = await openPhone(manager);
  await phone.open('Main', {screen: 'Tabs', params: {screen: 'Payments'}});
  await phone.sees(/^PAY-0001/);
  await phone.open('Main', {screen: 'Tabs', params: {screen: 'Home'}});
  await trade.collects(4_200);

  await phone.open('Main', {screen: 'Tabs', params: {screen: 'Payments'}});

  expect(await screen.findByText(/^PAY-0002/)).toBeVisible();
});

test('Movements loads by itself once the signal is back', async () => {
  const {keeper, lager} = await newTrade();
  const phone = await openPhone(keeper);
  await phone.goOffline();
  await phone.open('Movements', {productId: lager});
  await phone.sees('Older records need a connection');

  await phone.goOnline();

  expect(await screen.findByText(/GR-0001/)).toBeVisible();
});

test('an approval whose reply is lost shows as approved', async () => {
  const {manager, trade} = await newTrade();
  await trade.appliesForIou(15_000);
  const phone = await openPhone(manager);
  for (const control of ['Approvals', 'Corner Pantry']) await phone.tap(control);
  phone.line.faults.push({path: '/approvals', fault: 'loseReply'});

  await phone.tap('Approve');

  await phone.sees('Nothing to approve');
  expect(screen.queryByText(/Connection needed/)).toBeNull();
});

test('an approval counts when only the sync after it gets through', async () => {
  const {manager, trade} = await newTrade();
  await trade.appliesForIou(15_000);
  const phone = await openPhone(manager);
  for (const control of ['Approvals', 'Corner Pantry']) await phone.tap(control);
  for (const path of ['/approvals', '/records']) phone.line.faults.push({path, fault: 'loseReply'});

  await phone.tap('Approve');

  await phone.sees('Nothing to approve');
  expect(screen.queryByText(/Connection needed/)).toBeNull();
});

test('a sign-off goes through without a complaint when both its replies are lost', async () => {
  const {phone, trade, id} = await atTheDoor();
  for (const step of ['code', 'verify'])
    phone.line.faults.push({path: `/deliveries/${id}/${step}`, fault: 'loseReply'});

  await phone.tap('Send code');
  await phone.sees(/Ask for the 6-digit code/);
  await enterCode(phone, await trade.code());

  await phone.sees('Delivery signed');
  expect(screen.queryByText(/Connection needed/)).toBeNull();
});

test('Home stops blaming the credit limit once the store has paid', async () => {
  const {rep, trade} = await newTrade({creditLimitCents: 10_000});
  const before = await openHeadlessPhone(rep);
  await before.saves('order', trade.orderPayload(40));
  await trade.delivers(40);
  await before.sync();
  const phone = await openPhone(rep, updatedInACellar(Object.fromEntries(before.entries)));
  await phone.sees(/over the credit limit/);

  await trade.collects(8_000);
  await phone.goOnline();

  await phone.sees('1 item can go now');
  expect(screen.queryByText(/over the credit limit/)).toBeNull();
});
