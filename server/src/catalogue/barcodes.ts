import {indexBarcodes, barcodeKey, type Product} from '@draybook/domain';
import {sql} from 'kysely';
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

export async function registerBarcodes({db, orgId}: Turn, products: Product[]): Promise<void> {
  const packs = indexBarcodes(products);
  await sql`
    delete from product_barcodes
    where org_id = ${orgId} and product_id = any(${products.map(product => product.id)})
  `.execute(db);
  await sql`
    insert into product_barcodes (org_id, key, product_id)
    select ${orgId}, * from unnest(
      ${[...packs.keys()]}::text[], ${[...packs.values()].map(pack => pack.productId)}::uuid[])
  `.execute(db);
}
