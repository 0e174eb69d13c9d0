import {z} from 'zod';
import {worthOf} from '../catalogue/cases';
import type {Document} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';
import {summedLines, sumOf} from '../lists';
import {Refused} from '../refusal';
import type {Replaced} from '../replaced';
import {type ReturnReason} from '../returnLines';
import {handedOverMark} from '../stock/handedOver';
import {cratesOf} from '../tally';
import type {SoldLine} from './soldLines';

export const orderPayload = z.object({
  id: field.id,
  customerId: field.id,
  warehouseId: field.id,
  /** A van order comes from the van's stock and has its delivery at once. */
  mode: z.enum(['normal', 'van']),
  lines: field.linePerProduct(
    z.object({
      productId: field.id,
      qty: field.positiveQty,
      priceCents: field.cents,
      /** Per unit, as the customer was told. Left out, it is today's. */
      depositCents: field.cents.optional(),
      /** Left out, a case costs what its units do. */
      casePriceCents: field.cents.optional(),
      caseSize: field.wholeNumber(2, limits.qty).optional(),
      caseDepositCents: field.cents.optional(),
    }),
  ),
  /** The day that the store wants it on. Without one, it goes with the next van. */
  deliverOn: field.day.nullable().optional(),
  /** "Paid now": the payment that goes ahead. Naming it keeps the order behind it in an outbox. */
  paymentId: field.id.optional(),
  /** Only a van sale can be. */
  handedOver: handedOverMark,
});

export type OrderPayload = z.infer<typeof orderPayload>;
export type GivenLine = OrderPayload['lines'][number];
export type OrderLine = SoldLine & {
  productId: string;
  depositCents: number;
  caseDepositCents?: number;
};

/** A draft lives only on its phone. */
export type OrderStatus = 'submitted' | 'delivering' | 'signed' | 'cancelled';

export type OrderTotals = {totalCents: number; depositTotalCents: number};

/** Ordered goods that were picked short, or that the store didn't take. */
export type TakenOff = {productId: string; qty: number; reason: ReturnReason | 'short'};

export type Order = Document &
  Omit<OrderPayload, 'lines' | 'paymentId' | 'handedOver'> &
  OrderTotals & {
    /** What the store is charged for. */
    lines: OrderLine[];
    takenOff: TakenOff[];
    status: OrderStatus;
    deliverOn: string | null;
    driverId: string | null;
    signedAt: string | null;
    cancelReason: string | null;
    /** What it came to before goods were taken off it. `bookOrder` keeps this. */
    replacedTotals?: Replaced<number>[];
  };

export function depositOnLine(line: GivenLine): number {
  return line.qty * (line.depositCents ?? 0) + cratesOf(line) * (line.caseDepositCents ?? 0);
}

export function totalsOf(lines: GivenLine[]): OrderTotals {
  return {
    totalCents: sumOf(lines, worthOf),
    depositTotalCents: sumOf(lines, depositOnLine),
  };
}

/** What the store asked for, with what has been taken off since. */
export function goodsOrdered({lines, takenOff}: Order): {productId: string; qty: number}[] {
  return summedLines([...lines, ...takenOff]);
}

export function mustBeUnderWay(order: Order): void {
  if (order.status === 'signed') throw new Refused('The order is signed.', {code: 'orderSigned'});
  if (order.status === 'cancelled')
    throw new Refused('The order is cancelled.', {code: 'orderCancelled'});
}
