import {expect, test} from 'vitest';
import {decimalMarkOf, readAmount, readQty} from './amounts';
import {hasInHouseNumbers, readCode} from './barcodeCells';
import {dateOrderOf, readDay} from './days';
import {readUnit} from './plainCells';

const readCents = (text, mark, decimals = 2) => {
  const amount = readAmount(text, {mark, decimals});
  return amount.cents ?? amount;
};

test.each([
  ['12', 1200],
  ['12.5', 1250],
  ['12,50', 1250],
  ['.99', 99],
  ['0,125', 13],
  ['1.0050', 101],
  ['1,234.50', 123450],
  ['1.234,50', 123450],
  ['1 234,50', 123450],
  ["1'234.50", 123450],
  ['1.234.567', 123456700],
  ['$12.50', 1250],
  ['US$ 12.50', 1250],
  ['12,50 EUR', 1250],
  ['-$1.50', -150],
  ['($1.50)', -150],
  ['1,50-', -150],
  ['1.50 CR', -150],
])('the amount %s is %i cents', (text, cents) => {
  expect(readCents(text, undefined)).toBe(cents);
});

test.each(['12%', '2 for 5', '1.2.3', '1e3', '$', '9999999999999'])('%s is not an amount', text => {
  expect(readCents(text, 'point')).toEqual({reason: 'notAnAmount'});
});

test('1.250 is read by the decimal mark that the other amounts show', () => {
  expect(readCents('1.250', decimalMarkOf(['1.250', '9,80']))).toBe(125000);
  expect(readCents('1.250', decimalMarkOf(['1.250', '9.80']))).toBe(125);
});

test.each([[['1.250', '980']], [['1.250', '9,80', '9.80']]])(
  '1.250 among %j is ambiguous',
  amounts => {
    expect(readCents('1.250', decimalMarkOf(amounts))).toEqual({reason: 'ambiguousAmount'});
  },
);

test.each([
  ['36000291452', '036000291452'],
  [36000291452, '036000291452'],
  ['4252614', '04252614'],
  ["'036000291452", '036000291452'],
  ['="036000291452"', '036000291452'],
  ['0 36000 29145 2', '036000291452'],
  ['9,521,000,000,018', '9521000000018'],
  ['9521000000018.0', '9521000000018'],
  ['KEG-50', 'KEG-50'],
  ['1042', '1042'],
])('the barcode cell %j is %s', (cell, code) => {
  expect(readCode(cell, false)).toBe(code);
});

test.each([
  ['0', 'missing'],
  ['N/A', 'missing'],
  ['8.8E+11', 'scientificNotation'],
  ['9,521E+12', 'scientificNotation'],
  [880000000000, 'scientificNotation'],
  ['9521000000019', 'wrongCheckDigit'],
  ['36000291453', 'wrongCheckDigit'],
])('the barcode cell %j is reported as %s', (cell, reason) => {
  expect(readCode(cell, false)).toEqual({reason});
});

test('a column of in-house numbers gets no zeros', () => {
  const codes = Array.from({length: 10}, (_, n) => `100000000${n}`);

  expect(codes.map(code => readCode(code, hasInHouseNumbers(codes)))).toEqual(codes);
});

test('units are known in either language, and others are kept', () => {
  expect(['Botella', 'CANS', 'Bag in box'].map(readUnit)).toEqual(['bottle', 'can', 'Bag in box']);
});

test('in a currency without decimals, a dot groups thousands', () => {
  expect(['$ 5.990', '$ 2.490', '$ 690'].map(text => readCents(text, undefined, 0))).toEqual([
    5990, 2490, 690,
  ]);
});

test('0.085 is exact in a currency with three decimals', () => {
  expect(readAmount('0.085', {decimals: 3})).toEqual({cents: 85, isRounded: false});
});

test.each([
  ['1,200', 1200],
  ['24.00', 24],
  ['12.000', {reason: 'ambiguousAmount'}],
  ['2.5', {reason: 'notAQty'}],
  ['-3', {reason: 'notAQty'}],
])('the quantity %s is %j', (text, qty) => {
  expect(readQty(text, undefined)).toEqual(qty);
});

test.each([
  '2020-03-31',
  '2020/3/31',
  '20200331',
  '31.03.20',
  '3/31/2020 0:00',
  '2020-03-31T00:00:00Z',
  '31-Mar-20',
  'March 31, 2020',
  'martes, 31 de marzo de 2020',
  43921,
])('%s is the last of March', cell => {
  expect(readDay(cell, undefined)).toBe('2020-03-31');
});

test('03/04/2020 is read in the order that the other dates show', () => {
  expect(readDay('03/04/2020', dateOrderOf(['25/04/2020']))).toBe('2020-04-03');
  expect(readDay('03/04/2020', dateOrderOf(['04/25/2020']))).toBe('2020-03-04');
});

test.each([
  ['03/04/2020', 'ambiguousDate'],
  ['30/02/2020', 'notADate'],
  ['soon', 'notADate'],
])('the date %s is reported as %s', (cell, reason) => {
  expect(readDay(cell, undefined)).toEqual({reason});
});
