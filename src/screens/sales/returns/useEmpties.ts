import {
  plus,
  recoveryTypeTables,
  sumOf,
  type CapType,
  type PackagingType,
  type RecoveryPayload,
} from '@draybook/domain';
import {useByName, useRow} from '../../../hooks/workspace';

export type EmptiesLine = {
  typeId: string;
  name: string;
  qty: number;
  /** The packaging that the customer holds, or the caps handed in so far. Null without a customer. */
  onAccount: number | null;
};

type Empties = {lines: EmptiesLine[]; qty: number; depositCents: number};

/** A recovery's counts beside the customer's account, with a line for every type of its kind. */
export function useEmpties({
  customerId,
  kind,
  counts,
}: Pick<RecoveryPayload, 'customerId' | 'kind' | 'counts'>): Empties {
  const types: (PackagingType | CapType)[] = useByName(recoveryTypeTables[kind]);
  const account = useRow('customerAccounts', customerId);
  const onAccount = kind === 'cap' ? account?.caps : account?.packaging;
  const counted = plus({}, counts);
  // Archived packaging still comes back from the stores that hold it.
  const offered = types.filter(
    type => !('archived' in type && type.archived) || onAccount?.[type.id] || counted[type.id],
  );
  return {
    lines: offered.map(({id, name}) => ({
      typeId: id,
      name,
      qty: counted[id] ?? 0,
      onAccount: onAccount ? (onAccount[id] ?? 0) : null,
    })),
    qty: sumOf(counts, count => count.qty),
    depositCents: sumOf(types, type =>
      'depositCents' in type ? type.depositCents * (counted[type.id] ?? 0) : 0,
    ),
  };
}
