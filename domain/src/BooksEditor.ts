import {tableNames, type Books, type RowLists, type Rows, type TableName} from './books';
import type {Stock} from './stock/stock';
import type {SyncPage} from './wire';

/**
 * Makes a changed copy of some books and leaves the original as it is. A table is copied once,
 * when it is first written, and whatever doesn't change keeps its identity.
 */
export class BooksEditor {
  books: Books;

  constructor(private readonly original: Books) {
    this.books = original;
  }

  put(lists: Partial<RowLists>): void {
    for (const table of tableNames) {
      for (const row of lists[table] ?? []) this.writable(table)[row.id] = row;
    }
  }

  remove(table: TableName, ids: readonly string[]): void {
    for (const id of ids) {
      if (this.books[table][id]) delete this.writable(table)[id];
    }
  }

  /** What the server says. */
  applyPage({changes, removed}: SyncPage): void {
    this.applyChanges(changes);
    for (const table of tableNames) this.remove(table, removed[table] ?? []);
  }

  applyChanges(changes: Partial<RowLists> & {stock?: Stock[]}): void {
    this.put(changes);
    for (const stock of changes.stock ?? []) this.setStock(stock);
  }

  private writable(table: TableName): Record<string, Rows[TableName]> {
    if (this.books[table] === this.original[table]) {
      this.books = {...this.books, [table]: {...this.original[table]}};
    }
    return this.books[table];
  }

  private setStock({warehouseId, productId, ...level}: Stock): void {
    if (this.books.stock === this.original.stock) {
      this.books = {...this.books, stock: {...this.original.stock}};
    }
    let levels = this.books.stock[warehouseId];
    if (!levels || levels === this.original.stock[warehouseId]) levels = {...levels};
    levels[productId] = level;
    this.books.stock[warehouseId] = levels;
  }
}
