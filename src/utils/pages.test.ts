import {asOnePage, inPages, valueIn, withoutValue, withValue} from './pages';

const ids = Array.from({length: 1_000}, (_, index) => `id ${index}`);
const thousand = inPages(Object.fromEntries(ids.map(id => [id, 0])));

test('values stay in the order in which they came', () => {
  const pages = ids.reduce((sum, id) => withValue(sum, id, 0), []);

  expect(Object.keys(asOnePage(withValue(pages, 'id 3', 7)))).toEqual(ids);
});

test.each(['id 0', 'id 500', 'new'])('a change of %s copies one page', id => {
  const pages = withValue(thousand, id, 7);

  expect(pages.filter(page => !thousand.includes(page))).toMatchObject([{[id]: 7}]);
});

test('a value on a later page is found', () => {
  expect(valueIn(withValue(thousand, 'id 999', 7), 'id 999')).toBe(7);
});

test('removing a value keeps the others', () => {
  const pages = withoutValue(thousand, 'id 500');

  expect(Object.keys(asOnePage(pages))).toEqual(ids.filter(id => id !== 'id 500'));
});
