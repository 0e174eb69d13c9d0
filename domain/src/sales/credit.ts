import {mustFind, type Books} from '../books';
import {sumOf} from '../lists';
import {Refused} from '../refusal';
import {balanceOf, unsignedOf} from './account';
import {isOverdue, type Iou} from './iou';

export type CreditCheck = {
  balanceCents: number;
  /** Orders that aren't signed yet. They use credit like the balance. */
  unsignedCents: number;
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
  const account = mustFind(books, 'customerAccounts', customerId);
  const [balanceCents, unsignedCents] = [balanceOf(account), unsignedOf(account)];
  const iouCents = sumOf(openIousOf(books.ious, customerId), iou => iou.amountCents);
  const overCents = balanceCents + unsignedCents + totalCents - limitCents - iouCents;
  return {balanceCents, unsignedCents, limitCents, iouCents, totalCents, overCents};
}

export function mustHaveCredit(books: Books, customerId: string, totalCents: number): void {
  const credit = checkCredit(books, customerId, totalCents);
  if (credit.overCents > 0)
    throw new Refused('The order is over the credit limit.', {code: 'overCredit', ...credit});
}

/** The IOU that a payment names unless told otherwise: the first due, if it is in use or overdue. */
export function usualIouOf(books: Books, customerId: string, today: string): Iou | undefined {
  const [first] = openIousOf(books.ious, customerId).sort((a, b) =>
    a.dueDate.localeCompare(b.dueDate),
  );
  if (!first) return undefined;
  const {balanceCents, unsignedCents, limitCents} = checkCredit(books, customerId, 0);
  return balanceCents + unsignedCents > limitCents || isOverdue(first, today) ? first : undefined;
}
