import type {AxiosInstance} from 'axios';
import {connectionSlice} from '../features/connectionSlice';
import {selectUnsent} from '../features/outboxSelectors';
import type {AppStore} from '../features/store';
import type {ErrorLog} from '../services/ErrorLog';
import {onlineApi} from '../services/onlineApi';
import {mustShareFormat} from './mustShareFormat';
import type {Outbox} from './Outbox';
import {pull} from './pull';
import {push} from './push';

type Parts = {
  store: AppStore;
  http: AxiosInstance;
  outbox: Outbox;
  errors: ErrorLog;
  /** Rejects when the copy isn't on disk. */
  saveCopy(): Promise<void>;
};

/** Makes the function that runs one round. It rejects when the round didn't get through. */
export function syncRound({store, http, outbox, errors, saveCopy}: Parts): () => Promise<void> {
  // The server may have been changed while it didn't answer.
  let knowsServer = false;
  // These have left the store. They stay on disk until the copy that holds their effect is there.
  let doneIds: string[] = [];

  // Pushing comes first, so a pull never holds the effect of an item that still looks unsent.
  async function exchange(): Promise<void> {
    if (!knowsServer) await mustShareFormat(http);
    do {
      await push(store, http, outbox);
      const pulledIds = await pull(store, http);
      if (pulledIds.length > 0) store.dispatch(onlineApi.util.invalidateTags(['OwnWork']));
      doneIds = [...doneIds, ...pulledIds];
      await saveCopy();
      await outbox.forget(doneIds);
      doneIds = [];
    } while (selectUnsent(store.getState()).length > 0);
  }

  return async () => {
    const {changed} = connectionSlice.actions;
    try {
      await exchange();
      knowsServer = true;
      store.dispatch(changed({lastFailure: null}));
    } catch (error) {
      knowsServer = false;
      store.dispatch(changed({lastFailure: errors.problemOf('syncing', error)}));
      throw error;
    }
  };
}
