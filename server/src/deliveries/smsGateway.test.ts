import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {expect, onTestFinished, test} from 'vitest';
import {TIMEOUT_MS} from '../../../src/services/ApiClient';
import {readSettings} from '../settings';
import {GATEWAY_TIMEOUT_MS, smsGateway} from './smsGateway';

const text = {to: '+1 (202) 555-0142', body: '407118 es su código'};

async function localGateway(answer = reply => reply.writeHead(202).end()) {
  const requests = [];
  const server = createServer(async (request, reply) => {
    const {method, url, headers} = request;
    requests.push({method, url, headers, body: await json(request)});
    answer(reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {url: `http://127.0.0.1:${server.address().port}/send`, requests};
}

function settingsWith(more) {
  return readSettings({
    DATABASE_URL: 'postgres://localhost/draybook',
    SECRET: 'x'.repeat(32),
    PUBLIC_URL: 'https://draybook.example.com',
    ...more,
  });
}

test('a text is posted as JSON, with the token and the bare number', async () => {
  const {url, requests} = await localGateway();

  await smsGateway({url, token: 'open-sesame'})(text);

  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/send',
      headers: {'content-type': 'application/json', authorization: 'Bearer open-sesame'},
      body: {to: '+12025550142', body: '407118 es su código'},
    },
  ]);
});

test('a gateway without a token gets no authorization', async () => {
  const {url, requests} = await localGateway();

  await smsGateway({url})(text);

  expect(requests[0].headers.authorization).toBeUndefined();
});

test("a gateway's failure is told by its status, and not by its words", async () => {
  const {url} = await localGateway(reply => reply.writeHead(500).end(`Not sent: ${text.body}`));

  await expect(smsGateway({url})(text)).rejects.toThrow(/^The SMS gateway answered 500\.$/);
});

test('a redirect is a failure', async () => {
  const {url} = await localGateway(reply => reply.writeHead(307, {location: '/log-in'}).end());

  await expect(smsGateway({url})(text)).rejects.toThrow('307');
});

test('a gateway that hangs up is a failure', async () => {
  const {url} = await localGateway(reply => reply.destroy());

  await expect(smsGateway({url})(text)).rejects.toThrow('fetch failed');
});

test('a gateway that never answers times out', async () => {
  const {url} = await localGateway(() => {});

  await expect(smsGateway({url, timeoutMs: 100})(text)).rejects.toThrow(/timeout/);
});

test('the server gives up on the gateway before the phone gives up on the server', () => {
  expect(GATEWAY_TIMEOUT_MS).toBeLessThan(TIMEOUT_MS);
});

test.each([{}, {SMS_GATEWAY_URL: ''}])('the settings %j name no gateway', given => {
  expect(settingsWith(given).SMS_GATEWAY_URL).toBeUndefined();
});

test.each(['sms.example.com', 'https://me:secret@sms.example.com'])(
  'the server does not start with the gateway %s',
  SMS_GATEWAY_URL => {
    expect(() => settingsWith({SMS_GATEWAY_URL})).toThrow('SMS_GATEWAY_URL: Set it to');
  },
);
