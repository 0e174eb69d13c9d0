import {field, type HistoryPage, type LedgerEntry} from '@draybook/domain';
import {z} from 'zod';
import {PAGE_SIZE, pageOf} from '../history/paging';
import type {Routes} from '../http/Routes';

const movesQuery = z.object({
  productId: field.id,
  warehouseId: field.id.optional(),
  before: z.coerce.number().int().positive().optional(),
});

export const stockRoutes: Routes = async (server, {db}) => {
  server.get(
    '/stock/moves',
    {schema: {summary: "A product's ledger, newest first", querystring: movesQuery}},
    async ({caller, query}): Promise<HistoryPage<LedgerEntry>> => {
      let moves = db
        .selectFrom('stockMoves')
        .select(['id', 'warehouseId', 'productId', 'qty', 'damaged', 'kind'])
        .select(['documentId', 'documentNumber', 'userId', 'happenedAt'])
        .where('orgId', '=', caller.orgId)
        .where('productId', '=', query.productId);
      if (query.warehouseId) moves = moves.where('warehouseId', '=', query.warehouseId);
      if (query.before) moves = moves.where('id', '<', query.before);
      const rows = await moves
        .orderBy('id', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute();
      return pageOf(rows, last => String(last.id));
    },
  );
};
