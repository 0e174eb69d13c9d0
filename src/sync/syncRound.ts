import {connectionSlice} from '../features/connectionSlice';
import {selectUnderWay, selectUnsent} from '../features/outboxSelectors';
import type {OutboxItem} from '../features/outboxSlice';
import {handshake} from './handshake';
import {mustShareFormat} from './mustShareFormat';
import {puller} from './pull';
import {push} from './push';
import type {RoundParts} from './RoundParts';

/** Makes the function that runs one round. It rejects when the round didn't get through. */
export function syncRound(parts: RoundParts): () => Promise<void> {
  const {store, http, sent, clock, errors, saveCopy} = parts;
  const pull = puller(parts);
  // The server may have been changed while it didn't answer.
  let knowsServer = false;
  // These have left the store. They stay in the outbox on disk until the copy with their effect is saved.
  let done: OutboxItem[] = [];

  // Pushing comes first, so a pull never holds the effect of an item that still looks unsent.
  async function exchange(): Promise<void> {
    if (!knowsServer) await mustShareFormat(http);
    do {
      if (selectUnderWay(store.getState()).length > 0) await handshake(parts);
      await push(parts);
      done = [...done, ...(await pull())];
      await saveCopy();
      await sent.keep(done, clock.now());
      done = [];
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
