import {createFormat} from './format';

const dollars = {currencySymbol: '$', decimals: 2};
const euros = {currencySymbol: '€', decimals: 2};
const english = createFormat({language: 'en', ...dollars, timeZone: 'America/New_York'});
const spanish = createFormat({language: 'es', ...euros, timeZone: 'Europe/Madrid'});

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-07T15:00:00Z')});
});
afterEach(() => {
  jest.useRealTimers();
});

test('cents are written as money in the user’s language', () => {
  expect(english.money(1_234_550)).toBe('$12,345.50');
  expect(spanish.money(1_234_550)).toBe('12.345,50\u00a0€');
});

test.each([
  ['en', '¥', 0, 1290, '¥1,290'],
  ['en', 'OMR', 3, 85, 'OMR\u00a00.085'],
  ['en', '$', 2, -1250, '-$12.50'],
  ['es', '$', 2, -1250, '-12,50\u00a0$'],
  ['es', '$', 0, 12_900, '12.900\u00a0$'],
] as const)(
  'in %s, %s with %i decimals writes %i as %s',
  (language, currencySymbol, decimals, cents, text) => {
    const format = createFormat({language, currencySymbol, decimals, timeZone: 'UTC'});

    expect(format.money(cents)).toBe(text);
  },
);

test('rounded money follows the currency’s decimals too', () => {
  const yen = createFormat({language: 'en', currencySymbol: '¥', decimals: 0, timeZone: 'UTC'});

  expect(yen.wholeMoney(8000)).toBe('¥8,000');
  expect(yen.compactMoney(8000)).toBe('¥8k');
});

test('a negated zero has no sign', () => {
  expect(english.money(-0)).toBe('$0.00');
});

test('compact money keeps its suffix beside the digits', () => {
  expect(english.compactMoney(800_000)).toBe('$8k');
  expect(spanish.compactMoney(150_000_000)).toBe('1,5M\u00a0€');
});

test('a day names its year only when it isn’t this one', () => {
  expect(english.day('2027-01-07')).toBe('7\u00a0Jan');
  expect(english.day('2026-12-31')).toBe('31\u00a0Dec 2026');
});

test('an instant is shown in the company’s time zone', () => {
  expect(english.dateTime('2027-01-07T23:30:00Z')).toBe('7\u00a0Jan, 18:30');
  expect(spanish.dateTime('2027-01-07T23:30:00Z')).toBe('8\u00a0ene, 00:30');
});

test.each([
  [40, '40 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
  [1500, '1 day'],
  [4400, '3 days'],
])('%i minutes last "%s"', (minutes, words) => {
  expect(english.duration(minutes * 60_000)).toBe(words);
});

test('a time just ahead of the phone’s clock is "just now"', () => {
  expect(english.ago('2027-01-07T15:02:00Z')).toBe('just now');
});
