import {addDays, depositAt, firstHourOf, sumOf} from '@draybook/domain';
import {selectRows} from '../database/selectRows';
import {everyRow} from '../sync/conditions';
import type {Scope} from './scope';

export type PricedType = {typeId: string; name: string; centsEach: number};

/** Every packaging type, at the deposit that it had as the period ended. */
export async function readPricedTypes({db, orgId, to, timeZone}: Scope): Promise<PricedType[]> {
  const end = firstHourOf(addDays(to, 1), timeZone);
  const types = await selectRows(db, orgId, 'packagingTypes', everyRow);
  return types.map(type => ({typeId: type.id, name: type.name, centsEach: depositAt(type, end)}));
}

type Valued = {depositCents: number};

export function mostDepositFirst(a: Valued, b: Valued): number {
  return b.depositCents - a.depositCents;
}

export function totalled<Type extends Valued>(types: Type[]): Valued & {types: Type[]} {
  return {
    depositCents: sumOf(types, type => type.depositCents),
    types: types.sort(mostDepositFirst),
  };
}
