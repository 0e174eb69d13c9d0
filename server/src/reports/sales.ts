import {
  addDays,
  daysIn,
  periodBefore,
  type SalesDocument,
  type SalesReport,
  type SalesRow,
  type SalesView,
} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Condition} from '../sync/Sharing';
import {during, onDays, rowsOf, totalOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

type Figure = RawBuilder<unknown>;

const netOfCustomer = sql`sold_cents - returned_cents`;

function inPeriod({from}: Scope, figure: Figure): Figure {
  return sql`coalesce(${totalOf(figure)} filter (where day >= ${from}), 0)`;
}

function salesColumns(scope: Scope, count: Figure, cents: Figure): Figure {
  return sql`${inPeriod(scope, count)} as count, ${inPeriod(scope, cents)} as net_cents,
    coalesce(${totalOf(cents)} filter (where day < ${scope.from}), 0) as before_cents`;
}

function inBothPeriods(scope: Scope): Condition {
  return onDays({...scope, from: periodBefore(scope).from});
}

function onTodayAndItsMatch(scope: Scope): Condition {
  const {orgId, today} = scope;
  return sql`org_id = ${orgId} and day in (${today}, ${addDays(today, -daysIn(scope))})`;
}

/** A day stands beside the day at the same place in the period before. */
function byDay(scope: Scope): RawBuilder<SalesRow & {returnedCents: number}> {
  return sql`
    select case when day < ${scope.from} then day + ${daysIn(scope)}::integer else day end as id,
      ${salesColumns(scope, sql`orders`, netOfCustomer)},
      ${inPeriod(scope, sql`returned_cents`)} as returned_cents
    from customer_days where ${inBothPeriods(scope)} group by 1 order by id desc`;
}

function byProduct(scope: Scope, onItsDays: Condition): RawBuilder<SalesRow> {
  return sql`
    select product_id as id, ${salesColumns(scope, sql`qty`, sql`net_cents`)}
    from product_days where ${onItsDays} group by 1 order by net_cents desc, id`;
}

function byCustomer(scope: Scope, onItsDays: Condition): RawBuilder<SalesRow> {
  return sql`
    select customer_id as id, ${salesColumns(scope, sql`orders`, netOfCustomer)}
    from customer_days where ${onItsDays} group by 1 order by net_cents desc, id`;
}

export async function readSales(scope: Scope, view: SalesView = 'day'): Promise<SalesReport> {
  const days = await rowsOf(scope, byDay(scope));
  const {count, ...cents} = sumsOf(days, ['count', 'netCents', 'beforeCents', 'returnedCents']);
  const values = days.map(({id, netCents}) => ({day: id, value: netCents}));
  const today = days.find(({id}) => id === scope.today);
  const totals = {
    ...cents,
    orders: count,
    days: values.filter(({value}) => value !== 0),
    today: today && {netCents: today.netCents, beforeCents: today.beforeCents},
  };
  if (view === 'day') return {totals, rows: days.map(({returnedCents, ...row}) => row)};
  const grouped = view === 'product' ? byProduct : byCustomer;
  return {
    totals,
    rows: await rowsOf(scope, grouped(scope, inBothPeriods(scope))),
    rowsOfToday: today && (await rowsOf(scope, grouped(scope, onTodayAndItsMatch(scope)))),
  };
}

/** An order is finished when it is signed, and that column has the index. */
export async function readSalesDocuments(scope: Scope): Promise<{rows: SalesDocument[]}> {
  const documents = sql<SalesDocument>`
    select 'order' as kind, id, number, customer_id, signed_at as at, total_cents as cents
    from orders where ${during(scope, 'finished_at')} and status = 'signed'
    union all
    select 'salesReturn', id, number, customer_id, created_at, -credit_cents
    from sales_returns where ${during(scope, 'created_at')} and voided_at is null
    order by at desc, number desc`;
  return {rows: await rowsOf(scope, documents)};
}
