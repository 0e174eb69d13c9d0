import {z} from 'zod';
import type {Rows, TableName} from './books';
import {Refused} from './refusal';

/**
 * An edit carries only what the person changed, so that it undoes nobody else's work. Of two edits
 * to one field, the later to arrive wins.
 */

/** How a form edits one kind of record. */
export type Editable<Table extends TableName, Fields, Payload> = {
  table: Table;
  /** Checks the whole record, as its form holds it. */
  fields: z.ZodType<Fields, Fields>;
  /** The record as its form holds it, with an edit made. */
  fieldsOf(row: Rows[Table], edit: Payload): Fields;
  /** What was changed between showing a record and saving its form. */
  editOf(shown: Rows[Table], typed: Fields): Payload;
};

/** Single entries of a list: those that are new or changed, and the keys of those taken out. */
export type ListEdit<Entry> = {put: Entry[]; removed: string[]};

export function listEdit<Entry extends z.ZodType, Key extends z.ZodType<string>>(
  entry: Entry,
  key: Key,
  most: number,
): z.ZodObject<{put: z.ZodArray<Entry>; removed: z.ZodArray<Key>}> {
  return z.object({
    put: z.array(entry).max(most, 'tooManyLines'),
    removed: z.array(key).max(most, 'tooManyLines'),
  });
}

/** For plain values. A list is compared by `listEditOf`. */
export function changedFields<Fields extends object>(
  shown: NoInfer<Fields>,
  typed: Fields,
): Partial<Fields> {
  const changed: Partial<Fields> = {};
  for (const name in typed) {
    if (typed[name] !== undefined && typed[name] !== shown[name]) changed[name] = typed[name];
  }
  return changed;
}

/** For a record with no lists, whose form holds its fields as they are. */
export function editableByField<Table extends TableName, Fields extends {id: string}>(
  table: Table,
  fields: z.ZodType<Fields, Fields>,
): {
  table: Table;
  fields: z.ZodType<Fields, Fields>;
  fieldsOf(row: Fields, edit: Partial<Fields>): Fields;
  editOf(shown: Fields, typed: Fields): Partial<Fields> & {id: string};
} {
  return {
    table,
    fields,
    fieldsOf: (row, edit) => ({...row, ...edit}),
    editOf: (shown, typed) => ({...changedFields(shown, typed), id: shown.id}),
  };
}

/** A changed entry has its key and its changed fields. Undefined when the lists are alike. */
export function listEditOf<Key extends string, Entry extends Record<Key, string>>(
  key: Key,
  shown: readonly NoInfer<Entry>[],
  typed: readonly Entry[],
): ListEdit<Partial<Entry> & Pick<Entry, Key>> | undefined {
  const unmatched = new Map<string, Entry>(shown.map(entry => [entry[key], entry]));
  const put: (Partial<Entry> & Pick<Entry, Key>)[] = [];
  for (const entry of typed) {
    const before = unmatched.get(entry[key]);
    unmatched.delete(entry[key]);
    const changed = before ? changedFields(before, entry) : entry;
    const named = {[key]: entry[key]} as Pick<Entry, Key>;
    if (Object.keys(changed).length > 0) put.push({...named, ...changed});
  }
  return put.length + unmatched.size > 0 ? {put, removed: [...unmatched.keys()]} : undefined;
}

/** A changed entry keeps its place, and a new one goes to the end. */
export function withListEdit<Key extends string, Entry extends Record<Key, string>>(
  key: Key,
  list: readonly NoInfer<Entry>[],
  edit: ListEdit<Entry> | undefined,
): Entry[] {
  const removed = new Set(edit?.removed);
  const entries = list.filter(entry => !removed.has(entry[key]));
  const places = new Map(entries.map((entry, place) => [entry[key], place]));
  for (const entry of edit?.put ?? []) {
    const place = places.get(entry[key]) ?? entries.length;
    entries[place] = {...entries[place], ...entry};
  }
  return entries;
}

/**
 * For a list of plain values, whose order may be edited too: the stored list with what was added,
 * taken out or moved between `shown` and `typed`.
 */
export function withChangesMade<Value>(stored: Value[], shown: Value[], typed: Value[]): Value[] {
  const [isStored, wasShown, isTyped] = [new Set(stored), new Set(shown), new Set(typed)];
  const added = typed.filter(value => !wasShown.has(value));
  const kept = stored.filter(value => isTyped.has(value) || !wasShown.has(value));
  const unmoved = [...shown.filter(value => isTyped.has(value)), ...added];
  const isReordered = typed.some((value, place) => value !== unmoved[place]);
  const first = isReordered
    ? typed.filter(value => isStored.has(value) || !wasShown.has(value))
    : [];
  return [...new Set([...first, ...kept, ...added])];
}

/** An edit may leave out any field, but the record that comes of it needs them all. */
export function mustBeWhole<Fields>(fields: z.ZodType<Fields>, record: object): Fields {
  const {data, error} = fields.safeParse(record);
  if (!error) return data;
  const faults = error.issues.map(({path, message}) => ({
    path: `/payload/${path.join('/')}`,
    problem: message,
  }));
  throw new Refused('The record is not valid.', {code: 'invalid', fields: faults});
}
