import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor} from '../documents';
import {postEmpties} from '../empties/balances';
import {emptiesOfReceipt} from '../empties/moves';
import {packagingReceived} from '../empties/receiptPackaging';
import {byProduct, groupBy, sumOf} from '../lists';
import {Refused} from '../refusal';
import {movesInto} from '../stock/moves';
import {mustBeFixedWarehouse} from '../stock/warehouse';
import {costsOfLine, costsOfProduct} from './costs';
import {
  dueOf,
  emptyOrderLine,
  mustNotBeEnded,
  restated,
  type PurchaseOrder,
  type PurchaseOrderLine,
} from './purchaseOrder';
import {
  coversShortage,
  excessOf,
  type ArrivingLine,
  type Receipt,
  type ReceiptLine,
  type ReceiptPayload,
} from './receipt';
import {receiptRepeatedBy} from './repeatedDelivery';
import {productsFirstSuppliedBy} from './usualSupplier';

type Parties = Pick<Receipt, 'supplierId' | 'warehouseId'>;

/** An order line beside what arrived for it. */
type Match = {ordered: PurchaseOrderLine; arrived: ReceiptLine; confirmedExcess: number};

/** The goods are where the keeper counted them, even if the order has been moved since. */
function partiesOf(payload: ReceiptPayload, order: PurchaseOrder | null, books: Books): Parties {
  const supplierId = order?.supplierId ?? mustFind(books, 'suppliers', payload.supplierId ?? '').id;
  const warehouseId = payload.warehouseId ?? order?.warehouseId ?? '';
  if (warehouseId !== order?.warehouseId) mustBeFixedWarehouse(books, warehouseId);
  return {supplierId, warehouseId};
}

function matchOf(ordered: PurchaseOrderLine, arriving: ArrivingLine[]): Match {
  const pallets = arriving.flatMap(line => line.pallets ?? []);
  const arrived = {
    productId: ordered.productId,
    ...costsOfLine(ordered),
    qty: sumOf(arriving, line => line.qty),
    qtyDue: dueOf(ordered),
    qtyRefused: sumOf(arriving, line => line.qtyRefused ?? 0),
    refusedReason: arriving.find(line => line.qtyRefused)?.refusedReason ?? null,
    qtyReturned: 0,
    lots: arriving.flatMap(line => line.lots ?? []),
    ...(pallets.length > 0 && {pallets}),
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
    .map(productId =>
      emptyOrderLine(productId, costsOfProduct(mustFind(books, 'products', productId))),
    );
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
  const {id, closeShort, confirmedShort} = payload;
  const arrivedLines = matches.map(match => match.arrived);
  const closes =
    closeShort &&
    lines.some(line => dueOf(line) > 0) &&
    (!confirmedShort || coversShortage(confirmedShort, arrivedLines));
  return restated({...order, lines, ...(closes && {closedAt: at, closingReceiptId: id})}, at);
}

function mustBeFreeToEnterAgain(books: Books, id: string): Receipt {
  const original = mustFind(books, 'receipts', id);
  if (!original.reversalId)
    throw new Refused('Only a reversed receipt can be entered again.', {
      code: 'receiptNotReversed',
    });
  if (original.replacementId)
    throw new Refused('The receipt has been entered again already.', {code: 'receiptEnteredAgain'});
  return original;
}

function mustNotRepeat(receipt: Receipt, books: Books): void {
  const earlier = receiptRepeatedBy(receipt, Object.values(books.receipts));
  if (earlier) {
    throw new Refused('The delivery note or a pallet is on an earlier receipt.', {
      code: 'receiptRepeated',
      receiptId: earlier.id,
      number: earlier.number,
    });
  }
}

export function postReceipt(payload: ReceiptPayload, books: Books, actor: Actor): Changes {
  mustBeNew(books, 'receipts', payload.id);
  const original = payload.replacesId ? mustBeFreeToEnterAgain(books, payload.replacesId) : null;
  const order = payload.purchaseOrderId
    ? mustFind(books, 'purchaseOrders', payload.purchaseOrderId)
    : null;
  if (order) mustNotBeEnded(order);
  const matches = matchLines(order?.lines ?? [], payload.lines, books);
  const parties = partiesOf(payload, order, books);

  const receipt: Receipt = {
    ...newDocument(payload.id, actor),
    ...parties,
    createdAt: original?.createdAt ?? actor.at,
    finishedAt: actor.at,
    purchaseOrderId: order?.id ?? null,
    lines: matches
      .map(match => match.arrived)
      .filter(line => line.qty + line.qtyRefused + line.qtyDue > 0),
    ...packagingReceived(payload.lines, payload, books),
    turnedAway: payload.turnedAway ?? [],
    deliveryNote: payload.deliveryNote ?? '',
    photoId: payload.photoId ?? null,
    reversalId: null,
    replacementId: null,
    invoiceId: original?.supplierId === parties.supplierId ? original.invoiceId : null,
  };
  if (!payload.confirmedRepeat) mustNotRepeat(receipt, books);
  mustHaveExcessConfirmed(matches);

  return {
    receipts: original ? [{...original, replacementId: receipt.id}, receipt] : [receipt],
    purchaseOrders: order ? [orderAfter(order, matches, payload, actor.at)] : [],
    products: productsFirstSuppliedBy(receipt, books),
    ...postEmpties(emptiesOfReceipt(receipt), books),
    stockMoves: movesInto(receipt.warehouseId, receipt.lines, {
      kind: 'receipt',
      documentId: receipt.id,
      at: receipt.createdAt,
    }),
  };
}
