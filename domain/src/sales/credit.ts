import {mustFind, type Books} from '../books';
import {sumOf} from '../lists';
import {balanceOf} from './account';

export type CreditCheck = {
  balanceCents: number;
  limitCents: number;
  /** Approved IOUs that aren't settled. They add to the limit. */
  iouCents: number;
  totalCents: number;
  /** Above 0, the order is blocked. */
  overCents: number;
};

export function checkCredit(books: Books, customerId: string, totalCents: number): CreditCheck {
  const limitCents = mustFind(books, 'customers', customerId).creditLimitCents;
  const balanceCents = balanceOf(mustFind(books, 'customerAccounts', customerId));
  const open = Object.values(books.ious).filter(
    iou => iou.customerId === customerId && iou.status === 'approved',
  );
  const iouCents = sumOf(open, iou => iou.amountCents);
  const overCents = balanceCents + totalCents - limitCents - iouCents;
  return {balanceCents, limitCents, iouCents, totalCents, overCents};
}
