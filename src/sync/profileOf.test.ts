import {profileOf} from './profileOf';

function companyIn(org) {
  const claims = {sub: 'ana', name: 'Ana', orgs: [{currency: 'USD', timeZone: 'UTC', ...org}]};
  const token = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
  return profileOf(token).orgs[0];
}

test('a token names its company’s decimals, symbol and time zone', () => {
  const pesos = {currency: 'CLP', decimals: 0, currencySymbol: '$', timeZone: 'America/Santiago'};

  expect(companyIn(pesos)).toEqual(pesos);
});

test.each([
  ['JPY', '¥'],
  ['OMR', 'OMR'],
  ['USD', '$'],
])('with a token that 1.0 issued, %s keeps two decimals', (currency, currencySymbol) => {
  expect(companyIn({currency})).toMatchObject({decimals: 2, currencySymbol});
});

test('a phone that lacks the company’s time zone uses its own', () => {
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();

  expect(companyIn({timeZone: 'Europe/Renamed'})).toMatchObject({timeZone});
});
