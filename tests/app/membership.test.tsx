import {screen} from '@testing-library/react-native';
import {Client} from '../../dev/client';
import {newAdministrator} from '../support/browser';
import {openPhone} from '../support/phone';

/** A keeper's phone, and the administrator's form about that keeper. */
async function keeperAtWork() {
  const serverUrl = process.env.TEST_SERVER_URL;
  const {peoplePage, submit} = await newAdministrator();
  const hired = await fetch(`${serverUrl}/dev${peoplePage}/keeper`, {method: 'POST'});
  const keeper = new Client(serverUrl, JSON.parse(await hired.text()));
  const phone = await openPhone(keeper);
  return {phone, changeKeeper: fields => submit(`${peoplePage}/${keeper.userId}`, fields)};
}

async function keeperOutOfReach() {
  const keeper = await keeperAtWork();
  await keeper.phone.goOffline();
  return keeper;
}

async function addSupplier(phone) {
  await phone.open('SupplierForm');
  await phone.type('Name', 'Vale Cider House');
  await phone.tap('Save');
  await phone.sees('1 waiting to send');
}

test('a change of role closes the screens of the old one', async () => {
  const {phone, changeKeeper} = await keeperOutOfReach();
  await phone.open('NoOrder');
  await changeKeeper({role: 'rep', active: 'on'});

  await phone.goOnline();

  expect(await screen.findByRole('tab', {name: 'Customers'})).toBeVisible();
  expect(screen.queryByText('Start counting')).toBeNull();
});

test('an item that the new role may not send offers no form to fix it in', async () => {
  const {phone, changeKeeper} = await keeperOutOfReach();
  await addSupplier(phone);
  await changeKeeper({role: 'rep', active: 'on'});
  await phone.goOnline();
  await screen.findByRole('tab', {name: 'Customers'});

  await phone.tap('1 item needs fixing');

  await phone.sees('Send again');
  expect(screen.queryByText('Fix')).toBeNull();
});

test('a deactivated person is told so, and keeps their unsent work', async () => {
  const {phone, changeKeeper} = await keeperOutOfReach();
  await addSupplier(phone);
  await changeKeeper({role: 'keeper'});

  await phone.goOnline();

  expect(await screen.findByText('You aren’t active in any company')).toBeVisible();
  expect(phone.outbox()).toHaveLength(1);
});

test('Sync now tells a deactivated person why it failed', async () => {
  const {phone, changeKeeper} = await keeperAtWork();
  await changeKeeper({role: 'keeper'});

  await phone.tap('Sync now');

  expect(await screen.findByText('You are no longer active in this company.')).toBeOnTheScreen();
});
