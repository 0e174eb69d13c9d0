import {mustFind, type Books, type Changes} from '../books';
import {groupBy, productIdsOf} from '../lists';
import type {CountTakenBack, Goods} from '../stock/moves';
import type {StockCount, StockCountLine} from '../stock/stockCount';
import {driverAt, vanOf, type Warehouse} from '../stock/warehouse';
import type {Delivery} from './delivery';

// Goods can be on a van before the counter's phone lists their delivery. Nothing then says whether
// they were counted, so a surplus of that product is left out, whichever of the two syncs first.

type Sighting = {productId: string; at: string; deliveriesApart: string[]};

/** A reassigned delivery is dated by its reassignment, and was with a former driver until then. */
function wasWith(driverId: string, delivery: Delivery, at: string): boolean {
  if (at < delivery.createdAt) return delivery.formerDriverIds.includes(driverId);
  return delivery.driverId === driverId && (!delivery.finishedAt || at < delivery.finishedAt);
}

/** Whether a van held this product for a delivery that the counter's phone didn't list. */
export function heldUnlisted(
  books: Books,
  van: Warehouse,
  {productId, at, deliveriesApart}: Sighting,
): boolean {
  const driverId = driverAt(van, at);
  if (!driverId) return false;
  return Object.values(books.deliveries)
    .filter(delivery => wasWith(driverId, delivery, at) && !deliveriesApart.includes(delivery.id))
    .some(({orderId}) =>
      productIdsOf(mustFind(books, 'orders', orderId).lines).includes(productId),
    );
}

type Counted = {count: StockCount; line: StockCountLine; at: string};

/** Oldest first. */
function countedSince(since: string, vanId: string, books: Books): Counted[] {
  return Object.values(books.stockCounts)
    .filter(count => count.warehouseId === vanId)
    .flatMap(count =>
      count.lines.map(line => ({count, line, at: line.countedAt ?? count.createdAt})),
    )
    .filter(({line, at}) => at > since && !line.leftOut)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/** The later counts were measured against that surplus, so they go with it. */
function fromFirstSurplus(counted: Counted[]): Counted[] {
  const first = counted.findIndex(({line}) => line.qtyCounted > line.qtyShown);
  return first < 0 ? [] : counted.slice(first);
}

function takenBack({count, line, at}: Counted): CountTakenBack {
  return {
    warehouseId: count.warehouseId,
    productId: line.productId,
    kind: 'stockCount',
    documentId: count.id,
    documentNumber: count.number,
    userId: count.createdBy,
    happenedAt: at,
  };
}

/** For a delivery that syncs after its van was counted: leaves out the lines that may include it. */
export function leaveOutOfCounts(
  {driverId, createdAt}: Delivery,
  goods: Goods,
  books: Books,
): Changes {
  const van = vanOf(books.warehouses, driverId);
  if (!van) return {};
  const ofProduct = groupBy(countedSince(createdAt, van.id, books), ({line}) => line.productId);
  const doubtful = goods.flatMap(({productId}) => fromFirstSurplus(ofProduct.get(productId) ?? []));
  const lines = new Set(doubtful.map(({line}) => line));
  return {
    stockCounts: [...new Set(doubtful.map(({count}) => count))].map(count => ({
      ...count,
      lines: count.lines.map(line =>
        lines.has(line) ? {...line, leftOut: 'unlistedDelivery'} : line,
      ),
    })),
    countsTakenBack: doubtful.map(takenBack).reverse(),
  };
}
