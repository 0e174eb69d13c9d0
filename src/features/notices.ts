import {newestFirst} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectBooks} from './books';

const selectTable = createSelector([selectBooks], books => books.notices);

/** Newest first. What this phone's own unsent work raises counts once the server has said so too. */
export const selectNotices = createSelector([selectTable], notices =>
  Object.values(notices)
    .filter(notice => notice.recordedAt)
    .sort(newestFirst),
);

export const selectUnseenNotices = createSelector([selectNotices], notices =>
  notices.filter(notice => !notice.seenBy),
);
