import {
  barcodeKey,
  caseSizeOf,
  editedProduct,
  pricesFor,
  type ImportedProduct,
  type ImportField,
  type Product,
  type ProductFields,
} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import type {Line} from '../Line';
import {changesBetween, outcomeOf, type Plan, type PlanContext} from '../Plan';
import {casePlanner} from './caseBarcodes';
import {Catalogue} from './Catalogue';
import {Links} from './Links';
import {ListPrices} from './ListPrices';
import {matchProducts, type Match} from './matchProducts';
import {notationOf, readDetails, readProductLine} from './productLines';

const storedAs: [ImportField, keyof Product][] = [
  ['name', 'name'],
  ['barcode', 'barcode'],
  ['itemNumber', 'itemNumber'],
  ['price', 'priceCents'],
  ['cost', 'costCents'],
  ['category', 'category'],
  ['unit', 'unit'],
  ['supplier', 'supplierId'],
  ['lowStockQty', 'lowStockQty'],
  ['caseSize', 'caseSize'],
  ['caseBarcode', 'caseBarcodes'],
  ['casePrice', 'casePriceCents'],
  ['priceList', 'listPrices'],
  ['caseCost', 'caseCostCents'],
  ['packaging', 'packagingTypeId'],
  ['casePackaging', 'casePackagingTypeId'],
  ['capsPerUnit', 'capsPerUnit'],
  ['archived', 'archived'],
];

/** A product keeps its barcode where the row has none, or only spells it another way. */
function barcodeOf({barcode, before}: Match): string {
  const isKept = before && (!barcode || barcodeKey(barcode) === barcodeKey(before.barcode));
  return isKept ? before.barcode : barcode;
}

function resizesPricedCase(before: Product | undefined, fields: ProductFields): boolean {
  if (!before?.casePriceCents || !fields.caseSize || fields.casePriceCents) return false;
  return fields.caseSize !== caseSizeOf(before);
}

export function planProducts(lines: Line[], context: PlanContext): Plan {
  const {books, options, actor} = context;
  const catalogue = new Catalogue(Object.values(books.products), lines);
  const notation = notationOf(lines, context);
  const usable = lines.flatMap(line => readProductLine(line, catalogue, notation) ?? []);
  const rows = matchProducts(usable, catalogue, options);
  const casesOf = casePlanner(rows, catalogue);
  const links = new Links(books, notation);
  const listPrices = new ListPrices(context, notation);

  /** It has only what the row says, so that an update keeps the rest. */
  function payloadOf(row: Match): ProductFields {
    const {line, before, name, itemNumber, priceCents} = row;
    const details = readDetails(line, notation);
    const caseBarcodes = casesOf(row, details.caseSize ?? undefined);
    return {
      id: before?.id ?? randomUUID(),
      name,
      barcode: barcodeOf(row),
      unit: before?.unit ?? 'unit',
      priceCents,
      ...(itemNumber && {itemNumber}),
      ...details,
      ...(caseBarcodes.length > 0 && {caseBarcodes}),
      ...links.of(line),
    };
  }

  const entries: ImportedProduct[] = [];
  const products: Product[] = [];
  for (const row of rows) {
    const {before} = row;
    const payload = payloadOf(row);
    const product = editedProduct(before, listPrices.place(payload, row), actor.at);
    if (resizesPricedCase(before, payload)) row.line.warn('caseSize', {reason: 'casePriceKept'});
    const result = outcomeOf(before && changesBetween(before, product, storedAs));
    const was = before && pricesFor(before, options.priceListId ?? null);
    const oldPriceCents = result.outcome === 'updated' ? was?.priceCents : undefined;
    entries.push({...payload, ...result, oldPriceCents});
    if (result.outcome !== 'unchanged') products.push(product);
  }
  const changes = {
    products,
    priceLists: listPrices.lists.added,
    suppliers: links.suppliers.added,
    packagingTypes: links.packagingTypes.added,
  };
  return {entries, changes, stockCounts: []};
}
