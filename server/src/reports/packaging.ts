import {
  groupBy,
  sumOf,
  type DayValue,
  type PackagingBalance,
  type PackagingReport,
  type PackagingTotals,
} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import {onDays, rowsOf, totalOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

function mostDepositFirst(a: {depositCents: number}, b: {depositCents: number}): number {
  return b.depositCents - a.depositCents;
}

function withoutCustomer({
  typeId,
  held,
  depositCents,
  wentOut,
  cameBack,
}: PackagingBalance): PackagingBalance {
  return {typeId, held, depositCents, wentOut, cameBack};
}

function totalled(types: PackagingBalance[]): PackagingTotals {
  return {
    depositCents: sumOf(types, type => type.depositCents),
    types: types.sort(mostDepositFirst),
  };
}

/** The accounts as they are now, with the days after the period undone, at today's deposits. */
function balancesBy<Row>(scope: Scope, keys: RawBuilder<unknown>): RawBuilder<Row> {
  const {orgId, to} = scope;
  return sql`
    with entries (customer_id, type_id, held, went_out, came_back) as (
      select id, key::uuid, value::bigint, 0, 0
      from customer_accounts, jsonb_each(packaging) where org_id = ${orgId}
      union all
      select customer_id, type_id, came_back - went_out, 0, 0
      from packaging_days where org_id = ${orgId} and day > ${to}
      union all
      select customer_id, type_id, 0, went_out, came_back
      from packaging_days where ${onDays(scope)}
    ), balances as (
      select ${keys}, ${totalOf(sql`held`)} as held,
        ${totalOf(sql`went_out`)} as went_out, ${totalOf(sql`came_back`)} as came_back
      from entries group by ${keys}
    )
    select balances.*, held * deposit_cents as deposit_cents
    from balances join packaging_types on org_id = ${orgId} and id = type_id
    where (held, went_out, came_back) <> (0, 0, 0)`;
}

export async function readPackagingTotals(scope: Scope): Promise<PackagingTotals> {
  return totalled(await rowsOf(scope, balancesBy<PackagingBalance>(scope, sql`type_id`)));
}

export async function readPackaging(scope: Scope): Promise<PackagingReport> {
  const perCustomerAndType = balancesBy<PackagingBalance & {customerId: string}>(
    scope,
    sql`customer_id, type_id`,
  );
  const perDay = sql<DayValue>`
    select day, sum(went_out - came_back) as value
    from packaging_days where ${onDays(scope)} group by day order by day`;

  const balances = await rowsOf(scope, perCustomerAndType);
  const types = [...groupBy(balances, balance => balance.typeId)].map(([typeId, all]) => ({
    typeId,
    ...sumsOf(all, ['held', 'depositCents', 'wentOut', 'cameBack']),
  }));
  const rows = [...groupBy(balances, balance => balance.customerId)].map(([id, own]) => ({
    id,
    ...totalled(own.map(withoutCustomer)),
  }));
  return {
    totals: {...totalled(types), days: await rowsOf(scope, perDay)},
    rows: rows.sort(mostDepositFirst),
  };
}
