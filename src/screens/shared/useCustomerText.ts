import {useCallback} from 'react';
import {useTable} from '../../hooks/workspace';

/** What a customer's document is found by: its number and the customer's name. */
export function useCustomerText(): (record: {
  customerId: string;
  number?: string | null;
}) => string {
  const customers = useTable('customers');
  return useCallback(
    ({number, customerId}) => [number, customers[customerId]?.name].join(' '),
    [customers],
  );
}
