import {toCents} from '@draybook/domain';
import type {Format} from '../i18n/format';

/** Null for an empty field, and undefined for text that isn't such a number. */
export type Parsed = number | null | undefined;

export function parseWhole(text: string): Parsed {
  const digits = text.trim();
  if (digits === '') return null;
  return /^\d{1,15}$/.test(digits) ? Number(digits) : undefined;
}

const WITH_DECIMAL_POINT = /^(\d{0,12}|[1-9]\d{0,2}(?:[,\s]\d{3}){1,3})(?:\.(\d*))?$/;
const WITH_DECIMAL_COMMA = /^(\d{0,12}|[1-9]\d{0,2}(?:[.\s]\d{3}){1,3})(?:,(\d*))?$/;

/**
 * Takes "1,250.00" as well as "1.250,00". "1,250" can be read both ways, and counts as thousands
 * only for a user to whom that mark is no decimal mark.
 */
export function parseCents(
  text: string,
  {decimals, decimalMarks}: Pick<Format, 'decimals' | 'decimalMarks'>,
): Parsed {
  const withPoint = WITH_DECIMAL_POINT.exec(text.trim());
  const withComma = WITH_DECIMAL_COMMA.exec(text.trim());
  const meansComma = text.includes(',') ? decimalMarks.includes(',') : !decimalMarks.includes('.');
  const reading = meansComma ? (withComma ?? withPoint) : (withPoint ?? withComma);
  if (!reading) return undefined;

  const [, units = '', fraction = ''] = reading;
  if (units === '' && fraction === '') return null;
  if (fraction.length > decimals) return undefined;
  return toCents(Number(`${units.replace(/\D/g, '')}.${fraction}`), decimals);
}
