export type Table = Record<string, unknown>;

/**
 * A table on disk: its rows as they were when it was last written whole, and the edits since then.
 * A removed row is null there. So a small pull writes little, however large the table is.
 */
export type StoredTable = readonly [base: Table, edits: Table];

/** Past either of these, the table is written whole again. */
const MOST_EDITED_SHARE = 0.2;
const MOST_EDITS_LENGTH = 100_000;

export function rowsOf([base, edits]: StoredTable): Table {
  const rows = {...base, ...edits};
  for (const id of Object.keys(edits)) if (edits[id] === null) delete rows[id];
  return rows;
}

export function storedTableOf(rows: Table, base: Table = rows): StoredTable {
  const ids = Object.keys(rows);
  const edits: Table = {};
  for (const id of ids) if (rows[id] !== base[id]) edits[id] = rows[id];
  for (const id of Object.keys(base)) if (!(id in rows)) edits[id] = null;
  const isSmall =
    Object.keys(edits).length <= ids.length * MOST_EDITED_SHARE &&
    JSON.stringify(edits).length <= MOST_EDITS_LENGTH;
  return isSmall ? [base, edits] : [rows, {}];
}
