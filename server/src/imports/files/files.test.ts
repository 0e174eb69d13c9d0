import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, Zip, zipSync, type ZipInputFile} from 'fflate';
import {crc32, deflateRawSync} from 'node:zlib';
import {expect, test} from 'vitest';
import {Client} from '../../../../dev/client';
import {emptyCompany} from '../../../../tests/support/company';
import {lines, uploadsOf, workbookOf, xlsxRow} from '../testFiles';

const {preview} = uploadsOf('products');
// Several of these files end the process that reads them, and the built one starts again sooner.
const manager = new Client(process.env.TEST_BUILT_SERVER_URL, (await emptyCompany()).manager.login);

const header = 'Name,Barcode,Price';
const clean = lines(header, 'Viña’s Rosé,9521000000018,9.80', 'Keg,9521000000025,1480.00');
const european = lines(
  'Nombre;EAN;Precio',
  'Viña’s Rosé;9521000000018;9,80 €',
  'Keg;9521000000025;1.480 €',
);
const xlsxHeader = xlsxRow(1, 'Name', 'Barcode', 'Price');
const workbook = workbookOf(
  xlsxHeader +
    xlsxRow(2, 'Viña’s Rosé', 9521000000018, 9.799999999999999) +
    xlsxRow(3, 'Keg', 9521000000025, 1480),
);

const DEFLATE = 8;

