import {sql, type RawBuilder} from 'kysely';
import pg from 'pg';
import type {Fields} from './fields';
import {memoized} from './memoized';
import {snakeCase} from './names';

type AnyFields = Fields<Record<string, unknown>>;

function rowWithout(hidden: readonly string[], fields: AnyFields): RawBuilder<unknown> {
  const selected = Object.entries(fields).map(([name, kind]) => {
    const [column, alias] = [snakeCase(name), name].map(pg.escapeIdentifier);
    if (hidden.includes(name)) return `null as ${alias}`;
    return kind === 'instant'
      ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${alias}`
      : `${column} as ${alias}`;
  });
  return sql.raw(`(select to_json(wire) from (select ${selected.join(', ')}) as wire)`);
}

const wholeRow = memoized((fields: AnyFields) => rowWithout([], fields));

/** SQL for the row in hand as JSON, with the declared fields and no others. Hidden ones are null. */
export function wireRow(fields: AnyFields, hidden: readonly string[] = []): RawBuilder<unknown> {
  return hidden.length > 0 ? rowWithout(hidden, fields) : wholeRow(fields);
}
