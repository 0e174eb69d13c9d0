import {
  BooksEditor,
  emptyBooks,
  tableNames,
  type Books,
  type RowLists,
  type Rows,
  type SyncPage,
  type TableName,
} from '@draybook/domain';
import {createAction, type UnknownAction} from '@reduxjs/toolkit';

/** The phone's copy of the server's rows, as of a cursor. */
export type Copy = {books: Books; cursor: string | null; syncedAt: string | null};

/** `sentIds` are the outbox items whose effect these pages hold. They leave in the same step. */
export const pulled = createAction<{pages: SyncPage[]; sentIds: string[]; at: string}>(
  'copy/pulled',
);

/** An older record that the user opened, so that rules can act on it. */
export const fetched = createAction<Partial<RowLists>>('copy/fetched');

export const aged = createAction<{recentSince: string}>('copy/aged');

const nothingYet: Copy = {books: emptyBooks(), cursor: null, syncedAt: null};

function withPages(books: Books, pages: SyncPage[]): Books {
  const editor = new BooksEditor(pages[0]?.reset ? emptyBooks() : books);
  for (const page of pages) editor.applyPage(page);
  return editor.books;
}

function withoutOld(books: Books, recentSince: string): Books {
  const editor = new BooksEditor(books);
  for (const table of tableNames) {
    const rows = Object.values<Rows[TableName]>(books[table]);
    const old = rows.filter(
      row => 'finishedAt' in row && row.finishedAt && row.finishedAt < recentSince,
    );
    editor.remove(
      table,
      old.map(row => row.id),
    );
  }
  return editor.books;
}

/** A plain reducer, because Immer would walk and freeze tens of thousands of rows. */
export function copyReducer(copy: Copy = nothingYet, action: UnknownAction): Copy {
  if (pulled.match(action)) {
    const {pages, at} = action.payload;
    return {
      books: withPages(copy.books, pages),
      cursor: pages.at(-1)?.cursor ?? null,
      syncedAt: at,
    };
  }
  if (fetched.match(action)) {
    const editor = new BooksEditor(copy.books);
    editor.put(action.payload);
    return {...copy, books: editor.books};
  }
  if (aged.match(action))
    return {...copy, books: withoutOld(copy.books, action.payload.recentSince)};
  return copy;
}