/** Node's own zlib does the deflating, since JavaScript would take seconds over a huge part. */
function withPart(name, content) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [filename, bytes] of Object.entries<Uint8Array>({
    ...unzipSync(workbook),
    [name]: content,
  })) {
    const part: ZipInputFile = {
      filename,
      size: bytes.length,
      crc: crc32(bytes),
      compression: DEFLATE,
    };
    zip.add(part);
    part.ondata(null, deflateRawSync(bytes), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

test.each([
  ['nothing unusual', clean],
  ['semicolons, decimal commas and currency signs', european],
  ['tabs', clean.replaceAll(',', '\t')],
  ['a sep= line', `sep=^\r\n${clean.replaceAll(',', '^')}`],
  ['title rows', `Price list, spring, all depots, net\n\nHarbour;;\n${european}`],
  ['empty rows', clean.replaceAll('\n', '\n\n,,\n')],
  ['CRLF', clean.replaceAll('\n', '\r\n')],
  ['CR', clean.replaceAll('\n', '\r')],
  ['mixed line ends', clean.replace('\n', '\r\n')],
  ['every cell quoted', clean.replace(/[^,\n]+/g, '"$&"').replaceAll('\n', '\r\n')],
  ['capitals and spaces in the header', clean.replace(header, ' NAME , Bar Code,price ')],
  ['a byte-order mark', `\uFEFF${clean}`],
  ['UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
  ['Windows-1252', Buffer.from(european.replace('’', '\x92').replaceAll('€', '\x80'), 'latin1')],
  ['numeric XLSX cells', workbook],
  ['column names run together', clean.replace(header, 'ITEMNAME,MAINUPC,UNITPRICE')],
  ['a header over two rows', clean.replace(header, 'Item,Bar,Price\ndescription,code,each')],
  ['a header that is repeated', clean.replace('Keg', `${header}\nKeg`)],
  ['a caption right above the header', `Printed,March\n${clean}`],
])('a file with %s gives the same products', async (_, content) => {
  const {body} = await preview(manager, content);

  expect(body).toMatchObject({
    products: [
      {name: 'Viña’s Rosé', barcode: '9521000000018', priceCents: 980},
      {name: 'Keg', barcode: '9521000000025', priceCents: 148000},
    ],
    problems: [],
  });
});

test('a CSV row has the number that a spreadsheet shows', async () => {
  const file = lines('sep=,', 'Spring', '', header, '"Two\nlines",9521000000018,1', '', 'Keg,,2');

  expect((await preview(manager, file)).body.problems).toMatchObject([{row: 6, name: 'Keg'}]);
});

test('an XLSX row keeps its number after a gap', async () => {
  const file = workbookOf(xlsxHeader + xlsxRow(9, 'Keg', '', 2));

  expect((await preview(manager, file)).body.problems).toMatchObject([{row: 9, name: 'Keg'}]);
});

test('a decimal comma that splits a cell is reported, not read as a lower price', async () => {
  const {body} = await preview(manager, lines(header, 'Lager,9521000000018,1,45'));

  expect(body).toMatchObject({products: [], problems: [{row: 2, reason: 'extraCells'}]});
});

test('quoted cells are read whole throughout a long file', async () => {
  const rows = Array.from({length: 20_000}, (_, n) => `"Lager, ""${n}""","L-${n}","1.45"\r`);

  const {body} = await preview(manager, lines(header, ...rows), 'limit=0');

  expect(body.counts).toMatchObject({created: 20_000, problems: 0});
});

test('empty formatted rows at the end of a sheet do not count as rows', async () => {
  const formatted = '<row r="1048576"><c r="XFD1048576" s="0"/></row>';
  const file = workbookOf(xlsxHeader + xlsxRow(2, 'Keg', 9521000000025, 148) + formatted);

  expect((await preview(manager, file)).body.counts.created).toBe(1);
});

test('a cover sheet is passed over', async () => {
  const file = workbookOf(xlsxRow(1, 'Price list'), xlsxHeader + xlsxRow(2, 'Keg', 'KEG-50', 148));

  expect((await preview(manager, file)).body.products).toMatchObject([{name: 'Keg'}]);
});

test('a sheet that is a chart is passed over', async () => {
  const parts = unzipSync(workbookOf('', xlsxHeader + xlsxRow(2, 'Keg', 'KEG-50', 148)));
  const links = 'xl/_rels/workbook.xml.rels';
  parts[links] = strToU8(strFromU8(parts[links]).replace('/worksheet', '/chartsheet'));

  expect((await preview(manager, zipSync(parts))).body.products).toMatchObject([{name: 'Keg'}]);
});

test('100,000 rows are read', async () => {
  const {body} = await preview(manager, header + '\nKeg,,2'.repeat(100_000), 'limit=0');

  expect(body.counts.problems).toBe(100_000);
});

test.each([
  ['100,001 rows', 'tooManyRows', () => header + '\nKeg,,2'.repeat(100_001)],
  ['a byte over 20 MB', 'fileTooLarge', () => clean.padEnd(20 * 1024 * 1024 + 1)],
  ['30 MB', 'fileTooLarge', () => clean.padEnd(30 * 1024 * 1024)],
  [
    'a sheet that inflates hugely',
    'sheetTooLarge',
    () => withPart('xl/0.xml', Buffer.alloc(400_000_000, ' ')),
  ],
  ['a disguised row number', 'sheetTooLarge', () => workbookOf('<row r="&#57;99999999"></row>')],
  [
    'millions of styles',
    'sheetTooLarge',
    () =>
      withPart(
        'xl/styles.xml',
        strToU8(`<styleSheet><cellXfs>${'<xf/>'.repeat(10_000_000)}</cellXfs></styleSheet>`),
      ),
  ],
  [
    'one cell in the far corner',
    'sheetTooLarge',
    () => workbookOf('<row r="900000"><c r="XFD900000"><v>1</v></c></row>'),
  ],
])('a file with %s is refused as too large', async (_, code, make) => {
  expect(await preview(manager, make())).toMatchObject({status: 413, body: {code}});
});

test.each([
  ['no bytes', {code: 'emptyFile'}, ''],
  ['only a header', {code: 'emptyFile'}, header],
  ['no header', {code: 'noHeader'}, clean.replace(header, '')],
  ['a quote left open', {code: 'strayQuote', row: 3}, clean.replace('Keg', '"Keg')],
  ['half a workbook', {code: 'unreadableFile'}, workbook.slice(0, 300)],
  ['the old Excel format', {code: 'unreadableFile'}, Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
])('a file with %s is refused with the cause', async (_, body, content) => {
  expect(await preview(manager, content)).toMatchObject({status: 400, body});
});

test('a workbook that understates its size is refused', async () => {
  const file = Buffer.from(workbookOf(xlsxHeader + ' '.repeat(1_000_000)));
  const statedSizeAt = file.lastIndexOf('PK\x01\x02') + 24;
  file.writeUInt32LE(500, statedSizeAt);

  expect((await preview(manager, file)).body).toMatchObject({code: 'unreadableFile'});
});

test('a damaged byte never makes the server fail', async () => {
  const files = fc.constantFrom(workbook, Buffer.from(european));

  await fc.assert(
    fc.asyncProperty(files, fc.nat(), fc.nat(255), async (file, at, byte) => {
      const {status} = await preview(manager, file.with(at % file.length, byte));
      expect(status).toBeLessThan(500);
    }),
    {seed: 1, numRuns: 200},
  );
});

test.each([
  ['that is not multipart', 'text/plain', clean],
  [
    'that is cut short',
    'multipart/form-data; boundary=x',
    `--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${clean}`,
  ],
])('an upload %s is refused', async (_, type, body) => {
  const headers = {...manager.headers, 'content-type': type};

  const {status} = await fetch(`${manager.serverUrl}/imports/products`, {
    method: 'POST',
    headers,
    body,
  });

  expect(status).toBe(400);
});

test.each([
  ['Product,Unit,Unit,Case\nName,Barcode,Price,Price', 'Case Price'],
  ['Name,Barcode,Price,\n,,Unit,Case', 'Price Case'],
  [',,Price,\nName,Barcode,Unit,Case', 'Price Case'],
])('the two rows of the header %j are joined', async (rows, casePrice) => {
  const {body} = await preview(manager, lines(rows, 'Lager,9521000000018,1.45,30'));

  expect(body).toMatchObject({
    mapping: {casePrice},
    products: [{priceCents: 145, casePriceCents: 3000}],
    problems: [],
  });
});

const beerAndWine = workbookOf(
  xlsxHeader + xlsxRow(2, 'Lager', 'L-1', 1.45),
  xlsxRow(1, 'Price', 'Description', 'EAN') +
    xlsxRow(2, 9.8, 'Rosé', 'R-1') +
    xlsxRow(3, 'ask', 'Port', 'P-1'),
);

test('every sheet is read, whatever it calls its columns', async () => {
  expect((await preview(manager, beerAndWine)).body.products).toMatchObject([
    {name: 'Lager', barcode: 'L-1', priceCents: 145},
    {name: 'Rosé', barcode: 'R-1', priceCents: 980},
  ]);
});

test('a skipped row names its sheet', async () => {
  expect((await preview(manager, beerAndWine)).body.problems).toMatchObject([
    {sheet: 'Sheet2', row: 3},
  ]);
});

test('one sheet can be chosen', async () => {
  expect((await preview(manager, beerAndWine, 'sheet=Sheet2')).body).toMatchObject({
    sheets: [{isRead: false}, {isRead: true}],
    products: [{name: 'Rosé'}],
  });
});
