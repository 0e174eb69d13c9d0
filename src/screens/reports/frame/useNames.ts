import {useCallback} from 'react';
import {useTable, type NamedTable} from '../../../hooks/workspace';

/** Reports carry ids, and the phone has the names. This reads the id from a row's field. */
export function useNames<Field extends string>(
  table: NamedTable,
  field: Field,
): (row: Record<Field, string>) => string {
  const named = useTable(table);
  return useCallback(row => named[row[field]]?.name ?? '', [named, field]);
}
