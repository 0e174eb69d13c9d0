import {DAY_MS} from '@draybook/domain';
import {expect, test} from 'vitest';
import {
  companyForm,
  newAccount,
  newAdministrator,
  newBrowser,
} from '../../../tests/support/browser';
import {ownDatabase, ownServer} from '../../../tests/support/ownServer';

async function withKeeper() {
  const [admin, keeper] = [await newAdministrator(), newAccount()];
  await newBrowser().submit(await admin.invites(), keeper);
  return {admin, keeper};
}

test('of two visitors to an empty server, only one creates a company', async () => {
  const {url} = await ownServer({databaseUrl: await ownDatabase(), policy: {isSignUpOpen: false}});
  const signUp = () => newBrowser(url).submit('/companies/new', {...companyForm, ...newAccount()});

  const answers = await Promise.all([signUp(), signUp()]);

  expect(answers.map(answer => answer.status).sort()).toEqual([303, 403]);
});

test('a form that is refused keeps what was typed', async () => {
  const {html} = await newBrowser().submit('/companies/new', {
    ...companyForm,
    ...newAccount(),
    password: 'short',
  });

  expect(html).toContain('Use at least 10 characters.');
  expect(html).toContain('value="Acme Drinks"');
});

test('an e-mail address signs in whatever its letter case', async () => {
  const {account} = await newAdministrator();

  const answer = await newBrowser().submit('/sign-in', {
    ...account,
    email: account.email.toUpperCase(),
  });

  expect(answer.location).toBe('/');
});

test('after ten wrong passwords even the right one has to wait 15 minutes', async () => {
  const server = await ownServer();
  const {account} = await newAdministrator(server.url);
  const browser = newBrowser(server.url);
  for (let tries = 0; tries < 10; tries++)
    await browser.submit('/sign-in', {...account, password: 'wrong'});

  const atOnce = await browser.submit('/sign-in', account);
  server.wait(15 * 60_000);
  const later = await browser.submit('/sign-in', account);

  expect([atOnce.status, later.status]).toEqual([429, 303]);
});

test('a form without its hidden token is refused', async () => {
  const {account, visit} = await newAdministrator();

  const answer = await visit('/sign-in', {method: 'POST', body: new URLSearchParams(account)});

  expect(answer.status).toBe(403);
});

test('an invite link works once', async () => {
  const link = await (await newAdministrator()).invites();

  const first = await newBrowser().submit(link, newAccount());
  const second = await newBrowser().submit(link, newAccount());

  expect([first.status, second.status]).toEqual([200, 410]);
});

test('an invite link expires after 7 days', async () => {
  const server = await ownServer();
  const link = await (await newAdministrator(server.url)).invites();

  server.wait(7 * DAY_MS);

  expect((await newBrowser(server.url).visit(link)).status).toBe(410);
});

test("joining with someone else's address needs their password", async () => {
  const {account} = await newAdministrator();
  const link = await (await newAdministrator()).invites();

  const {html} = await newBrowser().submit(link, {...account, password: 'another password'});

  expect(html).toContain('This address already has an account.');
});

test('only an administrator sees the people page', async () => {
  const {admin, keeper} = await withKeeper();
  const browser = newBrowser();
  await browser.submit('/sign-in', keeper);

  expect((await browser.visit(admin.peoplePage)).status).toBe(403);
});

test('the last administrator cannot be removed', async () => {
  const admin = await newAdministrator();

  const {html} = await admin.changes(admin.account, {role: 'manager', active: 'on'});

  expect(html).toContain('A company needs an administrator.');
});

test('a reset link sets a new password', async () => {
  const {admin, keeper} = await withKeeper();
  const password = 'a brand new password';

  await newBrowser().submit((await admin.resets(keeper)).link, {password});

  expect((await newBrowser().submit('/sign-in', {...keeper, password})).location).toBe('/');
});

test('a new password signs the person out everywhere', async () => {
  const admin = await newAdministrator();

  await newBrowser().submit((await admin.resets(admin.account)).link, {
    password: 'a brand new password',
  });

  expect((await admin.visit(admin.peoplePage)).location).toMatch(/^\/sign-in/);
});

test('an administrator cannot reset an account that another company shares', async () => {
  const {admin, keeper} = await withKeeper();
  await newAdministrator(undefined, keeper);

  const {link, html} = await admin.resets(keeper);

  expect(link).toBeUndefined();
  expect(html).toContain('also belongs to another company');
});

test('a reset link stops working once its person joins another company', async () => {
  const {admin, keeper} = await withKeeper();
  const {link} = await admin.resets(keeper);
  await newAdministrator(undefined, keeper);

  await newBrowser().submit(link, {password: 'a brand new password'});

  expect((await newBrowser().submit('/sign-in', keeper)).location).toBe('/');
});

test('markup in a name stays text', async () => {
  const admin = await newAdministrator();
  await admin.invites('<img src=x>');

  const {html} = await admin.visit(admin.peoplePage);

  expect(html).toContain('&lt;img src=x&gt;');
});

test("the pages follow the app's language", async () => {
  expect((await newBrowser().visit('/sign-in?ui_locales=es')).html).toContain('Iniciar sesión');
});

test('People asks for the password again after 15 idle minutes', async () => {
  const server = await ownServer();
  const admin = await newAdministrator(server.url);
  const statusAfter = async minutes => {
    server.wait(minutes * 60_000);
    return (await admin.visit(admin.peoplePage)).status;
  };

  expect([await statusAfter(14), await statusAfter(14), await statusAfter(15)]).toEqual([
    200, 200, 303,
  ]);
});

test('a reset link ends the wait after ten wrong passwords', async () => {
  const {admin, keeper} = await withKeeper();
  const password = 'a brand new password';
  for (let tries = 0; tries < 10; tries++)
    await newBrowser().submit('/sign-in', {...keeper, password});

  await newBrowser().submit((await admin.resets(keeper)).link, {password});

  expect((await newBrowser().submit('/sign-in', {...keeper, password})).location).toBe('/');
});

test('where sign-up is open, a company form sent twice at once makes one company', async () => {
  const {account} = await newAdministrator();
  const send = await newBrowser().fillIn('/companies/new', {
    ...companyForm,
    ...account,
    company: 'Second',
  });

  const [first, second] = await Promise.all([send(), send()]);

  expect([first.status, second.location]).toEqual([303, first.location]);
});
