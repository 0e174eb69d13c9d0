import {z} from 'zod';
import {managers, mustBeOwn} from '../accounts/member';
import {undecided, type Approvable, type Decision} from '../approvals/decision';
import {mustBeNew, mustFind, type Books, type Changes} from '../books';
import {type Actor} from '../documents';
import {postEmpties} from '../empties/balances';
import {emptiesOfRecovery, takenBack} from '../empties/moves';
import * as field from '../fields';
import {limits} from '../limits';
import {Refused} from '../refusal';
import {mustBeFixedWarehouse, mustHaveDriven, onlyFixedWarehouse} from '../stock/warehouse';
import {minus, negated, plus, type Tally, type TypeCount} from '../tally';
import {putOnVan, takenOffVan} from '../vans/holdings';
import {lossesAfter, lossFollowing} from '../vans/missingEmpties';
import {newVoidable, originalOf, replacedBy, voided, type Voidable} from '../voiding';
import type {CustomerAccount} from './account';
import {emptiesLeftOf} from './emptiesLeft';
import type {RecoveryStatus} from './recoveryStatus';

export const recoveryKinds = ['packaging', 'cap'] as const;

export type RecoveryKind = (typeof recoveryKinds)[number];

/** The table that lists the types of each kind. */
export const recoveryTypeTables = {packaging: 'packagingTypes', cap: 'capTypes'} as const;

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
  /** With no van, the warehouse that they are taken to. Left out, it is the company's only one. */
  warehouseId: field.id.nullable().optional(),
  /** The void or rejected recovery that this one counts again, and whose time it keeps. */
  replacesId: field.id.optional(),
});

export const recoveryVoidPayload = z.object({
  id: field.id,
  recoveryId: field.id,
  reason: field.reason,
});

export type RecoveryPayload = z.infer<typeof recoveryPayload>;

export type Recovery = Voidable &
  Omit<Required<RecoveryPayload>, 'replacesId'> &
  Decision & {
    status: RecoveryStatus;
    /** The pieces that had already left the van when it was rejected or voided. */
    unloaded: Tally;
  };

/** Whoever recorded a rejected recovery may count it again. A void one takes a manager. */
function firstCountOf(payload: RecoveryPayload, books: Books, actor: Actor): Recovery | undefined {
  const first = books.recoveries[payload.replacesId ?? ''];
  if (first?.status !== 'rejected') return originalOf('recoveries', payload, books, actor);
  if (actor.role !== 'manager') mustBeOwn(first.createdBy, actor.userId);
  return replacedBy(first, payload.id);
}

/** Where there are several and none is named, the next count of empties finds them. */
function warehouseOf({vanId, warehouseId}: RecoveryPayload, books: Books): string | null {
  if (vanId) return null;
  if (warehouseId) {
    mustBeFixedWarehouse(books, warehouseId);
    return warehouseId;
  }
  return onlyFixedWarehouse(books.warehouses)?.id ?? null;
}

export function recordRecovery(payload: RecoveryPayload, books: Books, actor: Actor): Changes {
  const {id, customerId, kind, vanId, counts} = payload;
  mustBeNew(books, 'recoveries', id);
  mustFind(books, 'customers', customerId);
  for (const {typeId} of counts) mustFind(books, recoveryTypeTables[kind], typeId);
  const original = firstCountOf(payload, books, actor);
  const isOnFirstVan = original?.vanId === vanId;
  if (vanId && !isOnFirstVan) mustHaveDriven(books, vanId, actor.userId);

  const recovery: Recovery = {
    ...newVoidable(id, actor, original),
    ...undecided,
    customerId,
    kind,
    counts,
    vanId,
    warehouseId: warehouseOf(payload, books),
    status: 'recorded',
    unloaded: {},
    finishedAt: null,
  };
  const recoveries = original ? [original, recovery] : [recovery];
  if (!vanId) return {recoveries, ...postEmpties(emptiesOfRecovery(recovery), books)};

  const unloaded = isOnFirstVan ? original.unloaded : {};
  const onVan = counts.map(({typeId, qty}) => ({
    typeId,
    qty: Math.max(0, qty - (unloaded[typeId] ?? 0)),
    loss: lossFollowing({vanId, typeId, at: recovery.createdAt}, books),
  }));
  const stillOnVan = onVan.filter(({loss}) => !loss);
  return {
    recoveries,
    vanHoldings: [putOnVan(books, vanId, stillOnVan)],
    vanLoads: lossesAfter(onVan),
  };
}

function accountAfter(
  {customerId, kind}: Recovery,
  counts: TypeCount[],
  books: Books,
): CustomerAccount {
  const account = mustFind(books, 'customerAccounts', customerId);
  return kind === 'cap'
    ? {...account, caps: plus(account.caps, counts)}
    : {...account, packaging: minus(account.packaging, counts)};
}

/** Saves a recovery that no longer counts, and takes it out of its warehouse, or off its van. */
function withdrawn(recovery: Recovery, books: Books): Changes {
  const {vanId, counts} = recovery;
  if (!vanId) {
    const booked = emptiesOfRecovery(mustFind(books, 'recoveries', recovery.id));
    return {recoveries: [recovery], ...postEmpties(takenBack(booked), books)};
  }
  const left = emptiesLeftOf(recovery, vanId, books);
  const stillOnVan = left.filter(({loss}) => !loss);
  return {
    recoveries: [{...recovery, unloaded: minus(plus({}, counts), left)}],
    vanHoldings: [takenOffVan(books, vanId, stillOnVan)],
    vanLoads: lossesAfter(left.map(pieces => ({...pieces, qty: -pieces.qty}))),
  };
}

/** Only a confirmation changes the customer's account. */
export const recoveryApproval: Approvable<Recovery> = {
  roles: managers,
  isWaiting: recovery => recovery.status === 'recorded',
  approve: (recovery, books, {at}) => ({
    recoveries: [{...recovery, status: 'confirmed', finishedAt: at}],
    customerAccounts: [accountAfter(recovery, recovery.counts, books)],
  }),
  reject: (recovery, books, {at}) =>
    withdrawn({...recovery, status: 'rejected', finishedAt: at}, books),
};

export function voidRecovery(
  {recoveryId, reason}: z.infer<typeof recoveryVoidPayload>,
  books: Books,
  actor: Actor,
): Changes {
  const recovery = voided(mustFind(books, 'recoveries', recoveryId), reason, actor);
  if (recovery.status !== 'confirmed')
    throw new Refused('Only a confirmed recovery can be voided.', {code: 'notConfirmed'});
  return {
    ...withdrawn({...recovery, status: 'voided'}, books),
    customerAccounts: [accountAfter(recovery, negated(recovery.counts), books)],
  };
}
