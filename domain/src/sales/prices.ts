import {mustFind, type Books} from '../books';
import {Refused} from '../refusal';
import type {OrderLine, OrderPayload} from './order';

/** The line with its packaging. A price that the product never had is refused, come what may. */
export function soldLine(line: OrderPayload['lines'][number], books: Books): OrderLine {
  const {name, priceCents, pastPricesCents, packagingTypeId} = mustFind(
    books,
    'products',
    line.productId,
  );
  if (line.priceCents !== priceCents && !pastPricesCents.includes(line.priceCents)) {
    throw new Refused('The product has never had this price.', {code: 'unknownPrice', name});
  }
  const packaging = packagingTypeId && mustFind(books, 'packagingTypes', packagingTypeId);
  return {
    ...line,
    packagingTypeId,
    depositCents: packaging ? (line.depositCents ?? packaging.depositCents) : 0,
  };
}
