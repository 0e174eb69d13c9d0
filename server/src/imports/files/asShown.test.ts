import {writeXlsx} from 'hucre/xlsx';
import {expect, test} from 'vitest';
import {emptyCompany} from '../../../../tests/support/company';
import {uploadsOf} from '../testFiles';

const {manager} = await emptyCompany();

/** A workbook of one row. Each cell is `[value, its number format]`, by column. */
async function previewOf(kind, cells: Record<string, [string | number, string?]>) {
  const entries = Object.entries(cells);
  const columns = entries.map(([key, [, numFmt]]) => ({header: key, key, numFmt}));
  const data = [Object.fromEntries(entries.map(([key, [value]]) => [key, value]))];
  const file = await writeXlsx({sheets: [{name: 'List', columns, data}]});
  return (await uploadsOf(kind).preview(manager, file)).body;
}

test.each([
  ['00000', '00101'],
  ['000\\-000', '000-101'],
  ['"K"0000', 'K0101'],
  ['0.00', '101'],
])('the item number 101 in the format %s comes in as %s', async (format, itemNumber) => {
  const {products} = await previewOf('products', {SKU: [101, format], Name: ['Keg'], Price: [90]});

  expect(products).toMatchObject([{itemNumber}]);
});

test('a phone number keeps the zero that its format gives it', async () => {
  const {customers} = await previewOf('customers', {
    Name: ['Bar'],
    Phone: [2079460142, '00000000000'],
  });

  expect(customers).toMatchObject([{phone: '02079460142'}]);
});

test.each([
  [1.45, '00'],
  [1480, '#,##0.000'],
  [1480, '#\\ #00\\ "kr"'],
])('a price of %d stays that in the format %s', async (price, format) => {
  const {products} = await previewOf('products', {
    SKU: ['K'],
    Name: ['Keg'],
    Price: [price, format],
  });

  expect(products).toMatchObject([{priceCents: price * 100}]);
});

test('a balance that a formula failed to work out is reported', async () => {
  const {warnings} = await previewOf('customers', {Name: ['Bar'], Balance: ['#DIV/0!']});

  expect(warnings).toMatchObject([{field: 'openingBalance', value: '#DIV/0!'}]);
});
