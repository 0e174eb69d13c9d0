import {
  debtAges,
  sumOf,
  type CustomerDebt,
  type OverdueIou,
  type OverdueIousReport,
  type ReceivablesReport,
} from '@draybook/domain';
import {sql} from 'kysely';
import {closingDayOf, endOf, localDayOf, rowsOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

type Aged = Omit<CustomerDebt, 'creditCents'>;

/**
 * Unpaid orders beyond the balance are met by credit. A balance beyond them was covered by a later
 * return, which keeps no list of its orders but always starts with the oldest.
 */
function reconciled(debt: Aged): CustomerDebt {
  const rest = debt.balanceCents - sumOf(debtAges, age => debt[age]);
  if (rest <= 0) return {...debt, creditCents: Math.abs(rest)};
  const oldest = debtAges.findLast(age => debt[age] > 0) ?? 'upTo7';
  return {...debt, [oldest]: debt[oldest] + rest, creditCents: 0};
}

/** The accounts as they are now, with everything after the period undone. */
export async function readReceivables(scope: Scope): Promise<ReceivablesReport> {
  const {orgId, to} = scope;
  const debts = sql<Aged>`
    with later_payments as (
      select customer_id, amount_cents, covers from payments
      where org_id = ${orgId} and created_at >= ${endOf(scope)} and voided_at is null
    ), entries (id, balance_cents, signed_at, due_cents) as (
      select id, "dueCents", "signedAt", "dueCents"
      from customer_accounts,
        jsonb_to_recordset(invoices) as invoice("signedAt" timestamptz, "dueCents" bigint)
      where org_id = ${orgId}
      union all
      select id, -cents, null, 0
      from customer_accounts, jsonb_to_recordset(unapplied) as credit(cents bigint)
      where org_id = ${orgId}
      union all
      select customer_id, returned_cents - sold_cents, null, 0
      from customer_days where org_id = ${orgId} and day > ${to}
      union all
      select customer_id, amount_cents, null, 0 from later_payments
      union all
      select customer_id, 0, "signedAt", cents
      from later_payments, jsonb_to_recordset(covers) as cover("signedAt" timestamptz, cents bigint)
    ), aged as materialized (
      select *, ${closingDayOf(scope)}::date - ${localDayOf(scope, 'signed_at')} as age from entries
    )
    select id, sum(balance_cents) as balance_cents,
      coalesce(sum(due_cents) filter (where age between 0 and 7), 0) as up_to7,
      coalesce(sum(due_cents) filter (where age between 8 and 30), 0) as up_to30,
      coalesce(sum(due_cents) filter (where age between 31 and 60), 0) as up_to60,
      coalesce(sum(due_cents) filter (where age > 60), 0) as over60
    from aged group by id having sum(balance_cents) <> 0
    order by 2 desc, id`;
  const rows = (await rowsOf(scope, debts)).map(reconciled);
  return {totals: sumsOf(rows, [...debtAges, 'creditCents', 'balanceCents']), rows};
}

/** The IOUs that were open and past their day when the period ended. */
export async function readOverdueIous(scope: Scope): Promise<OverdueIousReport> {
  const end = endOf(scope);
  const overdue = sql<OverdueIou>`
    select id, number, customer_id, due_date, amount_cents - (
      select coalesce(sum(amount_cents), 0) from payments
      where (org_id, customer_id, iou_id) = (ious.org_id, ious.customer_id, ious.id)
        and created_at >= ious.created_at and created_at < ${end} and voided_at is null
    ) as unpaid_cents
    from ious
    where org_id = ${scope.orgId} and status in ('approved', 'settled') and decided_at < ${end}
      and (finished_at is null or finished_at >= ${end}) and due_date < ${closingDayOf(scope)}
    order by due_date, number`;
  const rows = await rowsOf(scope, overdue);
  return {totals: {...sumsOf(rows, ['unpaidCents']), ious: rows.length}, rows};
}
