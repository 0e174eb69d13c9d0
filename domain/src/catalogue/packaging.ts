import {z} from 'zod';
import type {Books, Changes} from '../books';
import type {Actor} from '../documents';
import {editableByField, mustBeWhole} from '../edits';
import * as field from '../fields';
import {endOfGrace, historyAfter, type Replaced} from '../replaced';

const packagingTypeFields = z.object({
  id: field.id,
  name: field.name,
  depositCents: field.cents,
  archived: z.boolean().optional(),
});
const capTypeFields = z.object({id: field.id, name: field.name});

export const packagingTypePayload = packagingTypeFields.partial().extend({id: field.id});
export const capTypePayload = capTypeFields.partial().extend({id: field.id});

type PackagingTypeFields = z.infer<typeof packagingTypeFields>;
type PackagingTypePayload = z.infer<typeof packagingTypePayload>;
type CapTypePayload = z.infer<typeof capTypePayload>;

export type PackagingType = Required<PackagingTypeFields> & {
  /** An order taken offline may still carry one of these. */
  replacedDeposits: Replaced<number>[];
};
export type CapType = z.infer<typeof capTypeFields>;

export function savePackagingType(
  payload: PackagingTypePayload,
  books: Books,
  actor: Actor,
): Changes {
  const before = books.packagingTypes[payload.id];
  const fields = mustBeWhole(packagingTypeFields, {...before, ...payload});
  const replacedDeposits = before
    ? historyAfter(before.replacedDeposits, {
        from: before.depositCents,
        to: fields.depositCents,
        until: endOfGrace(actor.at),
      })
    : [];
  return {packagingTypes: [{archived: false, ...fields, replacedDeposits}]};
}

export function saveCapType(payload: CapTypePayload, books: Books): Changes {
  return {capTypes: [mustBeWhole(capTypeFields, {...books.capTypes[payload.id], ...payload})]};
}

export const editablePackagingType = editableByField('packagingTypes', packagingTypeFields);

export const editableCapType = editableByField('capTypes', capTypeFields);
