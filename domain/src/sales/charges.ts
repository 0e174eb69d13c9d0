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
  others: Replaced<number>[];
};

type Asked = Pick<Charge, 'todayCents' | 'others'>;

const FOR_GOOD = '9999-12-31T00:00:00.000Z';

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
      return leftAt ? [{value, until: leftAt < until ? leftAt : until}] : [];
    });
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

/** A product's deposit changes with that of its packaging, and when it gets other packaging. */
function depositAsked(
  typeId: string | null,
  earlierTypes: Product['replacedPackaging'],
  books: Books,
): Asked {
  return {
    todayCents: depositOfType(typeId, books),
    others: [
      ...(books.packagingTypes[typeId ?? '']?.replacedDeposits ?? []),
      ...earlierTypes.map(({value, until}) => ({value: depositOfType(value, books), until})),
    ],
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
