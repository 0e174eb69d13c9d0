import type {SyncPage} from '@draybook/domain';
import type {AppStore} from '../features/store';
import {onlineApi} from '../services/onlineApi';
import {isTemporary, type Problem} from '../services/problems';

function tablesChangedIn({changes, removed}: SyncPage): string[] {
  const changed = Object.entries<unknown[]>(changes).filter(([, rows]) => rows.length > 0);
  return [...changed.map(([table]) => table), ...Object.keys(removed)];
}

/** After a pull, asks again for what open screens have from the server and is out of date. */
export function refreshAnswers(store: AppStore, pages: SyncPage[], holdsOwnWork: boolean): void {
  const hasFailedCall = Object.values(store.getState().online.queries).some(
    query => query?.status === 'rejected' && isTemporary(query.error as Problem),
  );
  if (holdsOwnWork || hasFailedCall || pages[0]?.reset) {
    store.dispatch(onlineApi.util.invalidateTags(['OwnWork']));
    return;
  }
  const tables = [...new Set(pages.flatMap(tablesChangedIn))];
  if (tables.length > 0)
    store.dispatch(onlineApi.util.invalidateTags(tables.map(id => ({type: 'Table', id}))));
}
