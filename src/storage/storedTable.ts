import type {Storage} from '../device/Device';
import {inParts} from './inParts';

export type Table = Record<string, unknown>;

/**
 * A table on disk: its rows in parts, as they were when it was last written whole, and the edits
 * since then in one small entry. A removed row is null there.
 */
export type StoredTable = {rows: Table; edits: Table; parts: number};

/** Past either of these, the table is written whole again. */
const MOST_EDITED_SHARE = 0.2;
const MOST_EDITS_LENGTH = 100_000;

const editsKey = (key: string): string => `${key}/edits`;
const partKey = (key: string, part: number): string => `${key}/${part}`;

export function keysOfTable(key: string, parts: number): string[] {
  return [editsKey(key), ...Array.from({length: parts}, (_, part) => partKey(key, part))];
}

export async function readTable(
  storage: Storage,
  key: string,
  parts: number,
): Promise<StoredTable> {
  const [editsText, ...texts] = await Promise.all(
    keysOfTable(key, parts).map(each => storage.getItem(each)),
  );
  if (!editsText || texts.includes(null)) throw new Error(`A part of ${key} is missing`);

  const rows: Table = JSON.parse(texts.join(''));
  const edits: Table = JSON.parse(editsText);
  for (const [id, row] of Object.entries(edits)) {
    if (row === null) delete rows[id];
    else rows[id] = row;
  }
  return {rows, edits, parts};
}

type Update = {stored: StoredTable; entries: Record<string, string>};

function asWhole(key: string, rows: Table): Update {
  const texts = inParts(JSON.stringify(rows));
  const entries = Object.fromEntries(texts.map((text, part) => [partKey(key, part), text]));
  return {
    stored: {rows, edits: {}, parts: texts.length},
    entries: {...entries, [editsKey(key)]: '{}'},
  };
}

/** The entries to write so that the table on disk holds these rows, and what is stored after that. */
export function updateOfTable(key: string, rows: Table, before: StoredTable | undefined): Update {
  if (!before) return asWhole(key, rows);
  if (before.rows === rows) return {stored: before, entries: {}};

  const ids = Object.keys(rows);
  const edits = {...before.edits};
  for (const id of ids) if (rows[id] !== before.rows[id]) edits[id] = rows[id];
  for (const id of Object.keys(before.rows)) if (!(id in rows)) edits[id] = null;
  if (Object.keys(edits).length > ids.length * MOST_EDITED_SHARE) return asWhole(key, rows);

  const text = JSON.stringify(edits);
  if (text.length > MOST_EDITS_LENGTH) return asWhole(key, rows);
  return {stored: {...before, rows, edits}, entries: {[editsKey(key)]: text}};
}
