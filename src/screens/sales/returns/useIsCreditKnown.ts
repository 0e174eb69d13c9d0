import type {SalesReturn} from '@draybook/domain';
import {useRow} from '../../../hooks/workspace';

/** An unsent return has a true credit only on a phone that knows what the customer bought. */
export function useIsCreditKnown({customerId, recordedAt}: SalesReturn): boolean {
  return useRow('customerPurchases', customerId) !== undefined || recordedAt !== null;
}
