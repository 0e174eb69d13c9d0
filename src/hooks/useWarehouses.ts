import {isInUse, type Warehouse} from '@draybook/domain';
import {shallowEqual} from 'react-redux';
import {selectBooks} from '../features/books';
import {useAppSelector, useByName} from './workspace';

/** The warehouses and vans that are in use, by name. */
export function useWarehouses(): Warehouse[] {
  const all = useByName('warehouses');
  return useAppSelector(
    state => all.filter(each => isInUse(each, selectBooks(state).stock)),
    shallowEqual,
  );
}
