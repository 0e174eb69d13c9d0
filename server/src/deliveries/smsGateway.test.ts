import {expect, test} from 'vitest';
import {TIMEOUT_MS} from '../../../src/services/ApiClient';
import {localGateway} from '../../../tests/support/localGateway';
import {gatewayIn, readSettings} from '../settings';
import {GATEWAY_TIMEOUT_MS, smsGateway} from './smsGateway';

const text = {to: '+1 (202) 555-0142', body: '407118 es su código'};

function settingsWith(more) {
  return readSettings({
    DATABASE_URL: 'postgres://localhost/draybook',
    SECRET: 'x'.repeat(32),
    PUBLIC_URL: 'https://draybook.example.com',
    ...more,
  });
}

const gatewayAt = (SMS_GATEWAY_URL, more = {}) =>
  gatewayIn(settingsWith({SMS_GATEWAY_URL, ...more}));

test('quotes and placeholders in a text stay text', async () => {
  const {url, requests} = await localGateway();
  const body = '407118 is your code for "{to}", "$&';

  await smsGateway(gatewayAt(url))({...text, body});

  expect(JSON.parse(requests[0].body)).toEqual({to: '+12025550142', body});
});

test('a gateway without a token gets no authorization', async () => {
  const {url, requests} = await localGateway();

  await smsGateway(gatewayAt(url))(text);

  expect(requests[0].headers.authorization).toBeUndefined();
});

test("a gateway's failure is told by its status, and not by its words", async () => {
  const {url} = await localGateway(reply => reply.writeHead(500).end(`Not sent: ${text.body}`));

  await expect(smsGateway(gatewayAt(url))(text)).rejects.toThrow(
    /^The SMS gateway answered 500\.$/,
  );
});

test('a redirect is a failure', async () => {
  const {url} = await localGateway(reply => reply.writeHead(307, {location: '/log-in'}).end());

  await expect(smsGateway(gatewayAt(url))(text)).rejects.toThrow('307');
});

test('a gateway that hangs up is a failure', async () => {
  const {url} = await localGateway(reply => reply.destroy());

  await expect(smsGateway(gatewayAt(url))(text)).rejects.toThrow('fetch failed');
});

test('a gateway that never answers times out', async () => {
  const {url} = await localGateway(() => {});

  await expect(smsGateway({...gatewayAt(url), timeoutMs: 100})(text)).rejects.toThrow(/timeout/);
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

test.each([
  [{SMS_GATEWAY_HEADER: 'open-sesame'}, 'one header'],
  [{SMS_GATEWAY_FORMAT: 'xml'}, 'json or form'],
  [{SMS_GATEWAY_FIELDS: 'To={to}&Body={body}'}, 'JSON'],
  [{SMS_GATEWAY_FIELDS: '{"to": "{to}"}'}, 'fields that hold {body}'],
  [
    {SMS_GATEWAY_FORMAT: 'form', SMS_GATEWAY_FIELDS: '{"sms": ["{to}", "{body}"]}'},
    'one flat object',
  ],
])('the server does not start with %j', (given, wanted) => {
  expect(() => settingsWith(given)).toThrow(`Set it to ${wanted}`);
});
