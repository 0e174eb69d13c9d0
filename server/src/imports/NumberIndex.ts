import {groupBy, nameKey, numberKey, type ImportField} from '@draybook/domain';
import type {Line} from './Line';

function withoutZeros(number: string): string {
  return numberKey(number).replace(/^0+(?=\d+$)/, '');
}

/** Of two spellings of one number, the one that has kept its zeros. */
export function fullerOf(known: string, written: string): string {
  return written.length > known.length ? written : known;
}

/** Finds records by an in-house number, which a spreadsheet may have robbed of its leading zeros. */
export class NumberIndex<Row extends {name: string}> {
  private readonly rows: Map<string, Row[]>;

  constructor(
    rows: Row[],
    private readonly numberOf: (row: Row) => string,
  ) {
    this.rows = groupBy(rows.filter(numberOf), row => withoutZeros(numberOf(row)));
  }

  /** As written first. 101 is 00101 too, unless the file has it as text and under another name. */
  find(number: string, line: Line, field: ImportField): Row | undefined {
    const alike = this.rows.get(withoutZeros(number)) ?? [];
    const exact = alike.find(row => numberKey(this.numberOf(row)) === numberKey(number));
    if (exact || alike.length === 0) return exact;
    const name = nameKey(String(line.cell('name')));
    const mayBeAny = alike.length === 1 && (typeof line.cell(field) === 'number' || !name);
    return alike.find(row => mayBeAny || nameKey(row.name) === name);
  }
}
