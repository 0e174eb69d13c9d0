import {mustFind, type Books} from '../books';
import {sumOf} from '../lists';
import {Refused} from '../refusal';
import {balanceOf} from './account';
import type {Iou} from './iou';

export type CreditCheck = {
  balanceCents: number;
  limitCents: number;
  /** Approved IOUs that aren't settled. They add to the limit. */
  iouCents: number;
  totalCents: number;
  /** Above 0, the order is blocked. */
  overCents: number;
};

export function openIousOf(ious: Books['ious'], customerId: string): Iou[] {
  return Object.values(ious).filter(
    iou => iou.customerId === customerId && iou.status === 'approved',
  );
}

export function checkCredit(books: Books, customerId: string, totalCents: number): CreditCheck {
  const limitCents = mustFind(books, 'customers', customerId).creditLimitCents;
  const balanceCents = balanceOf(mustFind(books, 'customerAccounts', customerId));
  const iouCents = sumOf(openIousOf(books.ious, customerId), iou => iou.amountCents);
  const overCents = balanceCents + totalCents - limitCents - iouCents;
  return {balanceCents, limitCents, iouCents, totalCents, overCents};
}

export function mustHaveCredit(books: Books, customerId: string, totalCents: number): void {
  const credit = checkCredit(books, customerId, totalCents);
  if (credit.overCents > 0)
    throw new Refused('The order is over the credit limit.', {code: 'overCredit', ...credit});
}
