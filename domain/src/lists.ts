export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** Groups keep the order in which their first item came. */
export function groupBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function byProduct<Line extends {productId: string}>(
  lines: readonly Line[],
): Map<string, Line> {
  return new Map(lines.map(line => [line.productId, line]));
}

/** Adds up lines that repeat a product. */
export function qtyByProduct(
  lines: readonly {productId: string; qty: number}[],
): Map<string, number> {
  const totals = new Map<string, number>();
  for (const {productId, qty} of lines) totals.set(productId, (totals.get(productId) ?? 0) + qty);
  return totals;
}

/** The same as lines, one for each product. */
export function summedLines(
  lines: readonly {productId: string; qty: number}[],
): {productId: string; qty: number}[] {
  return [...qtyByProduct(lines)].map(([productId, qty]) => ({productId, qty}));
}

export function productIdsOf(lines: readonly {productId: string}[]): string[] {
  return lines.map(line => line.productId);
}
