import {expect, test} from 'vitest';
import {ownServer} from '../../../tests/support/ownServer';
import {newTrade} from '../../../tests/support/trade';
import {buildServer} from '../buildServer';
import {productionLog} from '../http/log';

const SECOND = 1_000;
const MINUTE = 60_000;

async function atTheDoor() {
  const server = await ownServer();
  const company = await newTrade({serverUrl: server.url});
  const {trade} = company;
  const id = await trade.dispatches(await trade.orders(10));
  const wrongCode = async () => ((await trade.code()) === '000000' ? '111111' : '000000');
  const guessesWrong = async times => {
    const code = await wrongCode();
    return Promise.all(Array.from({length: times}, () => trade.guesses(id, code)));
  };
  const guessesRight = async () => trade.guesses(id, await trade.code());
  return {...company, server, id, guessesWrong, guessesRight};
}

async function withCodeSent() {
  const door = await atTheDoor();
  await door.trade.sendsCode(door.id);
  return door;
}

test("the store's phone gets six digits, with the company and the order", async () => {
  const {server, trade} = await withCodeSent();

  expect(server.texts).toMatchObject([
    {
      to: trade.storeFields.phone,
      body: expect.stringMatching(/^\d{6} is your code for Test Drinks order SO-0001\./),
    },
  ]);
});

test("the text is in the driver's language", async () => {
  const {server, driver, id} = await atTheDoor();

  await driver.call('POST', `/deliveries/${id}/code?language=es`);

  expect(server.texts[0].body).toMatch(/^\d{6} es su clave para el pedido SO-0001/);
});

test('the right code signs the order, and the store then owes it', async () => {
  const {trade, driver, id, guessesRight} = await withCodeSent();

  expect(await guessesRight()).toEqual({result: 'ok'});

  expect((await driver.record('orders', id)).status).toBe('signed');
  expect(await trade.balance()).toBe(2_000);
});

test('the right code again, after a lost reply, charges the store once', async () => {
  const {trade, guessesRight} = await withCodeSent();
  await guessesRight();

  expect(await guessesRight()).toEqual({result: 'ok'});
  expect(await trade.balance()).toBe(2_000);
});

test.each([
  [14.5, 'ok'],
  [15, 'expired'],
])('after %s minutes the right code is %s', async (minutes, result) => {
  const {server, guessesRight} = await withCodeSent();

  server.wait(minutes * MINUTE);

  expect(await guessesRight()).toEqual({result});
});

test('twenty guesses at once still get 5 tries', async () => {
  const {driver, id, guessesWrong} = await withCodeSent();

  const answers = await guessesWrong(20);

  expect(answers.flatMap(answer => answer.attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
  expect(answers.filter(answer => answer.result === 'locked')).toHaveLength(16);
  expect((await driver.record('deliveries', id)).attempts).toBe(5);
});

test.each([
  [4, 'ok'],
  [5, 'locked'],
])('after %s wrong codes the right one is %s', async (times, result) => {
  const {guessesWrong, guessesRight} = await withCodeSent();

  await guessesWrong(times);

  expect(await guessesRight()).toEqual({result});
});

test.each([
  [50, 429],
  [60, 200],
])('a resend after %s seconds answers %s', async (seconds, status) => {
  const {server, trade, id} = await withCodeSent();

  server.wait(seconds * SECOND);

  expect((await trade.sendsCode(id)).status).toBe(status);
});

test('two taps at once send one text', async () => {
  const {server, trade, id} = await atTheDoor();

  await Promise.all([trade.sendsCode(id), trade.sendsCode(id)]);

  expect(server.texts).toHaveLength(1);
});

test('a resend voids the old code and gives 5 new tries', async () => {
  const {server, trade, id, guessesWrong} = await withCodeSent();
  const oldCode = await trade.code();
  await guessesWrong(5);
  server.wait(MINUTE);

  await trade.sendsCode(id);

  expect(await trade.guesses(id, oldCode)).toEqual({result: 'wrong', attemptsLeft: 4});
});

test('a failed delivery voids its code', async () => {
  const {driver, id, guessesRight} = await withCodeSent();

  await driver.send('deliveryFailure', {deliveryId: id, reason: 'Refused the goods'});

  expect((await guessesRight()).code).toBe('noCodeSent');
});

test.each(['code', 'verify'])("another driver gets nothing from a delivery's /%s", async step => {
  const {trade, hire, id} = await withCodeSent();
  const other = await hire('driver');

  const {body} = await other.request('POST', `/deliveries/${id}/${step}`, {
    code: await trade.code(),
  });

  expect(body.code).toBe('otherDriver');
});

test('a server without a gateway says so', async () => {
  const {server, trade, id} = await atTheDoor();
  server.services.sendText = null;

  expect((await trade.sendsCode(id)).body.code).toBe('noGateway');
});

test('a text that failed to go out starts no wait', async () => {
  const {server, trade, id} = await atTheDoor();
  const {sendText} = server.services;
  server.services.sendText = () => Promise.reject(new Error('Down'));
  expect((await trade.sendsCode(id)).body.code).toBe('textFailed');

  server.services.sendText = sendText;

  expect((await trade.sendsCode(id)).status).toBe(200);
});

test('a resend that failed leaves the old code working', async () => {
  const {server, trade, id, guessesRight} = await withCodeSent();
  server.wait(MINUTE);
  server.services.sendText = () => Promise.reject(new Error('Down'));

  await trade.sendsCode(id);

  expect(await guessesRight()).toEqual({result: 'ok'});
});

test('no answer and no log holds the code or its hash', async () => {
  const {server, trade, driver, id} = await atTheDoor();
  const seen = [];
  const logger = {...productionLog, base: null, stream: {write: line => seen.push(line)}};
  const logging = await buildServer(server.services, {logger});
  const calls = async (method, url, payload = undefined) =>
    seen.push((await logging.inject({method, url, payload, headers: driver.headers})).body);

  await calls('POST', `/deliveries/${id}/code`);
  const code = await trade.code();
  for (const url of ['/sync', '/history/deliveries', `/records/deliveries/${id}`]) {
    await calls('GET', url);
  }
  await calls('POST', `/deliveries/${id}/verify`, {code});

  const {codeHash} = await server.db
    .selectFrom('deliveryCodes')
    .select('codeHash')
    .where('deliveryId', '=', id)
    .executeTakeFirstOrThrow();
  expect(seen).toContain('{"result":"ok"}');
  expect(seen.join()).not.toMatch(new RegExp(`\\b${code}\\b|${codeHash}`));
});
