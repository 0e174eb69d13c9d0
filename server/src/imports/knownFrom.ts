import {BooksEditor, emptyBooks, type Stock, type StockLevels} from '@draybook/domain';
import type {Known} from './Plan';
import type {Page} from './process/messages';

/** Opens what `readKnown` has sent. */
export function knownFrom(pages: Page[]): Known {
  const editor = new BooksEditor(emptyBooks());
  const stock: StockLevels = {};
  const firstTradeAt: Known['firstTradeAt'] = {};
  for (const page of pages) {
    const rows = JSON.parse(page.json);
    if (page.of === 'firstTrades') Object.assign(firstTradeAt, Object.fromEntries(rows));
    else if (page.of !== 'stock') editor.put({[page.of]: rows});
    else
      for (const level of rows as Stock[])
        (stock[level.warehouseId] ??= {})[level.productId] = level;
  }
  return {books: {...editor.books, stock}, firstTradeAt};
}
