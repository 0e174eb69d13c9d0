import type {ImportField, ImportKind} from '@draybook/domain';
import {listColumnOf} from '../columns/listColumns';
import {guessColumns} from '../columns/mapColumns';
import {sheetTooLarge} from './fileProblems';
import {isFilled, sheetLimits, tidy, TOP_ROWS, type Cell, type SheetRow} from './sheet';

/** A sheet's column names, and the rows under them. */
export type Headed = {headerRow: number; columns: string[]; rows: SheetRow[]};

const tellingFields: Record<ImportKind, ImportField[]> = {
  products: ['name', 'barcode', 'itemNumber', 'price'],
  customers: ['name', 'customerNumber', 'phone', 'creditLimit', 'openingBalance'],
  stock: ['barcode', 'itemNumber', 'name', 'qty', 'cases'],
};

function namesIn(cells: Cell[]): string[] {
  return cells.map(cell => tidy(String(cell)));
}

/**
 * Of the top rows, the header is the one that names the most telling fields, and then the widest.
 * One name alone doesn't count, since a title such as "Price list" has one too.
 */
export function headerScore(cells: Cell[], kind: ImportKind): number {
  const names = namesIn(cells.slice(0, sheetLimits.columns).filter(isFilled));
  const named = Object.keys(guessColumns(kind, names, tellingFields[kind])).length;
  return (named > 1 ? named * sheetLimits.columns : 0) + names.length;
}

/** Columns are chosen by name, so one that is blank or repeated gets its position: "Price #4". */
export function columnsOf(names: string[]): string[] {
  return names.map((name, index) =>
    name && names.indexOf(name) === index ? name : `${name} #${index + 1}`.trim(),
  );
}

/** The column of a price list says all by itself. */
function joined(upper: string[], lower: string[]): string[] {
  const length = Math.max(upper.length, lower.length);
  return Array.from({length}, (_, at) => {
    const name = lower[at] ?? '';
    return listColumnOf(name) ? name : `${upper[at] ?? ''} ${name}`.trim();
  });
}

/** A merged cell has its text in its first column, and stands over those to its right too. */
function spread(upper: string[], lower: string[]): string[] {
  return upper.map((name, at) => name || (lower[at] && upper.slice(0, at).findLast(Boolean)) || '');
}

/** The names that two rows give together, if they are one header. A title or a record is none. */
function headerOver(
  upperRow: SheetRow | undefined,
  lowerRow: SheetRow | undefined,
  kind: ImportKind,
): string[] | undefined {
  if (!upperRow || lowerRow?.number !== upperRow.number + 1) return undefined;
  const [upper, lower] = [namesIn(upperRow.cells), namesIn(lowerRow.cells)];
  const isTitle = !upper.slice(1).some(Boolean);
  if (isTitle || [...upper, ...lower].some(name => /^\P{L}*\d|\d{3}|:$/u.test(name)))
    return undefined;

  const fieldsIn = (names: string[]): number => Object.keys(guessColumns(kind, names)).length;
  const [stacked, merged] = [joined(upper, lower), joined(spread(upper, lower), lower)];
  const names = fieldsIn(merged) > fieldsIn(stacked) ? merged : stacked;
  const gain = fieldsIn(names) - Math.max(fieldsIn(upper), fieldsIn(lower));
  const standsOverEach = fieldsIn(lower) > fieldsIn(upper) && lower.every((_, at) => upper[at]);
  return gain > 0 || (gain === 0 && standsOverEach) ? names : undefined;
}

export function splitAtHeader(rows: SheetRow[], kind: ImportKind): Headed {
  const scores = rows.slice(0, TOP_ROWS).map(row => headerScore(row.cells, kind));
  const at = scores.indexOf(Math.max(...scores));
  const {number = 1, cells = []} = rows[at] ?? {};
  if (cells.length > sheetLimits.columns) throw sheetTooLarge();
  const withAbove = headerOver(rows[at - 1], rows[at], kind);
  const withBelow = withAbove ? undefined : headerOver(rows[at], rows[at + 1], kind);
  // A report repeats its header on every page.
  const isRecord = (row: SheetRow): boolean =>
    cells.some((cell, index) => cell !== row.cells[index]);
  return {
    headerRow: number,
    columns: columnsOf(withAbove ?? withBelow ?? namesIn(cells)),
    rows: rows.slice(at + (withBelow ? 2 : 1)).filter(isRecord),
  };
}
