import {z} from 'zod';
import {mustFind, type Books, type Changes} from '../books';
import {mustBeOrderable} from '../catalogue/product';
import {dayOf} from '../days';
import {newDocument, type Actor} from '../documents';
import * as field from '../fields';
import {byProduct} from '../lists';
import {Refused} from '../refusal';
import {mustBeFixedWarehouse} from '../stock/warehouse';
import {
  emptyOrderLine,
  filledOf,
  hasHistory,
  mustNotBeEnded,
  restated,
  type PurchaseOrder,
  type PurchaseOrderLine,
} from './purchaseOrder';

export const purchaseOrderPayload = z.object({
  id: field.id,
  supplierId: field.id,
  warehouseId: field.id,
  expectedOn: field.day.optional(),
  note: field.note.optional(),
  lines: field.linePerProduct(
    z.object({
      productId: field.id,
      qtyOrdered: field.positiveQty,
      costCents: field.cents.nullable().optional(),
    }),
  ),
});

export type PurchaseOrderPayload = z.infer<typeof purchaseOrderPayload>;

function newOrder(payload: PurchaseOrderPayload, actor: Actor): PurchaseOrder {
  return {
    ...newDocument(payload.id, actor),
    supplierId: payload.supplierId,
    warehouseId: payload.warehouseId,
    expectedOn: dayOf(actor.at, actor.timeZone),
    note: '',
    lines: [],
    status: 'open',
    closedAt: null,
    cancelledAt: null,
  };
}

/** An accepted excess doesn't have to be ordered afterwards, so only the filled part binds. */
function mustCoverWhatArrived(order: PurchaseOrder, payload: PurchaseOrderPayload): void {
  const wanted = byProduct(payload.lines);
  const lines = order.lines
    .filter(line => (wanted.get(line.productId)?.qtyOrdered ?? 0) < filledOf(line))
    .map(({productId, qtyReceived}) => ({productId, qtyReceived}));
  if (lines.length > 0) {
    throw new Refused('A line is below what has arrived.', {code: 'belowReceived', lines});
  }
}

function editedLines(
  order: PurchaseOrder,
  payload: PurchaseOrderPayload,
  books: Books,
): PurchaseOrderLine[] {
  const before = byProduct(order.lines);
  const wanted = byProduct(payload.lines);
  const ordered = payload.lines.map(line => ({
    ...(before.get(line.productId) ??
      emptyOrderLine(line.productId, mustBeOrderable(books, line.productId).costCents)),
    ...line,
  }));
  const keptForTheRecord = order.lines
    .filter(line => !wanted.has(line.productId) && hasHistory(line))
    .map(line => ({...line, qtyOrdered: 0}));
  return [...ordered, ...keptForTheRecord];
}

export function savePurchaseOrder(
  payload: PurchaseOrderPayload,
  books: Books,
  actor: Actor,
): Changes {
  mustFind(books, 'suppliers', payload.supplierId);
  mustBeFixedWarehouse(books, payload.warehouseId);
  const order = books.purchaseOrders[payload.id] ?? newOrder(payload, actor);
  mustNotBeEnded(order);
  mustCoverWhatArrived(order, payload);

  const isRedirected =
    order.supplierId !== payload.supplierId || order.warehouseId !== payload.warehouseId;
  if (isRedirected && order.lines.some(hasHistory)) {
    throw new Refused('Goods have arrived, so the supplier and the warehouse stay.', {
      code: 'purchaseOrderStarted',
    });
  }

  const lines = editedLines(order, payload, books);
  return {purchaseOrders: [restated({...order, ...payload, lines}, actor.at)]};
}
