import {z} from 'zod';
import type {Books, Changes} from '../books';
import {editableByField, mustBeWhole} from '../edits';
import * as field from '../fields';

const supplierFields = z.object({
  id: field.id,
  name: field.name,
  phone: field.phone.optional(),
  /** How many days of use an order from them should cover. Null is the usual number. */
  coverDays: field.wholeNumber(1, 365).nullable().optional(),
  archived: z.boolean().optional(),
});

export const supplierPayload = supplierFields.partial().extend({id: field.id});

type SupplierFields = z.infer<typeof supplierFields>;

export type SupplierPayload = z.infer<typeof supplierPayload>;
export type Supplier = Required<SupplierFields>;

export const supplierDefaults = {
  phone: '',
  coverDays: null,
  archived: false,
} satisfies Partial<Supplier>;

/** Fill rate is `filled ÷ ordered`, where a line fills no more than it ordered. */
export type FillRate = {ordered: number; filled: number};

export function saveSupplier(payload: SupplierPayload, books: Books): Changes {
  const fields = mustBeWhole(supplierFields, {...books.suppliers[payload.id], ...payload});
  return {suppliers: [{...supplierDefaults, ...fields}]};
}

export const editableSupplier = editableByField('suppliers', supplierFields);
