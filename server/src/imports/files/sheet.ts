import {importLimits} from '@draybook/domain';
import {isMarkedAsText} from './textMark';

/** Only XLSX has numbers. An empty cell is ''. */
export type Cell = string | number;

/** A row that isn't empty, with the number that a spreadsheet shows beside it. */
export type SheetRow = {number: number; cells: Cell[]};

export type Sheet = {name: string; rows: SheetRow[]};

/** How many rows from the top the header is looked for. */
export const TOP_ROWS = 50;

export const sheetLimits = {
  rows: importLimits.rows + TOP_ROWS,
  /** Empty rows included. Excel has no more. */
  lastRow: 1_048_576,
  cells: 5_000_000,
  columns: 500,
} as const;

/** Longer than any field allows, so a cell that is cut here is still reported as too long. */
const CELL_LENGTH = 1_000;

/** Marks that come along when text is pasted. The joiner inside an emoji stays. */
const INVISIBLE = /(?!\u200D)[\p{Cf}\p{Cs}]/gu;

export function tidy(text: string): string {
  return text
    .slice(0, CELL_LENGTH)
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

export function isFilled(cell: Cell): boolean {
  return String(cell).trim() !== '';
}

/** With the apostrophe that marks it as text, if it has one. */
export function markedCellAt({cells}: SheetRow, index: number): Cell {
  const cell = cells[index] ?? '';
  return typeof cell === 'string' ? tidy(cell) : cell;
}

export function cellAt(row: SheetRow, index: number): Cell {
  const cell = markedCellAt(row, index);
  return isMarkedAsText(cell) ? cell.slice(1) : cell;
}
