import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import type {Database, SyncedTable} from '../database/schema';
import {keptIn, type Span} from './changedRows';
import type {Condition} from './Sharing';

/** About how many removed ids cost as much to send as one row. */
const IDS_PER_ROW = 4;

/**
 * A phone that is far behind is told to remove every row that others have changed, though it never
 * had them. Starting afresh saves those ids, and costs the rows that it has and that are unchanged.
 */
export async function isCheaperAfresh(
  db: Database,
  caller: Caller,
  tables: SyncedTable[],
  {from, recentSince}: Span,
): Promise<boolean> {
  async function count(where: (isKept: Condition) => Condition, limit?: number): Promise<number> {
    const selects = tables.map(
      table => sql`select 1 from ${sql.table(table)}
        where org_id = ${caller.orgId} and ${where(keptIn(caller, table, recentSince))}`,
    );
    const {rows} = await sql<{count: number}>`
      select count(*) from (${sql.join(selects, sql` union all `)} limit ${limit ?? null}) as found
    `.execute(db);
    return rows[0]?.count ?? 0;
  }

  const breakEven = IDS_PER_ROW * (await count(isKept => sql`version <= ${from} and ${isKept}`));
  const removed = await count(
    isKept => sql`version > ${from} and (${isKept}) is not true`,
    breakEven,
  );
  return removed >= breakEven;
}
