import {z} from 'zod';
import {limits} from './limits';

/**
 * The building blocks of every payload. Their error messages are codes, such as `required`,
 * which the app words beside the field in the user's language.
 */

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

const requiredOrInvalid = {
  error: (issue: {input?: unknown}): string =>
    issue.input === undefined || issue.input === null || issue.input === ''
      ? 'required'
      : 'invalid',
};

export function text(maxLength: number): z.ZodString {
  return z
    .string(requiredOrInvalid)
    .trim()
    .max(maxLength, 'tooLong')
    .refine(value => !UNSTORABLE.test(value), 'invalid');
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  return z.int(requiredOrInvalid).min(min, 'tooSmall').max(max, 'tooLarge');
}

export const id = z.guid(requiredOrInvalid).toLowerCase();
export const name = text(limits.nameLength).min(1, 'required');
export const note = text(limits.noteLength);
export const reason = note.min(1, 'required');
export const phone = text(30).regex(/^(\+?[\s().-]*(\d[\s().-]*){5,})?$/, 'phone');
export const qty = wholeNumber(0, limits.qty);
export const positiveQty = wholeNumber(1, limits.qty);
export const cents = wholeNumber(0, limits.cents);
export const positiveCents = wholeNumber(1, limits.cents);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const day = z.iso.date(requiredOrInvalid).regex(/^(19|2\d)/, 'invalid');
export const instant = z.iso
  .datetime({offset: true, ...requiredOrInvalid})
  .regex(/^[1-9]/, 'invalid')
  // ISO 8601 allows any number of fractional digits, and PostgreSQL doesn't.
  .max(50, 'invalid');

/** The lines of a document: at least one. */
export function lines<Line extends z.ZodType>(line: Line): z.ZodArray<Line> {
  return z.array(line, requiredOrInvalid).min(1, 'noLines').max(limits.lines, 'tooManyLines');
}

export function namesEachOnce<Key extends string>(
  key: Key,
): (all: Record<Key, string>[]) => boolean {
  return all => new Set(all.map(each => each[key])).size === all.length;
}

/** The lines of a document that names each product once. */
export function linePerProduct<Line extends z.ZodType<{productId: string}>>(
  line: Line,
): z.ZodArray<Line> {
  return lines(line).refine(namesEachOnce('productId'), 'repeatedProduct');
}
