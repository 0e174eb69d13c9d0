import {z} from 'zod';
import * as field from './fields';

/** Goods come back from a customer, and go back to a supplier, for the same reasons. */
export const returnReasons = ['broken', 'wrong', 'expired', 'recalled', 'unsold'] as const;

export const returnLines = field.lines(
  z.object({
    productId: field.id,
    qty: field.positiveQty,
    reason: z.enum(returnReasons, 'required'),
  }),
);

export type ReturnReason = (typeof returnReasons)[number];
export type ReturnLine = z.infer<typeof returnLines>[number];

/** Whether goods that came back for this reason can't be sold again. */
export function isDamage({reason}: {reason: ReturnReason}): boolean {
  return reason === 'broken' || reason === 'expired' || reason === 'recalled';
}
