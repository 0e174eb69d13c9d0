import type {Actor, StockMove} from '@draybook/domain';
import {sql} from 'kysely';
import type {Turn} from '../outbox/companyTurn';

/** The only way that stock changes: the ledger and the levels, in one statement. */
export async function moveStock(
  {db, orgId, version}: Turn,
  moves: StockMove[],
  documentNumbers: Map<string, string>,
  actor: Actor,
): Promise<void> {
  await sql`
    with moved as (
      insert into stock_moves (org_id, user_id, happened_at,
        warehouse_id, product_id, qty, kind, document_id, document_number)
      select ${orgId}, ${actor.userId}, ${actor.at}, * from unnest(
        ${moves.map(move => move.warehouseId)}::uuid[],
        ${moves.map(move => move.productId)}::uuid[],
        ${moves.map(move => move.qty)}::bigint[],
        ${moves.map(move => move.kind)}::text[],
        ${moves.map(move => move.documentId)}::uuid[],
        ${moves.map(move => documentNumbers.get(move.documentId))}::text[])
      returning warehouse_id, product_id, qty
    )
    insert into stock (org_id, version, warehouse_id, product_id, qty)
    select ${orgId}, ${version}, warehouse_id, product_id, sum(qty) + coalesce((
      select qty from stock
      where (org_id, warehouse_id, product_id) = (${orgId}, moved.warehouse_id, moved.product_id)
    ), 0)
    from moved group by warehouse_id, product_id
    on conflict (org_id, warehouse_id, product_id) do update
    set qty = excluded.qty, version = excluded.version
  `.execute(db);
}
