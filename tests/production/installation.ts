import {roles} from '@draybook/domain';
import {decodeJwt} from 'jose';
import {hash} from 'node:crypto';
import {onTestFinished} from 'vitest';
import {startBuiltServer} from '../../dev/builtServer';
import {Client} from '../../dev/client';
import {DEV_SECRET} from '../../dev/devServer';
import {TEST_PASSWORD} from '../../dev/logins';
import {connect} from '../../server/src/database/connect';
import {
  administratorIn,
  companyForm,
  newAccount,
  newAdministrator,
  newBrowser,
} from '../support/browser';
import {ownDatabase, ownServer} from '../support/ownServer';
import {newTrade} from '../support/trade';

/** The settings of a new installation, whose database has no company yet. */
export async function newInstallation(makeDatabase = ownDatabase) {
  return {
    DATABASE_URL: await makeDatabase(),
    SECRET: crypto.randomUUID(),
    PUBLIC_URL: 'https://draybook.example.com',
    PORT: '0',
  };
}

export async function start(settings) {
  const server = await startBuiltServer(settings);
  onTestFinished(() => server.stop());
  return server;
}

/** Sends a hosted form that the app opened, and returns the app's connection. */
async function enterApp(url, page, fields) {
  const app = {client_id: 'draybook-app', redirect_uri: 'com.draybook.app:/oauth'};
  const code_verifier = crypto.randomUUID().repeat(2);
  const challenge = {
    code_challenge: hash('sha256', code_verifier, 'base64url'),
    code_challenge_method: 'S256',
  };
  const query = new URLSearchParams({...app, ...challenge, response_type: 'code'});
  const {location} = await newBrowser(url).submit(`${page}?${query}`, fields);

  const code = new URL(location).searchParams.get('code');
  const body = new URLSearchParams({...app, grant_type: 'authorization_code', code, code_verifier});
  const tokens = await (await fetch(`${url}/oauth/token`, {method: 'POST', body})).json();
  const {sub, orgs} = decodeJwt(tokens.access_token);
  return new Client(url, {
    userId: sub,
    orgId: orgs[0].id,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
  });
}

/** Creates the first company from the app's sign-in page. */
export function foundCompany(url, account = newAccount()) {
  return enterApp(url, '/companies/new', {...companyForm, ...account});
}

export function signInToApp(url, account) {
  return enterApp(url, '/oauth/authorize', account);
}

/** A link names the public address, and the test's server is on loopback. */
export const pathIn = link => new URL(link).pathname;

/** A new company on the run's built server, whose owner is signed in to the hosted pages. */
export async function withOwner() {
  const url = process.env.TEST_BUILT_SERVER_URL;
  const {account, peoplePage} = await newAdministrator();
  const owner = administratorIn(newBrowser(url), account, peoplePage);
  await owner.submit('/sign-in', account);

  async function hires(name, role = 'keeper') {
    const account = newAccount();
    await newBrowser(url).submit(pathIn(await owner.invites(name, role)), account);
    return account;
  }
  return {url, owner, hires};
}

/** The company of `newTrade`, whose people then talk to the run's built server. */
export async function tradingInstallation() {
  return talkingTo(
    process.env.TEST_BUILT_SERVER_URL,
    process.env.TEST_DATABASE_URL,
    await newTrade(),
  );
}

/** The same on a built server of its own, with these settings. */
export async function tradingInstallationWith(settings) {
  const installation = {...(await newInstallation()), SECRET: DEV_SECRET, ...settings};
  const maker = await ownServer({databaseUrl: installation.DATABASE_URL});
  const company = await newTrade({serverUrl: maker.url});
  return talkingTo((await start(installation)).url, installation.DATABASE_URL, company);
}

async function talkingTo(url, databaseUrl, company) {
  for (const role of roles) company[role].serverUrl = url;

  const db = connect(databaseUrl);
  const {email} = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', company.manager.userId)
    .executeTakeFirstOrThrow()
    .finally(() => db.destroy());
  const owner = newBrowser(url);
  await owner.submit('/sign-in', {email, password: TEST_PASSWORD});
  return {...company, url, owner};
}

export async function orderLager(manager) {
  const warehouseId = await manager.send('warehouse', {name: 'Main', type: 'fixed'});
  const supplierId = await manager.send('supplier', {name: 'Harbour Brewing'});
  const productId = await manager.send('product', {
    name: 'Lager',
    barcode: 'LAGER',
    unit: 'bottle',
    priceCents: 145,
  });
  const purchaseOrderId = await manager.send('purchaseOrder', {
    supplierId,
    warehouseId,
    lines: [{productId, qtyOrdered: 50}],
  });
  return {purchaseOrderId, productId, warehouseId};
}
