import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor} from '../documents';
import {byProduct, groupBy, sumOf} from '../lists';
import {Refused} from '../refusal';
import {movesInto} from '../stock/moves';
import {mustBeFixedWarehouse} from '../stock/warehouse';
import {
  dueOf,
  emptyOrderLine,
  mustNotBeEnded,
  restated,
  type PurchaseOrder,
  type PurchaseOrderLine,
} from './purchaseOrder';
import {
  excessOf,
  type ArrivingLine,
  type Receipt,
  type ReceiptLine,
  type ReceiptPayload,
} from './receipt';

type Parties = Pick<Receipt, 'supplierId' | 'warehouseId'>;

/** An order line beside what arrived for it. */
type Match = {ordered: PurchaseOrderLine; arrived: ReceiptLine; confirmedExcess: number};

function partiesWithoutOrder(payload: ReceiptPayload, books: Books): Parties {
  const {supplierId = '', warehouseId = ''} = payload;
  mustFind(books, 'suppliers', supplierId);
  mustBeFixedWarehouse(books, warehouseId);
  return {supplierId, warehouseId};
}

function matchOf(ordered: PurchaseOrderLine, arriving: ArrivingLine[]): Match {
  const arrived = {
    productId: ordered.productId,
    qty: sumOf(arriving, line => line.qty),
    qtyDue: dueOf(ordered),
    qtyRefused: sumOf(arriving, line => line.qtyRefused ?? 0),
    refusedReason: arriving.find(line => line.qtyRefused)?.refusedReason ?? null,
    qtyReturned: 0,
    lots: arriving.flatMap(line => line.lots ?? []),
  };
  return {ordered, arrived, confirmedExcess: sumOf(arriving, line => line.confirmedExcess ?? 0)};
}

/** A product that isn't on the order gets a line with 0 ordered. */
function matchLines(ordered: PurchaseOrderLine[], lines: ArrivingLine[], books: Books): Match[] {
  const arriving = groupBy(
    lines.filter(line => line.qty || line.qtyRefused),
    line => line.productId,
  );
  const onOrder = byProduct(ordered);
  const unordered = [...arriving.keys()]
    .filter(productId => !onOrder.has(productId))
    .map(productId => emptyOrderLine(productId, mustFind(books, 'products', productId).costCents));
  return [...ordered, ...unordered].map(line => matchOf(line, arriving.get(line.productId) ?? []));
}

function mustHaveExcessConfirmed(matches: Match[]): void {
  const lines = matches
    .filter(match => excessOf(match.arrived) > match.confirmedExcess)
    .map(({arrived}) => ({
      productId: arrived.productId,
      qty: arrived.qty,
      due: arrived.qtyDue,
      excess: excessOf(arrived),
    }));
  if (lines.length > 0) {
    throw new Refused('More arrived than is due, and the excess is not confirmed.', {
      code: 'overReceipt',
      lines,
    });
  }
}

function orderAfter(
  order: PurchaseOrder,
  matches: Match[],
  payload: ReceiptPayload,
  at: string,
): PurchaseOrder {
  const lines = matches.map(({ordered, arrived}) => ({
    ...ordered,
    qtyReceived: ordered.qtyReceived + arrived.qty,
    qtyRefused: ordered.qtyRefused + arrived.qtyRefused,
  }));
  const closes = payload.closeShort && lines.some(line => dueOf(line) > 0);
  return restated({...order, lines, closedAt: closes ? at : null}, at);
}

export function postReceipt(payload: ReceiptPayload, books: Books, actor: Actor): Changes {
  mustBeNew(books, 'receipts', payload.id);
  const order = payload.purchaseOrderId
    ? mustFind(books, 'purchaseOrders', payload.purchaseOrderId)
    : null;
  if (order) mustNotBeEnded(order);
  const {supplierId, warehouseId} = order ?? partiesWithoutOrder(payload, books);

  const matches = matchLines(order?.lines ?? [], payload.lines, books);
  mustHaveExcessConfirmed(matches);

  const receipt: Receipt = {
    ...newDocument(payload.id, actor),
    finishedAt: actor.at,
    purchaseOrderId: order?.id ?? null,
    supplierId,
    warehouseId,
    lines: matches
      .map(match => match.arrived)
      .filter(line => line.qty + line.qtyRefused + line.qtyDue > 0),
    deliveryNote: payload.deliveryNote ?? '',
    photoId: payload.photoId ?? null,
    reversalId: null,
  };
  return {
    receipts: [receipt],
    purchaseOrders: order ? [orderAfter(order, matches, payload, actor.at)] : [],
    stockMoves: movesInto(warehouseId, receipt.lines, {kind: 'receipt', documentId: receipt.id}),
  };
}
