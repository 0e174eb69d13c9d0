import {z} from 'zod';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor, type Document} from '../documents';
import {postEmpties} from '../empties/balances';
import {emptiesOfReturn} from '../empties/moves';
import {packagingReturned} from '../empties/receiptPackaging';
import * as field from '../fields';
import {byProduct, qtyByProduct} from '../lists';
import {noticeAbout} from '../notices/notice';
import {Refused} from '../refusal';
import {returnLines} from '../returnLines';
import {checkUnlessHandedOver, handedOverMark} from '../stock/handedOver';
import {movesBackOutOf, movesOutOf, ofDamaged, type Cause, type StockMove} from '../stock/moves';
import {mustBeFixedWarehouse} from '../stock/warehouse';
import type {TypeCount} from '../tally';
import {costsOfLine, costsOfProduct, type Costs} from './costs';
import {mustNotBeEnded, restated, type PurchaseOrder} from './purchaseOrder';
import {returnableOf, type Receipt} from './receipt';
import {mustNotBeReversed} from './receiptReversal';

export const returnSettlements = ['credit', 'replace'] as const;

const sentBackLine = returnLines.element
  .extend({
    /** How many are damaged goods. Left out, broken ones are, as far as there are any. */
    qtyDamaged: field.qty.optional(),
  })
  .refine(({qty, qtyDamaged = 0}) => qtyDamaged <= qty, {error: 'tooLarge', path: ['qtyDamaged']});

export const purchaseReturnPayload = z.object({
  id: field.id,
  supplierId: field.id,
  warehouseId: field.id,
  receiptId: field.id.nullable(),
  /** `replace` makes the goods due again on the order of the receipt. */
  settlement: z.enum(returnSettlements),
  lines: field.lines(sentBackLine),
  handedOver: handedOverMark,
});

type SentBackLine = z.infer<typeof sentBackLine>;

export type PurchaseReturnPayload = z.infer<typeof purchaseReturnPayload>;
export type PurchaseReturn = Document &
  Omit<PurchaseReturnPayload, 'handedOver' | 'lines'> & {
    purchaseOrderId: string | null;
    lines: (SentBackLine & Costs)[];
    packaging: TypeCount[];
    /** The supplier's invoice that covers it. */
    invoiceId: string | null;
  };

/** Goods go back at what they came in for or, with no receipt, at today's costs. */
function withCosts(
  lines: SentBackLine[],
  receipt: Receipt | null,
  books: Books,
): PurchaseReturn['lines'] {
  const brought = byProduct(receipt?.lines ?? []);
  return lines.map(line => {
    const product = mustFind(books, 'products', line.productId);
    return {...line, ...costsOfLine(brought.get(product.id) ?? costsOfProduct(product))};
  });
}

function mustHoldGoods(receipt: Receipt, sentBack: Pick<PurchaseReturnPayload, 'lines'>): void {
  mustNotBeReversed(receipt);
  const brought = byProduct(receipt.lines);
  const leaving = qtyByProduct(sentBack.lines);
  const beyond = [...leaving]
    .map(([productId, requested]) => {
      const line = brought.get(productId);
      return {productId, requested, returnable: line ? returnableOf(line) : 0};
    })
    .filter(line => line.requested > line.returnable);
  if (beyond.length > 0) {
    throw new Refused('That is more than is left of the receipt.', {
      code: 'beyondReceipt',
      lines: beyond,
    });
  }
}

function receiptAfter(sentBack: PurchaseReturn, receipt: Receipt): Receipt {
  if (receipt.supplierId !== sentBack.supplierId) {
    throw new Refused('The receipt is from another supplier.', {code: 'receiptOfOtherSupplier'});
  }
  const leaving = qtyByProduct(sentBack.lines);
  const lines = receipt.lines.map(line => ({
    ...line,
    qtyReturned: line.qtyReturned + (leaving.get(line.productId) ?? 0),
  }));
  return {...receipt, lines, finishedAt: sentBack.createdAt};
}

function orderAfter(sentBack: PurchaseReturn, order: PurchaseOrder): PurchaseOrder {
  const isReplaced = sentBack.settlement === 'replace';
  const leaving = qtyByProduct(sentBack.lines);
  const lines = order.lines.map(line => {
    const qty = leaving.get(line.productId) ?? 0;
    return {
      ...line,
      qtyReturned: line.qtyReturned + qty,
      qtyReceived: line.qtyReceived - (isReplaced ? qty : 0),
    };
  });
  return restated({...order, lines}, sentBack.createdAt);
}

function movesOf({warehouseId, lines}: PurchaseReturn, cause: Cause): StockMove[] {
  return lines.flatMap(({qtyDamaged, ...line}) => {
    if (qtyDamaged === undefined) return movesBackOutOf(warehouseId, [line], cause);
    return [
      ...movesOutOf(warehouseId, [{...line, qty: line.qty - qtyDamaged}], cause),
      ...ofDamaged(movesOutOf(warehouseId, [{...line, qty: qtyDamaged}], cause)),
    ];
  });
}

/** Goods that have left go back without their receipt, if that no longer holds them. */
export function postPurchaseReturn(
  {handedOver, ...payload}: PurchaseReturnPayload,
  books: Books,
  actor: Actor,
): Changes {
  mustBeNew(books, 'purchaseReturns', payload.id);
  mustFind(books, 'suppliers', payload.supplierId);
  mustBeFixedWarehouse(books, payload.warehouseId);

  const named = payload.receiptId ? mustFind(books, 'receipts', payload.receiptId) : null;
  const receiptMatters = checkUnlessHandedOver({handedOver}, [
    (): unknown => named && mustHoldGoods(named, payload),
  ]);
  const receipt = receiptMatters.length === 0 ? named : null;
  const purchaseOrderId = receipt?.purchaseOrderId ?? null;
  const order = purchaseOrderId && mustFind(books, 'purchaseOrders', purchaseOrderId);
  const orderMatters = checkUnlessHandedOver({handedOver}, [
    (): unknown => order && payload.settlement === 'replace' && mustNotBeEnded(order),
  ]);
  const sentBack = {
    ...newDocument(payload.id, actor),
    ...payload,
    receiptId: receipt?.id ?? null,
    purchaseOrderId,
    lines: withCosts(payload.lines, receipt, books),
    packaging: packagingReturned(payload.lines, receipt, books),
    invoiceId: null,
    finishedAt: actor.at,
  };
  return {
    purchaseReturns: [sentBack],
    notices: [...receiptMatters, ...orderMatters].map(matter =>
      noticeAbout('purchaseReturns', sentBack, matter, actor),
    ),
    receipts: receipt ? [receiptAfter(sentBack, receipt)] : [],
    purchaseOrders: order ? [orderAfter(sentBack, order)] : [],
    ...postEmpties(emptiesOfReturn(sentBack), books),
    stockMoves: movesOf(sentBack, {handedOver, kind: 'purchaseReturn', documentId: payload.id}),
  };
}
