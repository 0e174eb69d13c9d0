import {parseCents} from './numberText';

const english = {decimals: 2, decimalMarks: ['.']};
const spanish = {decimals: 2, decimalMarks: [',']};

test.each([
  ['19.99', 1999],
  ['12,5', 1250],
  [',05', 5],
  ['1,250.00', 125_000],
  ['1.250,00', 125_000],
  ['1 250,5', 125_050],
  ['1,250,000', 125_000_000],
  ['1.250.000', 125_000_000],
  ['', null],
])('"%s" is %s cents in both languages', (text, cents) => {
  expect(parseCents(text, english)).toBe(cents);
  expect(parseCents(text, spanish)).toBe(cents);
});

test.each(['0.085', '1,25.00', '1.250.00', '1..5', '-5', '1e3', '12 50'])(
  '"%s" is no amount in either language',
  text => {
    expect(parseCents(text, english)).toBeUndefined();
    expect(parseCents(text, spanish)).toBeUndefined();
  },
);

test('three digits after the user’s thousands mark are thousands', () => {
  expect(parseCents('1,250', english)).toBe(125_000);
  expect(parseCents('1.250', spanish)).toBe(125_000);
});

test('a third decimal is never read as thousands, with the language’s mark or the phone’s', () => {
  const spanishInMexico = {decimals: 2, decimalMarks: [',', '.']};

  expect(parseCents('12,505', spanishInMexico)).toBeUndefined();
  expect(parseCents('12.505', spanishInMexico)).toBeUndefined();
});

test('a currency takes as many decimals as it has', () => {
  expect(parseCents('1.250', {...english, decimals: 3})).toBe(1250);
  expect(parseCents('12.5', {...english, decimals: 0})).toBeUndefined();
});
