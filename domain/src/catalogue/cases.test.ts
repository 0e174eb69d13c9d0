import {expect, test} from 'vitest';
import {packagingOf} from '../tally';
import {splitLine, worthOf} from './cases';

const cola = qty => ({qty, caseSize: 24, priceCents: 50, casePriceCents: 1099});
const crated = qty => ({
  qty,
  caseSize: 20,
  packagingTypeId: 'bottle',
  casePackagingTypeId: 'crate',
});
const comesOff = (line, qty) => worthOf(line) - worthOf(splitLine(line, qty).left);

test('10 cases of 24 at 10.99 come to 109.90', () => {
  expect(worthOf(cola(240))).toBe(10_990);
});

test('units that fill no case go at the unit price', () => {
  expect(worthOf(cola(30))).toBe(1099 + 6 * 50);
});

test('a line without a case price goes at the unit price throughout', () => {
  expect(worthOf({qty: 240, caseSize: 24, priceCents: 46})).toBe(11_040);
});

test.each([
  ['a whole case at the case price', 24, 1099],
  ['loose units at the unit price', 4, 4 * 50],
  ['a case, and then loose units', 26, 1099 + 2 * 50],
  ['the loose units, and then shares of a case', 14, 6 * 50 + 366],
])('off 2 cases and 6 units comes %s', (_name, qty, cents) => {
  expect(comesOff(cola(54), qty)).toBe(cents);
});

test('a case taken off unit by unit goes in even shares that add up to it', () => {
  const shares = [];
  for (let line = cola(24); line.qty > 0; line = splitLine(line, 1).left)
    shares.push(comesOff(line, 1));

  expect(new Set(shares)).toEqual(new Set([45, 46]));
  expect(shares.reduce((sum, share) => sum + share)).toBe(1099);
});

test('each whole case carries one crate', () => {
  expect(packagingOf([crated(219)])).toEqual([
    {typeId: 'bottle', qty: 219},
    {typeId: 'crate', qty: 10},
  ]);
});

test('a case that a bottle was taken out of keeps its crate', () => {
  expect(packagingOf([splitLine(crated(200), 21).left])).toContainEqual({typeId: 'crate', qty: 9});
});
