import {DAY_MS, type Books} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectBooks} from './books';
import type {State} from './store';

/** Long enough to outlast a long weekend. */
const TOLD_FOR_DAYS = 4;

const kinds = ['customers', 'ious', 'recoveries', 'vanLoads'] as const;

export type Rejection = {
  kind: (typeof kinds)[number];
  id: string;
  /** The store's or the van's. */
  name: string;
  reason: string | null;
};

function nameOf(row: Books[Rejection['kind']][string], books: Books): string {
  if ('name' in row) return row.name;
  const subject =
    'customerId' in row ? books.customers[row.customerId] : books.warehouses[row.vanId];
  return subject?.name ?? '';
}

/** What this person asked for, and was turned down in the last days. */
export const selectRejections = createSelector(
  [
    selectBooks,
    (state: State): string | null => state.copy.syncedAt,
    (_state: State, userId: string): string => userId,
  ],
  (books, syncedAt, userId): Rejection[] => {
    const since = Date.parse(syncedAt ?? '') - TOLD_FOR_DAYS * DAY_MS;
    return kinds.flatMap(kind =>
      Object.values<Books[typeof kind][string]>(books[kind])
        .filter(row => row.status === 'rejected' && row.createdBy === userId)
        .filter(row => row.approverId !== userId && Date.parse(row.decidedAt ?? '') > since)
        .map(row => ({kind, id: row.id, name: nameOf(row, books), reason: row.rejectReason})),
    );
  },
);
