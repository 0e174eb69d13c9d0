import type {Changes} from '../books';
import type {Entity, Payloads} from '../commands';
import type {Attempt} from '../tryCommand';
import {noticeAbout, type NoticeTable} from './notice';

type Work<Name extends Entity> = Omit<Attempt<Name>, 'actor'>;
type Made = {table: NoticeTable; id: string};

/** The work in which goods or money change hands at a store, with the record that each leaves. */
const workAtStores: {[Name in Entity]?: (payload: Payloads[Name]) => Made | undefined} = {
  payment: ({id}) => ({table: 'payments', id}),
  refund: ({id}) => ({table: 'refunds', id}),
  order: ({id, mode}) => (mode === 'van' ? {table: 'orders', id} : undefined),
  deliveryPhoto: ({deliveryId}) => ({table: 'deliveries', id: deliveryId}),
  salesReturn: ({id}) => ({table: 'salesReturns', id}),
  recovery: ({id}) => ({table: 'recoveries', id}),
};

function recordOf<Name extends Entity>({entity, payload}: Work<Name>): Made | undefined {
  return workAtStores[entity]?.(payload);
}

/** Whether it is judged by the role that its maker had at the time. */
export function outlastsRole<Name extends Entity>(work: Work<Name>): boolean {
  return recordOf(work) !== undefined;
}

export function withEarlierRoleNotice<Name extends Entity>(
  attempt: Attempt<Name>,
  changes: Changes,
): Changes {
  const made = recordOf(attempt);
  if (!made) throw new Error(`No earlier role counts for ${attempt.entity}`);
  const {actor} = attempt;
  const row = changes[made.table]?.find(({id}) => id === made.id) ?? made;
  const notice = noticeAbout(made.table, row, {kind: 'earlierRole', role: actor.role}, actor);
  return {...changes, notices: [...(changes.notices ?? []), notice]};
}
