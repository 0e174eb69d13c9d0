import {addMs} from '@draybook/domain';
import {sql} from 'kysely';
import type {Database} from '../database/schema';

/**
 * How often something may happen, in a period that starts when it first does. It is counted in
 * the database, so it holds across copies of the server and restarts.
 */
export type Allowance = {key: string; times: number; periodMs: number; refusal(): Error};

/** Counts once against each allowance. If one is used up, it throws its refusal and counts nothing. */
export function spend(db: Database, now: Date, allowances: Allowance[]): Promise<void> {
  const hasRunOut = sql`tallies.expires_at <= ${now.toISOString()}`;
  return db.transaction().execute(async transaction => {
    for (const {key, times, periodMs, refusal} of allowances) {
      const {count} = await transaction
        .insertInto('tallies')
        .values({key, count: 1, expiresAt: addMs(now, periodMs)})
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet({
            count: sql`case when ${hasRunOut} then 1 else tallies.count + 1 end`,
            expiresAt: sql`case when ${hasRunOut} then excluded.expires_at else tallies.expires_at end`,
          }),
        )
        .returning('count')
        .executeTakeFirstOrThrow();
      if (count > times) throw refusal();
    }
  });
}

export async function giveBack(db: Database, allowances: Allowance[]): Promise<void> {
  // One row at a time, so that this can't deadlock with `spend`.
  for (const {key} of allowances) {
    await db
      .updateTable('tallies')
      .set({count: sql`greatest(count - 1, 0)`})
      .where('key', '=', key)
      .execute();
  }
}
