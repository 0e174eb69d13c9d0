import {selectUses, selectUsesEmpties, type TypeTable} from '../features/empties';
import {useAppSelector} from './workspace';

export function useUses(table: TypeTable): boolean {
  return useAppSelector(state => selectUses(state, table));
}

export function useUsesEmpties(): boolean {
  return useAppSelector(selectUsesEmpties);
}
