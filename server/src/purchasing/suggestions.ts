import {
  DAY_MS,
  DAYS_OF_USE,
  inWholeCases,
  limits,
  qtyNeeded,
  USUAL_COVER_DAYS,
  type Product,
  type StockMoveKind,
  type Suggestions,
  type Supplier,
  type Supply,
} from '@draybook/domain';
import {sql} from 'kysely';
import type {Database} from '../database/schema';

/** Use is what went to stores, vans and other warehouses, less what came back fit to sell. */
const countsAsUse: Record<StockMoveKind, boolean> = {
  order: true,
  orderCancel: true,
  orderRestored: true,
  orderUnpicked: true,
  notTaken: true,
  pickedTwice: true,
  salesReturn: true,
  salesReturnVoid: true,
  vanLoad: true,
  vanUnload: true,
  transferOut: true,
  transferCancel: true,
  transferIn: false,
  receipt: false,
  receiptReversal: false,
  receiptCorrection: false,
  purchaseReturn: false,
  stockCount: false,
  markDamaged: false,
  markGood: false,
  writeOff: false,
  vanLoss: false,
};

const kindsOfUse = Object.entries(countsAsUse).flatMap(([kind, counts]) => (counts ? kind : []));

type Question = {orgId: string; supplier: Supplier; warehouseId: string; now: Date};
type SupplyRow = Supply & Pick<Product, 'caseSize' | 'caseBarcodes'> & {productId: string};

/** Only those with a need leave the database, since one supplier may have the whole catalogue. */
async function readLowSupplies(
  db: Database,
  {orgId, supplier, warehouseId, now}: Question,
  coverDays: number,
): Promise<SupplyRow[]> {
  const since = new Date(now.getTime() - DAYS_OF_USE * DAY_MS);
  const isHere = sql`org_id = ${orgId} and warehouse_id = ${warehouseId}`;
  const {rows} = await sql<SupplyRow>`
    with moved as (
      select product_id as id, -sum(qty) as used from stock_moves
      where ${isHere} and happened_at > ${since} and kind = any(${kindsOfUse})
      group by product_id
    ), held as (
      select product_id as id, qty - reserved as for_sale from stock where ${isHere}
    ), awaited as (
      select "productId" as id, sum(greatest("qtyOrdered" - "qtyReceived", 0)) as due
      from purchase_orders, jsonb_to_recordset(lines)
        as line("productId" uuid, "qtyOrdered" bigint, "qtyReceived" bigint)
      where ${isHere} and finished_at is null
      group by "productId"
    )
    select id as product_id, case_size, case_barcodes, supply.*
    from products
    left join moved using (id)
    left join held using (id)
    left join awaited using (id)
    cross join lateral (
      select greatest(used, 0) as used, coalesce(low_stock_qty, 0) as low_stock_qty,
        greatest(for_sale, 0) as for_sale, coalesce(due, 0) as due
    ) as supply
    where org_id = ${orgId} and supplier_id = ${supplier.id} and not archived
      and supply.used * ${coverDays} / ${DAYS_OF_USE} + supply.low_stock_qty
        > supply.for_sale + supply.due
    order by name
    limit ${limits.lines}
  `.execute(db);
  return rows;
}

async function countProducts(db: Database, {orgId, supplier}: Question): Promise<number> {
  const {count} = await db
    .selectFrom('products')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where(eb => eb.and({orgId, supplierId: supplier.id, archived: false}))
    .executeTakeFirstOrThrow();
  return count;
}

/** As many as one order holds. Once that is saved they are due, and the next call gives the rest. */
export async function suggestionsFor(db: Database, question: Question): Promise<Suggestions> {
  const coverDays = question.supplier.coverDays ?? USUAL_COVER_DAYS;
  const [supplies, productCount] = await Promise.all([
    readLowSupplies(db, question, coverDays),
    countProducts(db, question),
  ]);
  const lines = supplies.map(({caseSize, caseBarcodes, ...supply}) => ({
    ...supply,
    qty: inWholeCases(qtyNeeded(supply, coverDays), {caseSize, caseBarcodes}),
  }));
  return {coverDays, productCount, lines};
}
