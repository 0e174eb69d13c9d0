import {z} from 'zod';
import {mustFind, type Books, type Changes} from '../books';
import type {Customer} from '../customers/customer';
import type {Actor} from '../documents';
import {editableByField, mustBeWhole} from '../edits';
import * as field from '../fields';
import {Refused} from '../refusal';
import {endOfGrace, historyAfter} from '../replaced';
import type {ListPrice} from './offers';
import {caseSizeOf, type Product} from './product';
import {editedProduct} from './saveProduct';

/** In use at one time. Archived ones don't count. */
export const MOST_PRICE_LISTS = 10;

const priceListFields = z.object({
  id: field.id,
  name: field.name,
  archived: z.boolean().optional(),
});

export const priceListPayload = priceListFields.partial().extend({id: field.id});

/** Changes one product's entry. With neither price left, the product is off the list. */
export const listPricePayload = z.object({
  id: field.id,
  priceListId: field.id,
  productId: field.id,
  priceCents: field.cents.nullable().optional(),
  casePriceCents: field.cents.nullable().optional(),
});

type PriceListFields = z.infer<typeof priceListFields>;
type PriceListPayload = z.infer<typeof priceListPayload>;

/** Its prices are kept with their products, so a changed one syncs alone, however long the list. */
export type PriceList = Required<PriceListFields>;

export type Prices = {priceCents: number; caseSize?: number; casePriceCents?: number};

export const noListPrice: ListPrice = {priceCents: null, casePriceCents: null};

/** What a store on this list pays today. An entry without a case price sells a case as its units. */
export function pricesFor(product: Product, priceListId: string | null): Prices {
  const entry = product.listPrices[priceListId ?? ''];
  const caseSize = caseSizeOf(product);
  const {casePriceCents} = entry ?? product;
  return {
    priceCents: entry?.priceCents ?? product.priceCents,
    ...(caseSize && {caseSize}),
    ...(caseSize && casePriceCents !== null && {casePriceCents}),
  };
}

export function withListPrice(
  listPrices: Product['listPrices'],
  priceListId: string,
  changed: Partial<ListPrice>,
): Product['listPrices'] {
  const {[priceListId]: before = noListPrice, ...others} = listPrices;
  const entry = {...before, ...changed};
  const isEmpty = entry.priceCents === null && entry.casePriceCents === null;
  return isEmpty ? others : {...others, [priceListId]: entry};
}

/** The store on another list, or on none. Its earlier prices stay good as replaced ones do. */
export function onPriceList(store: Customer, priceListId: string | null, at: string): Customer {
  const replacedPriceLists = historyAfter(store.replacedPriceLists, {
    from: store.priceListId,
    to: priceListId,
    until: endOfGrace(at),
  });
  return {...store, priceListId, replacedPriceLists};
}

/** Archiving a list puts its stores back on the standard prices. */
export function savePriceList(payload: PriceListPayload, books: Books, {at}: Actor): Changes {
  const before = books.priceLists[payload.id];
  const list = {archived: false, ...mustBeWhole(priceListFields, {...before, ...payload})};
  const others = Object.values(books.priceLists).filter(
    each => each.id !== list.id && !each.archived,
  );
  if (!list.archived && others.length >= MOST_PRICE_LISTS)
    throw new Refused('There is no room for another price list.', {code: 'tooManyPriceLists'});

  const stores = payload.archived ? Object.values(books.customers) : [];
  return {
    priceLists: [list],
    customers: stores
      .filter(store => store.priceListId === list.id)
      .map(store => onPriceList(store, null, at)),
  };
}

export function saveListPrice(
  {id: _id, priceListId, productId, ...changed}: z.infer<typeof listPricePayload>,
  books: Books,
  {at}: Actor,
): Changes {
  mustFind(books, 'priceLists', priceListId);
  const before = mustFind(books, 'products', productId);
  const listPrices = withListPrice(before.listPrices, priceListId, changed);
  return {products: [editedProduct(before, {...before, listPrices}, at)]};
}

export const editablePriceList = editableByField('priceLists', priceListFields);
