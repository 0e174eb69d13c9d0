import {checkCredit, type CreditCheck} from '@draybook/domain';
import {shallowEqual} from 'react-redux';
import {selectBooks} from '../features/books';
import {useAppSelector} from './workspace';

/** Where a customer stands before any new order. Null while this phone has no such customer. */
export function useCredit(customerId: string | undefined): CreditCheck | null {
  return useAppSelector(state => {
    const books = selectBooks(state);
    if (!customerId || !books.customers[customerId]) return null;
    return checkCredit(books, customerId, 0);
  }, shallowEqual);
}
