import {z} from 'zod';
import {mustFind, type Books} from '../books';
import {listEdit} from '../edits';
import * as field from '../fields';
import {limits} from '../limits';
import {Refused} from '../refusal';
import {type Replaced} from '../replaced';
import {barcodeKey, readBarcode} from './barcodes/readBarcode';
import {type ListPrice, type Offer} from './offers';

/** The units that the app has words for. A product from the API or a file may name another. */
export const knownUnits = ['bottle', 'can', 'keg', 'carton', 'pack', 'unit'] as const;

export type KnownUnit = (typeof knownUnits)[number];

const barcodeOrNone = field
  .text(200)
  .refine(text => !text || !('error' in readBarcode(text, 'typed')), 'barcode');

const barcode = barcodeOrNone.min(1, 'required');

const caseBarcode = z.object({barcode, units: field.positiveQty});

export const productFields = z.object({
  id: field.id,
  name: field.name,
  barcode: barcodeOrNone,
  /** The company's own number. A product without a barcode, such as a keg, needs one. */
  itemNumber: field.text(50).optional(),
  unit: field.text(30).min(1, 'required'),
  priceCents: field.cents,
  costCents: field.cents.nullable().optional(),
  casePriceCents: field.cents.nullable().optional(),
  caseCostCents: field.cents.nullable().optional(),
  supplierId: field.id.nullable().optional(),
  category: field.text(limits.nameLength).optional(),
  lowStockQty: field.qty.nullable().optional(),
  caseSize: field.positiveQty.nullable().optional(),
  caseBarcodes: z.array(caseBarcode).max(limits.caseBarcodes, 'tooManyLines').optional(),
  packagingTypeId: field.id.nullable().optional(),
  casePackagingTypeId: field.id.nullable().optional(),
  capsPerUnit: field.qty.optional(),
  archived: z.boolean().optional(),
});

export const wholeProduct = productFields.refine(product => product.barcode || product.itemNumber, {
  error: 'required',
  path: ['barcode'],
  // A form shows this together with the faults of its other fields.
  when: () => true,
});

/** `caseBarcodes` replaces the whole list, and `caseBarcodeEdits` changes single entries. */
export const productPayload = productFields.partial().extend({
  id: field.id,
  caseBarcodeEdits: listEdit(
    caseBarcode.partial({units: true}),
    barcode,
    limits.caseBarcodes,
  ).optional(),
});

export const productBarcodePayload = caseBarcode.extend({id: field.id, productId: field.id});

export type CaseBarcode = z.infer<typeof caseBarcode>;
export type ProductFields = z.infer<typeof productFields>;
export type ProductPayload = z.infer<typeof productPayload>;
export type ProductBarcodePayload = z.infer<typeof productBarcodePayload>;

export type Product = Required<ProductFields> & {
  /** By the id of the price list. */
  listPrices: Record<string, ListPrice>;
  pastPricesCents: number[];
  /** An order taken offline may still carry one of these. */
  replacedPrices: Replaced<number>[];
  replacedOffers: Replaced<Offer>[];
  replacedPackaging: Replaced<string | null>[];
  replacedCasePackaging: Replaced<string | null>[];
  replacedCaseSizes: Replaced<number | null>[];
};

export const productDefaults = {
  barcode: '',
  itemNumber: '',
  costCents: null,
  casePriceCents: null,
  caseCostCents: null,
  supplierId: null,
  category: '',
  lowStockQty: null,
  caseSize: null,
  caseBarcodes: [],
  packagingTypeId: null,
  casePackagingTypeId: null,
  capsPerUnit: 0,
  archived: false,
} satisfies Partial<Product>;

/** Every code of a product, with the units that one scan of it stands for. */
export function barcodesOf(product: Product): CaseBarcode[] {
  const own = product.barcode ? [{barcode: product.barcode, units: 1}] : [];
  return [...own, ...product.caseBarcodes];
}

type KeyedBarcode = CaseBarcode & {key: string};

const keyedBarcodes = new WeakMap<Product, KeyedBarcode[]>();

/** The same with their keys. These are kept, since reading a whole catalogue's codes is slow. */
export function keyedBarcodesOf(product: Product): KeyedBarcode[] {
  let keyed = keyedBarcodes.get(product);
  if (!keyed) {
    keyed = barcodesOf(product).map(each => ({...each, key: barcodeKey(each.barcode)}));
    keyedBarcodes.set(product, keyed);
  }
  return keyed;
}

/** The units in the case that this product usually comes in. Null when it comes loose. */
export function caseSizeOf(product: Pick<Product, 'caseSize' | 'caseBarcodes'>): number | null {
  const size = product.caseSize ?? product.caseBarcodes.find(each => each.units > 1)?.units ?? 1;
  return size > 1 ? size : null;
}

export function mustBeOrderable(books: Books, productId: string): Product {
  const product = mustFind(books, 'products', productId);
  if (product.archived) {
    throw new Refused('This product is archived.', {code: 'productArchived', name: product.name});
  }
  return product;
}
