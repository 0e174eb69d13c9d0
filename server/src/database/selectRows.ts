import type {Rows, TableName} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import {sharing} from '../sync/access';
import type {Database} from './schema';
import {wireRow} from './wireRow';

type Options = {
  /** For `order by` and `limit`. */
  tail?: RawBuilder<unknown>;
  /** The fields that come as null. */
  hidden?: readonly string[];
};

/** One company's rows that meet a condition. */
export async function selectRows<Table extends TableName>(
  db: Database,
  orgId: string,
  table: Table,
  condition: RawBuilder<unknown>,
  {tail = sql``, hidden}: Options = {},
): Promise<Rows[Table][]> {
  const {rows} = await sql<{row: Rows[Table]}>`
    select ${wireRow(sharing[table].fields, hidden)} as row
    from (select * from ${sql.table(table)} where org_id = ${orgId} and (${condition}) ${tail}) as found
  `.execute(db);
  return rows.map(({row}) => row);
}
