import {dayOf, field, mustHaveRole, warehouseRoles} from '@draybook/domain';
import {sql} from 'kysely';
import {z} from 'zod';
import {selectRows} from '../database/selectRows';
import {HttpProblem} from '../http/problems';
import type {Routes} from '../http/Routes';
import {readFillRate} from './fillRate';
import {suggestionsFor} from './suggestions';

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
      return readFillRate(db, caller.orgId, params.id, today);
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
