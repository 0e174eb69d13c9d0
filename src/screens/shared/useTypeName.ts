import {useTable} from '../../hooks/workspace';

/** Names a type of packaging or of cap, since empties are of both. */
export function useTypeName(): (typeId: string) => string {
  const packagingTypes = useTable('packagingTypes');
  const capTypes = useTable('capTypes');
  return typeId => (packagingTypes[typeId] ?? capTypes[typeId])?.name ?? '';
}
