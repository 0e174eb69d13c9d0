import {balanceOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {emptyCompany} from '../../../../tests/support/company';
import {newTrade} from '../../../../tests/support/trade';
import {lines, uploadsOf} from '../testFiles';

const {preview, importFile} = uploadsOf('customers');
const owing = (amount, day = '2020-03-31', name = 'Bar') =>
  lines('Name,Balance,Balance date', `${name},${amount},${day}`);
const accountOf = async person => Object.values((await person.books()).customerAccounts)[0];

async function movedInOwing(amount) {
  const {manager} = await emptyCompany();
  await importFile(manager, owing(amount));
  return manager;
}

test('an opening balance is owed from its own day', async () => {
  const {invoices} = await accountOf(await movedInOwing('120.50'));

  expect(invoices).toMatchObject([
    {dueCents: 12_050, signedAt: expect.stringContaining('2020-03-31')},
  ]);
});

test('a balance below 0 is a credit', async () => {
  expect(balanceOf(await accountOf(await movedInOwing('(75.00)')))).toBe(-7500);
});

test('a second import adds no debt, also after a payment', async () => {
  const manager = await movedInOwing(120);
  await manager.send('payment', {
    customerId: (await accountOf(manager)).id,
    amountCents: 2000,
    method: 'cash',
    orderIds: [],
  });

  const {body} = await importFile(manager, owing(120));

  expect(body).toMatchObject({unchanged: 1, warnings: 0});
  expect(balanceOf(await accountOf(manager))).toBe(10_000);
});

test('a corrected file corrects the balance', async () => {
  const manager = await movedInOwing(1200);

  await importFile(manager, owing(120));

  expect(balanceOf(await accountOf(manager))).toBe(12_000);
});

test.each([
  ['2020-01-15', '2020-01-15'],
  ['', '2020-03-31'],
])('after a second file dated "%s", the balance is owed from %s', async (cell, day) => {
  const manager = await movedInOwing(120);

  await importFile(manager, owing(120, cell));

  expect((await accountOf(manager)).invoices).toMatchObject([
    {dueCents: 12_000, signedAt: expect.stringContaining(day)},
  ]);
});

test('a store that has traded gets a debt that is dated before its trade', async () => {
  const {manager, trade, store} = await newTrade();
  await trade.delivers(10);

  await importFile(
    manager,
    owing(120, '2020-03-31', (await manager.record('customers', store)).name),
  );

  expect(balanceOf(await accountOf(manager))).toBe(2000 + 12_000);
});

test("an undated balance, which may include a store's trade, is left out", async () => {
  const {manager, trade, store} = await newTrade();
  await trade.delivers(10);

  const {body} = await preview(
    manager,
    owing(120, '', (await manager.record('customers', store)).name),
  );

  expect(body).toMatchObject({openingCents: 0, warnings: [{reason: 'alreadyTrading'}]});
});

test('a date that reads both ways holds back the balance until the order is given', async () => {
  const {manager} = await emptyCompany();
  const file = owing(120, '03/04/2020');

  const [asked, answered] = [
    await preview(manager, file),
    await preview(manager, file, 'dateOrder=dayFirst'),
  ];

  expect(asked.body).toMatchObject({questions: ['dateOrder'], openingCents: 0});
  expect(answered.body).toMatchObject({questions: [], openingCents: 12_000});
});

test.each([
  ['Packaging held', 'Crate: 12; Keg: 0'],
  ['Empties', '12 crates'],
  ['Crates', '12'],
])('packaging under %s, written as "%s", is held once', async (column, cell) => {
  const {manager} = await emptyCompany();
  const crate = await manager.send('packagingType', {name: 'Crate', depositCents: 300});
  await manager.send('packagingType', {name: 'Keg', depositCents: 3000});
  const file = lines(`Name,${column}`, `Bar,${cell}`);

  await importFile(manager, file);
  await importFile(manager, file);

  expect((await accountOf(manager)).packaging).toEqual({[crate]: 12});
});

test('a payment that came before the import covers the opening balance', async () => {
  const manager = await movedInOwing('');
  const id = await manager.send('payment', {
    customerId: (await accountOf(manager)).id,
    amountCents: 2000,
    method: 'cash',
    orderIds: [],
  });

  await importFile(manager, owing(120));

  expect((await manager.record('payments', id)).covers).toMatchObject([
    {number: 'ADJ-0001', cents: 2000},
  ]);
});

test('a column of kegs is not taken for crates', async () => {
  const {manager} = await emptyCompany();
  await manager.send('packagingType', {name: 'Crate', depositCents: 300});

  const {body} = await preview(manager, lines('Name,Kegs', 'Bar,2'));

  expect(body.warnings).toMatchObject([{field: 'packagingHeld'}]);
});
