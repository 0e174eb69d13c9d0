import type {CellFault, ImportField, RowProblem} from '@draybook/domain';
import {readAmount, type Notation} from './cells/amounts';
import type {TableRow} from './files/readTable';
import {cellAt, markedCellAt, type Cell} from './files/sheet';

type Read<Value> = (cell: Cell) => Value | CellFault;

/** Their readers mend what a spreadsheet does to a code, so they need to see that it is marked as text. */
const codeFields: ImportField[] = ['barcode', 'caseBarcode', 'itemNumber', 'customerNumber'];

export function isFault(value: unknown): value is CellFault {
  return typeof value === 'object' && value !== null && 'reason' in value;
}

/** One row of a file, read by field. It keeps what was found wrong with it. */
export class Line {
  /** The first reason to skip the row. */
  problem: RowProblem | undefined;

  constructor(
    private readonly row: TableRow,
    private readonly places: ReadonlyMap<string, number>,
    readonly warnings: RowProblem[] = [],
  ) {}

  /** The same row, with its fields in other columns. Its warnings are this line's too. */
  inColumns(places: ReadonlyMap<ImportField, number>): Line {
    return new Line(this.row, new Map([...this.places, ...places]), this.warnings);
  }

  get number(): number {
    return this.row.number;
  }

  hasColumn(field: ImportField): boolean {
    return this.places.has(field);
  }

  cell(field: ImportField): Cell {
    const place = this.places.get(field);
    if (place === undefined) return '';
    return codeFields.includes(field) ? markedCellAt(this.row, place) : cellAt(this.row, place);
  }

  skip(field: ImportField, fault: CellFault): undefined {
    this.problem ??= this.problemWith(field, fault);
  }

  warn(field: ImportField, fault: CellFault): undefined {
    this.warnings.push(this.problemWith(field, fault));
  }

  /** An empty or a faulty cell has the row skipped. */
  required<Value>(field: ImportField, read: Read<Value>): Value | undefined {
    const cell = this.cell(field);
    if (cell === '') return this.skip(field, {reason: 'missing'});
    const value = read(cell);
    return isFault(value) ? this.skip(field, value) : value;
  }

  /** A faulty cell is left out with a warning. */
  optional<Value>(field: ImportField, read: Read<Value>): Value | undefined {
    const cell = this.cell(field);
    if (cell === '') return undefined;
    const value = read(cell);
    return isFault(value) ? this.warn(field, value) : value;
  }

  /** An amount in minor units. Only a balance may be below 0, and none is rounded without a word. */
  cents(need: 'required' | 'optional', field: ImportField, notation: Notation): number | undefined {
    return this[need]<number>(field, cell => {
      const amount = readAmount(cell, notation);
      if (isFault(amount)) return amount;
      if (amount.cents < 0 && field !== 'openingBalance') return {reason: 'notAnAmount'};
      if (amount.isRounded) this.warn(field, {reason: 'rounded'});
      return amount.cents;
    });
  }

  private problemWith(field: ImportField, fault: CellFault): RowProblem {
    const code = this.cell('itemNumber') || this.cell('barcode');
    const name = String(this.hasColumn('name') ? this.cell('name') : code);
    const value = String(this.cell(field));
    return {sheet: this.row.sheet, row: this.row.number, name, field, value, ...fault};
  }
}

export function cellsOf(lines: Line[], ...fields: ImportField[]): Cell[] {
  return fields.flatMap(field => lines.map(line => line.cell(field)).filter(cell => cell !== ''));
}
