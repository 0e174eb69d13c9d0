import type {Books} from '../books';
import type {Payment} from '../sales/payment';
import type {Refund} from '../sales/refund';
import {stands} from '../voiding';

/** The cash that one person holds. It has the person's id. */
export type CashBag = {
  id: string;
  /** What they took, less refunds, hand-ins and write-offs. */
  heldCents: number;
  /** When they last handed in. */
  countedAt: string | null;
  /** The part of `heldCents` that was missing then. Below 0, they handed in too much. */
  shortCents: number;
};

/** Cash that goes into a person's bag or, below 0, out of it. */
export type CashMove = {holderId: string; at: string; cents: number};

export function bagOf({cashBags}: Pick<Books, 'cashBags'>, holderId: string): CashBag {
  return cashBags[holderId] ?? {id: holderId, heldCents: 0, countedAt: null, shortCents: 0};
}

export function cashOfPayment(payment: Payment): CashMove {
  const {handledBy, createdAt, method, amountCents, isOnPaper} = payment;
  return {
    holderId: handledBy,
    at: createdAt,
    cents: method === 'cash' && !isOnPaper ? amountCents : 0,
  };
}

export function cashOfRefund({handledBy, createdAt, method, amountCents}: Refund): CashMove {
  return {holderId: handledBy, at: createdAt, cents: method === 'cash' ? -amountCents : 0};
}

/** A void counts from the time of its mistake. */
export function undone(move: CashMove): CashMove {
  return {...move, cents: -move.cents};
}

/** The bag that a move changes, if any. One from before the last hand-in changes its shortage too. */
export function bagsAfter(books: Books, {holderId, at, cents}: CashMove): CashBag[] {
  if (cents === 0) return [];
  const bag = bagOf(books, holderId);
  const wasCounted = bag.countedAt !== null && at <= bag.countedAt;
  return [
    {
      ...bag,
      heldCents: bag.heldCents + cents,
      shortCents: bag.shortCents + (wasCounted ? cents : 0),
    },
  ];
}

/** The cash that a person took at stores, or gave back there, after an instant. */
export function takingsAfter(books: Books, holderId: string, instant: string): CashMove[] {
  return [
    ...Object.values(books.payments).filter(stands).map(cashOfPayment),
    ...Object.values(books.refunds).filter(stands).map(cashOfRefund),
  ].filter(move => move.holderId === holderId && move.at > instant);
}

/** Whether this cash is part of what its holder has taken since their last hand-in. */
export function isUncounted(move: CashMove, {countedAt}: CashBag): boolean {
  return move.cents !== 0 && (countedAt === null || move.at > countedAt);
}
