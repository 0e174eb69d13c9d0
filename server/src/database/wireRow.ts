import {sql, type RawBuilder} from 'kysely';
import pg from 'pg';
import type {Fields} from './fields';
import {snakeCase} from './names';

/** SQL for the row in hand as JSON, with the declared fields and no others. Hidden ones are null. */
export function wireRow(
  fields: Fields<Record<string, unknown>>,
  hidden: readonly string[] = [],
): RawBuilder<unknown> {
  const selected = Object.entries(fields).map(([name, kind]) => {
    const [column, alias] = [snakeCase(name), name].map(pg.escapeIdentifier);
    if (hidden.includes(name)) return `null as ${alias}`;
    return kind === 'instant'
      ? `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${alias}`
      : `${column} as ${alias}`;
  });
  return sql.raw(`(select to_json(wire) from (select ${selected.join(', ')}) as wire)`);
}
