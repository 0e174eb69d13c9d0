import {field} from '@draybook/domain';
import {z} from 'zod';
import type {Routes} from '../http/Routes';
import {readLedger} from './readLedger';

const movesQuery = z.object({
  productId: field.id,
  warehouseId: field.id.optional(),
  before: z.coerce.number().int().positive().optional(),
});

export const stockRoutes: Routes = async (server, {db}) => {
  server.get(
    '/stock/moves',
    {schema: {summary: "A product's ledger, newest first", querystring: movesQuery}},
    ({caller, query}) => readLedger(db, caller, query),
  );
};
