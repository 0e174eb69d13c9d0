import {digitsOf, soughtDigitsOf} from '@draybook/domain';
import {fold} from './fold';

/** `phone` answers only to a phone number, so that a few digits still find just their document. */
export type Searchable = string | {text: string; phone: string};

export type Prepared = {folded: string; phoneDigits: string};

export function prepared(item: Searchable): Prepared {
  return typeof item === 'string'
    ? {folded: fold(item), phoneDigits: ''}
    : {folded: fold(item.text), phoneDigits: digitsOf(item.phone)};
}

function holdsAll(text: string, words: string[]): boolean {
  for (const word of words) if (!text.includes(word)) return false;
  return true;
}

export function matcherOf(typed: string): (item: Prepared) => boolean {
  const words = fold(typed).split(/\s+/);
  const digits = soughtDigitsOf(typed);
  return ({folded, phoneDigits}) =>
    holdsAll(folded, words) ||
    (digits !== null && (folded.includes(digits) || phoneDigits.includes(digits)));
}
