import type {Caller} from '../accounts/caller';
import {moneyWriter} from '../accounts/currencies';
import type {Language} from '../languages';
import {en, type Words} from './words/en';
import {es} from './words/es';

/** The currency signs that the papers' font lacks. The currency's code stands in for them. */
const MISSING_SIGNS = /[৳៛֏؋\u20c0]/;

/** A language's words, and a company's figures as that language writes them. */
export type Wording = {
  words: Words;
  money(cents: number): string;
  count(qty: number): string;
  day(day: string): string;
  time(instant: string): string;
};

export function wordingFor(caller: Caller, language: Language): Wording {
  const {currency, timeZone} = caller;
  const money = moneyWriter(caller, language);
  const counts = new Intl.NumberFormat(language);
  const days = new Intl.DateTimeFormat(language, {dateStyle: 'medium', timeZone: 'UTC'});
  const times = new Intl.DateTimeFormat(language, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  return {
    words: {en, es}[language],
    money: cents => money(cents).replace(MISSING_SIGNS, currency),
    count: qty => counts.format(qty),
    day: day => days.format(new Date(day)),
    time: instant => times.format(new Date(instant)),
  };
}
