import {dayOf, vanMoveKinds, type Actor, type Changes, type Posted} from '@draybook/domain';
import {sql} from 'kysely';
import type {Turn} from '../outbox/companyTurn';

/**
 * An unload closes the day on which the driver asked for it, also when it is approved the next
 * morning. A load counts when it is approved, because only then do the goods go on board.
 */
function countedAt({vanLoads = []}: Changes, actor: Actor): string {
  return vanLoads.find(load => load.direction === 'unload')?.createdAt ?? actor.at;
}

/** Files the moves of vans under their day, and adds them to that day's sums. */
export async function addToVanDays(
  {db, orgId}: Turn,
  changes: Posted,
  documentNumbers: Map<string, string>,
  actor: Actor,
): Promise<void> {
  const moves = changes.entries.filter(move => vanMoveKinds.some(kind => kind === move.kind));
  if (moves.length === 0) return;
  const at = countedAt(changes, actor);
  const numbered = moves.map(move => ({
    ...move,
    number: move.documentNumber ?? documentNumbers.get(move.documentId),
  }));
  await sql`
    with moved as (
      insert into van_moves (org_id, day, happened_at,
        van_id, product_id, qty, kind, document_id, document_number)
      select org_id, ${dayOf(at, actor.timeZone)}, ${at}, given.*
      from jsonb_to_recordset(${JSON.stringify(numbered)}) as given(
        "warehouseId" uuid, "productId" uuid, qty bigint, kind text, "documentId" uuid, number text)
      join warehouses on org_id = ${orgId} and id = "warehouseId" and type = 'van'
      returning *
    )
    insert into van_days as kept (org_id, day, van_id, product_id,
      loaded, sold, returned, unloaded, missing)
    select org_id, day, van_id, product_id,
      coalesce(sum(qty) filter (where kind = 'vanLoad'), 0),
      coalesce(sum(-qty) filter (where kind in ('order', 'orderCancel')), 0),
      coalesce(sum(qty) filter (where kind = 'salesReturn'), 0),
      coalesce(sum(-qty) filter (where kind = 'vanUnload'), 0),
      coalesce(sum(-qty) filter (where kind in ('vanLoss', 'stockCount')), 0)
    from moved group by org_id, day, van_id, product_id
    on conflict (org_id, day, van_id, product_id) do update
    set loaded = kept.loaded + excluded.loaded,
      sold = kept.sold + excluded.sold,
      returned = kept.returned + excluded.returned,
      unloaded = kept.unloaded + excluded.unloaded,
      missing = kept.missing + excluded.missing
  `.execute(db);
}
