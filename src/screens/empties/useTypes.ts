import type {Tally} from '@draybook/domain';
import {useByName, useRow} from '../../hooks/workspace';

/** A type of packaging, or of cap, which has no deposit and is never archived. */
export type EmptiesType = {id: string; name: string; depositCents?: number; archived?: boolean};

export function usePackagingAndCaps(): EmptiesType[] {
  return [...useByName('packagingTypes'), ...useByName('capTypes')];
}

/** What a warehouse holds, or what a supplier is owed. */
export function useBalance(holderId: string): Tally {
  return useRow('emptiesBalances', holderId)?.counts ?? {};
}
