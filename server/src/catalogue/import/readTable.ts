import {importLimits} from '@draybook/domain';
import {emptyFile, noHeader, sheetTooLarge, tooManyRows} from './fileProblems';
import {columnsOf, headerScore, MOST_COLUMNS} from './header';
import {readCsv} from './readCsv';
import {isZip, readXlsx} from './readXlsx';
import {TOP_ROWS, type SheetRow} from './sheet';

/** A file's column names, and the rows under them. */
export type Table = {headerRow: number; columns: string[]; rows: SheetRow[]};

const BARCODE = /^\d{8,14}$/;

export async function readTable(bytes: Buffer): Promise<Table> {
  const sheet = isZip(bytes) ? await readXlsx(bytes) : await readCsv(bytes);
  const scores = sheet.slice(0, TOP_ROWS).map(row => headerScore(row.cells));
  const [header, ...rows] = sheet.slice(scores.indexOf(Math.max(...scores)));
  if (!header || rows.length === 0) throw emptyFile();
  if (rows.length > importLimits.rows) throw tooManyRows();
  if (header.cells.length > MOST_COLUMNS) throw sheetTooLarge();

  const columns = columnsOf(header.cells);
  if (columns.some(column => BARCODE.test(column))) throw noHeader();
  return {headerRow: header.number, columns, rows};
}
