import {
  approvables,
  approvalKinds,
  type ApprovalKind,
  type Role,
  type Rows,
} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectBooks} from './books';
import type {State} from './store';

type Sending = {senderId: string; sentAt: string};

export type WaitingItem<Kind extends ApprovalKind = ApprovalKind> = {
  [Each in Kind]: Sending & {kind: Each; id: string; row: Rows[Each]};
}[Kind];

/** Who asked for the decision, and when. A delivery asks with its photo, long after it was made. */
export function sendingOf(row: Rows[ApprovalKind]): Sending {
  return 'photoAt' in row
    ? {senderId: row.photoBy ?? row.driverId, sentAt: row.photoAt ?? row.createdAt}
    : {senderId: row.createdBy, sentAt: row.createdAt};
}

/** Each kind has its own selector, so a table is gone through again only when it changes. */
function waitingIn<Kind extends ApprovalKind>(kind: Kind): (state: State) => WaitingItem<Kind>[] {
  const selectTable = (state: State): Record<string, Rows[Kind]> =>
    selectBooks(state)[kind] as Record<string, Rows[Kind]>;
  return createSelector([selectTable], rows =>
    Object.values(rows)
      .filter(approvables[kind].isWaiting)
      .map(row => ({kind, id: row.id, row, ...sendingOf(row)})),
  );
}

export function kindsDecidedBy(role: Role): ApprovalKind[] {
  return approvalKinds.filter(kind => approvables[kind].roles.includes(role));
}

const selectAllWaiting = createSelector(approvalKinds.map(waitingIn), (...lists) =>
  lists.flat().sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt)),
);

/** What this role has to decide, oldest first. */
export const selectWaiting = createSelector(
  [selectAllWaiting, (_state: State, role: Role): Role => role],
  (items, role) => items.filter(item => approvables[item.kind].roles.includes(role)),
);
