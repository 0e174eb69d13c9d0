import type {Role} from '../accounts/member';
import type {Books} from '../books';
import {newestFirst} from '../documents';
import {goodsOrdered, type Order} from './order';
import type {Bought} from './returnCredit';

type Seller = {userId: string; role: Role};

/**
 * What a customer has bought. It has the customer's id. All of them together are too much for a
 * phone, so a phone keeps those of the customers whom its user serves.
 */
export type CustomerPurchases = {
  id: string;
  products: Bought;
  lastOrder: {at: string; lines: {productId: string; qty: number}[]} | null;
  /** In each role, the person who last sold or delivered here. */
  sellers: Partial<Record<Role, string>>;
};

export function newPurchases(customerId: string, {userId, role}: Seller): CustomerPurchases {
  return {id: customerId, products: {}, lastOrder: null, sellers: {[role]: userId}};
}

/** The changed row, or none on a phone that doesn't keep it. */
export function purchasesAfter(
  books: Books,
  customerId: string,
  {userId, role}: Seller,
  change: Partial<Pick<CustomerPurchases, 'products' | 'lastOrder'>> = {},
): CustomerPurchases[] {
  const before = books.customerPurchases[customerId];
  if (!before) return [];
  const sellers = {...before.sellers, [role]: userId};
  return [{...before, ...change, products: {...before.products, ...change.products}, sellers}];
}

type LastOrder = CustomerPurchases['lastOrder'];

function asOrdered(order: Order): LastOrder {
  return {at: order.createdAt, lines: goodsOrdered(order)};
}

/** "Repeat" offers the newest order that stands, in whatever order they arrive. */
export function lastOrderWith(order: Order, books: Books): {lastOrder: LastOrder} {
  const last = books.customerPurchases[order.customerId]?.lastOrder;
  return {lastOrder: last && last.at > order.createdAt ? last : asOrdered(order)};
}

/** The changed row, if it is the store's last order that is cancelled. */
export function purchasesWithout(cancelled: Order, books: Books): CustomerPurchases[] {
  const {id, customerId, createdAt} = cancelled;
  const before = books.customerPurchases[customerId];
  if (!before?.lastOrder || before.lastOrder.at > createdAt) return [];
  const [newest] = Object.values(books.orders)
    .filter(each => each.customerId === customerId && each.id !== id && each.status !== 'cancelled')
    .sort(newestFirst);
  return [{...before, lastOrder: newest ? asOrdered(newest) : null}];
}
