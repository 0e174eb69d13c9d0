import {fromCents, type Membership} from '@draybook/domain';
import {rounded} from '../utils/rounded';
import type {Language} from './index';

export type NumberSettings = Pick<Membership, 'currencySymbol' | 'decimals'> & {language: Language};

export type NumberFormats = {
  number(value: number): string;
  money(cents: number): string;
  /** Rounded to whole units: "$1,184". */
  wholeMoney(cents: number): string;
  /** For a chart's axis: "$8k". */
  compactMoney(cents: number): string;
  /** As it is typed into a field: "1184.50". */
  bareMoney(cents: number): string;
  /** 0.94 is "94%". */
  percent(ratio: number): string;
  currencySymbol: string;
  decimals: number;
  /** The language's, and the one on the number pad, which follows the phone and not the app. */
  decimalMarks: string[];
};

/** The symbol is placed here, since Hermes has no narrow ones: it would write "MX$" or "US$". */
const withSymbol: Record<Language, (digits: string, symbol: string) => string> = {
  en: (digits, symbol) => (/[a-z]$/i.test(symbol) ? `${symbol}\u00a0${digits}` : symbol + digits),
  es: (digits, symbol) => `${digits}\u00a0${symbol}`,
};

export function numberFormats({language, currencySymbol, decimals}: NumberSettings): NumberFormats {
  function withDecimals(least: number, most: number): Intl.NumberFormat {
    return new Intl.NumberFormat(language, {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
    });
  }

  const plain = new Intl.NumberFormat(language);
  const percent = new Intl.NumberFormat(language, {style: 'percent', maximumFractionDigits: 1});
  const exact = withDecimals(decimals, decimals);
  const short = withDecimals(0, 1);
  const decimalMark = decimalMarkOf(plain);

  function money(amount: number, digits: Intl.NumberFormat, suffix: string = ''): string {
    const sign = amount < 0 ? '-' : '';
    return sign + withSymbol[language](digits.format(Math.abs(amount)) + suffix, currencySymbol);
  }

  function wholeMoney(cents: number): string {
    return money(rounded(fromCents(cents, decimals)), plain);
  }

  function compactMoney(cents: number): string {
    const amount = fromCents(cents, decimals);
    if (Math.abs(amount) < 1000) return wholeMoney(cents);
    const roundsToMillions = Math.abs(amount) >= 999_950;
    const [scale, suffix] = roundsToMillions ? [1_000_000, 'M'] : [1000, 'k'];
    return money(amount / scale, short, suffix);
  }

  return {
    number: value => plain.format(withoutMinusZero(value)),
    money: cents => money(fromCents(cents, decimals), exact),
    wholeMoney,
    compactMoney,
    bareMoney: cents => fromCents(cents, decimals).toFixed(decimals).replace('.', decimalMark),
    percent: ratio => percent.format(ratio),
    currencySymbol,
    decimals,
    decimalMarks: [decimalMark, decimalMarkOf(new Intl.NumberFormat())],
  };
}

function decimalMarkOf(format: Intl.NumberFormat): string {
  return format.format(1.5).charAt(1);
}

/** Negating a zero gives -0, which Intl writes with its sign. */
function withoutMinusZero(value: number): number {
  return value === 0 ? 0 : value;
}
