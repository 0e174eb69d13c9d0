import {caseSizeOf, type Product} from '@draybook/domain';
import {decimalMarkOf, readQty, type DecimalMark} from '../cells/amounts';
import {wordsOf} from '../columns/words';
import {cellsOf, isFault, type Line} from '../Line';
import type {PlanContext} from '../Plan';

type Row = {line: Line; product: Product | undefined};
type ReadUnits = (line: Line, product: Product) => number | undefined;

const LOOSE = /\b(loose|suelt[ao]s)\b/;
const TOTAL = /\btotal(es)?\b/;

type Figures = {size: number; cases: number; units: number};

/** Of a row that has cases. A figure such as 2.5 says only that there is at least one. */
function figuresOf({line, product}: Row, mark: DecimalMark | undefined): Figures | undefined {
  const size = product && caseSizeOf(product);
  const cases = line.cell('cases') === '' ? 0 : readQty(line.cell('cases'), mark);
  const units = line.cell('qty') === '' ? 0 : readQty(line.cell('qty'), mark);
  if (!size || cases === 0 || isFault(units)) return undefined;
  return {size, cases: isFault(cases) ? 1 : cases, units};
}

/** A report may have rounded the cases up. */
function canBeTotal({size, cases, units}: Figures): boolean {
  return units > (cases - 1) * size;
}

/** The column's name decides, or else most rows: what is left beside cases is seldom a case or more. */
function holdsTotals(column: string, rows: Row[], mark: DecimalMark | undefined): boolean {
  if (LOOSE.test(wordsOf(column))) return false;
  if (TOTAL.test(wordsOf(column))) return true;
  const withCases = rows.flatMap(row => figuresOf(row, mark) ?? []);
  const likeTotals = withCases.filter(each => each.units >= each.size && canBeTotal(each));
  return likeTotals.length > withCases.length / 2;
}

/** Adds up a row's cases and units, unless the file's units already count the cases. */
export function unitsReader(rows: Row[], {mapping, options}: PlanContext): ReadUnits {
  const lines = rows.map(row => row.line);
  const mark = options.decimalMark ?? decimalMarkOf(cellsOf(lines, 'qty', 'cases'));
  const areTotals = holdsTotals(mapping.qty ?? '', rows, mark);

  return (line, product) => {
    const hasUnits = line.cell('qty') !== '';
    const total = areTotals && hasUnits && figuresOf({line, product}, mark);
    if (total && !canBeTotal(total)) return line.skip('qty', {reason: 'belowCases'});
    const hasCases = line.cell('cases') !== '' && !(areTotals && hasUnits);
    const cases = hasCases ? line.required('cases', cell => readQty(cell, mark)) : 0;
    const units = hasCases && !hasUnits ? 0 : line.required('qty', cell => readQty(cell, mark));
    if (cases === undefined || units === undefined) return undefined;
    const caseSize = caseSizeOf(product) ?? product.caseSize;
    if (cases > 0 && !caseSize) return line.skip('cases', {reason: 'noCaseSize'});
    return cases * (caseSize ?? 0) + units;
  };
}
