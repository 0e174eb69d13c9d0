import {
  dayOf,
  may,
  vanOf,
  type Books,
  type Entity,
  type Role,
  type Rows,
  type TableName,
  type TableOf,
  type Warehouse,
} from '@draybook/domain';
import {useSelector} from 'react-redux';
import {selectBooks} from '../features/books';
import type {State} from '../features/store';
import type {Workspace} from '../sync/openWorkspace';
import {requiredContext} from '../utils/requiredContext';
import {sortedByName} from '../utils/sortedByName';
import {useClock} from './useClock';

export const [WorkspaceContext, useWorkspace] = requiredContext<Workspace>('Workspace');

export const useAppSelector = useSelector.withTypes<State>();

/** One table of the books, by id. The component renders again only when that table changes. */
export function useTable<Table extends keyof Books>(table: Table): Books[Table] {
  return useAppSelector(state => selectBooks(state)[table]);
}

export function useRow<Table extends TableName>(
  table: Table,
  id: string | null | undefined,
): Rows[Table] | undefined {
  return useAppSelector(state => selectBooks(state)[table][id ?? ''] as Rows[Table] | undefined);
}

export type NamedTable = TableOf<{name: string}>;

/** The name of a supplier, a warehouse, a person or the like. */
export function useName(table: NamedTable, id: string | null | undefined): string {
  return useRow(table, id)?.name ?? '';
}

export function useByName<Table extends NamedTable>(table: Table): Rows[Table][] {
  return sortedByName(useTable(table) as Record<string, Rows[Table]>);
}

export function useRole(): Role {
  const {userId, company} = useWorkspace();
  return useRow('members', userId)?.role ?? company.role;
}

export function useMay(entity: Entity): boolean {
  return may(useRole(), entity);
}

export function useIsOnline(): boolean {
  return useAppSelector(state => state.connection.isOnline);
}

/** Today in the company's time zone, by the clock that dates work. */
export function useToday(): string {
  const {company, clock} = useWorkspace();
  return useClock(() => dayOf(clock.now(), company.timeZone));
}

/** A driver's van. Everyone else has none. */
export function useMyVan(): Warehouse | undefined {
  const van = vanOf(useTable('warehouses'), useWorkspace().userId);
  return useRole() === 'driver' ? van : undefined;
}
