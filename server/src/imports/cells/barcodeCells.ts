import {
  expandUpcE,
  groupBy,
  hasRightCheckDigit,
  productFields,
  readBarcode,
  type CellFault,
} from '@draybook/domain';
import type {Cell} from '../files/sheet';
import {isMarkedAsText} from '../files/textMark';

/** What people write where a product has no barcode. */
const PLACEHOLDER = /^([\s\p{P}0]*|#?n\/?[ad]|s\/[nc]|nan|none|null|tbd|sin c[oó]digo)$/iu;

/** The ways to make a spreadsheet keep digits as text: `'0123` and `="0123"`. */
const KEPT_AS_TEXT = /^'(.*)$|^="(.*)"$/;
const SCIENTIFIC = /^\d([.,]\d+e\+?|e\+)\d+$/i;
const WITH_DECIMALS = /^(\d{7,})[.,]00?$/;
const IN_GROUPS = /^\d([ .,'’-]?\d){10,13}$/;

/** A UPC-E without its zero, or a UPC-A without up to three. */
const MAY_LACK_ZEROS = /^(\d{7}|\d{9,11})$/;
const ENOUGH_TO_JUDGE = 5;

export function bareCode(cell: Cell): string {
  const text = String(cell)
    .normalize('NFKC')
    .replace(KEPT_AS_TEXT, '$1$2')
    .replace(WITH_DECIMALS, '$1');
  const digits = text.replace(/\D/g, '');
  return IN_GROUPS.test(text) && hasRightCheckDigit(digits) ? digits : text;
}

function withZeros(digits: string): string {
  return digits.padStart(digits.length < 8 ? 8 : 12, '0');
}

export function isReadable(code: string): boolean {
  return !('error' in readBarcode(code, 'typed'));
}

/** Excel shows six digits of a long number. Saved as CSV and opened again, the rest are zeros. */
function wasRounded(cell: Cell): boolean {
  return typeof cell === 'number' && cell >= 1e11 && (cell % 1e6 === 0 || cell >= 1e15);
}

/**
 * Whether a column's short numbers are in-house codes, and not barcodes that lost their zeros.
 * One in ten in-house codes has a right check digit by chance, so no single cell can tell.
 */
export function hasInHouseNumbers(cells: Cell[]): boolean {
  const short = cells.map(bareCode).filter(code => MAY_LACK_ZEROS.test(code));
  const others = short.filter(code => !isReadable(withZeros(code)));
  return others.length >= ENOUGH_TO_JUDGE && others.length > short.length / 2;
}

/**
 * Reads the cells of one column. A few of them may be too few to judge, so the company's own codes
 * of the same length count too.
 */
export function codeReader(cells: Cell[], known: string[]): (cell: Cell) => string | CellFault {
  const areAllInHouse = hasInHouseNumbers(cells);
  const byLength = groupBy([...cells.map(bareCode), ...known], code => String(code.length));
  const inHouse = [...byLength.values()].filter(hasInHouseNumbers).map(([code]) => code.length);
  return cell => readCode(cell, areAllInHouse || inHouse.includes(bareCode(cell).length));
}

/** A till may write a UPC-E as its middle six digits. So may anyone an in-house code. */
export function upcEOf(code: string): string | undefined {
  return /^\d{6}$/.test(code) ? `0${code}${expandUpcE(code).slice(-1)}` : undefined;
}

/** An item number or a customer number, after undoing what a spreadsheet did to it. */
export function readNumber(cell: Cell): string | CellFault {
  const text = String(cell).replace(KEPT_AS_TEXT, '$1$2');
  if (PLACEHOLDER.test(text)) return {reason: 'missing'};
  if (SCIENTIFIC.test(text) && !isMarkedAsText(cell)) return {reason: 'scientificNotation'};
  return productFields.shape.itemNumber.safeParse(text).data ?? {reason: 'tooLong'};
}

function isBarcode(code: string): boolean {
  return productFields.shape.barcode.safeParse(code).success;
}

/** The code as it is on the label, after undoing what a spreadsheet did to it. */
export function readCode(cell: Cell, isInHouse: boolean): string | CellFault {
  const bare = bareCode(cell);
  if (PLACEHOLDER.test(bare)) return {reason: 'missing'};
  if (isMarkedAsText(cell) && isBarcode(cell.slice(1))) return cell.slice(1);
  if (SCIENTIFIC.test(bare) || wasRounded(cell)) return {reason: 'scientificNotation'};

  const code = !isInHouse && MAY_LACK_ZEROS.test(bare) ? withZeros(bare) : bare;
  if (isBarcode(code)) return code;
  return {reason: /^\d{8,14}$/.test(code) ? 'wrongCheckDigit' : 'notABarcode'};
}
