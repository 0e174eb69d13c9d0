import {
  BooksEditor,
  commands,
  Refused,
  type Books,
  type Changes,
  type Entity,
} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectUnderWay} from './outboxSelectors';
import type {OutboxItem} from './outboxSlice';
import type {State} from './store';

/** The copy may have moved on since the item was made. Then the server will refuse it too. */
function changesOf<Name extends Entity>(item: OutboxItem<Name>, books: Books): Changes {
  try {
    return commands[item.entity].rule(item.payload, books, item.actor);
  } catch (error) {
    if (error instanceof Refused) return {};
    throw error;
  }
}

/** What screens read: the server's copy, with this phone's unsent work laid over it. */
export const selectBooks = createSelector(
  [(state: State): Books => state.copy.books, selectUnderWay],
  (books, items) => {
    const editor = new BooksEditor(books);
    for (const item of items) editor.applyChanges(changesOf(item, editor.books));
    return editor.books;
  },
);
