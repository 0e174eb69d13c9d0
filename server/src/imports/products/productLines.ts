import {type ProductFields} from '@draybook/domain';
import type {Notation} from '../cells/amounts';
import {decimalMarkOf, readCount, readQty} from '../cells/amounts';
import {readNumber} from '../cells/barcodeCells';
import {readName, readUnit, readYesOrNo} from '../cells/plainCells';
import {cellsOf, isFault, type Line} from '../Line';
import {given, type PlanContext} from '../Plan';
import type {Catalogue} from './Catalogue';
import {listCellsOf} from './ListPrices';

/** What makes a row a product. Either the barcode or the item number may be ''. */
export type ProductLine = Required<
  Pick<ProductFields, 'name' | 'barcode' | 'itemNumber' | 'priceCents'>
> & {line: Line};

export function notationOf(lines: Line[], context: PlanContext): Notation {
  const {options, decimals} = context;
  const amounts = cellsOf(
    lines,
    'price',
    'cost',
    'casePrice',
    'caseCost',
    'deposit',
    'caseDeposit',
  ).concat(listCellsOf(lines, context));
  return {mark: options.decimalMark ?? decimalMarkOf(amounts), decimals};
}

/** Undefined for a row that is skipped. */
export function readProductLine(
  line: Line,
  catalogue: Catalogue,
  notation: Notation,
): ProductLine | undefined {
  const name = line.required('name', readName);
  const itemNumber = line.optional('itemNumber', readNumber) ?? '';
  const code = catalogue.readBarcode(line);
  if (isFault(code) && !(code.reason === 'missing' && itemNumber)) {
    line.skip(line.hasColumn('barcode') ? 'barcode' : 'itemNumber', code);
  }
  const priceCents = line.cents('required', 'price', notation);
  if (name === undefined || priceCents === undefined || line.problem) return undefined;
  return {line, name, barcode: isFault(code) ? '' : code, itemNumber, priceCents};
}

/** The optional cells that stand by themselves. */
export function readDetails(line: Line, notation: Notation): Partial<ProductFields> {
  return given({
    costCents: line.cents('optional', 'cost', notation),
    category: line.optional('category', readName),
    unit: line.optional('unit', readUnit),
    lowStockQty: line.optional('lowStockQty', cell => readQty(cell, notation.mark)),
    caseSize: line.optional('caseSize', readCount),
    // Lists write 0 where a product isn't sold or bought by the case.
    casePriceCents: line.cents('optional', 'casePrice', notation) || undefined,
    caseCostCents: line.cents('optional', 'caseCost', notation) || undefined,
    capsPerUnit: line.optional('capsPerUnit', cell => readQty(cell, notation.mark)),
    archived: line.optional('archived', readYesOrNo),
  });
}
