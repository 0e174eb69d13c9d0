import {z} from 'zod';
import type {Role} from '../accounts/member';
import type {Books, Changes} from '../books';
import type {Actor} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';

/** Who decided on a record, when, and why if they said no. */
export type Decision = {
  approverId: string | null;
  decidedAt: string | null;
  rejectReason: string | null;
};

export const undecided: Decision = {approverId: null, decidedAt: null, rejectReason: null};

export const approvalKinds = ['customers', 'ious', 'recoveries', 'vanLoads', 'deliveries'] as const;
export const unloadRests = ['onVan', 'missing'] as const;

export type ApprovalKind = (typeof approvalKinds)[number];

/** Without `kind`, the server finds the record by its id alone. */
const kind = z.enum(approvalKinds).optional();

const checkedQty = z.object({
  qty: field.qty,
  /** For an unload: where everything else is that the van should hold. */
  rest: z.enum(unloadRests).optional(),
  /** When only some of that rest is missing: how many are still on the van. */
  qtyLeft: field.qty.optional(),
});

const checkedGoods = z.array(checkedQty.extend({productId: field.id})).max(limits.lines);

export const approvalSchema = z.object({
  kind,
  /** For a customer: the limit that the manager grants. */
  creditLimitCents: field.cents.optional(),
  /** For a customer: the number that the manager saw. Sign-off codes will go to no other. */
  phoneShown: field.phone.optional(),
  /** For a sign-off: the photo that the manager saw. */
  photoId: field.id.optional(),
  /** For a van load: what was scanned. Left out, the counts match the request. */
  lines: checkedGoods.optional(),
  damaged: checkedGoods.optional(),
  empties: z
    .array(checkedQty.extend({typeId: field.id}))
    .max(limits.lines)
    .optional(),
  /** For the lines of an unload that don't say: where the goods are that are short of the request. */
  rest: z.enum(unloadRests).optional(),
});

export const rejectionSchema = z.object({kind, reason: field.reason});

export type CheckedQty = z.infer<typeof checkedQty>;
export type Approval = z.infer<typeof approvalSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;

/** One kind of record that waits for a decision. The row already carries the decision's fields. */
export type Approvable<Row> = {
  roles: readonly Role[];
  isWaiting(row: Row): boolean;
  approve(row: Row, books: Books, actor: Actor, approval: Approval): Changes;
  reject(row: Row, books: Books, actor: Actor): Changes;
};
