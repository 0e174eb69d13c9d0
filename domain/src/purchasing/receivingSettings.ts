import {NIL as ONLY_ROW} from 'uuid';
import {z} from 'zod';
import type {Books, Changes} from '../books';
import * as field from '../fields';

export const receivingSettingsPayload = z.object({
  id: field.id,
  /** Goods that arrive with fewer days left are warned of. */
  shelfLifeDays: field.wholeNumber(0, 3_650),
});

/** A company has one row of these, or none until a manager changes them. */
export type ReceivingSettings = z.infer<typeof receivingSettingsPayload>;

const defaults: ReceivingSettings = {id: ONLY_ROW, shelfLifeDays: 30};

export function receivingSettingsOf(books: Books): ReceivingSettings {
  return books.receivingSettings[ONLY_ROW] ?? defaults;
}

export function saveReceivingSettings(payload: ReceivingSettings): Changes {
  return {receivingSettings: [{...payload, id: ONLY_ROW}]};
}

export type Freshness = 'fresh' | 'shortDated' | 'expired';

export function freshnessOf(daysLeft: number, {shelfLifeDays}: ReceivingSettings): Freshness {
  if (daysLeft < 0) return 'expired';
  return daysLeft < shelfLifeDays ? 'shortDated' : 'fresh';
}
