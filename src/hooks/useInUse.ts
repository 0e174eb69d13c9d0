import type {Rows} from '@draybook/domain';
import {useMemo} from 'react';
import {useByName} from './workspace';

/** What a picker offers, by name: the rows that aren't archived, and the one that is chosen. */
export function useInUse<
  Table extends 'priceLists' | 'suppliers' | 'routes' | 'packagingTypes' | 'customers',
>(table: Table, chosenId?: string | null): Rows[Table][] {
  const rows = useByName(table);
  return useMemo(() => rows.filter(row => !row.archived || row.id === chosenId), [rows, chosenId]);
}
