import {field, knownUnits, productFields, type CellFault, type KnownUnit} from '@draybook/domain';
import type {Cell} from './sheet';

const unitWords: Record<KnownUnit, RegExp> = {
  bottle: /^(bottles?|btl|botellas?|bot)\.?$/i,
  can: /^(cans?|latas?)$/i,
  keg: /^(kegs?|barril|barriles)$/i,
  carton: /^(cartons?|bri[ck]k?s?)$/i,
  pack: /^(packs?|paquetes?)$/i,
  unit: /^(units?|each|ea|unidad|unidades|uds?)\.?$/i,
};

export function readName(cell: Cell): string | CellFault {
  if (cell === '') return {reason: 'missing'};
  return field.name.safeParse(String(cell)).data ?? {reason: 'tooLong'};
}

export function readUnit(cell: Cell): string | CellFault {
  const unit = knownUnits.find(known => unitWords[known].test(String(cell))) ?? String(cell);
  return productFields.shape.unit.safeParse(unit).data ?? {reason: 'tooLong'};
}

export function readCount(cell: Cell): number | CellFault {
  const digits = /^(\d+)([.,]00?)?$/.exec(String(cell))?.[1];
  return field.positiveQty.safeParse(Number(digits)).data ?? {reason: 'notACount'};
}
