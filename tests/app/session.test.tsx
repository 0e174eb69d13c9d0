import {render, screen, waitFor} from '@testing-library/react-native';
import {App} from '../../src/App';
import {barcodes, newCompany} from '../support/company';
import {openPhone} from '../support/phone';

async function withUnsentSupplier() {
  const company = await newCompany();
  const phone = await openPhone(company.keeper);
  await phone.goOffline();
  await phone.open('SupplierForm');
  await phone.type('Name', 'Vale Cider House');
  await phone.tap('Save');
  await phone.sees('1 waiting to send');
  return {...company, phone};
}

test('with no server, the app opens on its cached profile and copy', async () => {
  const {phone} = await withUnsentSupplier();

  await phone.restart();
  await phone.open('Suppliers');

  expect(await screen.findByText('Harbour Brewing')).toBeVisible();
  expect(screen.getByText('Vale Cider House')).toBeVisible();
});

test('a sign-in that the server has ended returns to sign-in and keeps the outbox', async () => {
  const {phone, keeper} = await withUnsentSupplier();
  await keeper.call('POST', '/oauth/revoke', {token: keeper.login.refreshToken});

  await phone.goOnline();

  expect(await screen.findByText('Please sign in again')).toBeVisible();
  expect(phone.outbox()).toHaveLength(1);
});

test("one person's unsent work is never sent by the next one on the phone", async () => {
  const {phone, manager} = await withUnsentSupplier();
  await phone.open('Settings');
  await phone.tap('Sign out');
  await phone.sees('Sign out of this phone?');
  await phone.tap('Sign out');
  await phone.goOnline();

  phone.signIn.answerWith(manager.login);
  await phone.tap('Sign in');

  await phone.sees(/synced just now/);
  expect(phone.line.passed).not.toContain('/outbox');
  expect(phone.outbox()).toHaveLength(1);
});

async function signedOutWithNoSignal() {
  const {keeper} = await newCompany();
  const phone = await openPhone(keeper);
  await phone.goOffline();
  await phone.open('Settings');
  await phone.tap('Sign out');
  await phone.sees('Sign out of this phone?');
  await phone.tap('Sign out');
  await phone.sees('Sign in');

  async function refreshOnceTold() {
    await waitFor(() => expect(phone.line.passed).toContain('/oauth/revoke'));
    await waitFor(async () => expect(await phone.device.tokenStore.readSignOuts()).toEqual([]));
    const grant = {grant_type: 'refresh_token', refresh_token: keeper.login.refreshToken};
    return (await keeper.request('POST', '/oauth/token', grant)).body;
  }

  return {phone, refreshOnceTold};
}

test('a sign-out with no signal ends the sign-in on the server when the signal returns', async () => {
  const {phone, refreshOnceTold} = await signedOutWithNoSignal();

  await phone.goOnline();

  expect(await refreshOnceTold()).toEqual({error: 'invalid_grant'});
});

test('a sign-out that the server has yet to hear of survives a restart', async () => {
  const {phone, refreshOnceTold} = await signedOutWithNoSignal();
  screen.unmount();
  await phone.goOnline();

  render(<App device={phone.device} serverUrl={phone.line.url} />);

  expect(await refreshOnceTold()).toEqual({error: 'invalid_grant'});
});

test('going back from a form with typed work asks first', async () => {
  const phone = await openPhone((await newCompany()).keeper);
  await phone.open('SupplierForm');
  await phone.type('Name', 'Vale');

  await phone.tap('Back');
  await phone.tap('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vale');
});

test('the app changes to Spanish', async () => {
  const phone = await openPhone((await newCompany()).keeper);
  await phone.open('Settings');

  await phone.tap('Español');

  expect(await screen.findByRole('heading', {name: 'Ajustes'})).toBeVisible();
});

test.each([
  ['manager', 1],
  ['keeper', 0],
])('an unknown barcode offers a %s %i way to create the product', async (role, ways) => {
  const phone = await openPhone((await newCompany())[role]);
  await phone.tap('Scan');

  await phone.scan(barcodes.unknown);

  expect(screen.getByText('Not found')).toBeVisible();
  expect(screen.queryAllByText('Create this product')).toHaveLength(ways);
});
