import {isActiveDriver, type Member} from '@draybook/domain';
import {useByName} from './workspace';

/** The people who can be given a van or a delivery. */
export function useDrivers(): Member[] {
  return useByName('members').filter(isActiveDriver);
}
