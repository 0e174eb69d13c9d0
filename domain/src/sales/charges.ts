import {mustFind, type Books} from '../books';
import {worthOf} from '../catalogue/cases';
import {offersOf, type Offer} from '../catalogue/offers';
import {pricesFor} from '../catalogue/priceList';
import {caseSizeOf, type Product} from '../catalogue/product';
import type {Customer} from '../customers/customer';
import type {Replaced} from '../replaced';
import type {OrderLine} from './order';

/** One of a line's prices or deposits, beside what is asked today and what else was ever good. */
export type Charge = {
  product: Product;
  chargedCents: number;
  todayCents: number;
  /** Null stands for any amount, as long as it is good. */
  others: Replaced<number | null>[];
};

type Asked = Pick<Charge, 'todayCents' | 'others'>;

const FOR_GOOD = '9999-12-31T00:00:00.000Z';

const earlierOf = (a: string, b: string): string => (a < b ? a : b);

/** Every price that this store was ever offered, the newest first. The standard ones are for all. */
export function offersTo(store: Customer, product: Product): Replaced<Offer>[] {
  const onListUntil = new Map([
    ...store.replacedPriceLists.map(({value, until}) => [value, until] as const),
    [store.priceListId, FOR_GOOD],
    [null, FOR_GOOD],
  ]);
  const standard = (cents: number): Offer => ({priceListId: null, units: 1, cents});
  const todays = [standard(product.priceCents), ...offersOf(product, caseSizeOf(product))];
  return [
    ...product.replacedPrices.map(({value, until}) => ({value: standard(value), until})),
    ...product.replacedOffers,
    ...todays.map(value => ({value, until: FOR_GOOD})),
  ]
    .reverse()
    .flatMap(({value, until}) => {
      const leftAt = onListUntil.get(value.priceListId);
      return leftAt ? [{value, until: earlierOf(leftAt, until)}] : [];
    });
}

/** Every size of case that a product was ever sold in. */
export function caseSizesOf(product: Product): Replaced<number>[] {
  return [...product.replacedCaseSizes, {value: caseSizeOf(product), until: FOR_GOOD}].flatMap(
    ({value, until}) => (value ? [{value, until}] : []),
  );
}

function priceAsked(units: number, product: Product, store: Customer): Asked {
  return {
    todayCents: worthOf({...pricesFor(product, store.priceListId), qty: units}),
    others: offersTo(store, product)
      .filter(({value}) => value.units === units)
      .map(({value, until}) => ({value: value.cents, until})),
  };
}

export function depositOfType(packagingTypeId: string | null, books: Books): number {
  return packagingTypeId ? mustFind(books, 'packagingTypes', packagingTypeId).depositCents : 0;
}

function depositsOf(
  {value: typeId, until}: Replaced<string | null>,
  books: Books,
): Charge['others'] {
  const replaced = books.packagingTypes[typeId ?? '']?.replacedDeposits ?? [];
  return [
    ...replaced.map(deposit => ({value: deposit.value, until: earlierOf(deposit.until, until)})),
    {value: depositOfType(typeId, books), until},
  ];
}

/** A product's deposit changes with that of its packaging, and when it gets other packaging. */
function depositAsked(
  typeId: string | null,
  earlierTypes: Product['replacedPackaging'],
  books: Books,
): Asked {
  return {
    todayCents: depositOfType(typeId, books),
    others: [...earlierTypes, {value: typeId, until: FOR_GOOD}].flatMap(type =>
      depositsOf(type, books),
    ),
  };
}

export function chargesUnlikeTodays(line: OrderLine, store: Customer, books: Books): Charge[] {
  const product = mustFind(books, 'products', line.productId);
  const {packagingTypeId, replacedPackaging, casePackagingTypeId, replacedCasePackaging} = product;
  const charges: [number | undefined, Asked][] = [
    [line.priceCents, priceAsked(1, product, store)],
    [line.casePriceCents, priceAsked(line.caseSize ?? 0, product, store)],
    [line.depositCents, depositAsked(packagingTypeId, replacedPackaging, books)],
    [line.caseDepositCents, depositAsked(casePackagingTypeId, replacedCasePackaging, books)],
  ];
  return charges.flatMap(([chargedCents, asked]) =>
    chargedCents === undefined || chargedCents === asked.todayCents
      ? []
      : [{product, chargedCents, ...asked}],
  );
}
