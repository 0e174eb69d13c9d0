import {hash} from 'node:crypto';
import {decodeJwt} from 'jose';
import {onTestFinished} from 'vitest';
import {startBuiltServer} from '../../dev/builtServer';
import {Client} from '../../dev/client';
import {companyForm, newAccount, newBrowser} from '../support/browser';
import {ownDatabase} from '../support/ownServer';

/** The settings of a new installation, with an empty database. */
export async function newInstallation() {
  return {
    DATABASE_URL: await ownDatabase(),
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

/** Creates the first company from the app's sign-in page. */
export async function foundCompany(url, account = newAccount()) {
  const app = {client_id: 'draybook-app', redirect_uri: 'com.draybook.app:/oauth'};
  const code_verifier = crypto.randomUUID().repeat(2);
  const challenge = {
    code_challenge: hash('sha256', code_verifier, 'base64url'),
    code_challenge_method: 'S256',
  };
  const query = new URLSearchParams({...app, ...challenge, response_type: 'code'});
  const {location} = await newBrowser(url).submit(`/companies/new?${query}`, {
    ...companyForm,
    ...account,
  });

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
