import {dueOn, type Order} from '@draybook/domain';
import {useRow} from '../../../hooks/workspace';

export function useDueOn({id, customerId}: Order): number {
  const account = useRow('customerAccounts', customerId);
  return account ? dueOn(account, id) : 0;
}
