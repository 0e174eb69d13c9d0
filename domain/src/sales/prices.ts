import {mustFind, type Books} from '../books';
import type {Product} from '../catalogue/product';
import type {Actor} from '../documents';
import {noticeAbout, type ManagerNotice} from '../notices/notice';
import {Refused} from '../refusal';
import type {Replaced} from '../replaced';
import type {Order, OrderLine, OrderPayload} from './order';

/** A line's price or its deposit, beside what the catalogue asks today and asked before. */
type Charge = {
  product: Product;
  chargedCents: number;
  todayCents: number;
  replaced: Replaced<number>[];
};

function depositOf(packagingTypeId: string | null, books: Books): number {
  return packagingTypeId ? mustFind(books, 'packagingTypes', packagingTypeId).depositCents : 0;
}

/** A product's deposit changes with that of its packaging, and when it gets other packaging. */
function replacedDepositsOf(product: Product, books: Books): Replaced<number>[] {
  return [
    ...(books.packagingTypes[product.packagingTypeId ?? '']?.replacedDeposits ?? []),
    ...product.replacedPackaging.map(({value, until}) => ({value: depositOf(value, books), until})),
  ];
}

function chargesUnlikeTodays(line: OrderLine, books: Books): Charge[] {
  const product = mustFind(books, 'products', line.productId);
  const price = {
    product,
    chargedCents: line.priceCents,
    todayCents: product.priceCents,
    replaced: product.replacedPrices,
  };
  const deposit = {
    product,
    chargedCents: line.depositCents,
    todayCents: depositOf(product.packagingTypeId, books),
    replaced: replacedDepositsOf(product, books),
  };
  return [price, deposit].filter(charge => charge.chargedCents !== charge.todayCents);
}

/** The line with its packaging. A price that the product never had is refused, come what may. */
export function soldLine(given: OrderPayload['lines'][number], books: Books): OrderLine {
  const {name, packagingTypeId} = mustFind(books, 'products', given.productId);
  const depositCents = packagingTypeId
    ? (given.depositCents ?? depositOf(packagingTypeId, books))
    : 0;
  const line = {...given, packagingTypeId, depositCents};
  for (const {chargedCents, replaced} of chargesUnlikeTodays(line, books)) {
    if (!replaced.some(({value}) => value === chargedCents))
      throw new Refused('The product never had this price or deposit.', {
        code: 'unknownPrice',
        name,
      });
  }
  return line;
}

export function mustHaveGoodPrices(lines: OrderLine[], books: Books, at: string): void {
  for (const {product, chargedCents, replaced} of lines.flatMap(line =>
    chargesUnlikeTodays(line, books),
  )) {
    if (!replaced.some(({value, until}) => value === chargedCents && at <= until)) {
      throw new Refused('This price or deposit is no longer good.', {
        code: 'priceExpired',
        name: product.name,
      });
    }
  }
}

/** Tells the managers of lines that were sold for less than today's price or deposit. */
export function oldPriceNotices(order: Order, books: Books, actor: Actor): ManagerNotice[] {
  const lines = order.lines
    .flatMap(line => chargesUnlikeTodays(line, books))
    .filter(({chargedCents, todayCents}) => chargedCents < todayCents)
    .map(({product, chargedCents, todayCents}) => ({
      productId: product.id,
      chargedCents,
      todayCents,
    }));
  return lines.length > 0 ? [noticeAbout('orders', order, {kind: 'oldPrice', lines}, actor)] : [];
}
