import type {Accepted} from '@draybook/domain';
import {sql} from 'kysely';
import pLimit, {type LimitFunction} from 'p-limit';
import type {DatabasePool} from '../database/DatabasePool';
import type {Database, SyncedTable} from '../database/schema';

/** A transaction that is the only one writing for its company. */
export type Turn = {db: Database; orgId: string; version: number};

/**
 * Raises the company's version, which locks its row until the transaction ends. One company's
 * writes therefore commit in the order of their versions, and can't deadlock.
 */
export async function takeTurn(transaction: Database, orgId: string): Promise<Turn> {
  const {rows} = await sql`
    update orgs set version = version + 1 where id = ${orgId} returning version
  `.execute(transaction);
  const {version} = rows[0] as {version: number};
  return {db: transaction, orgId, version};
}

const queues = new Map<string, LimitFunction>();

/**
 * Lets two of a company's writes reach PostgreSQL: one to have the turn, and one to be next. The
 * rest would take every connection of the pool while they waited, and so stall other companies.
 */
function queueOf(orgId: string): LimitFunction {
  const queue = queues.get(orgId) ?? pLimit(2);
  queues.set(orgId, queue);
  return queue;
}

export function inTurn<Result>(
  db: DatabasePool,
  orgId: string,
  work: (turn: Turn) => Promise<Result>,
): Promise<Result> {
  const enqueue = queueOf(orgId);
  return enqueue(() =>
    db.pipelined('read committed', async transaction => work(await takeTurn(transaction, orgId))),
  );
}

export type AnsweredCommand = {
  commandId: string;
  digest: string;
  subject: string;
  answer: Accepted;
};

/** Ends a turn that changed synced rows: phones pull only the tables that a write lists. */
export async function publish(
  {db, orgId, version}: Turn,
  tables: SyncedTable[],
  command?: AnsweredCommand,
): Promise<void> {
  await db
    .insertInto('writes')
    .values({orgId, version, tables, ...command})
    .execute();
}
