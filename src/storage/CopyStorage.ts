import {emptyBooks, tableNames, type Books} from '@draybook/domain';
import type {Storage} from '../device/Device';
import type {Copy} from '../features/copySlice';
import {
  keysOfTable,
  readTable,
  updateOfTable,
  type StoredTable,
  type Table,
} from './storedTable';

type Index = Omit<Copy, 'books'> & {parts: Record<string, number>};

/** Each warehouse's stock is stored as a table of its own. */
const STOCK = 'stock/';

function tablesOf({stock, ...tables}: Books): Map<string, Table> {
  const levels = Object.entries(stock).map(([id, rows]) => [STOCK + id, rows] as const);
  return new Map<string, Table>([...Object.entries(tables), ...levels]);
}

function booksOf(stored: Map<string, StoredTable>): Books {
  const tables: Record<string, Table> = {};
  const stock: Record<string, Table> = {};
  for (const [name, {rows}] of stored) {
    if (name.startsWith(STOCK)) stock[name.slice(STOCK.length)] = rows;
    else tables[name] = rows;
  }
  return {...emptyBooks(), ...tables, stock} as Books;
}

function keysOf(key: string, stored: Map<string, StoredTable>): string[] {
  return [...stored].flatMap(([name, {parts}]) => keysOfTable(`${key}/${name}`, parts));
}

/**
 * The storage engine that redux-persist keeps the copy in. Each table has keys of its own, and
 * only what has changed is written, in one step with the cursor.
 */
export class CopyStorage {
  private stored = new Map<string, StoredTable>();
  private lastWrite = Promise.resolve();

  constructor(private readonly storage: Storage) {}

  /** A copy that can't be read whole counts as none, and is pulled afresh. */
  getItem(key: string): Promise<Copy | undefined> {
    return this.read(key).catch(() => undefined);
  }

  /**
   * Writes take turns, since each builds on what is stored. If one fails, the copy on disk stays
   * whole at its older cursor, and the next pull writes again.
   */
  setItem(key: string, copy: Copy): Promise<void> {
    this.lastWrite = this.lastWrite.then(() => this.write(key, copy)).catch(() => {});
    return this.lastWrite;
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(key);
  }

  private async write(key: string, {books, cursor, syncedAt}: Copy): Promise<void> {
    // After a failed read, redux-persist would save the empty copy over the good one.
    if (!syncedAt) return;

    const stored = new Map<string, StoredTable>();
    const index: Index = {cursor, syncedAt, parts: {}};
    const entries: Record<string, string> = {};
    for (const [name, rows] of tablesOf(books)) {
      const update = updateOfTable(`${key}/${name}`, rows, this.stored.get(name));
      Object.assign(entries, update.entries);
      stored.set(name, update.stored);
      index.parts[name] = update.stored.parts;
    }
    await this.storage.setMany({...entries, [key]: JSON.stringify(index)});

    const used = new Set(keysOf(key, stored));
    const spare = keysOf(key, this.stored).filter(each => !used.has(each));
    this.stored = stored;
    if (spare.length > 0) await this.storage.removeMany(spare);
  }

  private async read(key: string): Promise<Copy | undefined> {
    const indexText = await this.storage.getItem(key);
    if (!indexText) return undefined;
    const {parts, cursor, syncedAt}: Index = JSON.parse(indexText);

    const reads = Object.entries(parts).map(
      async ([name, count]) =>
        [name, await readTable(this.storage, `${key}/${name}`, count)] as const,
    );
    this.stored = new Map(await Promise.all(reads));
    // A table that is new since the copy was saved has to be pulled from the start.
    const isWhole = tableNames.every(table => this.stored.has(table));
    return {books: booksOf(this.stored), cursor: isWhole ? cursor : null, syncedAt};
  }
}
