import {z} from 'zod';
import {mustFind, type Books, type Changes} from '../books';
import {caseSizeOf, mustBeOrderable} from '../catalogue/product';
import {dayOf} from '../days';
import {newDocument, type Actor} from '../documents';
import {
  changedFields,
  listEdit,
  listEditOf,
  mustBeWhole,
  withListEdit,
  type Editable,
} from '../edits';
import * as field from '../fields';
import {limits} from '../limits';
import {byProduct} from '../lists';
import {Refused} from '../refusal';
import {mustBeFixedWarehouse} from '../stock/warehouse';
import {costsOfProduct} from './costs';
import {keepingPastTerms} from './pastTerms';
import {
  emptyOrderLine,
  filledOf,
  hasHistory,
  mustNotBeEnded,
  restated,
  type PurchaseOrder,
  type PurchaseOrderLine,
} from './purchaseOrder';
import {recostedBy} from './recosting';

const orderedLine = z.object({
  productId: field.id,
  qtyOrdered: field.positiveQty,
  costCents: field.cents.nullable().optional(),
  caseCostCents: field.cents.nullable().optional(),
  caseSize: field.positiveQty.nullable().optional(),
});

const purchaseOrderFields = z.object({
  id: field.id,
  supplierId: field.id,
  warehouseId: field.id,
  expectedOn: field.day.optional(),
  note: field.note.optional(),
  lines: field.linePerProduct(orderedLine),
});

/** `lines` replaces every line, and `lineEdits` changes single ones. */
export const purchaseOrderPayload = purchaseOrderFields.partial().extend({
  id: field.id,
  lineEdits: listEdit(orderedLine.partial({qtyOrdered: true}), field.id, limits.lines).optional(),
});

type PurchaseOrderFields = z.infer<typeof purchaseOrderFields>;

export type OrderedLine = z.infer<typeof orderedLine>;
export type PurchaseOrderPayload = z.infer<typeof purchaseOrderPayload>;

export function linesNamedIn({lines = [], lineEdits}: PurchaseOrderPayload): {productId: string}[] {
  return [...lines, ...(lineEdits?.put ?? [])];
}

function newOrder(fields: PurchaseOrderFields, actor: Actor): PurchaseOrder {
  return {
    ...newDocument(fields.id, actor),
    supplierId: fields.supplierId,
    warehouseId: fields.warehouseId,
    expectedOn: dayOf(actor.at, actor.timeZone),
    note: '',
    lines: [],
    status: 'open',
    closedAt: null,
    closingReceiptId: null,
    cancelledAt: null,
    pastTerms: [],
  };
}

/** An accepted excess doesn't have to be ordered afterwards, so only the filled part binds. */
function mustCoverWhatArrived(order: PurchaseOrder, fields: PurchaseOrderFields): void {
  const wanted = byProduct(fields.lines);
  const lines = order.lines
    .filter(line => (wanted.get(line.productId)?.qtyOrdered ?? 0) < filledOf(line))
    .map(({productId, qtyReceived}) => ({productId, qtyReceived}));
  if (lines.length > 0) {
    throw new Refused('A line is below what has arrived.', {code: 'belowReceived', lines});
  }
}

/** A line that names a unit cost and no case cost is bought by the unit. */
function newLine({productId, costCents}: OrderedLine, books: Books): PurchaseOrderLine {
  const line = emptyOrderLine(productId, costsOfProduct(mustBeOrderable(books, productId)));
  return costCents === undefined ? line : {...line, caseCostCents: null};
}

function withCaseSize(line: PurchaseOrderLine, books: Books): PurchaseOrderLine {
  if (line.caseCostCents === null || line.caseSize !== null) return line;
  const product = mustFind(books, 'products', line.productId);
  const caseSize = caseSizeOf(product);
  if (!caseSize)
    throw new Refused('A case cost needs a case size.', {code: 'noCaseSize', name: product.name});
  return {...line, caseSize};
}

function editedLines(
  order: PurchaseOrder,
  fields: PurchaseOrderFields,
  books: Books,
): PurchaseOrderLine[] {
  const before = byProduct(order.lines);
  const wanted = byProduct(fields.lines);
  const ordered = fields.lines.map(line =>
    withCaseSize({...(before.get(line.productId) ?? newLine(line, books)), ...line}, books),
  );
  const keptForTheRecord = order.lines
    .filter(line => !wanted.has(line.productId) && hasHistory(line))
    .map(line => ({...line, qtyOrdered: 0}));
  return [...ordered, ...keptForTheRecord];
}

/** A new cost alone doesn't bring back a line that someone else has taken out. */
function withEdit<Before extends Pick<PurchaseOrderFields, 'lines'>>(
  before: Before,
  {lineEdits, lines = before.lines, ...changed}: PurchaseOrderPayload,
): Before {
  const edited = withListEdit('productId', lines, lineEdits);
  return {...before, ...changed, lines: edited.filter(line => line.qtyOrdered)};
}

export const editablePurchaseOrder: Editable<
  'purchaseOrders',
  PurchaseOrderFields,
  PurchaseOrderPayload
> = {
  table: 'purchaseOrders',
  fields: purchaseOrderFields,
  fieldsOf: withEdit,
  editOf(shown, {lines, ...typed}) {
    const ordered = shown.lines.filter(line => line.qtyOrdered > 0);
    return {
      ...changedFields(shown, typed),
      id: shown.id,
      lineEdits: listEditOf('productId', ordered, lines),
    };
  },
};

export function savePurchaseOrder(
  payload: PurchaseOrderPayload,
  books: Books,
  actor: Actor,
): Changes {
  const before = books.purchaseOrders[payload.id];
  const fields = mustBeWhole(purchaseOrderFields, withEdit(before ?? {lines: []}, payload));
  if (payload.supplierId) mustFind(books, 'suppliers', payload.supplierId);
  if (payload.warehouseId) mustBeFixedWarehouse(books, payload.warehouseId);
  const order = before ? keepingPastTerms(before, actor) : newOrder(fields, actor);
  mustNotBeEnded(order);
  mustCoverWhatArrived(order, fields);

  const isRedirected =
    order.supplierId !== fields.supplierId || order.warehouseId !== fields.warehouseId;
  if (isRedirected && order.lines.some(hasHistory)) {
    throw new Refused('Goods have arrived, so the supplier and the warehouse stay.', {
      code: 'purchaseOrderStarted',
    });
  }

  const lines = editedLines(order, fields, books);
  const saved = restated({...order, ...fields, lines}, actor.at);
  if (!before) return {purchaseOrders: [saved]};
  return {
    purchaseOrders: [saved],
    receipts: recostedBy(saved, books.receipts, actor.at),
    purchaseReturns: recostedBy(saved, books.purchaseReturns, actor.at),
  };
}
