import {z} from 'zod';
import {managers} from '../accounts/member';
import {undecided, type Approvable, type Decision} from '../approvals/decision';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {newDocument, type Actor, type Document} from '../documents';
import * as field from '../fields';
import {limits} from '../limits';
import {mustBeOwnVan} from '../stock/warehouse';
import {minus, plus} from '../tally';
import {putOnVan, takenOffVan} from '../vans/holdings';

export const recoveryKinds = ['packaging', 'cap'] as const;

export type RecoveryKind = (typeof recoveryKinds)[number];

/** The table that lists the types of each kind. */
export const recoveryTypeTables = {packaging: 'packagingTypes', cap: 'capTypes'} as const;

export const recoveryStatuses = ['recorded', 'confirmed', 'rejected'] as const;

export const recoveryPayload = z.object({
  id: field.id,
  customerId: field.id,
  kind: z.enum(recoveryKinds),
  counts: z
    .array(z.object({typeId: field.id, qty: field.positiveQty}))
    .min(1, 'nothingCounted')
    .max(limits.lines, 'tooManyLines')
    .refine(field.namesEachOnce('typeId'), 'invalid'),
  /** The van that now holds them. */
  vanId: field.id.nullable(),
});

export type RecoveryPayload = z.infer<typeof recoveryPayload>;

export type Recovery = Document &
  RecoveryPayload &
  Decision & {status: (typeof recoveryStatuses)[number]};

export function recordRecovery(payload: RecoveryPayload, books: Books, actor: Actor): Changes {
  const {id, vanId, counts} = payload;
  mustBeNew(books, 'recoveries', id);
  mustFind(books, 'customers', payload.customerId);
  for (const {typeId} of counts) mustFind(books, recoveryTypeTables[payload.kind], typeId);
  if (vanId) mustBeOwnVan(books, vanId, actor.userId);
  return {
    recoveries: [{...newDocument(id, actor), ...payload, ...undecided, status: 'recorded'}],
    vanHoldings: vanId ? [putOnVan(books, vanId, counts)] : [],
  };
}

/** Only a confirmation changes the customer's account. */
export const recoveryApproval: Approvable<Recovery> = {
  roles: managers,
  isWaiting: recovery => recovery.status === 'recorded',
  approve(recovery, books, {at}) {
    const account = mustFind(books, 'customerAccounts', recovery.customerId);
    const change =
      recovery.kind === 'cap'
        ? {caps: plus(account.caps, recovery.counts)}
        : {packaging: minus(account.packaging, recovery.counts)};
    return {
      recoveries: [{...recovery, status: 'confirmed', finishedAt: at}],
      customerAccounts: [{...account, ...change}],
    };
  },
  reject: (recovery, books, {at}) => ({
    recoveries: [{...recovery, status: 'rejected', finishedAt: at}],
    vanHoldings: recovery.vanId ? [takenOffVan(books, recovery.vanId, recovery.counts)] : [],
  }),
};
