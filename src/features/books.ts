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

type Overlay = {items: OutboxItem[]; books: Books};

const lastOverlays = new WeakMap<Books, Overlay>();

/**
 * A new item mostly joins the back of the queue. Then only its own rule runs, and the tables that
 * it doesn't touch keep their identity.
 */
function laidOver(copy: Books, items: OutboxItem[]): Books {
  const last = lastOverlays.get(copy);
  const start = last?.items.every((item, index) => item === items[index])
    ? last
    : {items: [], books: copy};
  const editor = new BooksEditor(start.books);
  for (const item of items.slice(start.items.length)) {
    editor.applyChanges(changesOf(item, editor.books));
  }
  lastOverlays.set(copy, {items, books: editor.books});
  return editor.books;
}

/** What screens read: the server's copy, with this phone's unsent work laid over it. */
export const selectBooks = createSelector(
  [(state: State): Books => state.copy.books, selectUnderWay],
  laidOver,
);
