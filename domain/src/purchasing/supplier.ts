import {z} from 'zod';
import type {Books, Changes} from '../books';
import * as field from '../fields';

export const supplierPayload = z.object({
  id: field.id,
  name: field.name,
  phone: field.phone.optional(),
});

export type SupplierPayload = z.infer<typeof supplierPayload>;
export type Supplier = Required<SupplierPayload>;

/** Fill rate is `filled ÷ ordered`, where a line fills no more than it ordered. */
export type FillRate = {ordered: number; filled: number};

export function saveSupplier(payload: SupplierPayload, books: Books): Changes {
  return {suppliers: [{phone: '', ...books.suppliers[payload.id], ...payload}]};
}
