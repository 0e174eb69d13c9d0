import {
  groupBy,
  sumOf,
  type CashAccounted,
  type Collected,
  type CollectedPayment,
  type CollectionsReport,
} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Condition} from '../sync/Sharing';
import {during, endOf, localDayOf, rowsOf, startOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

/** A voided payment counts as never taken, whenever it was voided. */
function taken(scope: Scope): Condition {
  return sql`${during(scope, 'created_at')} and voided_at is null`;
}

/** The bags as they are now, with everything after the period undone. */
function readCashAccounted(scope: Scope): Promise<(CashAccounted & {id: string})[]> {
  const standingSince = (start: RawBuilder<string>): Condition =>
    sql`org_id = ${scope.orgId} and created_at >= ${start} and voided_at is null`;
  const [start, end] = [startOf(scope, scope.from), endOf(scope)];
  const inPeriod = (kind: string): RawBuilder<number> =>
    sql`coalesce(sum(cents) filter (where kind = ${kind} and at < ${end}), 0)`;
  const perPerson = sql<CashAccounted & {id: string}>`
    with cash (id, kind, at, cents) as (
      select id, 'held', null::timestamptz, held_cents from cash_bags where org_id = ${scope.orgId}
      union all
      select holder_id, kind, created_at, amount_cents
      from cash_hand_ins where ${standingSince(start)}
      union all
      select handled_by, 'refunded', created_at, amount_cents
      from refunds where ${standingSince(start)} and method = 'cash'
      union all
      select handled_by, 'taken', created_at, -amount_cents
      from payments where ${standingSince(end)} and method = 'cash' and not is_on_paper
    ), sums as (
      select id, ${inPeriod('refunded')} as refunded_cents, ${inPeriod('counted')} as handed_in_cents,
        ${inPeriod('writtenOff')} as written_off_cents,
        coalesce(sum(cents) filter (where kind = 'held' or at >= ${end}), 0) as held_cents
      from cash group by id
    )
    select * from sums
    where (refunded_cents, handed_in_cents, written_off_cents, held_cents) <> (0, 0, 0, 0)`;
  return rowsOf(scope, perPerson);
}

export async function readCollections(scope: Scope): Promise<CollectionsReport> {
  const perPersonAndDay = sql<Collected & {id: string; day: string}>`
    select handled_by as id, ${localDayOf(scope, 'created_at')} as day, count(*) as payments,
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
  const cash = await readCashAccounted(scope);
  const cashFields = ['refundedCents', 'handedInCents', 'writtenOffCents', 'heldCents'] as const;
  const [takenBy, cashOf] = [groupBy(sums, sum => sum.id), groupBy(cash, person => person.id)];
  const rows = [...new Set([...takenBy.keys(), ...cashOf.keys()])].sort().map(id => ({
    id,
    ...sumsOf(takenBy.get(id) ?? [], fields),
    ...sumsOf(cashOf.get(id) ?? [], cashFields),
  }));
  return {
    totals: {...sumsOf(sums, fields), ...sumsOf(cash, cashFields), days},
    rows: rows.sort((a, b) => b.totalCents - a.totalCents),
  };
}

export async function readPayments(
  scope: Scope,
  userId: string,
): Promise<{rows: CollectedPayment[]}> {
  const payments = sql<CollectedPayment>`
    select method as kind, id, number, customer_id, created_at as at, amount_cents as cents
    from payments where ${taken(scope)} and handled_by = ${userId}
    order by created_at desc, id desc`;
  return {rows: await rowsOf(scope, payments)};
}
