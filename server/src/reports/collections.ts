import {
  groupBy,
  sumOf,
  type Collected,
  type CollectedPayment,
  type CollectionsReport,
} from '@draybook/domain';
import {sql} from 'kysely';
import type {Condition} from '../sync/Sharing';
import {during, localDayOf, rowsOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

/** A voided payment counts as never taken, whenever it was voided. */
function taken(scope: Scope): Condition {
  return sql`${during(scope, 'created_at')} and voided_at is null`;
}

export async function readCollections(scope: Scope): Promise<CollectionsReport> {
  const perPersonAndDay = sql<Collected & {id: string; day: string}>`
    select created_by as id, ${localDayOf(scope, 'created_at')} as day, count(*) as payments,
      coalesce(sum(amount_cents) filter (where method = 'cash'), 0) as cash_cents,
      coalesce(sum(amount_cents) filter (where method = 'transfer'), 0) as transfer_cents,
      sum(amount_cents) as total_cents
    from payments where ${taken(scope)} group by 1, 2 order by day`;
  const sums = await rowsOf(scope, perPersonAndDay);
  const fields = ['cashCents', 'transferCents', 'totalCents', 'payments'] as const;
  const days = [...groupBy(sums, sum => sum.day)].map(([day, people]) => ({
    day,
    value: sumOf(people, person => person.totalCents),
  }));
  const rows = [...groupBy(sums, sum => sum.id)].map(([id, own]) => ({id, ...sumsOf(own, fields)}));
  return {
    totals: {...sumsOf(sums, fields), days},
    rows: rows.sort((a, b) => b.totalCents - a.totalCents),
  };
}

export async function readPayments(
  scope: Scope,
  userId: string,
): Promise<{rows: CollectedPayment[]}> {
  const payments = sql<CollectedPayment>`
    select method as kind, id, number, customer_id, created_at as at, amount_cents as cents
    from payments where ${taken(scope)} and created_by = ${userId}
    order by created_at desc, id desc`;
  return {rows: await rowsOf(scope, payments)};
}
