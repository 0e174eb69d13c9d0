import {z} from 'zod';
import type {Changes} from '../books';
import * as field from '../fields';

export const packagingTypePayload = z.object({
  id: field.id,
  name: field.name,
  depositCents: field.cents,
});

export const capTypePayload = z.object({id: field.id, name: field.name});

export type PackagingType = z.infer<typeof packagingTypePayload>;
export type CapType = z.infer<typeof capTypePayload>;

export function savePackagingType(payload: PackagingType): Changes {
  return {packagingTypes: [payload]};
}

export function saveCapType(payload: CapType): Changes {
  return {capTypes: [payload]};
}
