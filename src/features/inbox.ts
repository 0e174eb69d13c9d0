import {newestFirst, type ManagerNotice, type Role} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectWaiting, type WaitingItem} from './approvals';
import {selectBooks} from './books';
import type {State} from './store';

type NoticeItem = {kind: 'notices'; id: string; row: ManagerNotice; senderId: string};

export type InboxItem = WaitingItem | NoticeItem;

/**
 * The unseen ones first, and then the newest. What this phone's own unsent work raises counts once
 * the server has said so too.
 */
export const selectNotices = createSelector(
  [(state: State): Record<string, ManagerNotice> => selectBooks(state).notices],
  notices =>
    Object.values(notices)
      .filter(notice => notice.recordedAt)
      .sort((a, b) => Number(!!a.seenBy) - Number(!!b.seenBy) || newestFirst(a, b))
      .map((row): NoticeItem => ({kind: 'notices', id: row.id, row, senderId: row.createdBy})),
);

export const selectUnseenNotices = createSelector([selectNotices], notices =>
  notices.filter(notice => !notice.row.seenBy),
);

/** What this role has to decide, and then what it has yet to see. */
export const selectInbox: (state: State, role: Role) => InboxItem[] = createSelector(
  [selectWaiting, selectUnseenNotices],
  (waiting, notices) => [...waiting, ...notices],
);
