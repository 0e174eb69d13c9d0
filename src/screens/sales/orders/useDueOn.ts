import {dueOn, type Order} from '@draybook/domain';
import {useRow} from '../../../features/hooks';

export function useDueOn({id, customerId}: Order): number {
  const account = useRow('customerAccounts', customerId);
  return account ? dueOn(account, id) : 0;
}
