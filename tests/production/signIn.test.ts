import {expect, test} from 'vitest';
import {newAccount, newAdministrator, newBrowser} from '../support/browser';
import {newInstallation, signInToApp, start, withOwner} from './installation';

/** The proxy on loopback names the visitor's address. */
async function signInFrom(url, address, account) {
  return (await newBrowser(url, {'x-forwarded-for': address}).submit('/sign-in', account)).status;
}

function guessWrong(url, {email}, addresses) {
  return Promise.all(addresses.map(from => signInFrom(url, from, {email, password: 'wrong'})));
}

const many = (length, make) => Array.from({length}, (_, index) => make(index + 1));

test('ten wrong passwords lock out their own address, and no other', async () => {
  const {url, owner} = await withOwner();

  await guessWrong(url, owner.account, Array(10).fill('192.0.2.1'));

  expect(await signInFrom(url, '192.0.2.1', owner.account)).toBe(429);
  expect(await signInFrom(url, '192.0.2.2', owner.account)).toBe(303);
});

test.each([
  [50, 'many addresses', index => `192.0.2.${index}`],
  [10, 'one IPv6 network', index => `2001:db8::${index}`],
])('only %i guesses from %s are checked', async (checked, _, addressOf) => {
  const {url, owner} = await withOwner();

  const statuses = await guessWrong(url, owner.account, many(55, addressOf));

  expect(statuses.filter(status => status !== 429)).toEqual(Array(checked).fill(400));
});

test('guessing from many addresses does not keep the owner out of their usual one', async () => {
  const {url, owner} = await withOwner();
  await signInFrom(url, '198.51.100.1', owner.account);

  await guessWrong(
    url,
    owner.account,
    many(55, index => `192.0.2.${index}`),
  );

  expect(await signInFrom(url, '198.51.100.1', owner.account)).toBe(303);
});

test('one address gets 60 guesses a minute, over all accounts', async () => {
  const {url} = await withOwner();

  const statuses = await Promise.all(many(65, () => signInFrom(url, '203.0.113.1', newAccount())));

  expect(statuses.filter(status => status === 429)).toHaveLength(5);
});

test.each([
  ['without a token', 401, '/sync', () => ({})],
  ['into another company', 403, '/sync', own => ({...own, 'x-org-id': crypto.randomUUID()})],
  ['to no route', 404, '/nothing', () => ({})],
])(
  'calls %s are limited, and hold back nobody who is signed in',
  async (_, refusal, path, headersOf) => {
    const {url} = await start({...(await newInstallation()), REQUESTS_PER_MINUTE: '20'});
    const owner = await newAdministrator(url);
    const [app, otherPhone] = [
      await signInToApp(url, owner.account),
      await signInToApp(url, owner.account),
    ];
    const call = async () => (await fetch(url + path, {headers: headersOf(app.headers)})).status;

    const statuses = await Promise.all(many(21, call));

    expect(new Set(statuses)).toEqual(new Set([refusal, 429]));
    expect((await otherPhone.request('GET', '/sync')).status).toBe(200);
  },
);

test('after signing out of the app, People asks for a password', async () => {
  const {url, owner} = await withOwner();
  const app = await signInToApp(url, owner.account);

  await app.call('POST', '/oauth/revoke', {token: app.login.refreshToken});

  expect((await owner.visit(owner.peoplePage)).location).toMatch(/^\/sign-in/);
});

test("the app's link leads through sign-in to People, in the app's language", async () => {
  const {url, owner} = await withOwner();
  const browser = newBrowser(url, {'accept-language': 'en'});
  const signInPage = (await browser.visit(`${owner.peoplePage}?ui_locales=es`)).location;

  const {location} = await browser.submit(signInPage, owner.account);

  expect((await browser.visit(location)).html).toContain('<h1>Personas y funciones');
});
