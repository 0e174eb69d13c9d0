import type {Document} from '../documents';
import {Refused} from '../refusal';
import {costsOfLine, type Costs} from './costs';

export type PurchaseOrderLine = Costs & {
  productId: string;
  /** 0 for a product that came without being ordered. */
  qtyOrdered: number;
  /** The running total, less what was reversed or sent back to be replaced. */
  qtyReceived: number;
  qtyRefused: number;
  qtyReturned: number;
};

export type PurchaseOrderStatus = 'open' | 'partial' | 'received';

export type PurchaseOrder = Document & {
  supplierId: string;
  warehouseId: string;
  expectedOn: string;
  note: string;
  lines: PurchaseOrderLine[];
  status: PurchaseOrderStatus;
  closedAt: string | null;
  /** The receipt that closed it short, if it wasn't closed by hand. */
  closingReceiptId: string | null;
  cancelledAt: string | null;
  /** Oldest first, for the reports of past days. */
  pastTerms: (OrderTerms & {lastDay: string})[];
};

/** What was asked of whom and for when, and whether that still stood. */
export type OrderTerms = Pick<
  PurchaseOrder,
  'supplierId' | 'expectedOn' | 'closedAt' | 'cancelledAt'
> & {
  lines: Pick<PurchaseOrderLine, 'productId' | 'qtyOrdered'>[];
};

/** The word that people see: closing and cancelling stand above the status. */
export type PurchaseOrderStanding = PurchaseOrderStatus | 'closed' | 'cancelled';

export function emptyOrderLine(productId: string, costs: Costs): PurchaseOrderLine {
  return {
    productId,
    qtyOrdered: 0,
    qtyReceived: 0,
    qtyRefused: 0,
    qtyReturned: 0,
    ...costsOfLine(costs),
  };
}

export function dueOf(line: PurchaseOrderLine): number {
  return Math.max(0, line.qtyOrdered - line.qtyReceived);
}

/** What a line has got of its order. An excess is left out, so it covers no other line. */
export function filledOf(line: PurchaseOrderLine): number {
  return Math.min(line.qtyReceived, line.qtyOrdered);
}

/** Whether any goods have come to the dock for this line. */
export function hasHistory(line: PurchaseOrderLine): boolean {
  return line.qtyReceived + line.qtyRefused + line.qtyReturned > 0;
}

function statusOf(lines: PurchaseOrderLine[]): PurchaseOrderStatus {
  if (lines.every(line => line.qtyReceived === 0)) return 'open';
  return lines.every(line => dueOf(line) === 0) ? 'received' : 'partial';
}

export function standingOf(order: PurchaseOrder): PurchaseOrderStanding {
  if (order.cancelledAt) return 'cancelled';
  return order.closedAt ? 'closed' : order.status;
}

/** Whether the dock still expects goods on this order. */
export function isAwaited(order: PurchaseOrder): boolean {
  return order.finishedAt === null;
}

/** Brings the status and the finishing time into line with the rest of a changed order. */
export function restated(order: PurchaseOrder, at: string): PurchaseOrder {
  const status = statusOf(order.lines);
  const isFinished = status === 'received' || isEnded(order);
  return {...order, status, finishedAt: isFinished ? at : null};
}

export function reopened(order: PurchaseOrder): PurchaseOrder {
  return {...order, closedAt: null, closingReceiptId: null, cancelledAt: null};
}

/** Closed short or cancelled. */
export function isEnded(order: PurchaseOrder): boolean {
  return order.closedAt !== null || order.cancelledAt !== null;
}

export function mustNotBeEnded(order: PurchaseOrder): void {
  if (order.cancelledAt) {
    throw new Refused('The purchase order is cancelled.', {code: 'purchaseOrderCancelled'});
  }
  if (order.closedAt) {
    throw new Refused('The purchase order is closed.', {code: 'purchaseOrderClosed'});
  }
}
