import {checkCredit, mustFind, unsignedOf, type CreditCheck} from '@draybook/domain';
import {shallowEqual} from 'react-redux';
import {selectBooks} from '../features/books';
import {useAppSelector} from './workspace';

type Credit = CreditCheck & {unsignedCents: number};

/** Where a customer stands before any new order. Null while this phone has no such customer. */
export function useCredit(customerId: string | undefined): Credit | null {
  return useAppSelector(state => {
    const books = selectBooks(state);
    if (!customerId || !books.customers[customerId]) return null;
    const unsignedCents = unsignedOf(mustFind(books, 'customerAccounts', customerId));
    return {...checkCredit(books, customerId, 0), unsignedCents};
  }, shallowEqual);
}
