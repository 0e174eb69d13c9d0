import {
  importFields,
  importLimits,
  sumOf,
  unmappedGroups,
  type ImportChoices,
  type ImportKind,
  type ImportPreview,
} from '@draybook/domain';
import {HttpProblem} from '../../http/problems';
import {findColumn, guessColumns} from '../columns/mapColumns';
import {emptyFile, noHeader, sheetTooLarge, tooManyRows} from './fileProblems';
import {headerScore, splitAtHeader, type Headed} from './header';
import {readCsv} from './readCsv';
import {isZip, readXlsx} from './readXlsx';
import {isFilled, sheetLimits, type SheetRow} from './sheet';

/** `sheet` is given when several are read. */
export type TableRow = SheetRow & {sheet?: string; hasExtraCells: boolean};

/** A file's column names, and the rows under them, from every sheet that is read. */
export type Table = Pick<ImportPreview, 'sheets' | 'columns'> & {
  headerRow: number;
  rows: TableRow[];
};

type HeadedSheet = Headed & {name: string};

const BARCODE_OR_PHONE = /^(\d{8,14}|\+[\d ().-]{8,})$/;

/**
 * The sheets that have the columns that this kind of file needs, which leaves out a cover. Failing
 * that, the likeliest sheet and those with the same columns.
 */
function fittingSheets(sheets: HeadedSheet[], kind: ImportKind): HeadedSheet[] {
  const filled = sheets.filter(({rows}) => rows.length > 0);
  const complete = filled.filter(
    ({columns}) => unmappedGroups(kind, guessColumns(kind, columns)).length === 0,
  );
  if (complete.length > 0) return complete;
  const likeliest =
    filled.find(({columns}) => headerScore(columns, kind) > sheetLimits.columns) ??
    filled.toSorted((a, b) => b.rows.length - a.rows.length)[0];
  return filled.filter(({columns}) => columns.join() === likeliest?.columns.join());
}

function mustFindSheet(sheets: HeadedSheet[], name: string): HeadedSheet {
  const sheet = sheets.find(each => each.name === name);
  if (!sheet) throw new HttpProblem(400, 'invalid', `The file has no sheet named "${name}".`);
  return sheet;
}

/** A sheet's columns as the first sheet calls them: one may say "EAN" where the other says "UPC". */
function inWordsOf(first: string[], columns: string[], kind: ImportKind): string[] {
  const [theirs, own] = [guessColumns(kind, first), guessColumns(kind, columns)];
  return columns.map(column => {
    const field = importFields[kind].find(each => own[each] === column);
    const counterpart = field && theirs[field];
    const isRenamed = counterpart && !findColumn(counterpart, columns);
    return isRenamed ? counterpart : (findColumn(column, first) ?? column);
  });
}

function inOneTable(sheets: HeadedSheet[], kind: ImportKind): Omit<Table, 'sheets'> {
  const [first] = sheets;
  if (!first?.rows.length) throw emptyFile();
  if (sumOf(sheets, sheet => sheet.rows.length) > importLimits.rows) throw tooManyRows();
  if (first.columns.some(column => BARCODE_OR_PHONE.test(column))) throw noHeader();

  const aligned = sheets.map(sheet => ({
    ...sheet,
    columns: inWordsOf(first.columns, sheet.columns, kind),
  }));
  const columns = [...new Set(aligned.flatMap(sheet => sheet.columns))];
  if (columns.length > sheetLimits.columns) throw sheetTooLarge();
  const rows = aligned.flatMap(sheet => {
    const places = columns.map(column => sheet.columns.indexOf(column));
    return sheet.rows.map(({number, cells}) => ({
      sheet: sheets.length > 1 ? sheet.name : undefined,
      number,
      cells: places.map(place => cells[place] ?? ''),
      hasExtraCells: cells.slice(sheet.columns.length).some(isFilled),
    }));
  });
  return {headerRow: first.headerRow, columns, rows};
}

export async function readTable(
  bytes: Buffer,
  kind: ImportKind,
  {sheet}: ImportChoices,
): Promise<Table> {
  if (!isZip(bytes)) {
    const only = {name: '', ...splitAtHeader(await readCsv(bytes, kind), kind)};
    return {...inOneTable([only], kind), sheets: []};
  }
  const all = (await readXlsx(bytes)).map(({name, rows}) => ({name, ...splitAtHeader(rows, kind)}));
  const read = sheet ? [mustFindSheet(all, sheet)] : fittingSheets(all, kind);
  const sheets = all.map(each => ({name: each.name, isRead: read.includes(each)}));
  return {...inOneTable(read, kind), sheets};
}
