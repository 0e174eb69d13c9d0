import {type CountTakenBack, type Posted} from '@draybook/domain';
import {sql} from 'kysely';
import type {Turn} from '../outbox/companyTurn';

async function removeMarks({db, orgId}: Turn, counts: CountTakenBack[]): Promise<void> {
  await sql`
    delete from count_marks using jsonb_to_recordset(${JSON.stringify(counts)})
      as counted("warehouseId" uuid, "productId" uuid, "documentId" uuid)
    where (org_id, warehouse_id, product_id, document_id)
      = (${orgId}, "warehouseId", "productId", "documentId")
  `.execute(db);
}

/** The only way that stock changes: the ledger and the levels, in one statement. */
export async function moveStock(
  turn: Turn,
  {entries, marks, stock, countsTakenBack = []}: Posted,
  documentNumbers: Map<string, string>,
): Promise<void> {
  const {db, orgId, version} = turn;

  function numbered(rows: {documentId: string; documentNumber: string | null}[]): string {
    return JSON.stringify(
      rows.map(row => ({
        ...row,
        documentNumber: row.documentNumber ?? documentNumbers.get(row.documentId),
      })),
    );
  }

  const columns = sql`warehouse_id, product_id, qty, kind, document_id, document_number,
    user_id, happened_at`;
  const fields = sql`"warehouseId" uuid, "productId" uuid, qty bigint, kind text,
    "documentId" uuid, "documentNumber" text, "userId" uuid, "happenedAt" timestamptz`;
  if (countsTakenBack.length > 0) await removeMarks(turn, countsTakenBack);
  await sql`
    with moved as (
      insert into stock_moves (org_id, ${columns}, damaged)
      select ${orgId}, * from json_to_recordset(${numbered(entries)})
        as given(${fields}, damaged bigint)
    ), counted as (
      insert into count_marks (org_id, ${columns}, deliveries_apart)
      select ${orgId}, * from json_to_recordset(${numbered(marks)})
        as given(${fields}, "deliveriesApart" uuid[])
    )
    insert into stock (org_id, version,
      warehouse_id, product_id, qty, reserved, damaged, counted_at, moved_at)
    select ${orgId}, ${version}, * from json_to_recordset(${JSON.stringify(stock)})
      as given("warehouseId" uuid, "productId" uuid, qty bigint, reserved bigint, damaged bigint,
        "countedAt" timestamptz, "movedAt" timestamptz)
    on conflict (org_id, warehouse_id, product_id) do update
    set (version, qty, reserved, damaged, counted_at, moved_at) = (excluded.version, excluded.qty,
      excluded.reserved, excluded.damaged, excluded.counted_at, excluded.moved_at)
  `.execute(db);
}
