const FORMULA = String.raw`[=+\-@\t\r]`;

/** A spreadsheet drops the zeros of 00101, rounds a barcode, and reads 3-4 as a date. */
const FIGURE = String.raw`(0\d*|\d{7,}|\d\d?([.,:/-]\d+)+|[\d.,]+e[+-]?\d+)$`;

const MISREAD = new RegExp(`^'*(${FORMULA}|${FIGURE})`, 'i');

/** Puts an apostrophe before a text that a spreadsheet would run or change. */
export function markedAsText(text: string): string {
  return MISREAD.test(text) ? `'${text}` : text;
}

export function isMarkedAsText(cell: string | number): cell is `'${string}` {
  return typeof cell === 'string' && cell.startsWith("'") && MISREAD.test(cell);
}
