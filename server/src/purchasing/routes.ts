import {addDays, dayOf, field, mustHaveRole, warehouseRoles, type FillRate} from '@draybook/domain';
import {sql} from 'kysely';
import {z} from 'zod';
import {selectRows} from '../database/selectRows';
import {HttpProblem} from '../http/problems';
import type {Routes} from '../http/Routes';
import type {Condition} from '../sync/Sharing';
import {suggestionsFor} from './suggestions';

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

  server.get(
    '/suppliers/:id/suggestions',
    {
      schema: {
        summary: "What a warehouse should order of a supplier's usual products",
        params: z.object({id: field.id}),
        querystring: z.object({warehouseId: field.id}),
      },
    },
    async ({caller: {orgId, role}, params, query: {warehouseId}}) => {
      mustHaveRole(role, warehouseRoles);
      const [supplier] = await selectRows(db, orgId, 'suppliers', sql`id = ${params.id}`);
      const [warehouse] = await selectRows(db, orgId, 'warehouses', sql`id = ${warehouseId}`);
      if (!supplier || !warehouse)
        throw new HttpProblem(404, 'notFound', 'There is no such supplier or warehouse.');
      return suggestionsFor(db, {orgId, supplier, warehouseId, now: clock()});
    },
  );
};
