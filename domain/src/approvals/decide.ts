import {mustHaveRole} from '../accounts/member';
import {mustFind, type Books, type Changes, type Rows} from '../books';
import {customerApproval} from '../customers/customer';
import {photoApproval} from '../deliveries/signOff';
import type {Actor} from '../documents';
import {Refused} from '../refusal';
import {iouApproval} from '../sales/iou';
import {recoveryApproval} from '../sales/recovery';
import {vanLoadApproval} from '../vans/approveVanLoad';
import type {Approvable, Approval, ApprovalKind, Rejection} from './decision';

export const approvables: {[Kind in ApprovalKind]: Approvable<Rows[Kind]>} = {
  customers: customerApproval,
  ious: iouApproval,
  recoveries: recoveryApproval,
  vanLoads: vanLoadApproval,
  deliveries: photoApproval,
};

/** The first decision wins, and a later approver is told whose it was. */
export function decide<Kind extends ApprovalKind>(
  {kind, id}: {kind: Kind; id: string},
  verdict: Approval | Rejection,
  books: Books,
  actor: Actor,
): Changes {
  const {roles, isWaiting, approve, reject} = approvables[kind];
  mustHaveRole(actor.role, roles);
  const row = mustFind(books, kind, id);
  if (!isWaiting(row)) {
    const approver = books.members[row.approverId ?? ''];
    if (!approver) throw new Refused('This waits for no decision.', {code: 'notWaiting'});
    throw new Refused('This is already decided.', {code: 'alreadyDecided', name: approver.name});
  }

  const decided = {...row, approverId: actor.userId, decidedAt: actor.at};
  return 'reason' in verdict
    ? reject({...decided, rejectReason: verdict.reason}, books, actor)
    : approve(decided, books, actor, verdict);
}
