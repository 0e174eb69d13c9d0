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

export const approvalSchema = z.object({
  kind,
  /** For a customer: the limit that the manager grants. */
  creditLimitCents: field.cents.optional(),
  /** For a customer: the number that the manager saw. Sign-off codes will go to no other. */
  phoneShown: field.phone.optional(),
  /** For a sign-off: the photo that the manager saw. */
  photoId: field.id.optional(),
  /** For a van load: what was scanned. Left out, the counts match the request. */
  lines: z
    .array(z.object({productId: field.id, qty: field.qty}))
    .max(limits.lines)
    .optional(),
  empties: z
    .array(z.object({typeId: field.id, qty: field.qty}))
    .max(limits.lines)
    .optional(),
  /** For an unload that was scanned short: where the rest is. */
  rest: z.enum(unloadRests).optional(),
});

export const rejectionSchema = z.object({kind, reason: field.reason});

export type Approval = z.infer<typeof approvalSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;

/** One kind of record that waits for a decision. The row already carries the decision's fields. */
export type Approvable<Row> = {
  roles: readonly Role[];
  isWaiting(row: Row): boolean;
  approve(row: Row, books: Books, actor: Actor, approval: Approval): Changes;
  reject(row: Row, books: Books, actor: Actor): Changes;
};
