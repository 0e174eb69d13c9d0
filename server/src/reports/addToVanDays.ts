import {vanMoveKinds, type NewEntry, type Posted, type VanMove} from '@draybook/domain';
import {sql} from 'kysely';
import type {Turn} from '../outbox/companyTurn';

type Figure = 'loaded' | 'sold' | 'returned' | 'unloaded' | 'lost';

const figures: Record<VanMove['kind'], Figure> = {
  vanLoad: 'loaded',
  pickedTwice: 'loaded',
  order: 'sold',
  orderCancel: 'sold',
  orderRestored: 'sold',
  notTaken: 'returned',
  salesReturn: 'returned',
  salesReturnVoid: 'returned',
  vanUnload: 'unloaded',
  vanLoss: 'lost',
  stockCount: 'lost',
};

function isVanKind(entry: NewEntry): entry is NewEntry & Pick<VanMove, 'kind'> {
  return vanMoveKinds.some(kind => kind === entry.kind);
}

/**
 * Files the moves of vans under their day, and adds them to that day's sums. An unload closes the
 * day on which the driver asked for it, also when it is approved the next morning.
 */
export async function addToVanDays(
  {db, orgId}: Turn,
  {entries, orders = []}: Posted,
  documentNumbers: Map<string, string>,
  {timeZone}: {timeZone: string},
): Promise<void> {
  const fromWarehouses = new Map(
    orders.filter(order => order.mode === 'normal').map(order => [order.id, order.warehouseId]),
  );
  const moves = entries
    .filter(isVanKind)
    .filter(entry => entry.warehouseId !== fromWarehouses.get(entry.documentId))
    .map(entry => ({
      ...entry,
      qty: entry.qty + entry.damaged,
      number: entry.documentNumber ?? documentNumbers.get(entry.documentId),
      // The van never sold a warehouse's order, so what comes back of one is a return.
      figure: fromWarehouses.has(entry.documentId) ? 'returned' : figures[entry.kind],
    }));
  if (moves.length === 0) return;

  await sql`
    with given as (
      select org_id, "warehouseId" as van_id, "productId" as product_id, qty, kind, figure,
        "documentId" as document_id, number, at, (at at time zone ${timeZone})::date as day,
        "userId" is not distinct from coalesce((
          select value from jsonb_to_recordset(replaced_drivers) as earlier(value uuid, until timestamptz)
          where until > "happenedAt" order by until limit 1
        ), driver_id) as is_own
      from jsonb_to_recordset(${JSON.stringify(moves)}) as move("warehouseId" uuid,
        "productId" uuid, qty bigint, kind text, figure text, "documentId" uuid, number text,
        "userId" uuid, "happenedAt" timestamptz)
      join warehouses on org_id = ${orgId} and id = "warehouseId" and type = 'van'
      cross join lateral (select coalesce((
        select created_at from van_loads
        where van_loads.org_id = ${orgId} and van_loads.id = "documentId" and direction = 'unload'
      ), "happenedAt") as at) as dated
    ), filed as (
      insert into van_moves (org_id, day, happened_at,
        van_id, product_id, qty, kind, document_id, document_number)
      select org_id, day, at, van_id, product_id, qty, kind, document_id, number from given
    )
    insert into van_days as kept (org_id, day, van_id, product_id,
      loaded, sold, returned, unloaded, lost, lost_by_own_count)
    select org_id, day, van_id, product_id,
      coalesce(sum(qty) filter (where figure = 'loaded'), 0),
      coalesce(sum(-qty) filter (where figure = 'sold'), 0),
      coalesce(sum(qty) filter (where figure = 'returned'), 0),
      coalesce(sum(-qty) filter (where figure = 'unloaded'), 0),
      coalesce(sum(-qty) filter (where figure = 'lost' and not is_own), 0),
      coalesce(sum(-qty) filter (where figure = 'lost' and is_own), 0)
    from given group by org_id, day, van_id, product_id
    on conflict (org_id, day, van_id, product_id) do update
    set loaded = kept.loaded + excluded.loaded,
      sold = kept.sold + excluded.sold,
      returned = kept.returned + excluded.returned,
      unloaded = kept.unloaded + excluded.unloaded,
      lost = kept.lost + excluded.lost,
      lost_by_own_count = kept.lost_by_own_count + excluded.lost_by_own_count
  `.execute(db);
}
