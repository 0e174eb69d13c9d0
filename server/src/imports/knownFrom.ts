import {BooksEditor, emptyBooks} from '@draybook/domain';
import type {Known} from './Plan';
import type {Page} from './process/messages';

/** Opens what `readKnown` has sent. */
export function knownFrom(pages: Page[]): Known {
  const editor = new BooksEditor(emptyBooks());
  const firstTradeAt: Known['firstTradeAt'] = {};
  for (const page of pages) {
    const rows = JSON.parse(page.json);
    if (page.of === 'firstTrades') Object.assign(firstTradeAt, Object.fromEntries(rows));
    else editor.applyChanges({[page.of]: rows});
  }
  return {books: editor.books, firstTradeAt};
}
