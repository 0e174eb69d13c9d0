import {rounded} from './rounded';

test('halves round the same way on both sides of 0', () => {
  expect([2.5, -2.5, 2.4, -2.4].map(rounded)).toEqual([3, -3, 2, -2]);
});
