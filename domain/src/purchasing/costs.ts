import {worthOf} from '../catalogue/cases';
import {caseSizeOf, type Product} from '../catalogue/product';
import {groupBy, sumOf} from '../lists';

/** What goods are bought at. A line keeps its own, whatever becomes of the product's. */
export type Costs = {
  costCents: number | null;
  caseCostCents: number | null;
  caseSize: number | null;
};

export type CostedLine = Costs & {productId: string; qty: number};

export function costsOfProduct(product: Product): Costs {
  const caseSize = caseSizeOf(product);
  return {
    costCents: product.costCents,
    caseCostCents: caseSize ? product.caseCostCents : null,
    caseSize,
  };
}

export function costsOfLine({costCents, caseCostCents, caseSize}: Costs): Costs {
  return {costCents, caseCostCents, caseSize};
}

export function hasCost({costCents, caseCostCents, caseSize}: Costs): boolean {
  return costCents !== null || (caseSize !== null && caseCostCents !== null);
}

/** Whole cases at the case cost, and loose units at the unit cost or else as a share of a case. */
export function costOf(qty: number, {costCents, caseCostCents, caseSize}: Partial<Costs>): number {
  const priceCents = costCents ?? (caseCostCents ?? 0) / (caseSize ?? 1);
  return Math.round(worthOf({qty, caseSize, priceCents, casePriceCents: caseCostCents}));
}

export function orderedCostOf(lines: readonly (Partial<Costs> & {qtyOrdered: number})[]): number {
  return sumOf(lines, line => costOf(line.qtyOrdered, line));
}

/** For a receipt or a return. Lines that repeat a product make up cases together. */
export function goodsCostOf(lines: readonly CostedLine[]): number {
  return sumOf([...groupBy(lines, line => line.productId).values()], ofProduct => {
    const qty = sumOf(ofProduct, line => line.qty);
    return costOf(qty, ofProduct[0]);
  });
}
