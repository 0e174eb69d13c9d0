import {addDays, dayOf, type Period} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../accounts/caller';
import type {Database} from '../database/schema';
import type {Services} from '../services';
import type {Condition} from '../sync/Sharing';

/** The company and the days that a report is about. */
export type Scope = Period & {db: Database; orgId: string; timeZone: string; today: string};

/** Reads a report from one snapshot, so that its totals and its rows agree. */
export function inScope<Answer>(
  {db: pool, clock}: Services,
  {orgId, timeZone}: Caller,
  {from, to}: Period,
  read: (scope: Scope) => Promise<Answer>,
): Promise<Answer> {
  return pool
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async db => {
      // With the usual 4 MB, a large catalogue is grouped on disk.
      await sql`set local work_mem = '64MB'`.execute(db);
      return read({db, orgId, timeZone, from, to, today: dayOf(clock(), timeZone)});
    });
}

export async function rowsOf<Row>({db}: Scope, query: RawBuilder<Row>): Promise<Row[]> {
  return (await query.execute(db)).rows;
}

/** A quicker `sum` for long tables. Like a JavaScript number, it is exact up to 2^53. */
export function totalOf(figure: RawBuilder<unknown>): RawBuilder<number> {
  return sql`sum((${figure})::float8)`;
}

/** The instant at which a day starts for the company. */
export function startOf({timeZone}: Scope, day: string | RawBuilder<unknown>): RawBuilder<string> {
  return sql`((${day})::timestamp at time zone ${timeZone})`;
}

/** The first instant after the period. */
export function endOf(scope: Scope): RawBuilder<string> {
  return startOf(scope, addDays(scope.to, 1));
}

export function localDayOf({timeZone}: Scope, column: string): RawBuilder<string> {
  return sql`(${sql.ref(column)} at time zone ${timeZone})::date`;
}

/** The company's documents whose instant in this column falls in the period. */
export function during(scope: Scope, column: string): Condition {
  const instant = sql.ref(column);
  return sql`org_id = ${scope.orgId}
    and ${instant} >= ${startOf(scope, scope.from)} and ${instant} < ${endOf(scope)}`;
}

/** The company's rows for the period, in a table of sums per day. */
export function onDays({orgId, from, to}: Scope): Condition {
  return sql`org_id = ${orgId} and day between ${from} and ${to}`;
}

/** The day on which balances are taken. Debts don't age into the future. */
export function closingDayOf({to, today}: Scope): string {
  return to < today ? to : today;
}
