import type {Stored, StoredBooks} from './Step';

export function mapValues<From, To>(
  all: Record<string, From> = {},
  change: (each: From, key: string) => To,
): Record<string, To> {
  return Object.fromEntries(Object.entries(all).map(([key, each]) => [key, change(each, key)]));
}

/** The books, with these fields set on every row of each table that is named. */
export function withFields(
  books: StoredBooks,
  fieldsByTable: Record<string, (row: Stored) => Stored>,
): StoredBooks {
  const tables = mapValues(fieldsByTable, (fieldsOf, table) =>
    mapValues(books[table], row => ({...row, ...fieldsOf(row)})),
  );
  return {...books, ...tables};
}
