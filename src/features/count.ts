import {byProduct, sumOf, takenOf, type Product} from '@draybook/domain';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {v4 as newId} from 'uuid';
import {asOnePage, inPages, valueIn, withoutValue, withValue, type Page} from '../utils/pages';
import type {Count, CountedLine} from './draftShapes';

/** Counting goods by scanning, as a draft holds it. Arrivals, transfers and loads all count so. */

export type {Count, CountedLine};
export type Stray = Count['strays'][number];
export type CountedScan = Count['scans'][number];

/** What was counted of a product, beside what was expected of it. */
export type ComparedLine = {productId: string; qty: number; qtyExpected: number};

type Expected = readonly Omit<ComparedLine, 'qty'>[];

export const uncounted: CountedLine = {
  qty: 0,
  lots: [],
  pallets: [],
  qtyRefused: 0,
  refusedReason: null,
  confirmedExcess: 0,
  qtyExpected: 0,
};

export function blankCount(): Count {
  return {id: newId(), pages: [], scans: [], strays: [], matches: []};
}

/** The count behind a document that the server refused. */
export function countOf(
  id: string,
  lines: readonly (Partial<CountedLine> & {productId: string})[],
): Count {
  const counted = lines.map(({productId, ...line}) => [productId, {...uncounted, ...line}]);
  return {...blankCount(), id, pages: inPages(Object.fromEntries(counted))};
}

export function lineOf(count: Count, productId: string): CountedLine {
  return valueIn(count.pages, productId) ?? uncounted;
}

export function isCounted(count: Count, productId: string): boolean {
  return valueIn(count.pages, productId) !== undefined;
}

// A screen asks for the totals after each scan, which changes only one page.
const totalsOf = weakMapMemoize((page: Page<CountedLine>) => {
  const lines = Object.values(page);
  return {lines: lines.length, units: sumOf(lines, line => line.qty)};
});

export function linesCounted(count: Count): number {
  return sumOf(count.pages, page => totalsOf(page).lines);
}

export function unitsCounted(count: Count): number {
  return sumOf(count.pages, page => totalsOf(page).units);
}

const unitsOn = weakMapMemoize((page: Page<CountedLine>, products: Record<string, Product>) => [
  ...new Set(Object.keys(page).map(productId => products[productId]?.unit)),
]);

/** Whether it has, say, both kegs and bottles, whose sum would mean nothing. */
export function mixesUnits(count: Count, products: Record<string, Product>): boolean {
  return new Set(count.pages.flatMap(page => unitsOn(page, products))).size > 1;
}

/** Every expected line, counted or not, and then whatever else was counted. */
export function expectedOrCounted(count: Count, expected: Expected): Expected {
  const listed = byProduct(expected);
  const productIds = new Set([...listed.keys(), ...Object.keys(asOnePage(count.pages))]);
  return [...productIds].map(productId => ({
    productId,
    qtyExpected: listed.get(productId)?.qtyExpected ?? 0,
  }));
}

export function comparedLinesOf(count: Count, expected: Expected): ComparedLine[] {
  return expectedOrCounted(count, expected)
    .map(line => ({...line, qty: lineOf(count, line.productId).qty}))
    .filter(line => line.qty + line.qtyExpected > 0);
}

export function withLine<Draft extends Count>(
  count: Draft,
  productId: string,
  change: Partial<CountedLine>,
): Draft {
  const before = lineOf(count, productId);
  const after = {...before, ...change};
  if (takenOf(after) !== takenOf(before)) after.confirmedExcess = 0;
  return {...count, pages: withValue(count.pages, productId, after)};
}

/** A typed quantity replaces the line's scans, so those can no longer be undone. */
export function withTyped<Draft extends Count>(
  count: Draft,
  productId: string,
  change: Partial<CountedLine>,
): Draft {
  const scans = count.scans.filter(scan => scan.productId !== productId);
  return withLine({...count, scans}, productId, change);
}

/** Sets each line to what is expected. */
export function withEverything<Draft extends Count>(count: Draft, expected: Expected): Draft {
  const lines = {...asOnePage(count.pages)};
  for (const {productId, qtyExpected} of expected.filter(line => line.qtyExpected > 0)) {
    const before = lines[productId] ?? uncounted;
    lines[productId] = {...before, qty: qtyExpected, qtyExpected, confirmedExcess: 0};
  }
  return {...count, pages: inPages(lines), scans: []};
}

/** Makes a product uncounted again, which isn't the same as counting none of it. */
export function withoutLine<Draft extends Count>(count: Draft, productId: string): Draft {
  const scans = count.scans.filter(scan => scan.productId !== productId);
  return {...count, scans, pages: withoutValue(count.pages, productId)};
}
