import {sql, type RawBuilder} from 'kysely';
import pg from 'pg';
import {camelCase, snakeCase} from './names';
import type {Database, SyncedTable} from './schema';

type Column = {name: string; isInstant: boolean};

/** A field of a row, with the SQL that selects its value, and the SQL that selects null instead. */
type Field = {name: string; shown: string; hidden: string};

function fieldOf(column: Column): Field {
  const name = camelCase(column.name);
  const [source, alias] = [column.name, name].map(pg.escapeIdentifier);
  const value = column.isInstant
    ? `to_char(${source} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : source;
  return {name, shown: `${value} as ${alias}`, hidden: `null as ${alias}`};
}

/** A migrated database keeps its columns, so each table is looked up once. */
const fieldsByTable = new Map<SyncedTable, Field[]>();

async function lookUpFields(db: Database, table: SyncedTable): Promise<Field[]> {
  const serverOnly = table === 'stock' ? ['org_id', 'version', 'id'] : ['org_id', 'version'];
  const {rows} = await sql<Column>`
    select attname as name, atttypid = 'timestamptz'::regtype as is_instant
    from pg_attribute
    where attrelid = ${snakeCase(table)}::regclass and attnum > 0 and not attisdropped
      and attname <> all(${serverOnly})
    order by attnum
  `.execute(db);
  const fields = rows.map(fieldOf);
  fieldsByTable.set(table, fields);
  return fields;
}

/** SQL for the row in hand as JSON, in the shape that `domain` knows. Hidden fields are null. */
export async function wireRow(
  db: Database,
  table: SyncedTable,
  hidden: readonly string[] = [],
): Promise<RawBuilder<unknown>> {
  const fields = fieldsByTable.get(table) ?? (await lookUpFields(db, table));
  const selected = fields.map(field => (hidden.includes(field.name) ? field.hidden : field.shown));
  return sql.raw(`(select to_json(wire) from (select ${selected.join(', ')}) as wire)`);
}
