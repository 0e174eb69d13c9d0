import {addDays, dayOf, field, mustHaveRole, warehouseRoles, type FillRate} from '@draybook/domain';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Routes} from '../http/Routes';
import type {Condition} from '../sync/Sharing';

/** An order says nothing about its supplier until goods have come or its day has passed. */
export function countsTowardsFillRate(today: string): Condition {
  return sql`cancelled_at is null
    and (status <> 'open' or closed_at is not null or expected_on < ${today})`;
}

export const purchasingRoutes: Routes = async (server, {db, clock}) => {
  server.get(
    '/suppliers/:id/fill-rate',
    {
      schema: {
        summary: 'Units ordered from a supplier in the last year, and how many of them came',
        params: z.object({id: field.id}),
      },
    },
    async ({caller, params}) => {
      mustHaveRole(caller.role, warehouseRoles);
      const today = dayOf(clock(), caller.timeZone);
      const {rows} = await sql<FillRate>`
        select coalesce(sum("qtyOrdered"), 0) as ordered,
          coalesce(sum(least("qtyReceived", "qtyOrdered")), 0) as filled
        from purchase_orders, jsonb_to_recordset(lines) as line("qtyOrdered" bigint, "qtyReceived" bigint)
        where org_id = ${caller.orgId} and supplier_id = ${params.id}
          and created_at > ${addDays(today, -365)} and ${countsTowardsFillRate(today)}
      `.execute(db);
      return rows[0];
    },
  );
};
