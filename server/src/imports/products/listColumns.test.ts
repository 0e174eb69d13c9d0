import {expect, test} from 'vitest';
import {emptyCompany} from '../../../../tests/support/company';
import {lines, uploadsOf} from '../testFiles';

/** The one product of the file, with its prices on the one list. */
async function imported(...rows) {
  const {manager} = await emptyCompany();
  await uploadsOf('products').importFile(manager, lines(...rows));
  const [{casePriceCents, listPrices}] = Object.values((await manager.books()).products);
  return {casePriceCents, onList: Object.values(listPrices)[0]};
}

const onlyOnTheList = {casePriceCents: null, onList: {priceCents: 185, casePriceCents: 125_000}};

test.each([
  'Price: Bars,Case price: Bars',
  'Unit price: Bars,Price per case: Bars',
  'Precio unitario: Bares,PRECIO_CAJA : Bares',
])('the columns %s feed a list, and not the standard prices', async columns => {
  const product = await imported(
    `Name,Barcode,Price,Case size,${columns}`,
    'Lager,L-1,2,24,1.85,1250',
  );

  expect(product).toEqual(onlyOnTheList);
});

test('a row of groups above the header leaves the columns of a list as they are', async () => {
  const product = await imported(
    'Details,,Values,,,',
    'Name,Barcode,Price,Case size,Price: Bars,Case price: Bars',
    'Lager,L-1,2,24,1.85,1250',
  );

  expect(product).toEqual(onlyOnTheList);
});

test('the prices of a list show the decimal mark too', async () => {
  const product = await imported(
    'Name;Barcode;Price;Case size;Price: Bars;Case price: Bars',
    'Lager;L-1;2;24;1,85;1.250',
  );

  expect(product).toEqual(onlyOnTheList);
});
