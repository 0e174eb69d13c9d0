import {phoneKey} from './lookAlikes';

/** With fewer digits, it is more likely a document's number or part of a name. */
const FEWEST_DIGITS = 7;

export function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * If what was typed is a phone number or a barcode, the digits that every way of writing it shares.
 * So a country code makes no difference, and nor do the zeros before a UPC.
 */
export function soughtDigitsOf(typed: string): string | null {
  if (!/^[\d\s+().-]+$/.test(typed)) return null;
  const isPhone = /[+(.-]/.test(typed);
  const digits = isPhone ? phoneKey(typed) : digitsOf(typed).replace(/^0+/, '');
  return digits.length >= FEWEST_DIGITS ? digits : null;
}
