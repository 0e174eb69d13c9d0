import {sumOf, type SyncPage} from '@draybook/domain';
import type {AxiosInstance} from 'axios';
import {connectionSlice} from '../features/connectionSlice';
import {pulled} from '../features/copySlice';
import {outboxSlice} from '../features/outboxSlice';
import type {AppStore} from '../features/store';
import {Failure} from '../services/problems';

async function readPages(store: AppStore, http: AxiosInstance): Promise<SyncPage[]> {
  let pages: SyncPage[] = [];
  let rowsPulled = 0;
  do {
    const since = pages.at(-1)?.cursor ?? store.getState().copy.cursor;
    const {data: page} = await http.get<SyncPage>('/sync', {params: {since}});
    if (!page.cursor) throw new Failure({code: 'unreachable'});
    pages = page.reset ? [page] : [...pages, page];
    rowsPulled += sumOf(Object.values(page.changes), rows => rows.length);
    store.dispatch(connectionSlice.actions.changed({rowsPulled}));
  } while (pages.at(-1)?.hasMore);
  return pages;
}

/**
 * Brings the copy up to date in one step, so a screen never sees half a document. Returns the
 * ids of the outbox items that left the store with that step.
 */
export async function pull(store: AppStore, http: AxiosInstance): Promise<string[]> {
  const pages = await readPages(store, http);
  // A restored backup may have lost what the server had accepted. Sending it again is harmless.
  if (pages[0]?.reset) store.dispatch(outboxSlice.actions.doubted());
  const {sentIds} = store.getState().outbox;
  store.dispatch(pulled({pages, sentIds, at: new Date().toISOString()}));
  return sentIds;
}
