import {
  barcodeKey,
  groupBy,
  nameKey,
  numberKey,
  type ImportOptions,
  type Product,
} from '@draybook/domain';
import {upcEOf} from '../cells/barcodeCells';
import {fullerOf} from '../NumberIndex';
import type {Catalogue} from './Catalogue';
import type {ProductLine} from './productLines';

/** A row, and the product that it updates. */
export type Match = ProductLine & {before?: Product};

/** The row that each known product is updated by. */
type Taken = Map<Product, Match>;

function isKept({line}: Match): boolean {
  return !line.problem;
}

function pair(row: Match, product: Product, taken: Taken): void {
  row.before = product;
  taken.set(product, row);
}

/** Six digits among full UPCs are a short one if a product has that, and are otherwise reported. */
function lookForShortUpcs(rows: Match[], catalogue: Catalogue): void {
  if (!rows.some(row => /^0?\d{12}$/.test(row.barcode))) return;
  for (const row of rows) {
    const code = upcEOf(row.barcode);
    if (!code || catalogue.holderOf(row.barcode)) continue;
    if (catalogue.holderOf(code)) row.barcode = code;
    else row.line.warn('barcode', {reason: 'maybeUpcE', code});
  }
}

function matchByBarcode(rows: Match[], catalogue: Catalogue, taken: Taken): void {
  const withBarcode = rows.filter(row => row.barcode);
  for (const [row, ...repeats] of groupBy(withBarcode, each => barcodeKey(each.barcode)).values()) {
    const {line, barcode} = row;
    for (const repeat of repeats)
      repeat.line.skip('barcode', {reason: 'repeatedBarcode', firstRow: line.number});
    const product = catalogue.withUnitBarcode(barcode, line);
    const first = product && taken.get(product);
    const holder = catalogue.holderOf(barcode);
    if (first) line.skip('barcode', {reason: 'repeatedBarcode', firstRow: first.line.number});
    else if (product) pair(row, product, taken);
    else if (holder) line.skip('barcode', {reason: 'barcodeTaken', holder: holder.name});
  }
}

/** A supplier's list has item numbers of its own, so one doesn't outweigh a barcode and a name. */
function mayBe(product: Product, {barcode, name}: Match): boolean {
  return !barcode || !product.barcode || nameKey(name) === nameKey(product.name);
}

/** Also leaves out an item number that belongs to another product or row. */
function matchByItemNumber(rows: Match[], catalogue: Catalogue, taken: Taken): void {
  const firsts = new Map<string, Match>();
  for (const row of rows.filter(each => each.itemNumber)) {
    const holder = catalogue.withItemNumber(row.itemNumber, row.line);
    if (holder && !row.before && !taken.has(holder) && mayBe(holder, row)) pair(row, holder, taken);
    const itemNumber = fullerOf(holder?.itemNumber ?? '', row.itemNumber);
    const first = firsts.get(numberKey(itemNumber));
    const report = row.barcode ? 'warn' : 'skip';
    row.itemNumber = '';
    if (first) {
      row.line[report]('itemNumber', {reason: 'repeatedNumber', firstRow: first.line.number});
    } else if (holder && holder !== row.before) {
      row.line[report]('itemNumber', {reason: 'numberTaken', holder: holder.name});
    } else {
      row.itemNumber = itemNumber;
      firsts.set(numberKey(itemNumber), row);
    }
  }
}

/**
 * A new barcode under a known name is another size, or else the first import read the wrong column.
 * Namesakes are paired in the order of their prices.
 */
function matchByName(
  rows: Match[],
  catalogue: Catalogue,
  taken: Taken,
  {knownNames}: ImportOptions,
): void {
  const byPrice = (a: {priceCents: number}, b: {priceCents: number}): number =>
    a.priceCents - b.priceCents;
  const unmatched = rows.filter(row => !row.before);
  for (const namesakes of groupBy(unmatched, row => nameKey(row.name)).values()) {
    const products = catalogue
      .named(namesakes[0].name)
      .filter(each => !taken.has(each))
      .sort(byPrice);
    for (const [place, row] of namesakes.sort(byPrice).entries()) {
      const product = products[place];
      if (!product) break;
      if (knownNames === 'correct') pair(row, product, taken);
      else
        row.line.warn('name', {reason: 'nameExists', code: product.barcode || product.itemNumber});
    }
  }
}

/** Finds each row's product: by barcode, then by item number and, if asked to, by name. */
export function matchProducts(
  lines: ProductLine[],
  catalogue: Catalogue,
  options: ImportOptions,
): Match[] {
  const rows: Match[] = lines.map(line => ({...line}));
  const taken: Taken = new Map();
  lookForShortUpcs(rows, catalogue);
  matchByBarcode(rows, catalogue, taken);
  matchByItemNumber(rows.filter(isKept), catalogue, taken);
  matchByName(rows.filter(isKept), catalogue, taken, options);
  return rows.filter(isKept);
}
