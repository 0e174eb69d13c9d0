import {customerIdsOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {emptyCompany} from '../../../../tests/support/company';
import {dailyRoute, withStores} from '../../../../tests/support/stores';
import {lines, uploadsOf} from '../testFiles';

const {preview, importFile} = uploadsOf('customers');
const header = 'Customer number,Name,Phone';
const storesOf = async person => Object.values((await person.books()).customers);

test('a store comes in approved, with all that its row says', async () => {
  const {manager, rep} = await emptyCompany();

  await importFile(
    manager,
    lines(
      `${header},Contact,Address,Credit limit`,
      "C-1,Corner Pantry,'+1 202 555 0101,The owner,1 Mill St,500",
    ),
  );

  expect(await storesOf(rep)).toMatchObject([
    {
      status: 'approved',
      customerNumber: 'C-1',
      name: 'Corner Pantry',
      phone: '+1 202 555 0101',
      contact: 'The owner',
      address: '1 Mill St',
      creditLimitCents: 50_000,
    },
  ]);
});

test('a store is matched by its number, whatever its name has become', async () => {
  const {manager} = await emptyCompany();
  await importFile(manager, lines(header, 'C-1,Corner Pantry,2025550101'));

  await importFile(manager, lines(header, 'c-1,Corner Market,2025550102'));

  expect(await storesOf(manager)).toMatchObject([{name: 'Corner Market', phone: '2025550102'}]);
});

test('a store without a number is matched by name and phone, in any spelling', async () => {
  const {manager} = await withStores('Café Olé');

  await importFile(manager, lines(header, 'C-1,CAFE OLE,(202) 555-0160'));

  expect(await storesOf(manager)).toMatchObject([{customerNumber: 'C-1'}]);
});

test('branches with one name and phone stay apart by their numbers', async () => {
  const {manager} = await emptyCompany();

  const {body} = await importFile(
    manager,
    lines(header, '1,Quick Stop,2025550101', '2,Quick Stop,2025550101'),
  );

  expect(body.created).toBe(2);
});

test('a known name with another phone is added, with a warning', async () => {
  const {manager} = await withStores('Quick Stop');

  const {body} = await preview(manager, lines(header, ',Quick Stop,2025550199'));

  expect(body).toMatchObject({counts: {created: 1}, warnings: [{reason: 'likelyDuplicate'}]});
});

test.each([
  ['1,Corner Pantry,2025550101', 'repeatedStore'],
  [',Total,', 'totalRow'],
  ['2,,2025550102', 'missing'],
])('the row %s is skipped as %s', async (row, reason) => {
  const {manager} = await emptyCompany();

  const {body} = await preview(manager, lines(header, '1,Corner Pantry,2025550101', row));

  expect(body.problems).toMatchObject([{row: 3, reason}]);
});

test('stores join their route in the order of the rows', async () => {
  const {manager, rep, stores} = await withStores('First');
  const route = await manager.send('route', dailyRoute(rep, stores));

  await importFile(manager, lines('Name,Route', 'Second,old town', 'Third,Old Town'));

  const {routes, customers} = await manager.books();
  expect(customerIdsOf(routes[route]).map(id => customers[id].name)).toEqual([
    'First',
    'Second',
    'Third',
  ]);
});

test('an unknown route is made once, with a warning', async () => {
  const {manager} = await emptyCompany();

  const {body} = await importFile(manager, lines('Name,Route', 'Bar,Harbour', 'Deli,Harbour'));

  expect(body.warnings).toBe(1);
  expect(Object.values((await manager.books()).routes)).toMatchObject([
    {name: 'Harbour', stops: [{order: 1}, {order: 2}]},
  ]);
});

test('a position copied from a web page keeps its minus sign', async () => {
  const {manager} = await emptyCompany();

  const {body} = await preview(manager, lines('Name,Latitude,Longitude', 'Bar,40.4,−3.7'));

  expect(body.customers).toMatchObject([{lat: 40.4, lng: -3.7}]);
});
