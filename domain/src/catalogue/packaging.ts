import {z} from 'zod';
import type {Books, Changes} from '../books';
import type {Actor} from '../documents';
import {editableByField, mustBeWhole} from '../edits';
import * as field from '../fields';
import {endOfGrace, type Replaced} from '../replaced';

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
  /**
   * Oldest first. An order taken offline may still carry one. Those from 1.0 have no `replacedAt`,
   * and null stands for any that 1.0 didn't record.
   */
  replacedDeposits: (Replaced<number | null> & {replacedAt?: string})[];
};
export type CapType = z.infer<typeof capTypeFields>;

/** The deposit that was asked at an instant. Past reports and receipts keep their value by it. */
export function depositAt(
  {depositCents, replacedDeposits}: Pick<PackagingType, 'depositCents' | 'replacedDeposits'>,
  instant: string,
): number {
  const replacedSince = replacedDeposits.find(({replacedAt}) => replacedAt && replacedAt > instant);
  return replacedSince?.value ?? depositCents;
}

function depositsReplacedBy(
  fields: PackagingTypeFields,
  {depositCents, replacedDeposits}: PackagingType,
  replacedAt: string,
): PackagingType['replacedDeposits'] {
  if (fields.depositCents === depositCents) return replacedDeposits;
  return [...replacedDeposits, {value: depositCents, until: endOfGrace(replacedAt), replacedAt}];
}

export function savePackagingType(
  payload: PackagingTypePayload,
  books: Books,
  actor: Actor,
): Changes {
  const before = books.packagingTypes[payload.id];
  const fields = mustBeWhole(packagingTypeFields, {...before, ...payload});
  const replacedDeposits = before ? depositsReplacedBy(fields, before, actor.at) : [];
  return {packagingTypes: [{archived: false, ...fields, replacedDeposits}]};
}

export function saveCapType(payload: CapTypePayload, books: Books): Changes {
  return {capTypes: [mustBeWhole(capTypeFields, {...books.capTypes[payload.id], ...payload})]};
}

export const editablePackagingType = editableByField('packagingTypes', packagingTypeFields);

export const editableCapType = editableByField('capTypes', capTypeFields);
