import type {Rows, TableName} from '@draybook/domain';
import {CompiledQuery} from 'kysely';
import pg from 'pg';
import {batchesOf} from '../database/batchesOf';
import {memoized} from '../database/memoized';
import {snakeCase} from '../database/names';
import {sharing} from '../sync/access';
import type {Turn} from './companyTurn';

const fieldsOf = memoized((table: TableName) =>
  Object.keys(sharing[table].fields).map(name => ({name, column: snakeCase(name)})),
);

/** Takes the company, the version and a JSON list of records. */
const upsertInto = memoized((table: TableName) => {
  const target = pg.escapeIdentifier(snakeCase(table));
  const columns = fieldsOf(table).map(({column}) => pg.escapeIdentifier(column));
  return `
    insert into ${target} (org_id, version, ${columns.join()})
    select $1, $2, ${columns.join()} from jsonb_populate_recordset(null::${target}, $3)
    on conflict (org_id, id) do update
    set version = excluded.version, ${columns.map(each => `${each} = excluded.${each}`).join()}`;
});

function recordOf(table: TableName, row: Record<string, unknown>): object {
  return Object.fromEntries(fieldsOf(table).map(({name, column}) => [column, row[name]]));
}

/** Inserts or replaces whole rows, stamped with the turn's version. */
export async function saveRows<Table extends TableName>(
  {db, orgId, version}: Turn,
  table: Table,
  rows: Rows[Table][],
): Promise<void> {
  for (const batch of batchesOf(rows)) {
    const values = [orgId, version, JSON.stringify(batch.map(row => recordOf(table, row)))];
    await db.executeQuery(CompiledQuery.raw(upsertInto(table), values));
  }
}
