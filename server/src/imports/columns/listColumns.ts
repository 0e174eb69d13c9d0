const LIST_COLUMN = /^(?:(case price|precio por caja)|price|precio) ?: ?(.+)$/i;

/** A column such as "Price: Bars" or "Case price: Bars" feeds the price list of that name. */
export function listColumnOf(column: string): {field: 'price' | 'casePrice'; name: string} | null {
  const [, isOfCase, name] = LIST_COLUMN.exec(column) ?? [];
  return name ? {field: isOfCase ? 'casePrice' : 'price', name} : null;
}
