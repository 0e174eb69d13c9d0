import {buffer} from 'node:stream/consumers';
import {readSheet, SheetNotFoundError} from 'read-excel-file/universal';
import yauzl from 'yauzl';
import {HttpProblem} from '../../http/problems';
import {sheetTooLarge, tooManyRows, unreadableFile} from './fileProblems';
import {isKnownHeader} from './header';
import {isFilled, sheetLimits, TOP_ROWS, type Cell, type SheetRow} from './sheet';

const ZIP_START = Buffer.from('PK\x03\x04');
const MOST_PARTS = 5_000;
const MOST_SHEETS_TRIED = 5;

/** The address of a row or a cell, and the rest of its tag: `r="B7" t="s"`. */
const ADDRESS = /\sr\s*=\s*["']([^\d"'<]*)([^"'<]*)([^<>]*)/g;

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader fills in every cell up to the farthest one, however few the file holds. */
function checkExtent(xml: string): void {
  let [lastRow, lastColumn, filledRows] = [0, 0, 0];
  for (const [, letters, digits, rest] of xml.matchAll(ADDRESS)) {
    const row = Number(digits);
    if (row > sheetLimits.lastRow) throw tooManyRows();
    if (!letters || !row || rest?.endsWith('/')) continue;

    if (row > lastRow) filledRows += 1;
    lastRow = Math.max(lastRow, row);
    lastColumn = Math.max(lastColumn, columnNumber(letters));
    if (filledRows > sheetLimits.rows) throw tooManyRows();
    if (lastRow * lastColumn > sheetLimits.cells) throw sheetTooLarge();
  }
}

/** The reader has no limits of its own. yauzl stops a part that outgrows its stated size. */
async function checkSize(bytes: Buffer): Promise<void> {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MOST_PARTS) throw sheetTooLarge();
  let unzippedBytes = 0;
  for await (const part of zip.eachEntry()) {
    unzippedBytes += part.uncompressedSize;
    if (unzippedBytes > sheetLimits.unzippedBytes) throw sheetTooLarge();
    const content = await buffer(await zip.openReadStreamPromise(part));
    if (content.includes('sheetData')) checkExtent(content.toString('latin1'));
  }
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'number' ? value : String(value ?? '');
}

export function isZip(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_START.length).equals(ZIP_START);
}

async function* sheetsOf(workbook: Buffer): AsyncGenerator<SheetRow[]> {
  try {
    for (let position = 1; position <= MOST_SHEETS_TRIED; position++) {
      yield (await readSheet(workbook, position))
        .map((values, index) => ({number: index + 1, cells: values.map(cellOf)}))
        .filter(row => row.cells.some(isFilled));
    }
  } catch (error) {
    if (!(error instanceof SheetNotFoundError)) throw error;
  }
}

/** The first sheet with a header that we know, or else the longest. A cover often comes first. */
export async function readXlsx(bytes: Buffer): Promise<SheetRow[]> {
  try {
    await checkSize(bytes);
    let longest: SheetRow[] = [];
    for await (const rows of sheetsOf(bytes)) {
      if (rows.slice(0, TOP_ROWS).some(row => isKnownHeader(row.cells))) return rows;
      if (rows.length > longest.length) longest = rows;
    }
    return longest;
  } catch (error) {
    throw error instanceof HttpProblem ? error : unreadableFile();
  }
}
