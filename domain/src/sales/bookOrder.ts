import {mustFind, type Books, type Changes} from '../books';
import {packagingOf, plus} from '../tally';
import {settle, withoutUnsigned, withUnsigned} from './account';
import type {Order} from './order';
import {purchasesAfter} from './purchases';

type Booked = Pick<Changes, 'orders' | 'customerAccounts' | 'payments' | 'customerPurchases'>;

/** Saves an order that is new, or whose lines or status have changed, and brings its account along. */
export function bookOrder(order: Order, books: Books, at: string): Booked {
  const {id: orderId, customerId, number, totalCents, signedAt, driverId} = order;
  const before = mustFind(books, 'customerAccounts', customerId);
  const account = withoutUnsigned(before, orderId);
  if (!order.finishedAt) {
    const waiting = withUnsigned({...before, unsigned: account.unsigned}, orderId, totalCents);
    return {orders: [order], customerAccounts: [waiting]};
  }
  if (!signedAt) return {orders: [order], ...settle(account, books.payments, at)};

  const invoices = [...account.invoices, {orderId, number, signedAt, dueCents: totalCents}];
  const packaging = plus(account.packaging, packagingOf(order.lines));
  const bought = books.customerPurchases[customerId]?.products ?? {};
  const products = Object.fromEntries(
    order.lines.map(({productId, qty, priceCents, packagingTypeId}) => [
      productId,
      {qty: (bought[productId]?.qty ?? 0) + qty, priceCents, packagingTypeId},
    ]),
  );
  const driver = {userId: driverId ?? order.createdBy, role: 'driver'} as const;
  return {
    orders: [order],
    ...settle({...account, invoices, packaging}, books.payments, signedAt),
    customerPurchases: purchasesAfter(books, customerId, driver, {products}),
  };
}
