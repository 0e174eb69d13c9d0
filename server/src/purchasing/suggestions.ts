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

async function readSupplies(
  db: Database,
  {orgId, supplier, warehouseId, now}: Question,
): Promise<SupplyRow[]> {
  const since = new Date(now.getTime() - DAYS_OF_USE * DAY_MS);
  const isHere = sql`org_id = ${orgId} and warehouse_id = ${warehouseId}`;
  const {rows} = await sql<SupplyRow>`
    select product_id, case_size, case_barcodes, coalesce(low_stock_qty, 0) as low_stock_qty,
      greatest(used, 0) as used, greatest(for_sale, 0) as for_sale, coalesce(due, 0) as due
    from (
      select id as product_id, * from products
      where org_id = ${orgId} and supplier_id = ${supplier.id} and not archived
    ) as supplied
    left join (
      select product_id, -sum(qty) as used from stock_moves
      where ${isHere} and happened_at > ${since} and kind = any(${kindsOfUse})
      group by product_id
    ) as moved using (product_id)
    left join (
      select product_id, qty - reserved as for_sale from stock where ${isHere}
    ) as held using (product_id)
    left join (
      select "productId" as product_id, sum(greatest("qtyOrdered" - "qtyReceived", 0)) as due
      from purchase_orders, jsonb_to_recordset(lines)
        as line("productId" uuid, "qtyOrdered" bigint, "qtyReceived" bigint)
      where ${isHere} and finished_at is null
      group by "productId"
    ) as awaited using (product_id)
    order by name
  `.execute(db);
  return rows;
}

/** As many as one order holds. Once that is saved they are due, and the next call gives the rest. */
export async function suggestionsFor(db: Database, question: Question): Promise<Suggestions> {
  const coverDays = question.supplier.coverDays ?? USUAL_COVER_DAYS;
  const supplies = await readSupplies(db, question);
  const lines = supplies
    .filter(supply => qtyNeeded(supply, coverDays) > 0)
    .slice(0, limits.lines)
    .map(({caseSize, caseBarcodes, ...supply}) => ({
      ...supply,
      qty: inWholeCases(qtyNeeded(supply, coverDays), {caseSize, caseBarcodes}),
    }));
  return {coverDays, productCount: supplies.length, lines};
}
