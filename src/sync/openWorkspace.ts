import {recentSince, type Actor, type Membership} from '@draybook/domain';
import type {Reducer} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {Device} from '../device/Device';
import {connectionSlice} from '../features/connectionSlice';
import {aged, copyReducer, type Copy} from '../features/copySlice';
import {selectUnsent} from '../features/outboxSelectors';
import {createStore, type AppStore} from '../features/store';
import type {ApiClient} from '../services/ApiClient';
import {onlineApi} from '../services/onlineApi';
import {CopyStorage} from '../storage/CopyStorage';
import {Shelf} from '../storage/Disk';
import {Drafts} from '../storage/Drafts';
import {closeLiveWorkspace, goLive} from './liveWorkspace';
import {Outbox} from './Outbox';
import {OwnPhotos} from './OwnPhotos';
import {Pings} from './Pings';
import {pull} from './pull';
import {push} from './push';
import {SyncLoop} from './SyncLoop';
import {Tracker} from './Tracker';

/** Everything that one person has in one company on this phone. */
export type Workspace = {
  userId: string;
  company: Membership;
  store: AppStore;
  http: AxiosInstance;
  outbox: Outbox;
  drafts: Drafts;
  photos: OwnPhotos;
  pings: Pings;
  sync: SyncLoop;
  tracker: Tracker;
  /** This person, at this moment. */
  actor(): Actor;
  /** Call it when the workspace's screens appear, and what it returns when they go. */
  start(): () => void;
};

function persistedCopy(device: Device, keyPrefix: string): Reducer<Copy> {
  const config = {
    key: 'copy',
    keyPrefix,
    storage: new CopyStorage(device.storage),
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  return persistReducer(config, copyReducer) as Reducer as Reducer<Copy>;
}

/** Rejects when unsent work can't be read, because going on would hide it. */
export async function openWorkspace(
  device: Device,
  api: ApiClient,
  userId: string,
  company: Membership,
): Promise<Workspace> {
  closeLiveWorkspace(device);
  const prefix = `${userId}/${company.id}/`;
  const calls = new AbortController();
  const http = api.forCompany(company.id, calls.signal);
  const store = createStore(persistedCopy(device, prefix), http);
  const shelf = new Shelf(device.storage, prefix);
  const outbox = new Outbox(store, shelf);
  const drafts = new Drafts(store, shelf);
  const photos = new OwnPhotos(store, shelf, device.photos, http);
  const pings = new Pings(shelf, http);

  await Promise.all([outbox.load(), drafts.load(), photos.load(), pings.load()]);
  const persistor = await new Promise<Persistor>(resolve => {
    const started: Persistor = persistStore(store, null, () => resolve(started));
  });
  store.dispatch(aged({recentSince: recentSince(new Date())}));

  // Pushing comes first, so a pull never holds the effect of an item that still looks unsent.
  async function round(): Promise<void> {
    do {
      await push(store, http, outbox);
      const doneIds = await pull(store, http);
      await persistor.flush();
      await outbox.forget(doneIds);
      if (doneIds.length > 0) store.dispatch(onlineApi.util.invalidateTags(['OwnWork']));
    } while (selectUnsent(store.getState()).length > 0);
    pings.sendWaiting().catch(() => {});
    photos.uploadWaiting().catch(() => {});
  }

  const sync = new SyncLoop(round, isOnline =>
    store.dispatch(connectionSlice.actions.changed({isOnline})),
  );
  const tracker = new Tracker(device, position => void pings.add(position).then(() => sync.now()));

  const workspace: Workspace = {
    userId,
    company,
    store,
    http,
    outbox,
    drafts,
    photos,
    pings,
    sync,
    tracker,
    actor: () => ({
      userId,
      role: store.getState().copy.books.members[userId]?.role ?? company.role,
      at: new Date().toISOString(),
      recordedAt: null,
      timeZone: company.timeZone,
    }),
    start: () =>
      goLive(device, workspace, () => {
        calls.abort();
        persistor.pause();
      }),
  };
  return workspace;
}
