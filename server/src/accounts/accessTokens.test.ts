import {expect, test} from 'vitest';
import {newCompany} from '../../../tests/support/company';
import {ownServer} from '../../../tests/support/ownServer';
import {ACCESS_TOKEN_SECONDS} from './accessTokens';

test('a token that has been used still expires after its hour', async () => {
  const server = await ownServer();
  const {keeper} = await newCompany({serverUrl: server.url});
  await keeper.call('GET', '/sync');

  server.wait(ACCESS_TOKEN_SECONDS * 1000);

  expect((await keeper.request('GET', '/sync')).status).toBe(401);
});
