import {z} from 'zod';
import {managers} from '../accounts/member';
import {undecided, type Approvable, type Decision} from '../approvals/decision';
import {mustNotBeArchived} from '../archiving';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {mustBeApproved} from '../customers/customer';
import {dayOf} from '../days';
import {newDocument, type Actor, type Document} from '../documents';
import * as field from '../fields';
import {Refused} from '../refusal';

export const iouPayload = z.object({
  id: field.id,
  customerId: field.id,
  amountCents: field.positiveCents,
  dueDate: field.day,
  reason: field.reason,
});

export const iouSettlePayload = z.object({id: field.id, iouId: field.id});

export type IouPayload = z.infer<typeof iouPayload>;

export type Iou = Document &
  IouPayload &
  Decision & {
    status: 'submitted' | 'approved' | 'rejected' | 'settled';
    /** The sum of the payments that name it. */
    paidCents: number;
    /** The manager who settled it, if payments didn't. */
    settledBy: string | null;
  };

export function isOverdue(iou: Iou, today: string): boolean {
  return iou.status === 'approved' && iou.dueDate < today;
}

export function wasGranted({status}: Iou): boolean {
  return status === 'approved' || status === 'settled';
}

export function applyForIou(payload: IouPayload, books: Books, actor: Actor): Changes {
  mustBeNew(books, 'ious', payload.id);
  mustNotBeArchived(mustBeApproved(books, payload.customerId));
  if (payload.dueDate < dayOf(actor.at, actor.timeZone)) {
    throw new Refused('The due date has passed.', {code: 'dueDatePassed'});
  }
  const start = {status: 'submitted', paidCents: 0, settledBy: null} as const;
  return {ious: [{...newDocument(payload.id, actor), ...payload, ...undecided, ...start}]};
}

/** `cents` is negative for a payment that is voided, which can open the IOU again. */
export function iouAfterPaying(iou: Iou, cents: number, at: string): Iou {
  const paidCents = iou.paidCents + cents;
  const isSettled = paidCents >= iou.amountCents || iou.settledBy !== null;
  return {
    ...iou,
    paidCents,
    status: isSettled ? 'settled' : 'approved',
    finishedAt: isSettled ? (iou.finishedAt ?? at) : null,
  };
}

export function settleIou(
  {iouId}: z.infer<typeof iouSettlePayload>,
  books: Books,
  actor: Actor,
): Changes {
  const iou = mustFind(books, 'ious', iouId);
  if (iou.status !== 'approved') throw new Refused('The IOU is not open.', {code: 'iouNotOpen'});
  return {ious: [{...iou, status: 'settled', settledBy: actor.userId, finishedAt: actor.at}]};
}

export const iouApproval: Approvable<Iou> = {
  roles: managers,
  isWaiting: iou => iou.status === 'submitted',
  approve: iou => ({ious: [{...iou, status: 'approved'}]}),
  reject: (iou, _books, {at}) => ({ious: [{...iou, status: 'rejected', finishedAt: at}]}),
};
