import type {Rows, TableName} from '@draybook/domain';
import type {Problem} from '../services/problems';
import {useLazyRecordQuery} from './useRecord';
import {useWorkspace} from './workspace';

type Outcome = {
  /** Null when the call took effect. */
  problem: Problem | null;
  isSynced: boolean;
};

/**
 * Gives what to call after a call that changes a record, with its error if it had one. That syncs.
 * A reply can be lost after the server has acted, so the record has the last word.
 */
export function useOutcome<Table extends TableName>(
  table: Table,
  id: string,
): (error: unknown, tookEffect: (row: Rows[Table]) => boolean) => Promise<Outcome> {
  const {sync, store} = useWorkspace();
  const [fetchRecord] = useLazyRecordQuery();

  return async (error, tookEffect) => {
    const {data: fetched} = error ? await fetchRecord({table, id}) : {data: undefined};
    // Also after a refusal, which may come from a change that this phone missed.
    const isSynced = await sync.now();
    // On a weak line, only one of the two may have got through.
    const rows = [fetched, store.getState().copy.books[table][id]];
    const isDone = !error || rows.some(row => row && tookEffect(row as Rows[Table]));
    return {problem: isDone ? null : (error as Problem), isSynced};
  };
}
