import type {Customer} from '@draybook/domain';
import {useMemo} from 'react';
import {useInUse} from './useInUse';
import {useOpenVisit} from './useOpenVisit';

/** By name, after the store that is being visited. `alsoId` is among them whatever its status. */
export function useApprovedCustomers(alsoId?: string | null): Customer[] {
  const customers = useInUse('customers', alsoId);
  const visitedId = useOpenVisit()?.customerId;
  return useMemo(() => {
    const offered = customers.filter(({id, status}) => status === 'approved' || id === alsoId);
    const isVisited = ({id}: Customer): boolean => id === visitedId;
    return [...offered.filter(isVisited), ...offered.filter(each => !isVisited(each))];
  }, [customers, alsoId, visitedId]);
}
