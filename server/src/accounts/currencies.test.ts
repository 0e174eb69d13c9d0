import {decodeJwt} from 'jose';
import {expect, test} from 'vitest';
import {emptyCompany} from '../../../tests/support/company';
import {moneyWriter} from './currencies';

test.each([
  ['JPY', 0, '¥'],
  ['MXN', 2, '$'],
  ['OMR', 3, 'OMR'],
])(
  'a new company in %s has %i decimals, and writes %s',
  async (currency, decimals, currencySymbol) => {
    const {rep} = await emptyCompany({currency});

    expect(decodeJwt(rep.login.accessToken).orgs).toMatchObject([
      {currency, decimals, currencySymbol},
    ]);
  },
);

test('an amount is written with the company’s decimals, which may not be its currency’s', () => {
  expect(moneyWriter({currency: 'JPY', decimals: 0}, 'en')(1290)).toBe('¥1,290');
  expect(moneyWriter({currency: 'JPY', decimals: 2}, 'en')(129_000)).toBe('¥1,290.00');
});
