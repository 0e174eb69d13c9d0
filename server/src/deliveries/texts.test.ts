import {expect, test} from 'vitest';
import {Client} from '../../../dev/client';
import {loginOf} from '../../../dev/logins';
import {ownServer} from '../../../tests/support/ownServer';
import {newTrade} from '../../../tests/support/trade';
import {inSmsAlphabet} from './smsAlphabet';
import {numberToDial} from './texts';

/** The characters of GSM 03.38 that take one place each. */
const ONE_SEGMENT = /^[@£$¥èéùìòÇØøÅå_ÆæßÉ !"#¤%&'()*+,\-./0-9:;<=>?¡A-ZÄÖÑÜ§¿a-zäöñüà]{1,160}$/;

async function atTheDoor(textsPerHour = {number: 1, company: 100}) {
  const server = await ownServer({policy: {textsPerHour}});
  const company = await newTrade({serverUrl: server.url});
  return {...company, server, id: await company.trade.dispatches(await company.trade.orders(1))};
}

test.each([
  ['(202) 555-0142', 'US', '+12025550142'],
  ['07700 900123', 'GB', '+447700900123'],
  ['0044 7700 900123', 'ES', '+447700900123'],
  ['+44 (0)7700 900123', null, '+447700900123'],
  ['202 555 0142', null, '2025550142'],
])('%s in the country %s goes out as %s', (to, country, dialled) => {
  expect(numberToDial({to, country})).toBe(dialled);
});

test.each([
  ['García’s Cañón – Café', "Garcia's Cañon - Café"],
  ['Чай', 'Чай'],
])('%s is texted as %s', (name, texted) => {
  expect(inSmsAlphabet(name)).toBe(texted);
});

test.each(['en', 'es'])('a long name with accents fits one segment in %s', async language => {
  const {server, driver, orgId, id} = await atTheDoor();
  const name = 'Compañía de Bebidas García '.repeat(6);
  await server.db.updateTable('orgs').set({name}).where('id', '=', orgId).execute();

  await driver.call('POST', `/deliveries/${id}/code?language=${language}`);

  expect(server.texts[0].body).toMatch(ONE_SEGMENT);
  expect(server.texts[0].body).toContain('Compañia de Bebidas Garcia');
});

test.each([
  [59, 429],
  [60, 200],
])('%i minutes after its cap was reached, a text to a number gets %i', async (minutes, status) => {
  const {server, trade, driver, id} = await atTheDoor();
  await trade.sendsCode(id);

  server.wait(minutes * 60_000);

  const later = new Client(server.url, await loginOf(server.services, driver.userId));
  expect((await later.request('POST', `/deliveries/${id}/code`)).status).toBe(status);
});

test('a text that failed does not count towards the cap', async () => {
  const {server, trade, id} = await atTheDoor();
  const {sendText} = server.services;
  server.services.sendText = () => Promise.reject(new Error('Down'));
  await trade.sendsCode(id);

  server.services.sendText = sendText;

  expect((await trade.sendsCode(id)).status).toBe(200);
});
