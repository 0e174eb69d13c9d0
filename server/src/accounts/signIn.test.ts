import {decodeJwt} from 'jose';
import * as oauth from 'openid-client';
import {expect, test} from 'vitest';
import {newAdministrator, newBrowser} from '../../../tests/support/browser';

const redirect_uri = 'com.draybook.app:/oauth';

/** Goes through the sign-in page as the app would, with an outside OAuth client. */
async function afterTheSignInPage() {
  const {account} = await newAdministrator();
  const client = await oauth.discovery(
    new URL(process.env.TEST_SERVER_URL),
    'draybook-app',
    undefined,
    oauth.None(),
    {
      algorithm: 'oauth2',
      execute: [oauth.allowInsecureRequests],
    },
  );
  const verifier = oauth.randomPKCECodeVerifier();
  const page = oauth.buildAuthorizationUrl(client, {
    redirect_uri,
    state: 'some state',
    code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
  });
  const browser = newBrowser();
  const {location} = await browser.submit(page, account);
  const redeem = (pkceCodeVerifier = verifier) =>
    oauth.authorizationCodeGrant(client, new URL(location), {
      pkceCodeVerifier,
      expectedState: 'some state',
    });
  return {
    client,
    page,
    browser,
    redeem,
    refresh: tokens => oauth.refreshTokenGrant(client, tokens.refresh_token),
  };
}

function sync({access_token}) {
  const headers = {
    authorization: `Bearer ${access_token}`,
    'x-org-id': decodeJwt(access_token).orgs[0].id,
  };
  return fetch(`${process.env.TEST_SERVER_URL}/sync`, {headers});
}

test("a token lists the person's companies and roles", async () => {
  const {redeem} = await afterTheSignInPage();

  expect(decodeJwt((await redeem()).access_token)).toMatchObject({
    name: 'Founder',
    orgs: [{name: 'Acme Drinks', role: 'manager', currency: 'EUR', timeZone: 'Europe/Madrid'}],
  });
});

test('a token opens the API', async () => {
  const {redeem} = await afterTheSignInPage();

  expect((await sync(await redeem())).status).toBe(200);
});

test('a code is useless without its verifier', async () => {
  const {redeem} = await afterTheSignInPage();

  await expect(redeem(oauth.randomPKCECodeVerifier())).rejects.toMatchObject({
    error: 'invalid_grant',
  });
});

test('a code works once', async () => {
  const {redeem} = await afterTheSignInPage();
  await redeem();

  await expect(redeem()).rejects.toMatchObject({error: 'invalid_grant'});
});

test('sign-in does not end at an address other than the app', async () => {
  const {page, browser} = await afterTheSignInPage();
  page.searchParams.set('redirect_uri', 'https://example.com/');

  expect((await browser.visit(page)).status).toBe(400);
});

test("signing in to the app leaves the phone's browser signed out", async () => {
  const {browser} = await afterTheSignInPage();

  expect((await browser.visit('/')).location).toBe('/sign-in');
});

test('a refresh token can be used again when the reply was lost', async () => {
  const {redeem, refresh} = await afterTheSignInPage();
  const first = await redeem();
  await refresh(first);

  expect((await sync(await refresh(first))).status).toBe(200);
});

test('a refresh token ends once its successor is used', async () => {
  const {redeem, refresh} = await afterTheSignInPage();
  const first = await redeem();
  await refresh(await refresh(first));

  await expect(refresh(first)).rejects.toMatchObject({error: 'invalid_grant'});
});

test('signing out ends the access token at once', async () => {
  const {client, redeem} = await afterTheSignInPage();
  const tokens = await redeem();

  await oauth.tokenRevocation(client, tokens.refresh_token);

  expect((await sync(tokens)).status).toBe(401);
});
