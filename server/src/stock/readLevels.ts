import {productIdsOf, type Shelf, type Stock, type StockLevels} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/schema';
import {wireRow} from '../database/wireRow';
import {stockFields} from './sharing';

/** As pairs, since PostgreSQL would plan two separate lists anew each time. */
export function onTheseShelves(shelves: readonly Shelf[]): RawBuilder<unknown> {
  const warehouseIds = shelves.map(shelf => shelf.warehouseId);
  return sql`(warehouse_id, product_id) in (
    select * from unnest(${warehouseIds}::uuid[], ${productIdsOf(shelves)}::uuid[])
  )`;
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
