import type {Stored} from './Step';

type Table = Record<string, Stored>;

export function withFields(rows: Table, fieldsOf: (row: Stored) => Stored): Table {
  return Object.fromEntries(
    Object.entries(rows).map(([id, row]) => [id, {...row, ...fieldsOf(row)}]),
  );
}
