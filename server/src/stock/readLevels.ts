import type {Shelf, Stock, StockLevels} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/schema';
import {wireRow} from '../database/wireRow';
import {stockFields} from './sharing';

export function onTheseShelves(shelves: readonly Shelf[]): RawBuilder<unknown> {
  const warehouseIds = [...new Set(shelves.map(shelf => shelf.warehouseId))];
  const productIds = [...new Set(shelves.map(shelf => shelf.productId))];
  return sql`warehouse_id = any(${warehouseIds}) and product_id = any(${productIds})`;
}

export async function readLevels(
  db: Database,
  orgId: string,
  condition: RawBuilder<unknown>,
): Promise<StockLevels> {
  const {rows} = await sql<{row: Stock}>`
    select ${wireRow(stockFields)} as row from stock where org_id = ${orgId} and ${condition}
  `.execute(db);
  const levels: StockLevels = {};
  for (const {row} of rows) (levels[row.warehouseId] ??= {})[row.productId] = row;
  return levels;
}
