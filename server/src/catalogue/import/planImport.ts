import {
  barcodeKey,
  barcodesOf,
  groupBy,
  limits,
  type CaseBarcode,
  type CellFault,
  type ImportCounts,
  type ImportField,
  type ImportOutcome,
  type Product,
  type ProductFields,
  type RowProblem,
} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import type {PriceLine, PriceList} from './priceList';

export type PlannedProduct = {
  before: Product | undefined;
  payload: ProductFields;
  outcome: ImportOutcome;
  changed: ImportField[];
};

export type ImportPlan = {
  products: PlannedProduct[];
  problems: RowProblem[];
  warnings: RowProblem[];
};

/** Who has or wants each barcode, by its key. */
type Claims = {
  holders: Map<string, Product>;
  asUnit: Map<string, [PriceLine, ...PriceLine[]]>;
  asCase: Map<string, PriceLine[]>;
};

const updatable: [ImportField, keyof ProductFields][] = [
  ['name', 'name'],
  ['price', 'priceCents'],
  ['cost', 'costCents'],
  ['category', 'category'],
  ['unit', 'unit'],
  ['caseSize', 'caseSize'],
  ['caseBarcode', 'caseBarcodes'],
];

function claimsOn(lines: PriceLine[], catalogue: Product[]): Claims {
  const holders = new Map<string, Product>();
  for (const product of catalogue) {
    for (const {barcode} of barcodesOf(product)) holders.set(barcodeKey(barcode), product);
  }
  const asUnit = groupBy(lines, line => barcodeKey(line.barcode));
  const firsts = [...asUnit.values()].map(([first]) => first);
  return {holders, asUnit, asCase: groupBy(firsts, line => barcodeKey(line.caseBarcode ?? ''))};
}

/** The product's case barcodes with this one among them. */
function attachCase(
  barcode: string,
  caseSize: number | undefined,
  before: Product | undefined,
  {holders, asUnit, asCase}: Claims,
): CaseBarcode[] | CellFault {
  const key = barcodeKey(barcode);
  const [holder, unitLine] = [holders.get(key), asUnit.get(key)?.[0]];
  const cases = before?.caseBarcodes ?? [];
  const known = cases.find(each => barcodeKey(each.barcode) === key);
  if (known) {
    return cases.map(each => (each === known ? {...each, units: caseSize ?? each.units} : each));
  }
  if (unitLine) return {reason: 'repeatedBarcode', firstRow: unitLine.row};
  if (holder) return {reason: 'barcodeTaken', holder: holder.name};
  if (asCase.get(key)?.length !== 1) return {reason: 'sharedCaseBarcode'};
  if (cases.length >= limits.caseBarcodes) return {reason: 'tooManyBarcodes'};
  const units = caseSize ?? before?.caseSize;
  return units ? [...cases, {barcode, units}] : {reason: 'noCaseSize'};
}

/** A payload that has only what the row says, so that an update keeps the rest. */
function planProduct(
  {name, barcode, unit, priceCents, costCents, category, caseSize}: PriceLine,
  before: Product | undefined,
  caseBarcodes: CaseBarcode[] | undefined,
): PlannedProduct {
  const payload: ProductFields = {
    id: before?.id ?? randomUUID(),
    name,
    barcode: before?.barcode ?? barcode,
    unit: unit ?? before?.unit ?? 'unit',
    priceCents,
    ...(costCents !== undefined && {costCents}),
    ...(category && {category}),
    ...(caseSize && {caseSize}),
    ...(caseBarcodes && {caseBarcodes}),
  };
  if (!before) return {before, payload, outcome: 'created', changed: []};
  const changed = updatable
    .filter(([, key]) => key in payload && !isDeepStrictEqual(payload[key], before[key]))
    .map(([field]) => field);
  return {before, payload, outcome: changed.length > 0 ? 'updated' : 'unchanged', changed};
}

function problemOf(
  line: PriceLine,
  field: 'barcode' | 'caseBarcode',
  fault: CellFault,
): RowProblem {
  return {row: line.row, name: line.name, field, value: line[field] ?? '', ...fault};
}

function inRowOrder(problems: RowProblem[]): RowProblem[] {
  return problems.toSorted((a, b) => a.row - b.row);
}

/** Matches a price list to the catalogue by unit barcode, and gives no barcode to two products. */
export function planImport(list: PriceList, catalogue: Product[]): ImportPlan {
  const claims = claimsOn(list.lines, catalogue);
  const [problems, warnings] = [[...list.problems], [...list.warnings]];
  const products: PlannedProduct[] = [];

  function casesOf(line: PriceLine, before: Product | undefined): CaseBarcode[] | undefined {
    if (!line.caseBarcode) return undefined;
    const cases = attachCase(line.caseBarcode, line.caseSize, before, claims);
    if (Array.isArray(cases)) return cases;
    warnings.push(problemOf(line, 'caseBarcode', cases));
    return undefined;
  }

  for (const [key, [line, ...repeats]] of claims.asUnit) {
    for (const repeat of repeats) {
      problems.push(problemOf(repeat, 'barcode', {reason: 'repeatedBarcode', firstRow: line.row}));
    }
    const holder = claims.holders.get(key);
    if (holder && barcodeKey(holder.barcode) !== key) {
      problems.push(problemOf(line, 'barcode', {reason: 'barcodeTaken', holder: holder.name}));
    } else {
      products.push(planProduct(line, holder, casesOf(line, holder)));
    }
  }

  const skipped = new Set(problems.map(problem => problem.row));
  return {
    products,
    problems: inRowOrder(problems),
    warnings: inRowOrder(warnings.filter(warning => !skipped.has(warning.row))),
  };
}

export function withOutcome(plan: ImportPlan, outcome: ImportOutcome): PlannedProduct[] {
  return plan.products.filter(product => product.outcome === outcome);
}

export function countsOf(plan: ImportPlan): ImportCounts {
  return {
    created: withOutcome(plan, 'created').length,
    updated: withOutcome(plan, 'updated').length,
    unchanged: withOutcome(plan, 'unchanged').length,
    problems: plan.problems.length,
    warnings: plan.warnings.length,
  };
}
