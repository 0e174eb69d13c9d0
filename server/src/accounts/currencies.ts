import {fromCents, type Currency} from '@draybook/domain';

function styleOf(currency: string): Intl.NumberFormatOptions {
  return {style: 'currency', currency, currencyDisplay: 'narrowSymbol'};
}

function partOfZero(currency: string, type: Intl.NumberFormatPartTypes): string {
  const parts = new Intl.NumberFormat('en', styleOf(currency)).formatToParts(0);
  return parts.find(part => part.type === type)?.value ?? '';
}

/** What a new company gets. It is stored, since every amount of the company depends on it. */
export function usualDecimalsOf(currency: string): number {
  return partOfZero(currency, 'fraction').length;
}

/** The sign that is used at home: "$" for pesos, and not "MX$". */
export function symbolOf(currency: string): string {
  return partOfZero(currency, 'currency');
}

/** Writes a company's amounts: "$12.50" or "¥1,290". It is slow to make, so make one for many. */
export function moneyWriter(
  {currency, decimals}: Currency,
  language: string,
): (cents: number) => string {
  const format = new Intl.NumberFormat(language, {
    ...styleOf(currency),
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
    signDisplay: 'negative',
  });
  return cents => format.format(fromCents(cents, decimals));
}
