import {expect, test} from 'vitest';
import {uploadsOf, workbookOf} from '../../server/src/imports/testFiles';
import {tradingInstallation} from './installation';

const {importFile} = uploadsOf('products');

test('a workbook that fills the memory is refused, and the next file is imported', async () => {
  const {manager} = await tradingInstallation();

  const harmful = await importFile(manager, workbookOf('<row r="&#57;99999999"></row>'));
  const plain = await importFile(manager, 'Name,Barcode,Price\nKeg,KEG-50,90');

  expect(harmful).toMatchObject({status: 413, body: {code: 'sheetTooLarge'}});
  expect(plain.body.created).toBe(1);
});
