import {bagOf, type CashBag} from '@draybook/domain';
import {useTable} from '../../hooks/workspace';

export function useBag(holderId: string): CashBag {
  return bagOf({cashBags: useTable('cashBags')}, holderId);
}

/** The bags that this phone knows, and that have cash or a difference in them, fullest first. */
export function useOpenBags(): CashBag[] {
  return Object.values(useTable('cashBags'))
    .filter(bag => bag.heldCents !== 0 || bag.shortCents !== 0)
    .sort((a, b) => b.heldCents - a.heldCents);
}
