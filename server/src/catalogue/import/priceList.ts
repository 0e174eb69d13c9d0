import {
  unmappedFields,
  type CellFault,
  type ColumnMapping,
  type ImportField,
  type ProductFields,
  type RowProblem,
} from '@draybook/domain';
import {decimalMarkOf, readCents} from './amounts';
import {hasInHouseNumbers, readCode} from './barcodeCells';
import {readCount, readName, readUnit} from './plainCells';
import type {Table} from './readTable';
import {cellAt, isFilled, type Cell, type SheetRow} from './sheet';

/** What one row says. A field that the row leaves empty is undefined. */
export type PriceLine = Pick<ProductFields, 'name' | 'barcode' | 'priceCents'> & {
  row: number;
  costCents?: number;
  category?: string;
  unit?: string;
  caseSize?: number;
  caseBarcode?: string;
};

export type PriceList = {lines: PriceLine[]; problems: RowProblem[]; warnings: RowProblem[]};

function isFault(value: string | number | CellFault): value is CellFault {
  return typeof value === 'object';
}

/** Reads the mapped cells of every row. It knows nothing of the company's products. */
export function readPriceList(table: Table, mapping: ColumnMapping): PriceList {
  const {headerRow, columns, rows} = table;
  const list: PriceList = {lines: [], problems: [], warnings: []};
  for (const field of unmappedFields(mapping)) {
    list.problems.push({row: headerRow, name: '', field, value: '', reason: 'noColumn'});
  }
  if (list.problems.length > 0) return list;

  function cellOf(row: SheetRow, field: ImportField): Cell {
    return mapping[field] ? cellAt(row, columns.indexOf(mapping[field])) : '';
  }

  function cellsOf(field: ImportField): Cell[] {
    return rows.map(row => cellOf(row, field));
  }

  const decimalMark = decimalMarkOf([...cellsOf('price'), ...cellsOf('cost')]);
  const areUnitsInHouse = hasInHouseNumbers(cellsOf('barcode'));
  const areCasesInHouse = hasInHouseNumbers(cellsOf('caseBarcode'));

  function problemOf(row: SheetRow, field: ImportField, fault: CellFault): RowProblem {
    const [name, value] = [String(cellOf(row, 'name')), String(cellOf(row, field))];
    return {row: row.number, name, field, value, ...fault};
  }

  function optional<Value extends string | number>(
    row: SheetRow,
    field: ImportField,
    read: (cell: Cell) => Value | CellFault,
  ): Value | undefined {
    const cell = cellOf(row, field);
    if (cell === '') return undefined;
    const value = read(cell);
    if (!isFault(value)) return value;
    list.warnings.push(problemOf(row, field, value));
    return undefined;
  }

  function readRow(row: SheetRow): PriceLine | RowProblem {
    // An unquoted "1,45" spills into the next cell, and would be read as a price of 1.
    if (row.cells.slice(columns.length).some(isFilled)) {
      return problemOf(row, 'price', {reason: 'extraCells'});
    }
    const name = readName(cellOf(row, 'name'));
    if (isFault(name)) return problemOf(row, 'name', name);
    const barcode = readCode(cellOf(row, 'barcode'), areUnitsInHouse);
    if (isFault(barcode)) return problemOf(row, 'barcode', barcode);
    const priceCents = readCents(cellOf(row, 'price'), decimalMark);
    if (isFault(priceCents)) return problemOf(row, 'price', priceCents);

    return {
      row: row.number,
      name,
      barcode,
      priceCents,
      costCents: optional(row, 'cost', cell => readCents(cell, decimalMark)),
      category: optional(row, 'category', readName),
      unit: optional(row, 'unit', readUnit),
      caseSize: optional(row, 'caseSize', readCount),
      caseBarcode: optional(row, 'caseBarcode', cell => readCode(cell, areCasesInHouse)),
    };
  }

  for (const read of rows.map(readRow)) {
    if ('reason' in read) list.problems.push(read);
    else list.lines.push(read);
  }
  return list;
}
