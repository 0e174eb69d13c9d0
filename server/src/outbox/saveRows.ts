import type {Rows, TableName} from '@draybook/domain';
import {sql} from 'kysely';
import {snakeCase} from '../database/names';
import type {Turn} from './companyTurn';

/** Inserts or replaces whole rows in one statement, stamped with the turn's version. */
export async function saveRows<Table extends TableName>(
  {db, orgId, version}: Turn,
  table: Table,
  rows: Rows[Table][],
): Promise<void> {
  if (!rows[0]) return;
  const columnByField = new Map(Object.keys(rows[0]).map(field => [field, snakeCase(field)]));
  const records = rows.map(row =>
    Object.fromEntries(
      Object.entries(row).map(([field, value]) => [columnByField.get(field), value]),
    ),
  );
  const columns = [...columnByField.values()].map(column => sql.ref(column));
  await sql`
    insert into ${sql.table(table)} (org_id, version, ${sql.join(columns)})
    select ${orgId}, ${version}, ${sql.join(columns)}
    from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
    on conflict (org_id, id) do update
    set version = excluded.version, ${sql.join(columns.map(each => sql`${each} = excluded.${each}`))}
  `.execute(db);
}
