import {matcherOf, prepared} from './search';

const order = {text: 'SO-0007 Willow Café', phone: '+1 202 555 0143'};

test.each([
  ['cafe', order],
  ['CAFÉ willow', order],
  ['(202) 555-0143', order],
  ['2025550143', order],
  ['+1 202 555 0143', {text: 'Deli', phone: '(202) 555-0143'}],
  ['0036000291452', 'Cola 036000291452'],
  ['0 36000 29145 2', 'Cola 0036000291452'],
])('%s finds %j', (typed, item) => {
  expect(matcherOf(typed)(prepared(item))).toBe(true);
});

test("a document's number doesn't find the store whose phone ends in it", () => {
  expect(matcherOf('0143')(prepared(order))).toBe(false);
});
