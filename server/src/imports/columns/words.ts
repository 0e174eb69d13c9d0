/** Words that databases and tills run together in a column's name. Longer ones come first. */
const RUN_TOGETHER =
  /description|customer|category|supplier|quantity|product|barcode|balance|address|account|contact|number|retail|credit|vendor|nombre|precio|codigo|barras|price|phone|limit|route|store|stock|venta|item|name|main|unit|case|cost|code|sell|sale|size|pack|cust|prod|desc|hand|caja|upc|ean|qty|num|cod|no|on|id/g;

const TELLING_END = /(?<=[a-z]{3})(upc|barcode|price|cost|name)$/;

function apart(word: string): string {
  const parts = word.match(RUN_TOGETHER) ?? [];
  return parts.join('') === word ? parts.join(' ') : word.replace(TELLING_END, ' $1');
}

/** "Código_deBarras " is "codigo de barras", "ITEMNAME" is "item name" and "Item #" is "item no". */
export function wordsOf(column: string): string {
  return column
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/(?<=[a-z] ?)#$/, ' no')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/[a-z]+/g, apart)
    .trim();
}
