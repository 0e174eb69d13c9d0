import {pricesFor} from '@draybook/domain';
import {expect, test} from 'vitest';
import {barPrices, sellingToBars} from '../../../tests/support/cases';
import {barcodes, emptyCompany} from '../../../tests/support/company';
import {daysAgo} from '../../../tests/support/money';
import {lines, uploadsOf} from '../imports/testFiles';

const pricesOf = async ({manager, lager}, listId) =>
  pricesFor(await manager.record('products', lager), listId);
const refusalAtBarPrices = async ({trade, bottles}) =>
  (await trade.triesToOrder(25, bottles(25, barPrices))).body.code;
const grace: [number, string | undefined][] = [
  [13, undefined],
  [15, 'priceExpired'],
];

test('a store on a list orders at its prices, with no notice', async () => {
  const {trade, money, rep, bottles} = await sellingToBars();

  const id = await trade.orders(25, bottles(25, barPrices));

  expect((await rep.record('orders', id)).totalCents).toBe(999 + 45);
  expect(await money.notices()).toEqual([]);
});

test('a list’s prices are refused for a store that was never on it', async () => {
  const {trade, manager, bottles} = await sellingToBars();
  const customerId = await manager.send('customer', {...trade.storeFields, approve: true});

  const {body} = await trade.triesToOrder(1, {customerId, ...bottles(1, barPrices)});

  expect(body.code).toBe('unknownPrice');
});

test.each(grace)(
  'a list’s price that was replaced %d days ago is refused as %s',
  async (days, code) => {
    const company = await sellingToBars();
    const entry = {priceListId: company.bars, productId: company.lager, casePriceCents: 1049};

    await company.manager.send('listPrice', entry, {createdAt: daysAgo(days)});

    expect(await refusalAtBarPrices(company)).toBe(code);
  },
);

test.each(grace)('the list that a store left %d days ago is refused as %s', async (days, code) => {
  const company = await sellingToBars();

  await company.manager.send(
    'customer',
    {id: company.store, priceListId: null},
    {createdAt: daysAgo(days)},
  );

  expect(await refusalAtBarPrices(company)).toBe(code);
});

test('an edit of one price leaves the entry’s other price', async () => {
  const {bars, ...company} = await sellingToBars();

  await company.manager.send('listPrice', {
    priceListId: bars,
    productId: company.lager,
    priceCents: 47,
  });

  expect(await pricesOf(company, bars)).toMatchObject({priceCents: 47, casePriceCents: 999});
});

test('a product that is taken off a list sells at its standard prices', async () => {
  const {bars, ...company} = await sellingToBars();

  await company.manager.send('listPrice', {
    priceListId: bars,
    productId: company.lager,
    priceCents: null,
    casePriceCents: null,
  });

  expect(await pricesOf(company, bars)).toMatchObject({priceCents: 50, casePriceCents: 1099});
});

test('a rep cannot put a store on a list', async () => {
  const {trade, rep, bars} = await sellingToBars();

  expect((await rep.attempt('customer', {...trade.storeFields, priceListId: bars})).status).toBe(
    403,
  );
});

test('archiving a list puts its stores back on the standard prices', async () => {
  const {manager, bars, store} = await sellingToBars();

  await manager.send('priceList', {id: bars, archived: true});

  expect((await manager.record('customers', store)).priceListId).toBeNull();
});

test('an eleventh list is refused', async () => {
  const {manager} = await emptyCompany();
  for (let count = 1; count <= 10; count++)
    await manager.send('priceList', {name: `List ${count}`});

  expect((await manager.attempt('priceList', {name: 'One more'})).body.code).toBe(
    'tooManyPriceLists',
  );
});

test('a file’s price columns feed the chosen list, and leave the standard prices', async () => {
  const {bars, ...company} = await sellingToBars();
  const file = lines('Name,Barcode,Price,Case price', `Lager,${barcodes.lager},0.40,8.99`);

  await uploadsOf('products').importFile(company.manager, file, `priceListId=${bars}`);

  expect(await pricesOf(company, bars)).toMatchObject({priceCents: 40, casePriceCents: 899});
  expect(await pricesOf(company, null)).toMatchObject({priceCents: 50, casePriceCents: 1099});
});

test('a column named after a list feeds that list alone', async () => {
  const {bars, ...company} = await sellingToBars();
  const file = lines('Name,Barcode,Price,Case price: bars', `Lager,${barcodes.lager},0.50,8.99`);

  await uploadsOf('products').importFile(company.manager, file);

  expect(await pricesOf(company, bars)).toMatchObject({priceCents: 45, casePriceCents: 899});
  expect(await pricesOf(company, null)).toMatchObject({casePriceCents: 1099});
});

test('imported stores go on the list that they name, which is made if it is new', async () => {
  const {manager} = await sellingToBars();
  const file = lines('Name,Price list', 'Anchor,BARS', 'Depot,Wholesale', 'Kiosk,');

  await uploadsOf('customers').importFile(manager, file);

  const {customers, priceLists} = await manager.books();
  const lists = Object.values(customers).map(store => [
    store.name,
    priceLists[store.priceListId]?.name,
  ]);
  expect(Object.fromEntries(lists)).toMatchObject({
    Anchor: 'Bars',
    Depot: 'Wholesale',
    Kiosk: undefined,
  });
});

test('a file that changes a case’s size but not its price gets a warning', async () => {
  const {manager} = await sellingToBars();
  const file = lines('Name,Barcode,Price,Case size', `Lager,${barcodes.lager},0.50,20`);

  const {body} = await uploadsOf('products').preview(manager, file);

  expect(body.warnings).toMatchObject([{reason: 'casePriceKept'}]);
});
