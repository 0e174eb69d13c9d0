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
  const {sync} = useWorkspace();
  const [fetchRecord] = useLazyRecordQuery();

  return async (error, tookEffect) => {
    const {data: row} = error ? await fetchRecord({table, id}) : {data: undefined};
    const isDone = !error || (!!row && tookEffect(row as Rows[Table]));
    // Also after a refusal, which may come from a change that this phone missed.
    return {problem: isDone ? null : (error as Problem), isSynced: await sync.now()};
  };
}
