import {expect, test} from 'vitest';
import {barcodes, emptyCompany} from '../../../../tests/support/company';
import {lines, uploadsOf, workbookOf, xlsxRow} from '../testFiles';

const {preview, importFile} = uploadsOf('products');
const header = 'Name,Barcode,Price';
const numbered = `Item number,${header}`;

async function afterImporting(...files) {
  const {manager} = await emptyCompany();
  for (const file of files) await importFile(manager, file);
  return {manager, products: async () => Object.values((await manager.books()).products)};
}

const inHouse = (price, ...ends) =>
  lines(header, ...ends.map(end => `Keg ${end},${2001000 + end},${price}`));

test('an in-house code is looked up as written, also in a file of only a few', async () => {
  const {manager} = await afterImporting(inHouse(90, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10));

  const {body} = await importFile(manager, inHouse(95, 2, 5, 7, 9));

  expect(body).toMatchObject({created: 0, updated: 4, problems: 0});
});

test("a new code as long as the company's in-house codes is one of them", async () => {
  const {manager} = await afterImporting(inHouse(90, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10));

  expect((await preview(manager, inHouse(95, 11))).body.products).toMatchObject([
    {barcode: '2001011'},
  ]);
});

const asText = lines(header, 'Keg,00101,90');
const asNumber = workbookOf(xlsxRow(1, 'Name', 'Barcode', 'Price') + xlsxRow(2, 'Keg', 101, 90));

test.each([
  ['text, then as a number', [asText, asNumber]],
  ['a number, then as text', [asNumber, asText]],
])('00101 as %s is one product', async (_, files) => {
  const {products} = await afterImporting(...files);

  expect(await products()).toMatchObject([{barcode: '00101'}]);
});

test('101 under another name is not 00101', async () => {
  const {products} = await afterImporting(asText, lines(header, 'Cups,101,2'));

  expect(await products()).toHaveLength(2);
});

const twoCodes = lines('Name,Barcode,Label,Price', `Lager,A-17,${barcodes.lager},2`);

test('known names under new barcodes get a warning and a question', async () => {
  const {manager} = await afterImporting(twoCodes);

  const {body} = await preview(manager, twoCodes, 'barcode=Label');

  expect(body).toMatchObject({
    questions: ['knownNames'],
    warnings: [{reason: 'nameExists', code: 'A-17'}],
  });
});

test('barcodes from the wrong column can be corrected by name', async () => {
  const {manager, products} = await afterImporting(twoCodes);

  await importFile(manager, twoCodes, 'barcode=Label&knownNames=correct');

  expect(await products()).toMatchObject([{barcode: barcodes.lager}]);
});

test('another size beside its known namesake gets no warning', async () => {
  const {manager} = await afterImporting(lines(header, 'Lager,L-33,2'));

  expect(
    (await preview(manager, lines(header, 'Lager,L-33,2', 'Lager,L-50,3'))).body.warnings,
  ).toEqual([]);
});

const till = lines(header, 'Cola,425261,1', 'Tonic,036000291452,1');

test('six digits among full UPCs are reported with the code that would scan', async () => {
  const {manager} = await afterImporting();

  expect((await preview(manager, till)).body.warnings).toMatchObject([
    {reason: 'maybeUpcE', code: '04252614'},
  ]);
});

test('six digits find the product that has their full UPC', async () => {
  const {manager} = await afterImporting(lines(header, 'Cola,042100005264,1'));

  expect((await preview(manager, till)).body.counts).toMatchObject({
    created: 1,
    unchanged: 1,
    warnings: 0,
  });
});

test('a keg with an item number and no barcode comes in, and is found again', async () => {
  const {products} = await afterImporting(
    lines(numbered, 'K-50,Keg,,90'),
    lines(numbered, 'k-50,Keg 50 l,,95'),
  );

  expect(await products()).toMatchObject([{itemNumber: 'K-50', barcode: '', priceCents: 9500}]);
});

test("a supplier's item number does not overwrite another product of ours", async () => {
  const {manager} = await afterImporting(lines(numbered, `17,Lager,${barcodes.lager},2`));

  const {body} = await preview(manager, lines(numbered, `17,Stout,${barcodes.stout},3`));

  expect(body).toMatchObject({
    counts: {created: 1, updated: 0},
    warnings: [{reason: 'numberTaken', holder: 'Lager'}],
  });
});

test('of two rows with one item number and no barcode, the second is skipped', async () => {
  const {manager} = await afterImporting();

  const {body} = await preview(manager, lines(numbered, 'K,Keg,,90', 'K,Cask,,70'));

  expect(body.problems).toMatchObject([{row: 3, reason: 'repeatedNumber', firstRow: 2}]);
});
