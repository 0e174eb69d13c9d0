import {emptyBooks, tableNames, type Books} from '@draybook/domain';
import type {Copy} from '../features/copySlice';
import type {Disk, Pieces} from './Disk';
import {rowsOf, storedTableOf, type StoredTable, type Table} from './storedTable';

export const COPY_KEY = 'copy';

const TABLES = 'table/';

/** Each warehouse's stock is stored as a table of its own. */
const STOCK = 'stock/';

type Index = Omit<Copy, 'books'> & {tables: string[]};

function tablesOf({stock, ...tables}: Books): [string, Table][] {
  const levels = Object.entries(stock).map(([id, rows]): [string, Table] => [STOCK + id, rows]);
  return [...Object.entries(tables), ...levels];
}

export function booksOf(stored: [string, Table][]): Books {
  const tables: Record<string, Table> = {};
  const stock: Record<string, Table> = {};
  for (const [name, rows] of stored) {
    if (name.startsWith(STOCK)) stock[name.slice(STOCK.length)] = rows;
    else tables[name] = rows;
  }
  return {...emptyBooks(), ...tables, stock} as Books;
}

/** The engine that redux-persist keeps the copy in. Tables are written in one step with the cursor. */
export class CopyStorage {
  /** Rejects when the latest copy isn't on disk. */
  saved: Promise<void> = Promise.resolve();
  private readonly latest = new Map<string, {rows: Table; stored: StoredTable}>();

  constructor(private readonly disk: Disk) {}

  /** When this rejects, redux-persist starts from the empty copy, which is then pulled afresh. */
  async getItem(key: string): Promise<Copy | undefined> {
    const [index] = await this.disk.read(key);
    if (!index) return undefined;
    const {tables, cursor, ...rest} = index as Index;
    const books = booksOf(await Promise.all(tables.map(name => this.readTable(name))));
    // A table that is new since the copy was saved has to be pulled from the start.
    const isWhole = tableNames.every(table => tables.includes(table));
    return {...rest, books, cursor: isWhole ? cursor : null};
  }

  /** redux-persist would only log a failure, so that is reported through `saved`. */
  async setItem(key: string, copy: Copy): Promise<void> {
    // After a failed read, redux-persist would save the empty copy over the good one.
    if (copy.syncedAt) this.saved = this.disk.write(this.valuesOf(key, copy));
    await Promise.allSettled([this.saved]);
  }

  removeItem(key: string): Promise<void> {
    return this.disk.write({[key]: []});
  }

  /** What to write so that the disk holds this copy and no other table. */
  valuesOf(key: string, {books, cursor, syncedAt}: Copy): Record<string, Pieces> {
    const tables = tablesOf(books);
    const index: Index = {cursor, syncedAt, tables: tables.map(([name]) => name)};
    return Object.fromEntries([
      ...this.disk.keysIn(TABLES).map(spare => [spare, []]),
      ...tables.map(([name, rows]) => [TABLES + name, this.asStored(name, rows)]),
      [key, [index]],
    ]);
  }

  private async readTable(name: string): Promise<[string, Table]> {
    const stored = (await this.disk.read(TABLES + name)) as StoredTable;
    if (stored.length !== 2) throw new Error(`A part of the table ${name} is missing`);
    const rows = rowsOf(stored);
    this.latest.set(name, {rows, stored});
    return [name, rows];
  }

  private asStored(name: string, rows: Table): StoredTable {
    const before = this.latest.get(name);
    const stored = before?.rows === rows ? before.stored : storedTableOf(rows, before?.stored[0]);
    this.latest.set(name, {rows, stored});
    return stored;
  }
}
