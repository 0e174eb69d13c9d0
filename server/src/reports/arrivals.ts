import {arrivalFigures, groupBy, type ArrivalsReport, type ArrivalTotals} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import {productUnits, sumsByUnit} from './byUnit';
import {during, endOf, localDayOf, rowsOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

const figures = [...arrivalFigures, 'filled'] as const;

/** A supplier's goods of one unit. Its receipts are counted in a part of their own, with no unit. */
type Part = ArrivalTotals['byUnit'][number] & {id: string; arrivals: number};

function totalsOf(parts: Part[]): ArrivalTotals {
  return {...sumsOf(parts, [...figures, 'arrivals']), byUnit: sumsByUnit(parts, figures)};
}

/** A table of the orders, with the terms that they had as the period ended. What came is today's. */
function ordersAsTheyStood({orgId, to}: Scope): RawBuilder<unknown> {
  return sql`(
    select id,
      case when past is null then lines else (
        select jsonb_agg(line) from (
          jsonb_to_recordset(past -> 'lines') as asked("productId" uuid, "qtyOrdered" bigint)
          full join jsonb_to_recordset(lines)
            as came("productId" uuid, "qtyReceived" bigint, "qtyRefused" bigint) using ("productId")
        ) as line
      ) end as lines,
      coalesce((past ->> 'supplierId')::uuid, supplier_id) as supplier_id,
      coalesce((past ->> 'expectedOn')::date, expected_on) as expected_on,
      case when past is null then closed_at else (past ->> 'closedAt')::timestamptz end as closed_at,
      case when past is null then cancelled_at else (past ->> 'cancelledAt')::timestamptz end
        as cancelled_at
    from (
      select *, case when past_terms <> '[]' then
        jsonb_path_query_first(past_terms, '$[*] ? (@.lastDay >= $to)', ${JSON.stringify({to})})
      end as past
      from purchase_orders where org_id = ${orgId}
    ) as dated
  ) as stood`;
}

/**
 * An order counts, whole, in a period in which goods came for it, or in which it fell due with
 * nothing received. It counts as it stood when the period ended, so what came or went back later is
 * undone. A truck with no order brings only excess.
 */
export async function readArrivals(scope: Scope): Promise<ArrivalsReport> {
  const {orgId, from, to, today} = scope;
  const end = endOf(scope);
  const wasDue = sql`(closed_at < ${end} or (expected_on <= ${to} and expected_on < ${today}))`;
  const cameByTheEnd = sql`org_id = ${orgId} and purchase_order_id = stood.id
    and created_at < ${end} and reversal_id is null`;
  const perSupplierAndUnit = sql<Part>`
    with arrived as (
      select supplier_id, purchase_order_id, lines from receipts
      where ${during(scope, 'created_at')} and reversal_id is null
    ), concerned (id) as (
      select purchase_order_id from arrived
      union
      select id from ${ordersAsTheyStood(scope)}
      where cancelled_at is null and ${wasDue}
        and least(expected_on, ${localDayOf(scope, 'closed_at')}) between ${from} and ${to}
        and not exists (select from receipts where ${cameByTheEnd})
    ), later as (
      select id, "productId", sum(sign * qty) as received, sum("qtyRefused") as refused
      from concerned join (
        select purchase_order_id as id, lines, 1 as sign from receipts
        where org_id = ${orgId} and created_at >= ${end} and reversal_id is null
        union all
        select purchase_order_id, lines, -1 from purchase_returns
        where org_id = ${orgId} and created_at >= ${end} and settlement = 'replace'
      ) as documents using (id),
        jsonb_to_recordset(lines) as line("productId" uuid, qty bigint, "qtyRefused" bigint)
      group by id, "productId"
    ), judged as materialized (
      select id, supplier_id, lines, cancelled_at is null and (${wasDue} or exists (
        select from receipts where ${cameByTheEnd} and lines @? '$[*] ? (@.qty > 0)'
      )) as counts
      from concerned join ${ordersAsTheyStood(scope)} using (id)
    ), entries (id, product_id, ordered, received, refused, arrivals) as (
      select supplier_id, "productId", case when counts then coalesce("qtyOrdered", 0) else 0 end,
        coalesce("qtyReceived", 0) - coalesce(later.received, 0),
        coalesce("qtyRefused", 0) - coalesce(later.refused, 0), 0
      from judged cross join jsonb_to_recordset(lines)
        as line("productId" uuid, "qtyOrdered" bigint, "qtyReceived" bigint, "qtyRefused" bigint)
      left join later using (id, "productId")
      union all
      select supplier_id, "productId", 0, qty, "qtyRefused", 0
      from arrived, jsonb_to_recordset(lines)
        as line("productId" uuid, qty bigint, "qtyRefused" bigint)
      where purchase_order_id is null
      union all
      select supplier_id, null, 0, 0, 0, 1 from arrived
    )
    select id, unit, sum(arrivals) as arrivals, sum(ordered) as ordered, sum(received) as received,
      sum(least(received, ordered)) as filled, sum(greatest(ordered - received, 0)) as short,
      sum(greatest(received - ordered, 0)) as "over", sum(refused) as refused
    from entries left join ${productUnits(scope)} using (product_id)
    group by id, unit order by id`;
  const parts = await rowsOf(scope, perSupplierAndUnit);
  const rows = [...groupBy(parts, part => part.id)]
    .map(([id, own]) => ({id, ...totalsOf(own)}))
    .sort((a, b) => b.short - a.short || b.received - a.received);
  return {totals: totalsOf(parts), rows};
}
