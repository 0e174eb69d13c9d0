import {BooksEditor, tryCommand, type Books} from '@draybook/domain';
import {createSelector} from '@reduxjs/toolkit';
import {selectUnderWay} from './outboxSelectors';
import type {OutboxItem} from './outboxSlice';
import type {State} from './store';

/** `errors` are what rules threw, other than refusals. */
type Overlay = {items: OutboxItem[]; books: Books; errors: unknown[]};

const lastOverlays = new WeakMap<Books, Overlay>();

/**
 * A new item mostly joins the back of the queue. Then only its own rule runs, and the tables that
 * it doesn't touch keep their identity.
 */
function laidOver(copy: Books, items: OutboxItem[]): Overlay {
  const last = lastOverlays.get(copy);
  const start = last?.items.every((item, index) => item === items[index])
    ? last
    : {items: [], books: copy, errors: []};
  const editor = new BooksEditor(start.books);
  const errors = [...start.errors];
  for (const item of items.slice(start.items.length)) {
    // An item that the copy now refuses, or that a rule fails on, shows no effect. It still goes.
    try {
      editor.applyChanges(tryCommand(item, editor.books).changes);
    } catch (error) {
      errors.push(error);
    }
  }
  const overlay = {items, books: editor.books, errors};
  lastOverlays.set(copy, overlay);
  return overlay;
}

const selectOverlay = createSelector(
  [(state: State): Books => state.copy.books, selectUnderWay],
  laidOver,
);

/** What screens read: the server's copy, with this phone's unsent work laid over it. */
export const selectBooks = (state: State): Books => selectOverlay(state).books;

export const selectRuleErrors = (state: State): unknown[] => selectOverlay(state).errors;
