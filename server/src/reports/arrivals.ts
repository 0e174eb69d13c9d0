import {arrivalFigures, groupBy, type ArrivalsReport, type ArrivalTotals} from '@draybook/domain';
import {sql} from 'kysely';
import {countsTowardsFillRate} from '../purchasing/fillRate';
import {productUnits, sumsByUnit} from './byUnit';
import {during, endOf, localDayOf, rowsOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

const figures = [...arrivalFigures, 'filled'] as const;

/** A supplier's goods of one unit. Its receipts are counted in a part of their own, with no unit. */
type Part = ArrivalTotals['byUnit'][number] & {id: string; arrivals: number};

function totalsOf(parts: Part[]): ArrivalTotals {
  return {...sumsOf(parts, [...figures, 'arrivals']), byUnit: sumsByUnit(parts, figures)};
}

/**
 * An order counts, whole, in a period in which goods came for it, or in which it fell due with
 * nothing received. It counts as it stood when the period ended, so what came or went back later is
 * undone. A truck with no order brings only excess.
 */
export async function readArrivals(scope: Scope): Promise<ArrivalsReport> {
  const {orgId, from, to, today} = scope;
  const end = endOf(scope);
  const perSupplierAndUnit = sql<Part>`
    with arrived as (
      select supplier_id, purchase_order_id, lines from receipts
      where ${during(scope, 'created_at')} and reversal_id is null
    ), concerned (id) as (
      select purchase_order_id from arrived
      union
      select id from purchase_orders
      where org_id = ${orgId} and ${countsTowardsFillRate(today)}
        and least(expected_on, ${localDayOf(scope, 'closed_at')}) between ${from} and ${to}
        and not exists (
          select from receipts
          where org_id = ${orgId} and purchase_order_id = purchase_orders.id
            and created_at < ${end} and reversal_id is null
        )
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
    ), entries (id, product_id, ordered, received, refused, arrivals) as (
      select supplier_id, "productId",
        case when ${countsTowardsFillRate(today)} then "qtyOrdered" else 0 end,
        "qtyReceived" - coalesce(later.received, 0), "qtyRefused" - coalesce(later.refused, 0), 0
      from concerned join purchase_orders using (id)
      cross join jsonb_to_recordset(lines)
        as line("productId" uuid, "qtyOrdered" bigint, "qtyReceived" bigint, "qtyRefused" bigint)
      left join later using (id, "productId")
      where org_id = ${orgId}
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
