import type {Rows, TableName} from '@draybook/domain';
import {sql} from 'kysely';
import {snakeCase} from '../database/names';
import {sharing} from '../sync/access';
import type {Turn} from './companyTurn';

/** Keeps the statements of a large import small. */
const SAVED_AT_ONCE = 5_000;

async function saveAtOnce(
  {db, orgId, version}: Turn,
  table: TableName,
  rows: Record<string, unknown>[],
): Promise<void> {
  const fields = Object.keys(sharing[table].fields).map(name => ({name, column: snakeCase(name)}));
  const records = rows.map(row =>
    Object.fromEntries(fields.map(({name, column}) => [column, row[name]])),
  );
  const columns = fields.map(({column}) => sql.ref(column));
  await sql`
    insert into ${sql.table(table)} (org_id, version, ${sql.join(columns)})
    select ${orgId}, ${version}, ${sql.join(columns)}
    from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
    on conflict (org_id, id) do update
    set version = excluded.version, ${sql.join(columns.map(each => sql`${each} = excluded.${each}`))}
  `.execute(db);
}

/** Inserts or replaces whole rows, stamped with the turn's version. */
export async function saveRows<Table extends TableName>(
  turn: Turn,
  table: Table,
  rows: Rows[Table][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += SAVED_AT_ONCE)
    await saveAtOnce(turn, table, rows.slice(start, start + SAVED_AT_ONCE));
}
