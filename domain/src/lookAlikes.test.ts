import {expect, test} from 'vitest';
import {lookAlikeFinder} from './lookAlikes';

const cafe = {id: 'cafe', name: 'Café O’Lé', phone: '+1 202 555 0160'};

test.each([
  {name: 'the cafe ole'},
  {name: 'CAFE-OLE, S.L.'},
  {name: 'Olé', phone: '(202) 555-0160'},
])('%j looks like the café', typed => {
  expect(lookAlikeFinder([cafe], 'new')(typed)).toBe(cafe);
});

test.each([
  {name: 'Café Olé 2', phone: '202 555 0161'},
  {name: '', phone: ''},
])('%j does not', typed => {
  expect(lookAlikeFinder([cafe], 'new')(typed)).toBeUndefined();
});

test('a record is no duplicate of itself', () => {
  expect(lookAlikeFinder([cafe], 'cafe')(cafe)).toBeUndefined();
});
