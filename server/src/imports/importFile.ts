import {
  postStockCount,
  tableNames,
  type Actor,
  type Changes,
  type ImportCounts,
  type StockCountPayload,
} from '@draybook/domain';
import {sql} from 'kysely';
import {companyOf} from '../accounts/companies';
import type {DatabasePool} from '../database/DatabasePool';
import {BookReader} from '../outbox/BookReader';
import {inTurn, takeTurn, type Turn} from '../outbox/companyTurn';
import {saveChanges} from '../outbox/saveChanges';
import {stockReaders} from '../stock/readers';
import {changesIn} from './process/changePages';
import {readerLimits} from './process/limits';
import type {Job} from './process/messages';
import type {ReaderProcess} from './process/ReaderProcess';
import {readKnown} from './readKnown';

const MANY_ROWS = 1_000;

/**
 * The commit checks each new row's foreign keys. With the statistics of a small table, PostgreSQL
 * goes through all of the company's rows for every check.
 */
async function analyzeGrownTables({db}: Turn, changes: Changes): Promise<void> {
  const isMany = (rows: unknown[] = []): boolean => rows.length > MANY_ROWS;
  const grown = [
    ...tableNames.filter(table => isMany(changes[table])),
    ...(isMany(changes.shelfCounts) ? ['stock'] : []),
  ];
  if (grown.length > 0) await sql`analyze ${sql.join(grown.map(sql.table))}`.execute(db);
}

async function saveRecords(turn: Turn, changes: Changes, actor: Actor): Promise<void> {
  const read = new BookReader(turn.db, turn.orgId);
  await read.many('adjustments', changes.adjustments?.map(adjustment => adjustment.id) ?? []);
  await saveChanges(turn, read.books, changes, actor);
  await analyzeGrownTables(turn, changes);
}

/** Each is a write of its own in the one transaction, since posting all at once would hold up the server. */
async function saveCounts(first: Turn, counts: StockCountPayload[], actor: Actor): Promise<void> {
  for (const [place, count] of counts.entries()) {
    const turn = place === 0 ? first : await takeTurn(first.db, first.orgId);
    const read = new BookReader(turn.db, turn.orgId);
    await stockReaders.stockCount(count, read, actor);
    const changes = postStockCount(count, read.books, actor);
    await saveChanges(turn, read.books, changes, actor);
    await analyzeGrownTables(turn, changes);
  }
}

/** The file is planned before the company's turn, and again in it only if someone wrote meanwhile. */
export async function importFile(
  db: DatabasePool,
  orgId: string,
  job: Job,
  reader: ReaderProcess,
): Promise<ImportCounts> {
  const {version} = await companyOf(db, orgId);
  const forecast = await reader.run('writes', job, await readKnown(db, orgId, job.kind));
  // Taking the turn would raise the company's version, also with nothing to write.
  if (forecast.counts.created + forecast.counts.updated === 0) return forecast.counts;

  return inTurn(db, orgId, async turn => {
    // A large file leaves the transaction idle for longer than any command does.
    await sql`select set_config('idle_in_transaction_session_timeout', ${String(readerLimits.longestJobMs)}, true)`.execute(
      turn.db,
    );
    const plan =
      turn.version === version + 1
        ? forecast
        : await reader.run('writes', job, await readKnown(turn.db, orgId, job.kind));
    if (job.kind === 'stock') await saveCounts(turn, plan.stockCounts, job.actor);
    else await saveRecords(turn, await changesIn(plan.changePages), job.actor);
    return plan.counts;
  });
}
