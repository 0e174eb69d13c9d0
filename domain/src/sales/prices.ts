import {mustFind, type Books} from '../books';
import {caseSizeOf, type Product} from '../catalogue/product';
import type {Customer} from '../customers/customer';
import type {Actor} from '../documents';
import {noticeAbout, type ManagerNotice} from '../notices/notice';
import {Refused} from '../refusal';
import type {Replaced} from '../replaced';
import {caseSizesOf, chargesUnlikeTodays, depositOfType, offersTo} from './charges';
import type {GivenLine, Order, OrderLine} from './order';

/** A line that names no size is in the case that its case price was for, or else in today's. */
function caseSizeFor(given: GivenLine, product: Product, store: Customer): number | null {
  const offer = offersTo(store, product).find(
    ({value}) => value.units > 1 && value.cents === given.casePriceCents,
  );
  return given.caseSize ?? offer?.value.units ?? caseSizeOf(product);
}

function packed(given: GivenLine, product: Product, store: Customer, books: Books): OrderLine {
  const {depositCents, caseDepositCents, ...priced} = given;
  const {packagingTypeId, casePackagingTypeId} = product;
  const caseSize = caseSizeFor(given, product, store);
  const line = {
    ...priced,
    ...(caseSize && {caseSize}),
    packagingTypeId,
    depositCents: packagingTypeId ? (depositCents ?? depositOfType(packagingTypeId, books)) : 0,
  };
  if (!caseSize || !casePackagingTypeId) return line;
  return {
    ...line,
    casePackagingTypeId,
    caseDepositCents: caseDepositCents ?? depositOfType(casePackagingTypeId, books),
  };
}

type History = Replaced<number | null>[];

function wasEver(figure: number, history: History): boolean {
  return history.some(({value}) => value === figure);
}

function isGood(figure: number, history: History, at: string): boolean {
  return history.some(({value, until}) => (value === figure || value === null) && at <= until);
}

/** The line with its case and packaging. A size or price that it never had is refused, come what may. */
export function soldLine(given: GivenLine, store: Customer, books: Books, at: string): OrderLine {
  const product = mustFind(books, 'products', given.productId);
  const line = packed(given, product, store, books);
  for (const {chargedCents, others} of chargesUnlikeTodays(line, store, books)) {
    if (!wasEver(chargedCents, others) && !isGood(chargedCents, others, at))
      throw new Refused('The product never had this price or deposit.', {
        code: 'unknownPrice',
        name: product.name,
      });
  }
  if (line.caseSize && !wasEver(line.caseSize, caseSizesOf(product)))
    throw new Refused('The product never came in a case of this size.', {
      code: 'unknownCaseSize',
      name: product.name,
    });
  return line;
}

export function mustHaveGoodPrices(
  lines: OrderLine[],
  store: Customer,
  books: Books,
  at: string,
): void {
  const charges = lines.flatMap(line => chargesUnlikeTodays(line, store, books));
  for (const {product, chargedCents, others} of charges) {
    if (!isGood(chargedCents, others, at)) {
      throw new Refused('This price or deposit is no longer good.', {
        code: 'priceExpired',
        name: product.name,
      });
    }
  }
}

export function mustHaveGoodCaseSizes(lines: OrderLine[], books: Books, at: string): void {
  for (const {productId, caseSize} of lines) {
    const product = mustFind(books, 'products', productId);
    if (caseSize && !isGood(caseSize, caseSizesOf(product), at))
      throw new Refused('The product no longer comes in a case of this size.', {
        code: 'caseSizeExpired',
        name: product.name,
      });
  }
}

/** Tells the managers of lines that were sold for less than today's price or deposit. */
export function oldPriceNotices(order: Order, books: Books, actor: Actor): ManagerNotice[] {
  const store = mustFind(books, 'customers', order.customerId);
  const lines = order.lines
    .flatMap(line => chargesUnlikeTodays(line, store, books))
    .filter(({chargedCents, todayCents}) => chargedCents < todayCents)
    .map(({product, chargedCents, todayCents}) => ({
      productId: product.id,
      chargedCents,
      todayCents,
    }));
  return lines.length > 0 ? [noticeAbout('orders', order, {kind: 'oldPrice', lines}, actor)] : [];
}
