import {z} from 'zod';
import type {Books, Changes} from '../books';
import {changedFields, mustBeWhole, type Editable} from '../edits';
import * as field from '../fields';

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

export type PackagingType = Required<PackagingTypeFields>;
export type CapType = z.infer<typeof capTypeFields>;

export function savePackagingType(payload: PackagingTypePayload, books: Books): Changes {
  const before = books.packagingTypes[payload.id];
  const fields = mustBeWhole(packagingTypeFields, {...before, ...payload});
  return {packagingTypes: [{archived: false, ...fields}]};
}

export function saveCapType(payload: CapTypePayload, books: Books): Changes {
  return {capTypes: [mustBeWhole(capTypeFields, {...books.capTypes[payload.id], ...payload})]};
}

export const editablePackagingType: Editable<
  'packagingTypes',
  PackagingTypeFields,
  PackagingTypePayload
> = {
  table: 'packagingTypes',
  fields: packagingTypeFields,
  fieldsOf: (row, edit) => ({...row, ...edit}),
  editOf: (shown, typed) => ({...changedFields(shown, typed), id: shown.id}),
};

export const editableCapType: Editable<'capTypes', CapType, CapTypePayload> = {
  table: 'capTypes',
  fields: capTypeFields,
  fieldsOf: (row, edit) => ({...row, ...edit}),
  editOf: (shown, typed) => ({...changedFields(shown, typed), id: shown.id}),
};
