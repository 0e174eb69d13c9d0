import {z} from 'zod';
import type {Document} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';

export const refusedReasons = ['broken', 'wrong', 'expired'] as const;

export type RefusedReason = (typeof refusedReasons)[number];

export const LOT_LENGTH = 40;
export const DELIVERY_NOTE_LENGTH = 60;

const lot = z.object({lot: field.text(LOT_LENGTH), bestBefore: field.day.nullable()});

const arrivingLine = z
  .object({
    productId: field.id,
    /** What goes into stock this time, never a new total. */
    qty: field.qty,
    /** How many of those units the user accepted beyond the order. */
    confirmedExcess: field.qty.optional(),
    qtyRefused: field.qty.optional(),
    refusedReason: z.enum(refusedReasons).nullable().optional(),
    lots: z.array(lot).max(limits.lotsPerLine, 'tooManyLines').optional(),
  })
  .refine(line => !line.qtyRefused || line.refusedReason, {
    error: 'required',
    path: ['refusedReason'],
  });

/** A receipt names its order or, for a truck with no order, its supplier and warehouse. */
export const receiptPayload = z
  .object({
    id: field.id,
    purchaseOrderId: field.id.nullable().optional(),
    supplierId: field.id.optional(),
    warehouseId: field.id.optional(),
    lines: field
      .lines(arrivingLine)
      .refine(lines => lines.some(line => line.qty || line.qtyRefused), 'nothingCounted'),
    deliveryNote: field.text(DELIVERY_NOTE_LENGTH).optional(),
    photoId: field.id.nullable().optional(),
    closeShort: z.boolean().optional(),
  })
  .refine(receipt => receipt.purchaseOrderId || (receipt.supplierId && receipt.warehouseId), {
    error: 'required',
    path: ['purchaseOrderId'],
  });

export type Lot = z.infer<typeof lot>;
export type ArrivingLine = z.infer<typeof arrivingLine>;
export type ReceiptPayload = z.infer<typeof receiptPayload>;

export type ReceiptLine = {
  productId: string;
  qty: number;
  /** What the order still expected when this receipt was posted. */
  qtyDue: number;
  qtyRefused: number;
  refusedReason: RefusedReason | null;
  qtyReturned: number;
  lots: Lot[];
};

export type Receipt = Document & {
  purchaseOrderId: string | null;
  supplierId: string;
  warehouseId: string;
  /** What arrived, and at 0 what was due and didn't come. */
  lines: ReceiptLine[];
  deliveryNote: string;
  photoId: string | null;
  reversalId: string | null;
};

/** Units of a delivery that go beyond what was due. */
export function excessOf(line: {qty: number; qtyDue: number}): number {
  return Math.max(0, line.qty - line.qtyDue);
}

/** Units that are still due after a delivery. */
export function shortageOf(line: {qty: number; qtyDue: number}): number {
  return Math.max(0, line.qtyDue - line.qty);
}

export function returnableOf(line: ReceiptLine): number {
  return line.qty - line.qtyReturned;
}

/** Whether a receipt that still stands used this delivery-note number. */
export function usedDeliveryNote(receipt: Receipt, deliveryNote: string): boolean {
  const wanted = deliveryNote.trim().toLowerCase();
  return wanted !== '' && !receipt.reversalId && receipt.deliveryNote.toLowerCase() === wanted;
}
