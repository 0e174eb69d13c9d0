import {postStockCount, type Actor, type ImportCounts} from '@draybook/domain';
import {sql} from 'kysely';
import {companyOf} from '../accounts/companies';
import type {DatabasePool} from '../database/DatabasePool';
import {BookReader} from '../outbox/BookReader';
import {inTurn, type Turn} from '../outbox/companyTurn';
import {saveChanges} from '../outbox/saveChanges';
import {stockReaders} from '../stock/readers';
import {allOf, type Writes} from './Plan';
import {changesIn} from './process/changePages';
import {readerLimits} from './process/limits';
import type {Job} from './process/messages';
import type {ReaderProcess} from './process/ReaderProcess';
import {readKnown} from './readKnown';

const MANY_ROWS = 1_000;

async function save(turn: Turn, {changes, stockCounts}: Writes, actor: Actor): Promise<void> {
  const read = new BookReader(turn.db, turn.orgId);
  await read.many('adjustments', changes.adjustments?.map(adjustment => adjustment.id) ?? []);
  for (const count of stockCounts) await stockReaders.stockCount(count, read, actor);
  const counted = stockCounts.map(count => postStockCount(count, read.books, actor));
  await saveChanges(turn, read.books, allOf([changes, ...counted]), actor);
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
    await sql`select set_config('idle_in_transaction_session_timeout', ${String(readerLimits.jobMs)}, true)`.execute(
      turn.db,
    );
    const plan =
      turn.version === version + 1
        ? forecast
        : await reader.run('writes', job, await readKnown(turn.db, orgId, job.kind));
    await save(turn, {...plan, changes: await changesIn(plan.changePages)}, job.actor);
    // The commit checks each row's foreign keys. A plan made for fewer rows may read them all each time.
    if (plan.counts.created + plan.counts.updated > MANY_ROWS)
      await sql`analyze products, customers, stock`.execute(turn.db);
    return plan.counts;
  });
}
