import type {ImportKind} from '@draybook/domain';
import {ensureString} from 'ensure-string';
import {Readable} from 'node:stream';
import Papa from 'papaparse';
import {sheetTooLarge, strayQuote, tooManyRows, unreadableFile} from './fileProblems';
import {headerScore} from './header';
import {isFilled, sheetLimits, TOP_ROWS, type SheetRow} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 64 * 1024;

/** Excel takes the delimiter from this line, and doesn't show it as a row. */
const SEP_LINE = /^"?sep=(.)"?[,;\t]*(\r?\n|\r)/i;

/** Counting delimiters is misled by titles and decimal commas, so the best header decides. */
function delimiterOf(text: string, kind: ImportKind): string | undefined {
  const top = text.slice(0, CHUNK_LENGTH);
  const scores = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(top, {delimiter, skipEmptyLines: 'greedy'});
    return Math.max(...data.slice(0, TOP_ROWS).map(cells => headerScore(cells, kind)));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function* chunksOf(text: string): Generator<string> {
  for (let at = 0; at < text.length; at += CHUNK_LENGTH) yield text.slice(at, at + CHUNK_LENGTH);
}

/** Parses a chunk at a time, so that a file past a limit is refused before it is all in rows. */
export async function readCsv(bytes: Buffer, kind: ImportKind): Promise<SheetRow[]> {
  const text = ensureString(bytes);
  if (text.includes('\0')) throw unreadableFile();
  // Splitting at LF also reads CRLF, and a file that mixes the two.
  const newline = /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
  const body = text.replace(SEP_LINE, '').trimEnd() + newline;
  const delimiter = SEP_LINE.exec(text)?.[1] ?? delimiterOf(body, kind);

  const rows: SheetRow[] = [];
  let [number, cellCount] = [0, 0];

  function chunk({data, errors, meta}: Papa.ParseResult<string[]>): void {
    // The row that a chunk cuts off may look faulty. It comes again with the next one.
    const faulty = errors.find(({row = 0}) => row < data.length);
    const isEndless = data.length === 0 && meta.cursor < body.length;
    if (isEndless && !body.includes('"', meta.cursor)) throw unreadableFile();
    if (faulty || isEndless) throw strayQuote(number + (faulty?.row ?? 0) + 1);
    for (const cells of data) {
      number += 1;
      cellCount += cells.length;
      if (cells.some(isFilled)) rows.push({number, cells});
    }
    if (rows.length > sheetLimits.rows || number > sheetLimits.lastRow) throw tooManyRows();
    if (cellCount > sheetLimits.cells) throw sheetTooLarge();
  }

  await new Promise((complete, error) => {
    Papa.parse(Readable.from(chunksOf(body)), {delimiter, newline, chunk, complete, error});
  });
  return rows;
}
