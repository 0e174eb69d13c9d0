import {entities, may, roles, sumOf} from '@draybook/domain';
import {describe, expect, test} from 'vitest';
import {sceneOf, sendExample} from '../../../dev/examples';
import {newAccount, newAdministrator, newBrowser} from '../../../tests/support/browser';
import {newCompany} from '../../../tests/support/company';
import {exportOf} from '../../../tests/support/downloads';
import {dayOfAgo, daysAgo, newLedger} from '../../../tests/support/money';
import {newTrade} from '../../../tests/support/trade';
import {prefixes} from '../outbox/documentNumbers';

const textOf = files => Buffer.concat(Object.values(files)).toString();

test('after every command, each kind of document is there by its number, and no id is', async () => {
  const company = await newTrade();
  await company.manager.send('warehouse', {name: 'East depot', type: 'fixed'});
  const scene = await sceneOf(company);
  for (const entity of entities)
    await sendExample(entity, scene, scene[roles.find(role => may(role, entity))]);
  const ids = Object.values(await company.manager.books()).flatMap(Object.keys);

  const text = textOf((await exportOf(company.manager)).files);

  expect(Object.values(prefixes).filter(prefix => !text.includes(`\n${prefix}-0001,`))).toEqual([]);
  expect(ids.filter(id => text.includes(id))).toEqual([]);
  expect(text).not.toMatch(/undefined|NaN|\[object/);
});

test('it holds no sign-off code, hash or token', async () => {
  const {trade, manager} = await newTrade();
  await trade.sendsCode(await trade.dispatches(await trade.orders(1)));

  const text = textOf((await exportOf(manager)).files);

  expect(text).not.toMatch(new RegExp(`\\b${await trade.code()}\\b|argon2|[\\w-]{32}`));
});

test('a line names its order, product and store, at the company’s time of day', async () => {
  const {money, manager} = await newLedger({timeZone: 'Asia/Tokyo'});
  await money.delivered(10, daysAgo(3));

  expect((await exportOf(manager)).rows('order-lines.csv')).toMatchObject([
    {
      Number: 'SO-0001',
      Time: `${dayOfAgo(3)} 21:00:00`,
      Product: 'Lager',
      Customer: 'Corner Pantry',
      Quantity: '10',
      Amount: '20.00',
    },
  ]);
});

test('the ledger adds up to the stock', async () => {
  const {trade, manager} = await newTrade();
  await trade.delivers(10);
  await trade.loadsVan(50);

  const {rows} = await exportOf(manager);

  const totalOf = file => sumOf(rows(file), row => Number(row.Quantity));
  expect([totalOf('ledger.csv'), totalOf('stock.csv')]).toEqual([990, 990]);
});

describe('a period', () => {
  test('has its own documents, and the balances of its last day', async () => {
    const {money, manager} = await newLedger();
    for (const days of [20, 10, 2]) await money.delivered(10, daysAgo(days));

    const {rows} = await exportOf(manager, `from=${dayOfAgo(10)}&to=${dayOfAgo(10)}`);

    expect(rows('orders.csv')).toMatchObject([{Number: 'SO-0002'}]);
    expect(rows('receivables.csv')).toMatchObject([{Balance: '40.00'}]);
  });

  test('has an earlier order that was signed in it', async () => {
    const {trade, rep, manager} = await newTrade();
    const id = await rep.send('order', trade.orderPayload(10), {createdAt: daysAgo(5)});
    await trade.getsSigned(await trade.dispatches(id));

    const {rows} = await exportOf(manager, `from=${dayOfAgo(1)}`);

    expect(rows('order-lines.csv')).toMatchObject([{Number: 'SO-0001', Status: 'signed'}]);
  });
});

describe('in a spreadsheet', () => {
  test('accents are intact', async () => {
    const {manager, supplier} = await newCompany();
    await manager.send('supplier', {id: supplier, name: 'Viña Żubr'});

    const {files} = await exportOf(manager);

    expect(Buffer.from(files['suppliers.csv']).toString()).toMatch(/^\ufeffName,.*\r\nViña Żubr,/);
  });

  test('a text stays text, and a figure below 0 stays a figure', async () => {
    const {money, manager} = await newLedger();
    const reasons = ['=1+1', '@SUM(A1)\n=2', '-5', '00101', '3-4', '1E5'];
    for (const reason of reasons) await money.adjusts(-250, {reason});

    const rows = (await exportOf(manager)).rows('adjustments.csv');

    expect(rows).toMatchObject(reasons.map(reason => ({Reason: `'${reason}`, Amount: '-2.50'})));
  });
});

describe('the hosted page', () => {
  test('gives a manager the ZIP', async () => {
    const owner = await newAdministrator();

    const {html} = await owner.submit(`${owner.company}/export`, {from: '', to: ''});

    expect(html).toMatch(/^PK.*products\.csv/s);
  });

  test('says so beside the last day when it comes before the first', async () => {
    const owner = await newAdministrator();

    const answer = await owner.submit(`${owner.company}/export`, {
      from: '2020-03-02',
      to: '2020-03-01',
    });

    expect(answer.html).toContain('id="to-note">The last day comes before the first.');
  });

  test('is closed to a keeper', async () => {
    const owner = await newAdministrator();
    const keeper = newBrowser();
    const account = newAccount();
    await keeper.submit(new URL(await owner.invites()).pathname, account);
    await keeper.submit('/sign-in', account);

    expect((await keeper.submit(`${owner.company}/export`)).status).toBe(403);
  });
});
