import readWorkbook from 'read-excel-file/universal';
import {withCellsAsShown} from './asShown';
import {unreadableFile} from './fileProblems';
import {isFilled, type Cell, type Sheet} from './sheet';

const ZIP_START = Buffer.from('PK\x03\x04');

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'number' ? value : String(value ?? '');
}

export function isZip(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_START.length).equals(ZIP_START);
}

/** A sheet that is a chart comes with no data. */
async function readValues(bytes: Buffer): Promise<Sheet[]> {
  return (await readWorkbook(bytes))
    .map(({sheet, data = []}) => ({
      name: sheet,
      rows: data.flatMap((values, index) => {
        const cells = values.map(cellOf);
        return cells.some(isFilled) ? [{number: index + 1, cells}] : [];
      }),
    }))
    .filter(({rows}) => rows.length > 0);
}

/** The libraries have no limits of their own. Those of the process that they run in hold them. */
export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await withCellsAsShown(bytes, await readValues(bytes));
  } catch {
    throw unreadableFile();
  }
}
