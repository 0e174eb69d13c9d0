import {expect, test} from 'vitest';
import {decimalMarkOf, readCents} from './amounts';
import {hasInHouseNumbers, readCode} from './barcodeCells';
import {readUnit} from './plainCells';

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
])('the amount %s is %i cents', (text, cents) => {
  expect(readCents(text, undefined)).toBe(cents);
});

test.each(['-1.50', '(1.50)', '12%', '2 for 5', '1.2.3', '1e3', '$', '9999999999999'])(
  '%s is not an amount',
  text => {
    expect(readCents(text, '.')).toEqual({reason: 'notAnAmount'});
  },
);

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
