import {demoBarcodes} from '../../demo/barcodes';
import {drinkNamed} from '../../demo/drinks';
import type {Phone, Shot} from '../Shot';

const lager = drinkNamed('Harbour Lager 330 ml');

async function scan(phone: Phone, code: string): Promise<void> {
  await phone.go('Scan');
  await phone.scan(code);
}

async function openLager(phone: Phone, then?: string): Promise<void> {
  await scan(phone, lager.barcode);
  await phone.tap(lager.name);
  if (then) await phone.tap(then);
}

export const shots: Shot[] = [
  {name: 'products', role: 'manager', open: phone => phone.go('Products')},
  {name: 'product', role: 'manager', open: phone => openLager(phone)},
  {name: 'product-form', role: 'manager', open: phone => openLager(phone, phone.t('shell.edit'))},
  {
    name: 'product-form-cases',
    role: 'manager',
    async open(phone) {
      await openLager(phone, phone.t('shell.edit'));
      await phone.page.getByText(phone.t('catalogue.addCaseBarcode')).scrollIntoViewIfNeeded();
    },
  },
  {name: 'movements', role: 'manager', open: phone => openLager(phone, phone.t('stock.movements'))},
  {name: 'products-empty', role: 'newcomer', open: phone => phone.go('Products')},
  {name: 'scan', role: 'keeper', open: phone => scan(phone, lager.barcode)},
  {name: 'scan-unknown', role: 'manager', open: phone => scan(phone, demoBarcodes()[2]!.text)},
  {
    name: 'scan-denied',
    role: 'keeper',
    open: phone => phone.deny('camera').then(() => phone.go('Scan')),
  },
  {name: 'packaging', role: 'manager', open: phone => phone.go('Packaging')},
  {name: 'packaging-form', role: 'manager', open: phone => phone.go('PackagingTypeForm')},
  {name: 'cap-form', role: 'manager', open: phone => phone.go('CapTypeForm')},
];
