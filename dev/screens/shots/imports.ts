import {importLimits, type ImportKind} from '@draybook/domain';
import type {FileChooser} from '@playwright/test';
import {workbookOf, xlsxRow} from '../../../server/src/imports/testFiles';
import {drinks, withCheckDigit} from '../../demo/drinks';
import type {Phone, Shot} from '../Shot';

const priceList = [
  'Spring price list',
  '',
  'Description;EAN;Retail price;Category;Units per case',
  ...drinks.map(({name, barcode, priceCents, category, caseSize}, index) => {
    const cents = index % 3 === 0 ? priceCents + 10 : priceCents;
    return [name, barcode, (cents / 100).toFixed(2), category, caseSize].join(';');
  }),
  `Harbour Spring Bock 330 ml;${withCheckDigit('952200000001')};1.85;Beer;24`,
  `Vale Elderflower Cider 500 ml;${withCheckDigit('952200000002')};2.40;Cider;dozen`,
  'Kestrel Eighteen Year Old Port Cask Single Malt Whisky 700 ml;9.522E+12;89.00;Spirits;6',
  `Harbour Spring Bock 6-pack;${withCheckDigit('952200000001')};9.90;Beer;4`,
  'Monte Claro Gift Box;;24.00;Wine;1',
  `Alder Still 5 l;${withCheckDigit('952200000003')};on request;Water;2`,
].join('\n');

const stores = [
  'Customer no;Store;Phone;Address;Route;Balance;Balance date',
  'C-101;Quayside Wines;202 555 0181;4 Quay Road;Harbour;1240.50;03/04/2020',
  'C-102;The Lamplighter;202 555 0182;18 Mill Street;Harbour;86.00;05/04/2020',
].join('\n');

const stock = ['Product;Cases', ...drinks.map(({name}) => `${name};12`)].join('\n');

async function choose(
  phone: Phone,
  answer: (dialog: FileChooser) => Promise<void>,
  kind: ImportKind = 'products',
): Promise<void> {
  await phone.go('Import', {kind});
  await Promise.all([
    phone.page.waitForEvent('filechooser').then(answer),
    phone.tap(phone.t('imports.chooseFile')),
  ]);
}

async function pick(phone: Phone, content = priceList): Promise<void> {
  const file = {name: 'spring-prices.csv', mimeType: 'text/csv', buffer: Buffer.from(content)};
  await choose(phone, dialog => dialog.setFiles(file));
  await phone.page.getByText('EAN', {exact: true}).waitFor();
}

async function pickWorkbook(phone: Phone): Promise<void> {
  const sheets = drinks
    .slice(0, 2)
    .map(({name, barcode}) => xlsxRow(1, 'Name', 'EAN', 'Price') + xlsxRow(2, name, barcode, 1.5));
  const file = {
    name: 'prices.xlsx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(workbookOf(...sheets)),
  };
  await choose(phone, dialog => dialog.setFiles(file));
  await phone.page.getByText(phone.t('imports.fittingSheets')).waitFor();
}

/** The file is made inside the page, since handing it 20 MB is slow. */
function pickTooLarge(phone: Phone): Promise<void> {
  return choose(phone, dialog =>
    dialog.element().evaluate((input: HTMLInputElement, size) => {
      const picked = new DataTransfer();
      picked.items.add(new File([new Uint8Array(size)], 'all-suppliers.xlsx'));
      input.files = picked.files;
      input.dispatchEvent(new Event('change'));
    }, importLimits.bytes + 1),
  );
}

async function review(phone: Phone, then?: string): Promise<void> {
  await pick(phone);
  await phone.tap(phone.t('imports.review'));
  if (then) await phone.tap(then);
}

async function reviewOf(phone: Phone, kind: ImportKind, content: string): Promise<void> {
  const file = {name: `${kind}.csv`, mimeType: 'text/csv', buffer: Buffer.from(content)};
  await choose(phone, dialog => dialog.setFiles(file), kind);
  await phone.page.getByText(phone.t('imports.changeFile'), {exact: true}).waitFor();
  await phone.tap(phone.t('imports.review'));
}

export const shots: Shot[] = [
  {name: 'stock-file', role: 'manager', open: phone => phone.go('Import', {kind: 'stock'})},
  {name: 'stock', role: 'manager', open: phone => reviewOf(phone, 'stock', stock)},
  {name: 'question', role: 'manager', open: phone => reviewOf(phone, 'customers', stores)},
  {
    name: 'stores',
    role: 'manager',
    open: phone => reviewOf(phone, 'customers', stores.replace('05/', '25/')),
  },
  {name: 'invitation', role: 'newcomer', open: phone => phone.go('Products')},
  {name: 'file', role: 'manager', open: phone => phone.go('Import', {kind: 'products'})},
  {
    name: 'offline',
    role: 'manager',
    open: phone => phone.go('Import', {kind: 'products'}).then(phone.offline),
  },
  {name: 'too-large', role: 'manager', open: pickTooLarge},
  {name: 'sheets', role: 'manager', open: pickWorkbook},
  {name: 'columns', role: 'manager', open: phone => pick(phone)},
  {
    name: 'column-missing',
    role: 'manager',
    open: phone => pick(phone, priceList.replace('Retail price', 'April')),
  },
  {
    name: 'column-choice',
    role: 'manager',
    open: phone => pick(phone).then(() => phone.tap('Retail price')),
  },
  {name: 'skipped', role: 'manager', open: phone => review(phone)},
  {
    name: 'updated',
    role: 'manager',
    open: phone =>
      review(phone, `${phone.t('imports.groups.updated')} ${Math.ceil(drinks.length / 3)}`),
  },
  {
    name: 'progress',
    role: 'manager',
    async open(phone) {
      await review(phone);
      // The request is never let through, so the demo company stays as it is.
      await phone.page.route(/\/imports\/products\?/, () => {});
      await phone.page.getByRole('button').last().click();
    },
  },
];
