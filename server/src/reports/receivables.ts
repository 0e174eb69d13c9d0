import {
  addDays,
  debtAges,
  debtOf,
  firstHourOf,
  settle,
  type OpenItems,
  type OverdueIou,
  type OverdueIousReport,
  type ReceivablesReport,
} from '@draybook/domain';
import {sql} from 'kysely';
import {closingDayOf, endOf, rowsOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

/** Each store as the last day with an entry, up to the end of the period, left it. */
export async function readReceivables(scope: Scope): Promise<ReceivablesReport> {
  const {orgId, timeZone} = scope;
  const day = closingDayOf(scope);
  const accounts = sql<OpenItems & {id: string}>`
    select id, latest.* from customers, lateral (
      select invoices, unapplied, unsigned from account_days
      where org_id = ${orgId} and customer_id = customers.id and day <= ${day}
      order by day desc limit 1
    ) as latest
    where org_id = ${orgId} and (invoices <> '[]' or unapplied <> '[]') order by id`;

  // By then, "paid now" may have given up waiting for an order that never came.
  const closedAt = firstHourOf(addDays(day, 1), timeZone);
  const rows = (await rowsOf(scope, accounts))
    .map(({id, ...items}) => ({id, ...debtOf(settle(items, closedAt), day, timeZone)}))
    .filter(debt => debt.balanceCents !== 0 || debt.creditCents > 0)
    .sort((a, b) => b.balanceCents - a.balanceCents);
  return {totals: sumsOf(rows, [...debtAges, 'creditCents', 'balanceCents']), rows};
}

/** The IOUs that were open and past their day when the period ended. */
export async function readOverdueIous(scope: Scope): Promise<OverdueIousReport> {
  const end = endOf(scope);
  const overdue = sql<OverdueIou>`
    select id, number, customer_id, due_date, amount_cents - paid.cents as unpaid_cents
    from ious, lateral (
      select coalesce(sum(amount_cents), 0) as cents from payments
      where (org_id, customer_id, iou_id) = (ious.org_id, ious.customer_id, ious.id)
        and created_at < ${end} and voided_at is null
    ) as paid
    where org_id = ${scope.orgId} and status in ('approved', 'settled') and decided_at < ${end}
      and due_date < ${closingDayOf(scope)} and paid.cents < amount_cents
      and (settled_by is null or finished_at >= ${end})
    order by due_date, number`;
  const rows = await rowsOf(scope, overdue);
  return {totals: {...sumsOf(rows, ['unpaidCents']), ious: rows.length}, rows};
}
