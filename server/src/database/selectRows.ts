import type {Rows, TableName} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database, Stored} from './schema';

/** A row as `domain` knows it, without the columns that only the server needs. */
export function unstamped<Row>({orgId: _orgId, version: _version, ...row}: Stored<Row>): Row {
  return row as Row;
}

/** One company's rows that meet a condition. `tail` is for `order by` and `limit`. */
export async function selectRows<Table extends TableName>(
  db: Database,
  orgId: string,
  table: Table,
  condition: RawBuilder<unknown>,
  tail: RawBuilder<unknown> = sql``,
): Promise<Rows[Table][]> {
  const {rows} = await sql<Stored<Rows[Table]>>`
    select * from ${sql.table(table)} where org_id = ${orgId} and (${condition}) ${tail}
  `.execute(db);
  return rows.map(unstamped<Rows[Table]>);
}
