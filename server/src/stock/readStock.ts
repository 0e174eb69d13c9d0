import {
  deliveryEndings,
  groupBy,
  levelOf,
  shelfKeyOf,
  sumOf,
  type Actor,
  type Changes,
  type CountMark,
  type CountTakenBack,
  type Ledger,
  type Shelf,
  type ShelfCount,
  type ShelfQty,
  type StockLevels,
} from '@draybook/domain';
import {sql} from 'kysely';
import type {Turn} from '../outbox/companyTurn';
import {onTheseShelves, readLevels} from './readLevels';

type Moment = Shelf & {at: string};

/**
 * What has moved on each shelf since it was counted. This goes through the warehouse's moves since
 * the earliest count, because an index by shelf would slow every write to a long ledger.
 */
async function readMovedSince({db, orgId}: Turn, counts: ShelfCount[]): Promise<ShelfQty[]> {
  if (counts.length === 0) return [];
  const warehouseIds = [...new Set(counts.map(count => count.warehouseId))];
  const countedAt = Object.fromEntries(counts.map(count => [shelfKeyOf(count), count.at]));
  const [earliest] = Object.values(countedAt).sort();
  const {rows} = await sql<ShelfQty>`
    select warehouse_id, product_id, sum(qty) as qty from stock_moves
    where org_id = ${orgId} and warehouse_id = any(${warehouseIds}) and happened_at > ${earliest}
      and happened_at >
        (${JSON.stringify(countedAt)}::jsonb ->> concat(warehouse_id, product_id))::timestamptz
    group by warehouse_id, product_id
  `.execute(db);
  return rows;
}

/** What had come onto each shelf, by its count, from the deliveries that the count left apart. */
async function readLeftApart({db, orgId}: Turn, counts: ShelfCount[]): Promise<ShelfQty[]> {
  if (counts.length === 0) return [];
  const {rows} = await sql<ShelfQty>`
    select "warehouseId" as warehouse_id, "productId" as product_id, (
      select coalesce(sum(qty), 0) from stock_moves
      where (org_id, warehouse_id, product_id) = (${orgId}, "warehouseId", "productId")
        and happened_at <= at and document_id = any("deliveriesApart")
        and kind in (${sql.join(deliveryEndings.map(kind => sql.lit(kind)))})
    ) as qty
    from jsonb_to_recordset(${JSON.stringify(counts)})
      as counted("warehouseId" uuid, "productId" uuid, at timestamptz, "deliveriesApart" uuid[])
  `.execute(db);
  return rows;
}

async function readCountsAfter({db, orgId}: Turn, moments: Moment[]): Promise<CountMark[]> {
  if (moments.length === 0) return [];
  const {rows} = await sql<CountMark>`
    select warehouse_id, product_id, qty, kind, document_id, document_number, user_id,
      happened_at, to_json(deliveries_apart) as deliveries_apart
    from (
      select "warehouseId" as warehouse_id, "productId" as product_id, min(at) as at
      from jsonb_to_recordset(${JSON.stringify(moments)})
        as late("warehouseId" uuid, "productId" uuid, at timestamptz)
      group by 1, 2
    ) as earliest join count_marks using (warehouse_id, product_id)
    where org_id = ${orgId} and happened_at > at
    order by happened_at, id
  `.execute(db);
  return rows;
}

type CountedShelf = Shelf & {documentId: string};

const lineKeyOf = (line: CountedShelf): string => line.documentId + shelfKeyOf(line);

/** What each of these counts has added to its shelf. Its corrections have its time and document. */
async function readAddedBy(
  {db, orgId}: Turn,
  counts: CountTakenBack[],
): Promise<Map<string, number>> {
  if (counts.length === 0) return new Map();
  const {rows} = await sql<CountedShelf & {qty: number}>`
    select "warehouseId", "productId", "documentId", (
      select coalesce(sum(qty), 0) from stock_moves
      where (org_id, warehouse_id, happened_at, product_id, document_id)
        = (${orgId}, "warehouseId", "happenedAt", "productId", "documentId")
    ) as qty
    from jsonb_to_recordset(${JSON.stringify(counts)})
      as counted("warehouseId" uuid, "productId" uuid, "documentId" uuid, "happenedAt" timestamptz)
  `.execute(db);
  return new Map(rows.map(row => [lineKeyOf(row), row.qty]));
}

/** The levels that these changes touch, and of the ledger only what happened since. Mostly nothing did. */
export async function readStock(
  turn: Turn,
  {
    stockNeeded = [],
    reservations = [],
    stockMoves = [],
    shelfCounts = [],
    countsTakenBack = [],
  }: Changes,
  actor: Actor,
): Promise<{levels: StockLevels; ledger: Ledger}> {
  const shelves = [
    ...stockNeeded,
    ...reservations,
    ...stockMoves,
    ...shelfCounts,
    ...countsTakenBack,
  ];
  const levels =
    shelves.length > 0 ? await readLevels(turn.db, turn.orgId, onTheseShelves(shelves)) : {};

  function isBefore(event: 'countedAt' | 'movedAt', {warehouseId, productId, at}: Moment): boolean {
    return at < (levelOf(levels, warehouseId, productId)[event] ?? '');
  }

  const lateMoves = [
    ...stockMoves.map(move => ({...move, at: move.at ?? actor.at})),
    ...countsTakenBack.map(count => ({...count, at: count.happenedAt})),
  ].filter(move => isBefore('countedAt', move));
  const lateCounts = shelfCounts.filter(count => isBefore('movedAt', count));
  const partCounts = shelfCounts.filter(count => count.deliveriesApart.length > 0);
  const [takenBack, counts, ...unseen] = await Promise.all([
    readAddedBy(turn, countsTakenBack),
    readCountsAfter(turn, lateMoves).then(rows => groupBy(rows, shelfKeyOf)),
    readMovedSince(turn, lateCounts).then(rows => groupBy(rows, shelfKeyOf)),
    readLeftApart(turn, partCounts).then(rows => groupBy(rows, shelfKeyOf)),
  ]);
  const ledger: Ledger = {
    unseenBy: count => sumOf(unseen, shelves => shelves.get(shelfKeyOf(count))?.[0].qty ?? 0),
    countsAfter: (shelf, at) =>
      counts
        .get(shelfKeyOf(shelf))
        ?.filter(count => count.happenedAt > at && !takenBack.has(lineKeyOf(count))) ?? [],
    addedBy: count => takenBack.get(lineKeyOf(count)) ?? 0,
  };
  return {levels, ledger};
}
