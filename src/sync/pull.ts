import {sumOf, type SyncPage} from '@draybook/domain';
import {connectionSlice} from '../features/connectionSlice';
import {pulled} from '../features/copySlice';
import type {OutboxItem} from '../features/outboxSlice';
import {handshake} from './handshake';
import {refreshAnswers} from './refreshAnswers';
import type {RoundParts} from './RoundParts';
import {settingClock} from './settingClock';

/**
 * Makes the function that brings the copy up to date in one step, so a screen never sees half a
 * document. That returns the outbox items that left the store with the step.
 */
export function puller(parts: RoundParts): () => Promise<OutboxItem[]> {
  const {store, http, sent, onProgress} = parts;
  // They outlast a pull that breaks off, and the next one goes on from there.
  let pages: SyncPage[] = [];

  async function readPage(): Promise<void> {
    const since = pages.at(-1)?.cursor ?? store.getState().copy.cursor;
    const page = await settingClock(parts, () => http.get<SyncPage>('/sync', {params: {since}}));
    pages = page.reset ? [page] : [...pages, page];
    const lists = pages.flatMap(({changes}) => Object.values<unknown[]>(changes));
    store.dispatch(
      connectionSlice.actions.changed({rowsPulled: sumOf(lists, rows => rows.length)}),
    );
    if (page.hasMore) onProgress();
  }

  return async () => {
    await readPage();
    // The line has just worked, so a page that is dropped gets a second try at once.
    while (pages.at(-1)?.hasMore) await readPage().catch(readPage);
    if (pages[0]?.reset && sent.ids().length > 0) await handshake(parts);

    const {items, sentIds} = store.getState().outbox;
    const accepted = new Set(sentIds);
    const whole = pages.splice(0);
    store.dispatch(pulled({pages: whole, sentIds, at: new Date().toISOString()}));
    refreshAnswers(store, whole, sentIds.length > 0);
    return items.filter(item => accepted.has(item.id));
  };
}
