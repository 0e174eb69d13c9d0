import {expect, test} from 'vitest';
import {localGateway} from '../support/localGateway';
import {tradingInstallationWith} from './installation';

const aCode = expect.stringMatching(/^\d{6} is your code/);

async function texting(settings = {}) {
  const {url, requests} = await localGateway();
  const company = await tradingInstallationWith({SMS_GATEWAY_URL: url, ...settings});
  const {trade, manager, driver, store} = company;
  await trade.loadsVan(20);

  /** A van sale, its code, and its cancellation. */
  async function texts(phone = '+1 (202) 555-0142') {
    await manager.send('customer', {id: store, phone});
    const orderId = await trade.sellsFromVan(1);
    const answer = await trade.sendsCode(orderId);
    await driver.send('orderCancel', {orderId, reason: 'A mistake'});
    return answer;
  }
  return {...company, requests, texts};
}

test('with only an address and a token, a text goes out as it did in 1.0', async () => {
  const {texts, requests} = await texting({SMS_GATEWAY_TOKEN: 'open-sesame'});

  await texts();

  const [{headers, body}] = requests;
  expect(headers).toMatchObject({
    authorization: 'Bearer open-sesame',
    'content-type': 'application/json',
  });
  expect(JSON.parse(body)).toEqual({to: '+12025550142', body: aCode});
});

test('a gateway can take Basic authorization and form fields', async () => {
  const authorization = `Basic ${btoa('account:open-sesame')}`;
  const {texts, requests} = await texting({
    SMS_GATEWAY_HEADER: `Authorization: ${authorization}`,
    SMS_GATEWAY_FORMAT: 'form',
    SMS_GATEWAY_FIELDS: '{"From": "+12025550100", "To": "{to}", "Body": "{body}"}',
  });

  await texts();

  const [{headers, body}] = requests;
  expect(headers).toMatchObject({
    authorization,
    'content-type': 'application/x-www-form-urlencoded',
  });
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    From: '+12025550100',
    To: '+12025550142',
    Body: aCode,
  });
});

test('a gateway can take its key in a header of its own', async () => {
  const {texts, requests} = await texting({SMS_GATEWAY_HEADER: 'X-Api-Key: open:sesame'});

  await texts();

  expect(requests[0].headers['x-api-key']).toBe('open:sesame');
});

test('a gateway can take nested JSON, and the number without its plus', async () => {
  const {texts, requests} = await texting({
    SMS_GATEWAY_FIELDS: '{"messages": [{"destinations": [{"to": "{digits}"}], "text": "{body}"}]}',
  });

  await texts();

  expect(JSON.parse(requests[0].body)).toEqual({
    messages: [{destinations: [{to: '12025550142'}], text: aCode}],
  });
});

test('a local number goes out as typed, and as E.164 once the company has a country', async () => {
  const {texts, requests, owner, orgId} = await texting();
  await texts('07700 900123');

  await owner.submit(`/companies/${orgId}/details`, {
    name: 'Acme',
    address: '',
    taxNumber: '',
    country: 'GB',
  });
  await texts('07700 900123');

  expect(requests.map(({body}) => JSON.parse(body).to)).toEqual(['07700900123', '+447700900123']);
});

test('a number gets 10 texts an hour, however it is written', async () => {
  const {texts, requests} = await texting();
  for (let sales = 0; sales < 10; sales++) await texts('+1 202 555 0142');

  expect(await texts('+1-202-555-0142')).toMatchObject({status: 429, body: {code: 'tooManyTexts'}});
  expect(requests).toHaveLength(10);
});

test("a company's texts are capped over all numbers", async () => {
  const {texts} = await texting({SMS_PER_COMPANY_PER_HOUR: '2'});

  const answers = [
    await texts('+1 202 555 0101'),
    await texts('+1 202 555 0102'),
    await texts('+1 202 555 0103'),
  ];

  expect(answers.map(answer => answer.status)).toEqual([200, 200, 429]);
});
