import {hasLapsed, openVisitOf, type Visit} from '@draybook/domain';
import {useClock} from './useClock';
import {useTable, useWorkspace} from './workspace';

/** Whether its day ended without a check-out. */
export function useIsForgotten(visit: Visit | undefined): boolean {
  const {clock, company} = useWorkspace();
  return useClock(
    () =>
      !!visit && hasLapsed(visit, visit.checkOutAt ?? clock.now().toISOString(), company.timeZone),
  );
}

function useUnendedVisit(): Visit | undefined {
  return openVisitOf(useTable('visits'), useWorkspace().userId);
}

/** The visit that this person is on. */
export function useOpenVisit(): Visit | undefined {
  const visit = useUnendedVisit();
  return useIsForgotten(visit) ? undefined : visit;
}

/** The visit of an earlier day that this person hasn't checked out of. */
export function useForgottenVisit(): Visit | undefined {
  const visit = useUnendedVisit();
  return useIsForgotten(visit) ? visit : undefined;
}
