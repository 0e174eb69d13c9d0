import {sumOf} from '@draybook/domain';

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
