import {recentSince, tableNames, type SyncPage} from '@draybook/domain';
import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import type {Database, SyncedTable} from '../database/schema';
import {sharing} from './access';
import {changedRows} from './changedRows';
import {decodeCursor, encodeCursor, type Cursor} from './cursor';

export const ROWS_PER_PAGE = 5_000;

const syncedTables: SyncedTable[] = [...tableNames, 'stock'];

type Write = {version: number; token: string};

function latestWrite(db: Database, orgId: string): Promise<Write> {
  return db
    .selectFrom('writes')
    .select(['version', 'token'])
    .where('orgId', '=', orgId)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
}

/** A cursor from before a restored backup, or from another role, describes another copy. */
async function isKnown(db: Database, caller: Caller, cursor: Cursor): Promise<boolean> {
  const write = await db
    .selectFrom('writes')
    .select('token')
    .where('orgId', '=', caller.orgId)
    .where('version', '=', cursor.version)
    .executeTakeFirst();
  return cursor.role === caller.role && write?.token === cursor.token;
}

async function tablesWritten(db: Database, orgId: string, from: number): Promise<SyncedTable[]> {
  if (from === 0) return syncedTables;
  const {rows} = await sql<{name: SyncedTable}>`
    select distinct unnest(tables) as name from writes where org_id = ${orgId} and version > ${from}
  `.execute(db);
  return rows.map(row => row.name);
}

/**
 * A round brings a phone from one version up to another, table by table, in as many pages as it
 * takes. A row that changes meanwhile leaves the round and comes with the next one, so the copy
 * is whole once a page says there is no more.
 */
export async function readPage(
  db: Database,
  caller: Caller,
  since: string | undefined,
  now: Date,
): Promise<SyncPage> {
  const latest = await latestWrite(db, caller.orgId);
  const given = since ? decodeCursor(since) : undefined;
  const cursor = given && (await isKnown(db, caller, given)) ? given : undefined;
  const resumed = cursor?.round;
  const from = resumed?.from ?? cursor?.version ?? 0;
  const goal: Write = cursor && resumed ? cursor : latest;

  const written = from < goal.version ? await tablesWritten(db, caller.orgId, from) : [];
  const tables = syncedTables
    .slice(resumed ? syncedTables.indexOf(resumed.table) : 0)
    .filter(table => written.includes(table))
    .filter(table => table === 'stock' || sharing[table].roles.includes(caller.role));

  const changes = Object.fromEntries<object[]>(syncedTables.map(table => [table, []]));
  const removed: Record<string, string[]> = {};
  const span = {from, upTo: goal.version, limit: ROWS_PER_PAGE, recentSince: recentSince(now)};
  let round: Cursor['round'];

  for (const table of tables) {
    const after = table === resumed?.table ? resumed.after : undefined;
    const read = await changedRows(db, caller, table, {...span, after});
    changes[table] = read.rows;
    if (read.removed.length > 0) removed[table] = read.removed;
    span.limit -= read.rows.length + read.removed.length;
    if (span.limit === 0 && read.last) {
      round = {from, table, after: {version: read.last.version, id: read.last.id}};
      break;
    }
  }

  return {
    cursor: encodeCursor({role: caller.role, version: goal.version, token: goal.token, round}),
    hasMore: round !== undefined || goal.version < latest.version,
    reset: !cursor,
    changes: changes as SyncPage['changes'],
    removed,
  };
}
