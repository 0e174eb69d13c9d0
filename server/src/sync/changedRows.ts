import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import type {Database, SyncedTable} from '../database/schema';
import {wireRow} from '../database/wireRow';
import {stockFields} from '../stock/sharing';
import {hiddenFrom, keptBy, sharing} from './access';
import {everyRow} from './conditions';
import type {Condition} from './Sharing';

/** A row's place in the order in which a table is pulled. */
export type Place = {version: number; id: string};

/** The rows to read: those with a version above `from` and up to `upTo`, that follow `after`. */
export type Span = {from: number; upTo: number; after?: Place; limit: number; recentSince: string};

export type ChangedRows = {
  /** A list in JSON. Each write goes to every phone, so the server passes it on unparsed. */
  rowsJson: string;
  removed: string[];
  /** Of the rows and the removals together. */
  count: number;
  last: Place | null;
};

function within({orgId}: Caller, {from, upTo, after}: Span): Condition {
  const start = after
    ? sql`(version, id) > (${after.version}, ${after.id})`
    : sql`version > ${from}`;
  return sql`org_id = ${orgId} and ${start} and version <= ${upTo}`;
}

export function keptIn(caller: Caller, table: SyncedTable, recentSince: string): Condition {
  return table === 'stock' ? everyRow : keptBy(caller, table, recentSince);
}

export async function changedRows(
  db: Database,
  caller: Caller,
  table: SyncedTable,
  span: Span,
): Promise<ChangedRows> {
  const isKept = keptIn(caller, table, span.recentSince);
  const row =
    table === 'stock'
      ? wireRow(stockFields)
      : wireRow(sharing[table].fields, hiddenFrom(caller, table));
  // A phone that starts from nothing has nothing to remove.
  const {rows} = await sql<ChangedRows>`
    with changed as (
      select version, id, case when ${isKept} then ${row} end as kept
      from (
        select * from ${sql.table(table)}
        where ${within(caller, span)} and ${span.from === 0 ? isKept : everyRow}
        order by version, id limit ${span.limit}
      ) as page
    ), last as (
      select version, id from changed order by version desc, id desc limit 1
    )
    select coalesce(json_agg(kept) filter (where kept is not null), '[]')::text as rows_json,
      coalesce(json_agg(id) filter (where kept is null), '[]') as removed,
      count(*), (select to_json(last) from last) as last
    from changed
  `.execute(db);
  return rows[0] as ChangedRows;
}
