import {useName} from '../../hooks/workspace';

/** "Maria Lopez: Entered twice", for a row in a list. Without a reason, there is nothing to say. */
export function useWhoAndWhy(userId: string | null, reason: string | null): string | undefined {
  const name = useName('members', userId);
  return reason ? `${name}: ${reason}` : undefined;
}
