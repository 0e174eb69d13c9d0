import {
  groupBy,
  sumOf,
  vanStandings,
  vanSums,
  type VanDay,
  type VanDayReport,
  type VanLine,
  type VansReport,
} from '@draybook/domain';
import {sql} from 'kysely';
import {everyRow} from '../sync/conditions';
import type {Condition} from '../sync/Sharing';
import {productUnits, sumsByUnit} from './byUnit';
import {during, localDayOf, onDays, rowsOf, startOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

const WORST_LISTED = 3;

/** A count can find goods missing on a day whose movements balance. */
const isOff = sql`(difference <> 0 or missing > 0)`;
const worstFirst = sql`greatest(missing, 0) desc, abs(difference) desc, product_id`;

function readVanDays(scope: Scope, ofVans: Condition): Promise<VanDay[]> {
  const emptiesDay = localDayOf(scope, 'created_at');
  const vanDays = sql<VanDay>`
    with figures as (
      select day, van_id, unit, sum(loaded) as loaded, sum(sold) as sold,
        sum(returned) as returned, sum(unloaded) as unloaded,
        count(*) filter (where ${isOff}) as products_off,
        sum(greatest(abs(difference), missing)) as units_off,
        sum(greatest(difference - missing, 0)) as stayed,
        sum(greatest(missing, 0)) as missing, 0 as empties_missing
      from van_days join ${productUnits(scope)} using (product_id)
      where ${onDays(scope)} and ${ofVans} group by day, van_id, unit
      union all
      select ${emptiesDay}, van_id, null, 0, 0, 0, 0, 0, 0, 0, 0, "qtyMissing"
      from van_loads, jsonb_to_recordset(empties) as line("qtyMissing" bigint)
      where ${during(scope, 'created_at')} and ${ofVans} and rest = 'missing'
    ), sums as (
      select day, van_id, sum(loaded) as loaded, sum(sold) as sold, sum(returned) as returned,
        sum(unloaded) as unloaded, sum(products_off) as products_off, sum(units_off) as units_off,
        sum(stayed) as stayed, sum(missing) as missing, sum(empties_missing) as empties_missing,
        coalesce(json_agg(json_build_object('unit', unit, 'loaded', loaded, 'sold', sold,
          'returned', returned, 'unloaded', unloaded, 'productsOff', products_off,
          'unitsOff', units_off, 'stayed', stayed, 'missing', missing) order by unit)
          filter (where unit is not null), '[]') as by_unit
      from figures group by day, van_id
    ), judged as (
      select sums.*, case
        when missing + empties_missing > 0 then 'flagged'
        when products_off = 0 then 'balanced'
        when latest.status = 'pending' then 'unloading'
        when day = ${scope.today} and latest.direction is distinct from 'unload' then 'out'
        else 'flagged'
      end as standing
      from sums left join lateral (
        select direction, status from van_loads
        where org_id = ${scope.orgId} and van_id = sums.van_id
          and created_at >= ${startOf(scope, sql`day`)}
          and created_at < ${startOf(scope, sql`day + 1`)}
          and (status = 'approved' or (status = 'pending' and direction = 'unload'))
        order by created_at desc limit 1
      ) as latest on true
    )
    select *, case when products_off = 0 then '[]' else (
      select json_agg(line) from (
        select product_id as "productId", difference, difference - missing as stayed, missing
        from van_days
        where (org_id, day, van_id) = (${scope.orgId}, judged.day, judged.van_id) and ${isOff}
        order by ${worstFirst} limit ${WORST_LISTED}
      ) as line
    ) end as worst
    from judged
    order by array_position(${vanStandings}::text[], standing),
      missing + empties_missing > 0 desc, day desc, van_id`;
  return rowsOf(scope, vanDays);
}

export async function readVans(scope: Scope): Promise<VansReport> {
  const rows = await readVanDays(scope, everyRow);
  const flagged = rows.filter(row => row.standing === 'flagged');
  const days = [...groupBy(flagged, row => row.day)].map(([day, vans]) => ({
    day,
    value: sumOf(vans, van => van.missing),
  }));
  const totals = {
    ...sumsOf(flagged, ['unitsOff', 'stayed', 'missing', 'emptiesMissing']),
    byUnit: sumsByUnit(
      flagged.flatMap(row => row.byUnit),
      vanSums,
    ),
    vanDays: rows.length,
    open: rows.filter(row => row.standing === 'out' || row.standing === 'unloading').length,
    flaggedVans: new Set(flagged.map(row => row.vanId)).size,
    first: flagged[0] ?? null,
    days,
  };
  return {totals, rows};
}

/** Every product of one van on the scope's one day, with the movements behind it. */
export async function readVanDay(scope: Scope, vanId: string): Promise<VanDayReport> {
  const wanted: Condition = sql`${onDays(scope)} and van_id = ${vanId}`;
  const lines = sql<VanLine>`
    select product_id, loaded, sold, returned, unloaded, difference, missing,
      difference - missing as stayed, ${isOff} as is_off, moves
    from van_days join (
      select product_id, json_agg(json_build_object('kind', kind, 'documentId', document_id,
        'number', document_number, 'at', happened_at, 'qty', qty) order by happened_at, id) as moves
      from van_moves where ${wanted} group by product_id
    ) as moved using (product_id)
    where ${wanted} order by ${worstFirst}`;
  const [totals = null] = await readVanDays(scope, sql`van_id = ${vanId}`);
  return {totals, rows: await rowsOf(scope, lines)};
}
