import type {Books, Changes} from '../books';
import {packagingOf} from '../tally';
import {orderEntry, postToAccount} from './account';
import type {Order} from './order';
import {lastOrderWith, purchasesAfter} from './purchases';
import {boughtAfter} from './returnCredit';

type Booked = Pick<Changes, 'orders' | 'customerAccounts' | 'payments' | 'customerPurchases'>;

/** Money may have waited for an earlier total, and the reports of those days must stay as they are. */
function withReplacedTotals(order: Order, before: Order | undefined, at: string): Order {
  const replacedTotals = before?.replacedTotals ?? [];
  if (!before || before.totalCents === order.totalCents) return {...order, replacedTotals};
  return {...order, replacedTotals: [...replacedTotals, {value: before.totalCents, until: at}]};
}

/** Saves an order that is new, or whose lines or status have changed, and brings its account along. */
export function bookOrder(order: Order, books: Books, at: string): Booked {
  const {id, customerId, lines, signedAt, driverId, createdBy} = order;
  const before = books.orders[id];
  const booked = {
    orders: [withReplacedTotals(order, before, at)],
    ...postToAccount(books, customerId, {
      entry: orderEntry(order, at),
      packaging: signedAt ? packagingOf(lines) : [],
      needsRecount: before?.status === 'cancelled',
    }),
  };
  if (!signedAt) return booked;

  const products = boughtAfter(lines, books.customerPurchases[customerId]?.products ?? {});
  const driver = {userId: driverId ?? createdBy, role: 'driver'} as const;
  const change = {products, ...lastOrderWith(order, books)};
  return {...booked, customerPurchases: purchasesAfter(books, customerId, driver, change)};
}
