import {expect, test} from 'vitest';
import {columnsOf, mapColumns} from './header';

test('English columns are told from their look-alikes', () => {
  const lookAlikes = ['Item No', 'Supplier Name', 'Case Price', 'Case Cost', 'Inner Pack Size'];
  const mapping = {
    caseBarcode: 'Case UPC',
    category: 'CATEGORY_NAME',
    cost: 'Cost price',
    name: 'productName',
    barcode: 'UPC_NO',
    price: 'Bottle Retail ($)',
    unit: 'UOM',
    caseSize: 'Pack',
  };

  expect(mapColumns([...lookAlikes, ...Object.values(mapping)], {})).toEqual(mapping);
});

test('Spanish columns are told from their look-alikes', () => {
  const lookAlikes = ['Código', 'Nombre del proveedor', 'Precio caja'];
  const mapping = {
    caseBarcode: 'Código de barras de la caja',
    category: 'Categoría',
    cost: 'Precio de compra',
    name: 'Descripción',
    barcode: 'Código de barras',
    price: 'P.V.P.',
    unit: 'Unidad',
    caseSize: 'Uds./caja',
  };

  expect(mapColumns([...lookAlikes, ...Object.values(mapping)], {})).toEqual(mapping);
});

test('a chosen column wins over the guess, in any letter case and spacing', () => {
  expect(mapColumns(['Price', 'TRADE_A'], {price: 'trade a'}).price).toBe('TRADE_A');
});

test('an empty choice turns the guess off', () => {
  expect(mapColumns(['Price', 'Cost'], {cost: ''}).cost).toBeUndefined();
});

test('a chosen column that the file lacks is named in the refusal', () => {
  expect(() => mapColumns(['Price'], {price: 'Trade'})).toThrow('no column named "Trade"');
});

test('blank and repeated headers get names of their own', () => {
  expect(columnsOf(['Price', '', 'Price'])).toEqual(['Price', '#2', 'Price #3']);
});
