import {addDays, type FillRate} from '@draybook/domain';
import {sql} from 'kysely';
import type {Database} from '../database/schema';
import type {Condition} from '../sync/Sharing';

/** An order says nothing about its supplier until goods have come or its day has passed. */
function countsTowardsFillRate(today: string): Condition {
  return sql`cancelled_at is null
    and (status <> 'open' or closed_at is not null or expected_on < ${today})`;
}

/** Over the last year. */
export async function readFillRate(
  db: Database,
  orgId: string,
  supplierId: string,
  today: string,
): Promise<FillRate> {
  const {rows} = await sql<FillRate>`
    select coalesce(sum("qtyOrdered"), 0) as ordered,
      coalesce(sum(least("qtyReceived", "qtyOrdered")), 0) as filled
    from purchase_orders, jsonb_to_recordset(lines) as line("qtyOrdered" bigint, "qtyReceived" bigint)
    where org_id = ${orgId} and supplier_id = ${supplierId}
      and created_at > ${addDays(today, -365)} and ${countsTowardsFillRate(today)}
  `.execute(db);
  return rows[0] as FillRate;
}
