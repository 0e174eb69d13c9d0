import {caseSizeOf, type Product} from '@draybook/domain';
import {decimalMarkOf, readQty, type DecimalMark} from '../cells/amounts';
import {cellsOf, isFault, type Line} from '../Line';
import type {PlanContext} from '../Plan';

type Row = {line: Line; product: Product | undefined};
type ReadUnits = (line: Line, product: Product) => number | undefined;

const LOOSE = /\b(loose|suelt[ao]s)\b/i;

/** What is left over beside whole cases is seldom a case or more, and a total always is. */
function looksLikeTotals(rows: Row[], mark: DecimalMark | undefined): boolean {
  const fillACase = rows.flatMap(({line, product}) => {
    const size = product && caseSizeOf(product);
    if (!size || line.cell('cases') === '' || readQty(line.cell('cases'), mark) === 0) return [];
    const units = line.cell('qty') === '' ? 0 : readQty(line.cell('qty'), mark);
    return isFault(units) ? [] : [units >= size];
  });
  return fillACase.filter(Boolean).length > fillACase.length / 2;
}

/** Adds up a row's cases and units, unless the file's units already count the cases. */
export function unitsReader(rows: Row[], {mapping, options}: PlanContext): ReadUnits {
  const lines = rows.map(row => row.line);
  const mark = options.decimalMark ?? decimalMarkOf(cellsOf(lines, 'qty', 'cases'));
  const areTotals = !LOOSE.test(mapping.qty ?? '') && looksLikeTotals(rows, mark);

  return (line, product) => {
    const hasUnits = line.cell('qty') !== '';
    const hasCases = line.cell('cases') !== '' && !(areTotals && hasUnits);
    const cases = hasCases ? line.required('cases', cell => readQty(cell, mark)) : 0;
    const units = hasCases && !hasUnits ? 0 : line.required('qty', cell => readQty(cell, mark));
    if (cases === undefined || units === undefined) return undefined;
    const caseSize = caseSizeOf(product) ?? product.caseSize;
    if (cases > 0 && !caseSize) return line.skip('cases', {reason: 'noCaseSize'});
    return cases * (caseSize ?? 0) + units;
  };
}
