import {expect, test} from 'vitest';
import {columnsOf} from '../files/header';
import {mapColumns} from './mapColumns';

test('English columns are told from their look-alikes', () => {
  const lookAlikes = ['Vendor Item No', 'Supplier Code', 'Old Price', 'Inner Pack Size'];
  const mapping = {
    caseBarcode: 'Case UPC',
    category: 'CATEGORY_NAME',
    cost: 'Cost price',
    name: 'productName',
    barcode: 'UPC_NO',
    price: 'Bottle Retail ($)',
    unit: 'UOM',
    itemNumber: 'Item #',
    supplier: 'Supplier Name',
    casePrice: 'Case Price',
    caseCost: 'Case Cost',
    lowStockQty: 'Low-stock level',
    caseSize: 'Pack',
  };

  expect(mapColumns('products', [...lookAlikes, ...Object.values(mapping)], {})).toEqual(mapping);
});

test('Spanish columns are told from their look-alikes', () => {
  const lookAlikes = ['Código proveedor', 'Precio anterior'];
  const mapping = {
    caseBarcode: 'Código de barras de la caja',
    category: 'Categoría',
    cost: 'Precio de compra',
    name: 'Descripción',
    barcode: 'Código de barras',
    price: 'P.V.P.',
    unit: 'Unidad',
    itemNumber: 'Código',
    supplier: 'Nombre del proveedor',
    casePrice: 'Precio caja',
    caseSize: 'Uds./caja',
  };

  expect(mapColumns('products', [...lookAlikes, ...Object.values(mapping)], {})).toEqual(mapping);
});

test('a chosen column wins over the guess, in any letter case and spacing', () => {
  expect(mapColumns('products', ['Price', 'TRADE_A'], {price: 'trade a'}).price).toBe('TRADE_A');
});

test('an empty choice turns the guess off', () => {
  expect(mapColumns('products', ['Price', 'Cost'], {cost: ''}).cost).toBeUndefined();
});

test('a chosen column that the file lacks is named in the refusal', () => {
  expect(() => mapColumns('products', ['Price'], {price: 'Trade'})).toThrow(
    'no column named "Trade"',
  );
});

test('blank and repeated headers get names of their own', () => {
  expect(columnsOf(['Price', '', 'Price'])).toEqual(['Price', '#2', 'Price #3']);
});

test("a web shop's products are named by their title", () => {
  const columns = [
    'SEO Description',
    'SEO Title',
    'Option1 Name',
    'Title',
    'Variant Compare At Price',
    'Variant Price',
    'Variant Barcode',
  ];

  expect(mapColumns('products', columns, {})).toEqual({
    name: 'Title',
    price: 'Variant Price',
    barcode: 'Variant Barcode',
  });
});

test('no item number is guessed for a caller who names the barcode', () => {
  expect(mapColumns('products', ['SKU', 'UPC'], {barcode: 'UPC'})).toEqual({barcode: 'UPC'});
});

test.each([
  {
    contact: 'Contact Name',
    customerNumber: 'CUSTNO',
    name: 'Customer',
    phone: 'Phone number',
    balanceDate: 'Balance date',
    openingBalance: 'Balance',
    creditLimit: 'Credit limit',
    driverNote: 'Note for the driver',
  },
  {
    customerNumber: 'Nº cliente',
    name: 'Razón social',
    phone: 'Teléfono',
    address: 'Dirección',
    route: 'Ruta',
    balanceDate: 'Fecha del saldo',
    openingBalance: 'Saldo',
    creditLimit: 'Límite de crédito',
    packagingHeld: 'Envases',
  },
])('the columns of a list of stores are known beside $name', mapping => {
  expect(mapColumns('customers', Object.values(mapping), {})).toEqual(mapping);
});
