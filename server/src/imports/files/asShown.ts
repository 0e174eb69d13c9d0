import {colToLetter, formatValue, readXlsx, type Cell as CellDetails} from 'hucre';
import type {Cell, Sheet} from './sheet';

/** Two digits or more that end the format, as in `00000`, `000-000` and `"K"0000`. */
const PADS_DIGITS = /0[0#]$/;

/** Separators, sections for signs and exponents are for amounts. */
const OF_AN_AMOUNT = /[.,;]|E[+-]0/;

function asShown(cell: Cell, details: CellDetails | undefined): Cell {
  if (details?.type === 'error') return String(details.value);
  const format = details?.style?.numFmt ?? '';
  const isCode = Number.isInteger(cell) && PADS_DIGITS.test(format) && !OF_AN_AMOUNT.test(format);
  const shown = isCode ? formatValue(cell, format) : cell;
  return shown === String(cell) ? cell : shown;
}

/** Formats can reach far beyond the filled cells. */
function filledRangeOf(sheets: Sheet[]): string {
  let [width, height] = [1, 1];
  for (const {number, cells} of sheets.flatMap(sheet => sheet.rows)) {
    width = Math.max(width, cells.length);
    height = Math.max(height, number);
  }
  return `A1:${colToLetter(width - 1)}${height}`;
}

/**
 * The library that reads the values gives 101 for a code that is shown as 00101, and nothing for an
 * error such as #DIV/0!. This one knows both, but misreads a text cell that is empty.
 */
export async function withCellsAsShown(bytes: Buffer, sheets: Sheet[]): Promise<Sheet[]> {
  const styled = await readXlsx(bytes, {
    readStyles: true,
    sheets: ({name}) => sheets.some(sheet => sheet.name === name),
    range: filledRangeOf(sheets),
  });

  return sheets.map(({name, rows}) => {
    const details = styled.sheets.find(sheet => sheet.name === name)?.cells;
    return {
      name,
      rows: rows.map(({number, cells}) => ({
        number,
        cells: cells.map((cell, place) => asShown(cell, details?.get(`${number - 1},${place}`))),
      })),
    };
  });
}
