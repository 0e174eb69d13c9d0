import {z} from 'zod';
import type {Document} from '../documents';
import {statedPackaging, type ReceiptPackaging} from '../empties/receiptPackaging';
import * as field from '../fields';
import {limits} from '../limits';
import {qtyByProduct, sumOf} from '../lists';
import type {Costs} from './costs';

export const refusedReasons = ['broken', 'wrong', 'expired'] as const;

export type RefusedReason = (typeof refusedReasons)[number];

export const LOT_LENGTH = 40;
export const DELIVERY_NOTE_LENGTH = 60;
export const CODE_LENGTH = 200;
export const PALLETS_PER_LINE = 1_000;

const lot = z.object({
  lot: field.text(LOT_LENGTH),
  bestBefore: field.day.nullable(),
  /** How much of the line's `qty` is of this lot, where that is known. */
  qty: field.qty.optional(),
  qtyRefused: field.qty.optional(),
});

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
    /** The SSCCs of the pallets that the goods came on. */
    pallets: z
      .array(z.string().regex(/^\d{18}$/, 'invalid'))
      .max(PALLETS_PER_LINE, 'tooManyLines')
      .optional(),
  })
  .refine(
    ({qty, qtyRefused = 0, lots = []}) =>
      sumOf(lots, each => each.qty ?? 0) <= qty &&
      sumOf(lots, each => each.qtyRefused ?? 0) <= qtyRefused,
    {error: 'tooLarge', path: ['lots']},
  )
  .refine(line => !line.qtyRefused || line.refusedReason, {
    error: 'required',
    path: ['refusedReason'],
  });

/** Goods with a code that the catalogue doesn't know, which went back on the truck. */
const turnedAway = z.object({
  code: field.text(CODE_LENGTH).min(1, 'required'),
  qty: field.positiveQty,
});

const shortLine = z.object({productId: field.id, qty: field.qty});

/** A receipt names its order or, for a truck with no order, its supplier and warehouse. */
export const receiptPayload = z
  .object({
    id: field.id,
    purchaseOrderId: field.id.nullable().optional(),
    supplierId: field.id.optional(),
    /** Where the goods are. By default that is where the order expects them. */
    warehouseId: field.id.optional(),
    lines: z.array(arrivingLine, 'required').max(limits.lines, 'tooManyLines'),
    turnedAway: z.array(turnedAway).max(limits.lines, 'tooManyLines').optional(),
    ...statedPackaging.shape,
    deliveryNote: field.text(DELIVERY_NOTE_LENGTH).optional(),
    photoId: field.id.nullable().optional(),
    closeShort: z.boolean().optional(),
    /** The shortage that the user saw. If more turns out to be due, the order stays open. */
    confirmedShort: z.array(shortLine).max(limits.lines, 'tooManyLines').optional(),
    /** The user knows that its delivery note, or a pallet, is on an earlier receipt. */
    confirmedRepeat: z.boolean().optional(),
    /** The reversed receipt that this one enters again, and takes its time from. */
    replacesId: field.id.optional(),
  })
  .refine(
    receipt =>
      receipt.turnedAway?.length || receipt.lines.some(line => line.qty || line.qtyRefused),
    {
      error: 'nothingCounted',
      path: ['lines'],
    },
  )
  .refine(receipt => receipt.purchaseOrderId || (receipt.supplierId && receipt.warehouseId), {
    error: 'required',
    path: ['purchaseOrderId'],
  });

export type Lot = z.infer<typeof lot>;
export type ArrivingLine = z.infer<typeof arrivingLine>;
export type ReceiptPayload = z.infer<typeof receiptPayload>;

/** Its costs are the order's or, where nothing was ordered, the product's at the time. */
export type ReceiptLine = Costs & {
  productId: string;
  qty: number;
  /** What the order still expected when this receipt was posted. */
  qtyDue: number;
  qtyRefused: number;
  refusedReason: RefusedReason | null;
  qtyReturned: number;
  lots: Lot[];
  /** Left out where no pallet was scanned. */
  pallets?: string[];
};

export type Receipt = Document &
  ReceiptPackaging & {
    purchaseOrderId: string | null;
    supplierId: string;
    warehouseId: string;
    /** What arrived, and at 0 what was due and didn't come. */
    lines: ReceiptLine[];
    turnedAway: z.infer<typeof turnedAway>[];
    deliveryNote: string;
    photoId: string | null;
    reversalId: string | null;
    /** The receipt that entered this reversed one again. */
    replacementId: string | null;
    /** The supplier's invoice that covers it. */
    invoiceId: string | null;
  };

/** Units of a delivery that go beyond what was due. */
export function excessOf(line: {qty: number; qtyDue: number}): number {
  return Math.max(0, line.qty - line.qtyDue);
}

/** Units that are still due after a delivery. */
export function shortageOf(line: {qty: number; qtyDue: number}): number {
  return Math.max(0, line.qtyDue - line.qty);
}

/** Units that were due and weren't on the truck at all. */
export function missingOf(line: {qty: number; qtyDue: number; qtyRefused: number}): number {
  return Math.max(0, shortageOf(line) - line.qtyRefused);
}

type Delivered = readonly Pick<ReceiptLine, 'productId' | 'qty' | 'qtyDue'>[];
type Shortage = z.infer<typeof shortLine>[];

export function shortagesOf(lines: Delivered): Shortage {
  return lines
    .map(line => ({productId: line.productId, qty: shortageOf(line)}))
    .filter(line => line.qty > 0);
}

/** Whether no line is shorter than the user agreed to close the order with. */
export function coversShortage(confirmed: Shortage, lines: Delivered): boolean {
  const agreed = qtyByProduct(confirmed);
  return lines.every(line => shortageOf(line) <= (agreed.get(line.productId) ?? 0));
}

export function returnableOf(line: ReceiptLine): number {
  return line.qty - line.qtyReturned;
}
