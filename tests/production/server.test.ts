import {expect, test} from 'vitest';
import {runInServerFolder} from '../../dev/builtServer';
import {TEST_PASSWORD} from '../../dev/logins';
import {newAccount, newAdministrator, newBrowser} from '../support/browser';
import {emptyDatabase} from '../support/ownServer';
import {foundCompany, newInstallation, orderLager, start} from './installation';

test('a new installation receives a first order', async () => {
  const {url} = await start(await newInstallation(emptyDatabase));
  const manager = await foundCompany(url);
  const {purchaseOrderId, productId, warehouseId} = await orderLager(manager);

  await manager.send('receipt', {purchaseOrderId, lines: [{productId, qty: 30}]});

  expect((await manager.books()).stock).toMatchObject({[warehouseId]: {[productId]: {qty: 30}}});
});

test('it refuses to start without its secret, and says so', async () => {
  const settings = {...(await newInstallation()), SECRET: undefined};

  await expect(start(settings)).rejects.toThrow('SECRET: Set it to at least 32 random characters.');
});

test('two copies that start together on an empty database both come up', async () => {
  const settings = await newInstallation(emptyDatabase);

  const copies = await Promise.all([start(settings), start(settings)]);

  const answers = await Promise.all(copies.map(({url}) => fetch(`${url}/health`)));
  expect(answers.map(answer => answer.status)).toEqual([200, 200]);
});

test('no test login works', async () => {
  const url = process.env.TEST_BUILT_SERVER_URL;

  const byRoute = await fetch(`${url}/dev/tokens/manager`, {method: 'POST'});
  const byPage = await newBrowser(url).submit('/sign-in', {
    email: 'manager@example.com',
    password: TEST_PASSWORD,
  });

  expect([byRoute.status, byPage.status]).toEqual([404, 400]);
});

test('sign-up closes after the first company', async () => {
  const {url} = await start(await newInstallation());
  await foundCompany(url);

  expect((await newBrowser(url).visit('/companies/new')).status).toBe(403);
});

test('the log holds no password, token or link', async () => {
  const settings = await newInstallation();
  const {url, stop} = await start(settings);
  const account = newAccount();
  const manager = await foundCompany(url, account);
  await manager.pull();
  await fetch(`${url}/invites/a-one-time-link`);

  const {log} = await stop();

  const secrets = [
    settings.SECRET,
    account.password,
    manager.login.accessToken,
    manager.login.refreshToken,
    'a-one-time-link',
  ];
  expect(log).toContain('/invites/:secret');
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

test('it shuts down cleanly', async () => {
  const {url, stop} = await start(await newInstallation());
  await fetch(`${url}/health`);

  expect((await stop()).exitCode).toBe(0);
});

test("the operator's reset link lets a locked-out administrator back in", async () => {
  const settings = await newInstallation();
  const {url} = await start(settings);
  const {email} = (await newAdministrator(url)).account;
  const password = 'a brand new password';

  const {stdout: link} = await runInServerFolder(['dist/resetLink.js', email], settings);
  await newBrowser(url).submit(new URL(link).pathname, {password});

  expect((await newBrowser(url).submit('/sign-in', {email, password})).location).toBe('/');
});
