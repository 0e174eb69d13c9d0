import {withUnitAttached} from './withUnitAttached';

test('a unit at the end stays with its number', () => {
  expect(withUnitAttached('Harbour Lager 330 ml')).toBe('Harbour Lager 330\u00a0ml');
});

test('a word after a number may still wrap', () => {
  expect(withUnitAttached('Route 66 Liquor')).toBe('Route 66 Liquor');
});
