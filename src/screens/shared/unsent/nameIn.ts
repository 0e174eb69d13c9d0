import type {Books} from '@draybook/domain';
import type {NamedTable} from '../../../hooks/workspace';

/** The name of the record that an item makes or edits. An edit carries it only if it changes it. */
export function nameIn(
  table: NamedTable,
): (payload: {id: string; name?: string}, books: Books) => string | undefined {
  return ({id, name}, books) => name ?? books[table][id]?.name;
}
