/** Units of one product that were sold on the same terms. */
export type SoldLine = {qty: number; priceCents: number; packagingTypeId: string | null};

/** What so many of a line's units were charged. Every total and every credit comes from here. */
export function worthOf(line: Pick<SoldLine, 'qty' | 'priceCents'>, qty = line.qty): number {
  return qty * line.priceCents;
}

/** Two such lines are credited alike, whether they are kept apart or as one. */
export function haveSameTerms(a: SoldLine, b: SoldLine): boolean {
  return a.priceCents === b.priceCents && a.packagingTypeId === b.packagingTypeId;
}
