import type {Rows, Stock, TableName} from '@draybook/domain';
import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import type {Database, Stored, SyncedTable} from '../database/schema';
import {unstamped} from '../database/selectRows';
import {keptBy, redactedFor} from './access';
import {everyRow} from './conditions';
import type {Condition} from './Sharing';

/** A row's place in the order in which a table is pulled. */
export type Place = {version: number; id: string};

/** The rows to read: those with a version above `from` and up to `upTo`, that follow `after`. */
export type Span = {from: number; upTo: number; after?: Place; limit: number; recentSince: string};

export type ChangedRows = {rows: object[]; removed: string[]; last: Place | undefined};

function within({orgId}: Caller, {from, upTo, after}: Span): Condition {
  const start = after
    ? sql`(version, id) > (${after.version}, ${after.id})`
    : sql`version > ${from}`;
  return sql`org_id = ${orgId} and ${start} and version <= ${upTo}`;
}

async function changedStock(db: Database, caller: Caller, span: Span): Promise<ChangedRows> {
  const {rows} = await sql<Stock & Place>`
    select version, id, warehouse_id, product_id, qty from stock
    where ${within(caller, span)} order by version, id limit ${span.limit}
  `.execute(db);
  return {
    rows: rows.map(({warehouseId, productId, qty}) => ({warehouseId, productId, qty})),
    removed: [],
    last: rows.at(-1),
  };
}

async function changedRecords(
  db: Database,
  caller: Caller,
  table: TableName,
  span: Span,
): Promise<ChangedRows> {
  const isKept = keptBy(caller, table, span.recentSince);
  // A phone that starts from nothing has nothing to remove. Of a row to remove, only the place is read.
  const {rows} = await sql<Stored<Rows[TableName]> & {placeId: string; placeVersion: number}>`
    select changed.id as place_id, changed.version as place_version, kept.*
    from (
      select * from ${sql.table(table)}
      where ${within(caller, span)} and ${span.from === 0 ? isKept : everyRow}
      order by version, id limit ${span.limit}
    ) as changed
    left join lateral (select changed.* where ${isKept}) as kept on true
    order by place_version, place_id
  `.execute(db);

  const changed = {rows: [] as Rows[TableName][], removed: [] as string[]};
  let last: Place | undefined;
  for (const {placeId, placeVersion, ...row} of rows) {
    if (row.id) changed.rows.push(unstamped<Rows[TableName]>(row));
    else changed.removed.push(placeId);
    last = {id: placeId, version: placeVersion};
  }
  return {...changed, rows: redactedFor(caller, table, changed.rows), last};
}

export function changedRows(
  db: Database,
  caller: Caller,
  table: SyncedTable,
  span: Span,
): Promise<ChangedRows> {
  return table === 'stock'
    ? changedStock(db, caller, span)
    : changedRecords(db, caller, table, span);
}
