import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import {changedFields, listEditOf, mustBeWhole, withListEdit, type Editable} from '../edits';
import {limits} from '../limits';
import {numberKey} from '../lookAlikes';
import {Refused} from '../refusal';
import {endOfGrace, historyAfter} from '../replaced';
import {offersOf, offersReplaced} from './offers';
import {
  caseSizeOf,
  keyedBarcodesOf,
  productDefaults,
  wholeProduct,
  type Product,
  type ProductBarcodePayload,
  type ProductFields,
  type ProductPayload,
} from './product';

const noHistory = {
  pastPricesCents: [],
  replacedPrices: [],
  replacedOffers: [],
  replacedPackaging: [],
  replacedCasePackaging: [],
  replacedCaseSizes: [],
} satisfies Partial<Product>;

function packagingHistory(
  history: Product['replacedPackaging'],
  {from, to, at}: {from: string | null; to: string | null; at: string},
): Product['replacedPackaging'] {
  // Having had no packaging is no deposit that an order could go on using.
  return historyAfter(history, {from, to, until: from ? endOfGrace(at) : at});
}

/** The row that these fields make of a new or a known product. */
export function editedProduct(
  before: Product | undefined,
  fields: ProductFields & Partial<Pick<Product, 'listPrices'>>,
  at: string,
): Product {
  const product = {...productDefaults, listPrices: {}, ...before, ...fields};
  if (!before) return {...product, ...noHistory};

  const until = endOfGrace(at);
  const replacedPrices = historyAfter(before.replacedPrices, {
    from: before.priceCents,
    to: product.priceCents,
    until,
  });
  return {
    ...product,
    pastPricesCents: replacedPrices.map(price => price.value),
    replacedPrices,
    replacedOffers: offersReplaced(before.replacedOffers, {
      from: offersOf(before, caseSizeOf(before)),
      to: offersOf(product, caseSizeOf(product)),
      until,
    }),
    replacedPackaging: packagingHistory(before.replacedPackaging, {
      from: before.packagingTypeId,
      to: product.packagingTypeId,
      at,
    }),
    replacedCasePackaging: packagingHistory(before.replacedCasePackaging, {
      from: before.casePackagingTypeId,
      to: product.casePackagingTypeId,
      at,
    }),
    replacedCaseSizes: historyAfter(before.replacedCaseSizes, {
      from: caseSizeOf(before),
      to: caseSizeOf(product),
      until,
    }),
  };
}

function mustOwnItsBarcodes(product: Product, books: Books): void {
  const others = Object.values(books.products).filter(other => other.id !== product.id);
  const own = new Map<string, string>();
  for (const holder of [product, ...others]) {
    for (const each of keyedBarcodesOf(holder)) {
      const taken = own.get(each.key);
      if (taken) {
        throw new Refused('A product already has this barcode.', {
          code: 'barcodeTaken',
          barcode: taken,
          name: holder.name,
        });
      }
      if (holder === product) own.set(each.key, each.barcode);
    }
  }
}

function mustOwnItsNumber({id, itemNumber}: Product, books: Books): void {
  const holder = Object.values(books.products).find(
    other => other.id !== id && numberKey(other.itemNumber) === numberKey(itemNumber),
  );
  if (holder) {
    throw new Refused('A product already has this item number.', {
      code: 'numberTaken',
      name: holder.name,
    });
  }
}

function withEdit<Before extends Pick<Product, 'caseBarcodes'>>(
  before: Before,
  {caseBarcodeEdits, caseBarcodes = before.caseBarcodes, ...changed}: ProductPayload,
): Before {
  return {
    ...before,
    ...changed,
    caseBarcodes: withListEdit('barcode', caseBarcodes, caseBarcodeEdits),
  };
}

export const editableProduct: Editable<'products', ProductFields, ProductPayload> = {
  table: 'products',
  fields: wholeProduct,
  fieldsOf: withEdit,
  editOf: (shown, {caseBarcodes = [], ...typed}) => ({
    ...changedFields(shown, typed),
    id: shown.id,
    caseBarcodeEdits: listEditOf('barcode', shown.caseBarcodes, caseBarcodes),
  }),
};

export function saveProduct(payload: ProductPayload, books: Books, actor: Actor): Changes {
  const before = books.products[payload.id];
  const fields = mustBeWhole(wholeProduct, withEdit(before ?? productDefaults, payload));
  const product = editedProduct(before, fields, actor.at);
  if (payload.packagingTypeId) mustFind(books, 'packagingTypes', payload.packagingTypeId);
  if (payload.casePackagingTypeId) mustFind(books, 'packagingTypes', payload.casePackagingTypeId);
  if (payload.supplierId) mustFind(books, 'suppliers', payload.supplierId);
  if (payload.itemNumber) mustOwnItsNumber(product, books);
  mustOwnItsBarcodes(product, books);
  return {products: [product]};
}

/** Adds one code, found at the dock, and leaves the rest of the product as it is by then. */
export function addProductBarcode(payload: ProductBarcodePayload, books: Books): Changes {
  const before = mustFind(books, 'products', payload.productId);
  if (before.caseBarcodes.length >= limits.caseBarcodes) {
    throw new Refused('This product has no room for another barcode.', {code: 'tooManyBarcodes'});
  }
  const added = {barcode: payload.barcode, units: payload.units};
  const product = {...before, caseBarcodes: [...before.caseBarcodes, added]};
  mustOwnItsBarcodes(product, books);
  return {products: [product]};
}
