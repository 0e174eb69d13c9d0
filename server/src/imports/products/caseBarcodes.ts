import {
  barcodeKey,
  caseSizeOf,
  field,
  groupBy,
  limits,
  type CaseBarcode,
  type CellFault,
  type Product,
} from '@draybook/domain';
import {bareCode, codeReader} from '../cells/barcodeCells';
import {entriesOf} from '../cells/plainCells';
import type {Cell} from '../files/sheet';
import {isFault} from '../Line';
import type {Catalogue} from './Catalogue';
import type {Match} from './matchProducts';

type Listed = {code: Cell; units?: number};

function listedIn(cell: Cell): Listed[] {
  if (typeof cell === 'number') return [{code: cell}];
  return entriesOf(cell).map(({text, qty}) => ({code: text, units: qty}));
}

/** When the usual case changes its size, the codes that stood for that case follow. */
function resized(before: Product | undefined, caseSize: number | undefined): CaseBarcode[] {
  if (!before || !caseSize) return before?.caseBarcodes ?? [];
  const usual = caseSizeOf(before);
  return before.caseBarcodes.map(each =>
    each.units === usual ? {...each, units: caseSize} : each,
  );
}

/** Works out each product's case barcodes, and gives no code to two products. */
export function casePlanner(
  rows: Match[],
  catalogue: Catalogue,
): (row: Match, caseSize: number | undefined) => CaseBarcode[] {
  const listedBy = (row: Match): Listed[] => listedIn(row.line.cell('caseBarcode'));
  const cells = rows.flatMap(listedBy).map(({code}) => code);
  const readNewCode = codeReader(cells, []);
  const read = (cell: Cell): string | CellFault =>
    catalogue.holderOf(bareCode(cell)) ? bareCode(cell) : readNewCode(cell);
  const asUnit = new Map(rows.map(row => [barcodeKey(row.barcode), row.line]));
  const asCase = groupBy(
    cells.map(read).filter(code => typeof code === 'string'),
    barcodeKey,
  );

  function faultOfNew(barcode: string, cases: CaseBarcode[]): CellFault | undefined {
    const [unitLine, holder] = [asUnit.get(barcodeKey(barcode)), catalogue.holderOf(barcode)];
    if (unitLine) return {reason: 'repeatedBarcode', firstRow: unitLine.number};
    if (holder) return {reason: 'barcodeTaken', holder: holder.name};
    if (asCase.get(barcodeKey(barcode))?.length !== 1) return {reason: 'sharedCaseBarcode'};
    return cases.length >= limits.caseBarcodes ? {reason: 'tooManyBarcodes'} : undefined;
  }

  function withCode(
    cases: CaseBarcode[],
    {code, units}: Listed,
    before: Product | undefined,
  ): CaseBarcode[] | CellFault {
    const barcode = read(code);
    if (isFault(barcode)) return barcode;
    if (units !== undefined && !field.positiveQty.safeParse(units).success)
      return {reason: 'notACount'};
    const known = cases.find(each => barcodeKey(each.barcode) === barcodeKey(barcode));
    if (known)
      return cases.map(each => (each === known ? {...each, units: units ?? each.units} : each));
    const size = units ?? before?.caseSize;
    return (
      faultOfNew(barcode, cases) ??
      (size ? [...cases, {barcode, units: size}] : {reason: 'noCaseSize'})
    );
  }

  return (row, caseSize) => {
    const listed = listedBy(row);
    // A row with a code of its own describes that case, and leaves the others as they are.
    let cases = resized(
      row.before,
      listed.some(({code}) => !isFault(read(code))) ? undefined : caseSize,
    );
    for (const {code, units = caseSize} of listed) {
      const next = withCode(cases, {code, units}, row.before);
      if (isFault(next)) row.line.warn('caseBarcode', next);
      else cases = next;
    }
    return cases;
  };
}
