import {digitsOf, type Customer} from '@draybook/domain';
import {useCallback} from 'react';
import {useTable} from '../../hooks/workspace';
import type {Searchable} from '../../utils/search';

/** What a customer is found by, in every list of them. */
export function customerText({name, customerNumber, contact, address, phone}: Customer): string {
  return [name, customerNumber, contact, address, digitsOf(phone)].join(' ');
}

/** What a customer's document is found by: its number and the customer's name or phone. */
export function useCustomerText(): (record: {
  customerId: string;
  number?: string | null;
}) => Searchable {
  const customers = useTable('customers');
  return useCallback(
    ({number, customerId}) => ({
      text: [number, customers[customerId]?.name].join(' '),
      phone: customers[customerId]?.phone ?? '',
    }),
    [customers],
  );
}
