import {barcodeKey, indexBarcodes, type Product} from '@draybook/domain';
import {sql} from 'kysely';
import {batchesOf} from '../database/batchesOf';
import type {BookReader} from '../outbox/BookReader';
import type {Turn} from '../outbox/companyTurn';

/** Reads the products that have any of these barcodes, in whichever spelling. */
export function readHoldersOf(read: BookReader, barcodes: string[]): Promise<Product[]> {
  return read.where(
    'products',
    sql`id in (
      select product_id from product_barcodes
      where org_id = ${read.orgId} and key = any(${barcodes.map(barcodeKey)})
    )`,
  );
}

/** All the old barcodes go first, since one may have moved to another of these products. */
export async function registerBarcodes({db, orgId}: Turn, products: Product[]): Promise<void> {
  const batches = batchesOf(products);
  for (const batch of batches) {
    await sql`
      delete from product_barcodes
      where org_id = ${orgId} and product_id = any(${batch.map(product => product.id)})
    `.execute(db);
  }
  for (const batch of batches) {
    const packs = indexBarcodes(batch);
    await sql`
      insert into product_barcodes (org_id, key, product_id)
      select ${orgId}, * from unnest(
        ${[...packs.keys()]}::text[], ${[...packs.values()].map(pack => pack.productId)}::uuid[])
    `.execute(db);
  }
}
