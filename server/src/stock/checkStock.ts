import {mustHaveStock, type Stock, type StockLevels} from '@draybook/domain';
import {sql} from 'kysely';
import type {Turn} from '../outbox/companyTurn';

/** Refuses, with the shortfall of each line, where the table's own check could only fail. */
export async function checkStock({db, orgId}: Turn, claims: Stock[]): Promise<void> {
  const leaving = claims.filter(claim => claim.qty < 0);
  if (leaving.length === 0) return;
  const rows = await db
    .selectFrom('stock')
    .select(['warehouseId', 'productId', 'qty'])
    .where('orgId', '=', orgId)
    .where('warehouseId', 'in', [...new Set(leaving.map(claim => claim.warehouseId))])
    .where('productId', '=', sql<string>`any(${leaving.map(claim => claim.productId)})`)
    .execute();
  const levels: StockLevels = {};
  for (const {warehouseId, productId, qty} of rows) (levels[warehouseId] ??= {})[productId] = qty;
  mustHaveStock(claims, levels);
}
