import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {openDeliveriesOn} from '../deliveries/delivery';
import {heldUnlisted} from '../deliveries/unlisted';
import {newDocument, type Actor, type Document} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';
import {byProduct} from '../lists';
import {loadsHoldingUp} from '../vans/vanLoad';
import type {Posting} from './Posting';
import {driverAt, mustReach} from './warehouse';

/** One count may cover a whole warehouse, so it holds more lines than other documents. */
export const MOST_COUNTED_LINES = 10_000;

const countedLine = z.object({
  productId: field.id,
  qtyCounted: field.qty,
  /** Left out, it is the item's time. */
  countedAt: field.instant.optional(),
  /** What the phone showed then. The server goes by its ledger instead. */
  qtyShown: field.wholeNumber(0, 1_000_000_000).optional(),
  /** On a van: the deliveries whose goods weren't counted. Left out, those that are open. */
  deliveriesApart: z.array(field.id).max(limits.lines).optional(),
});

export const stockCountPayload = z.object({
  id: field.id,
  warehouseId: field.id,
  reason: field.reason,
  lines: z
    .array(countedLine)
    .min(1, 'noLines')
    .max(MOST_COUNTED_LINES, 'tooManyLines')
    .refine(field.namesEachOnce('productId'), 'repeatedProduct'),
});

export type StockCountPayload = z.infer<typeof stockCountPayload>;

export type StockCountLine = {
  productId: string;
  qtyCounted: number;
  countedAt?: string;
  /** What the books held at that moment. */
  qtyShown: number;
  /** Why the line changed nothing. */
  leftOut?: 'onPendingLoad' | 'countedSince' | 'unlistedDelivery';
};

export type StockCount = Document &
  Pick<StockCountPayload, 'warehouseId' | 'reason'> & {lines: StockCountLine[]};

export function differenceOf(line: StockCountLine): number {
  return line.leftOut ? 0 : line.qtyCounted - line.qtyShown;
}

/** The count with what posting it found. */
export function withFindings(count: StockCount, {marks, doubted}: Posting): StockCount {
  const found = byProduct(marks.filter(mark => mark.documentId === count.id));
  const inDoubt = byProduct(doubted.filter(line => line.documentId === count.id));
  const lines = count.lines.map((line): StockCountLine => {
    if (inDoubt.has(line.productId)) return {...line, leftOut: 'unlistedDelivery'};
    const mark = found.get(line.productId);
    return mark
      ? {...line, qtyShown: line.qtyCounted - mark.qty}
      : {leftOut: 'countedSince', ...line};
  });
  return {...count, lines};
}

/** Each line says what was there at its moment. */
export function postStockCount(payload: StockCountPayload, books: Books, actor: Actor): Changes {
  const {id, warehouseId, reason} = payload;
  mustBeNew(books, 'stockCounts', id);
  const place = mustFind(books, 'warehouses', warehouseId);
  const open = openDeliveriesOn(books, place).map(delivery => delivery.id);
  const loadHoldingUp = loadsHoldingUp(books, warehouseId);

  const lines = payload.lines.map(line => {
    const {productId, qtyCounted, qtyShown, countedAt = actor.at, deliveriesApart = open} = line;
    mustFind(books, 'products', productId);
    // A refused count keeps its date, so a line that was counted again can be later than that.
    const latest = actor.recordedAt ?? countedAt;
    const at = new Date(Math.min(Date.parse(countedAt), Date.parse(latest))).toISOString();
    if (driverAt(place, at) !== actor.userId) mustReach(books, warehouseId, actor);
    const isHeldUp = !!loadHoldingUp(productId, at);
    const sighting = {productId, at, deliveriesApart};
    const mayIncludeDelivery = !!line.deliveriesApart && heldUnlisted(books, place, sighting);
    return {...sighting, qty: qtyCounted, qtyShown, isHeldUp, mayIncludeDelivery};
  });
  const count: StockCount = {
    ...newDocument(id, actor),
    warehouseId,
    reason,
    lines: lines.map(({productId, qty, at, isHeldUp}) => ({
      productId,
      qtyCounted: qty,
      qtyShown: qty,
      countedAt: at,
      ...(isHeldUp && {leftOut: 'onPendingLoad'}),
    })),
    finishedAt: actor.at,
  };
  const cause = {warehouseId, kind: 'stockCount', documentId: id} as const;
  return {
    stockCounts: [count],
    shelfCounts: lines.filter(line => !line.isHeldUp).map(line => ({...line, ...cause})),
  };
}
