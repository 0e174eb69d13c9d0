import {sql, type RawBuilder} from 'kysely';
import pg from 'pg';
import {camelCase, snakeCase} from './names';
import type {Database, SyncedTable} from './schema';

type Column = {name: string; isInstant: boolean};

/** A migrated database keeps its columns, so each table is looked up once. */
const columnsByTable = new Map<SyncedTable, Column[]>();

async function wireColumnsOf(db: Database, table: SyncedTable): Promise<Column[]> {
  const known = columnsByTable.get(table);
  if (known) return known;
  const serverOnly = table === 'stock' ? ['org_id', 'version', 'id'] : ['org_id', 'version'];
  const {rows} = await sql<Column>`
    select attname as name, atttypid = 'timestamptz'::regtype as is_instant
    from pg_attribute
    where attrelid = ${snakeCase(table)}::regclass and attnum > 0 and not attisdropped
      and attname <> all(${serverOnly})
    order by attnum
  `.execute(db);
  columnsByTable.set(table, rows);
  return rows;
}

function valueOf({name, isInstant}: Column): string {
  const column = pg.escapeIdentifier(name);
  if (!isInstant) return column;
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** SQL for the row in hand as JSON, in the shape that `domain` knows. Hidden fields are null. */
export async function wireRow(
  db: Database,
  table: SyncedTable,
  hidden: readonly string[] = [],
): Promise<RawBuilder<unknown>> {
  const fields = (await wireColumnsOf(db, table)).map(column => {
    const field = camelCase(column.name);
    return `${hidden.includes(field) ? 'null' : valueOf(column)} as ${pg.escapeIdentifier(field)}`;
  });
  return sql.raw(`(select to_json(wire) from (select ${fields.join(', ')}) as wire)`);
}
