import {Preparation} from './Preparation';

const numbers = Array.from({length: 1_000}, (_, index) => index);

function copying() {
  const copy = [];
  return {copy, preparation: new Preparation(numbers, copy, (list, item) => list.push(item))};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('left alone, it gets through the whole list', () => {
  const {copy, preparation} = copying();

  preparation.start();
  jest.runAllTimers();

  expect(copy).toEqual(numbers);
});

test('a result that is asked for early holds each item once', () => {
  const {preparation} = copying();
  preparation.start();

  const result = preparation.result();
  jest.runAllTimers();

  expect(result).toEqual(numbers);
});
