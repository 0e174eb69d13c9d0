import {fromCents} from '@draybook/domain';
import Papa from 'papaparse';
import type {Caller} from '../accounts/caller';
import {markedAsText} from '../imports/files/textMark';

/** Without it, Excel reads accents as another alphabet. */
export const BYTE_ORDER_MARK = '\ufeff';

export type Cell =
  string | number | boolean | null | undefined | {cents: number} | {instant: string};

export function money(cents: number | null | undefined): Cell {
  return typeof cents === 'number' ? {cents} : null;
}

export function time(instant: string | null | undefined): Cell {
  return instant ? {instant} : null;
}

/** Writes rows as CSV, with the company's own decimals and time of day. */
export function csvWriter({decimals, timeZone}: Caller): (rows: Cell[][]) => string {
  // 1.250 could be thousands, and 1.2500 can't.
  const places = decimals === 3 ? 4 : decimals;
  // Swedish writes 2026-03-31 14:05:00, which every spreadsheet takes for a time.
  const clock = new Intl.DateTimeFormat('sv', {dateStyle: 'short', timeStyle: 'medium', timeZone});
  let last = {instant: '', text: ''};

  function textOf(cell: Cell): string {
    if (cell === null || cell === undefined) return '';
    if (typeof cell === 'string') return markedAsText(cell);
    if (typeof cell === 'number') return String(cell);
    if (typeof cell === 'boolean') return cell ? 'yes' : 'no';
    if ('cents' in cell) return fromCents(cell.cents, decimals).toFixed(places);
    // Writing a time is slow, and the lines of a document share theirs.
    if (cell.instant !== last.instant)
      last = {instant: cell.instant, text: clock.format(new Date(cell.instant))};
    return last.text;
  }

  // Some spreadsheets split at a semicolon or a tab, which would let the rest start a formula.
  const config = {quotes: (text: string): boolean => /[;\t]/.test(text)};
  return rows =>
    `${Papa.unparse(
      rows.map(row => row.map(textOf)),
      config,
    )}\r\n`;
}
