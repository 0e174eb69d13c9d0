import {field, knownUnits, productFields, type CellFault, type KnownUnit} from '@draybook/domain';
import type {z} from 'zod';
import type {Cell} from '../files/sheet';

const unitWords: Record<KnownUnit, RegExp> = {
  bottle: /^(bottles?|btl|botellas?|bot)\.?$/i,
  can: /^(cans?|latas?)$/i,
  keg: /^(kegs?|barril|barriles)$/i,
  carton: /^(cartons?|bri[ck]k?s?)$/i,
  pack: /^(packs?|paquetes?)$/i,
  unit: /^(units?|each|ea|unidad|unidades|uds?)\.?$/i,
};

export function textReader(
  schema: z.ZodType<string | undefined>,
): (cell: Cell) => string | CellFault {
  return cell => schema.safeParse(String(cell)).data ?? {reason: 'tooLong'};
}

export const readName = textReader(field.name);

export function readUnit(cell: Cell): string | CellFault {
  const unit = knownUnits.find(known => unitWords[known].test(String(cell))) ?? String(cell);
  return productFields.shape.unit.safeParse(unit).data ?? {reason: 'tooLong'};
}

export function readYesOrNo(cell: Cell): boolean | CellFault {
  if (/^(yes|y|true|s[ií]|s|verdadero|x|1)$/i.test(String(cell))) return true;
  return /^(no|n|false|falso|0)$/i.test(String(cell)) ? false : {reason: 'notYesOrNo'};
}

export function readPhone(cell: Cell): string | CellFault {
  return field.phone.safeParse(String(cell).replace(/\p{Pd}/gu, '-')).data ?? {reason: 'notAPhone'};
}

export type ListEntry = {text: string; qty?: number};

/** A list in one cell, such as "Crate: 12; Keg: 2". An entry may come without its figure. */
export function entriesOf(cell: Cell): ListEntry[] {
  const entries = String(cell)
    .split(/[;|]|, /)
    .map(entry => entry.trim());
  return entries.filter(Boolean).map(entry => {
    const [, text, qty] = /^(.+?)(?: ?[:×]| x) ?(-?\d+)$/.exec(entry) ?? [];
    return text ? {text, qty: Number(qty)} : {text: entry};
  });
}
