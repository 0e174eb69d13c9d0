import {sortedByName} from './sortedByName';

function sorted(...names) {
  return sortedByName(Object.fromEntries(names.map(name => [name, {name}]))).map(row => row.name);
}

test('numbers in names sort by their value', () => {
  expect(sorted('Van 10', 'Van 2')).toEqual(['Van 2', 'Van 10']);
});

test('case and accents do not change a name’s place', () => {
  expect(sorted('Zumo', 'Águila', 'birra')).toEqual(['Águila', 'birra', 'Zumo']);
});
