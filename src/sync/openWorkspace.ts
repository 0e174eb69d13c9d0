import {recentSince, type Actor, type Membership} from '@draybook/domain';
import type {Reducer} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {Device} from '../device/Device';
import {selectRuleErrors} from '../features/books';
import {connectionSlice} from '../features/connectionSlice';
import {aged, copyReducer, type Copy} from '../features/copySlice';
import {selectItems} from '../features/outboxSelectors';
import {createStore, type AppStore} from '../features/store';
import type {ApiClient} from '../services/ApiClient';
import {downloaderFor, type Downloader} from '../services/downloads';
import {ErrorLog} from '../services/ErrorLog';
import {Cache} from '../storage/Cache';
import {COPY_KEY, CopyStorage} from '../storage/CopyStorage';
import {Disk} from '../storage/Disk';
import {Drafts} from '../storage/Drafts';
import {loadUnsentWork} from '../storage/loadUnsentWork';
import {SentItems} from '../storage/SentItems';
import {upgrade} from '../storage/upgrade';
import {closeLiveWorkspace, goLive} from './liveWorkspace';
import {Outbox} from './Outbox';
import {OwnPhotos} from './OwnPhotos';
import {Pings} from './Pings';
import {ServerClock} from './ServerClock';
import {SyncLoop} from './SyncLoop';
import {syncRound} from './syncRound';
import {Tracker} from './Tracker';

/** Everything that one person has in one company on this phone. */
export type Workspace = {
  userId: string;
  company: Membership;
  store: AppStore;
  http: AxiosInstance;
  download: Downloader;
  outbox: Outbox;
  drafts: Drafts;
  photos: OwnPhotos;
  pings: Pings;
  cache: Cache;
  errors: ErrorLog;
  sync: SyncLoop;
  tracker: Tracker;
  clock: ServerClock;
  /** This person, at this moment. */
  actor(): Actor;
  /** Call it when the workspace's screens appear, and what it returns when they go. */
  start(): () => void;
};

function persistedCopy(storage: CopyStorage): Reducer<Copy> {
  const config = {
    key: COPY_KEY,
    keyPrefix: '',
    storage,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  return persistReducer(config, copyReducer) as Reducer as Reducer<Copy>;
}

/** Rejects when the phone's storage fails, because going on would hide unsent work. */
export async function openWorkspace(
  device: Device,
  api: ApiClient,
  userId: string,
  company: Membership,
): Promise<Workspace> {
  closeLiveWorkspace(device);
  const calls = new AbortController();
  const http = api.forCompany(company.id, calls.signal);
  const errors = new ErrorLog(http);
  const disk = await Disk.open(device.storage, `${userId}/${company.id}/`);
  await upgrade(disk, error => errors.report('opening', error));

  const copyStorage = new CopyStorage(disk);
  const store = createStore(persistedCopy(copyStorage), http);
  const pings = new Pings(disk, http);
  const cache = new Cache(store, disk);
  await Promise.all([loadUnsentWork(disk, store), pings.load(), cache.load()]);
  const outbox = new Outbox(store, disk);
  const sent = new SentItems(disk);
  const drafts = new Drafts(store, disk);
  const photos = new OwnPhotos(store, disk, device.photos, http);
  const clock = await ServerClock.open(
    disk,
    selectItems(store.getState()).map(item => item.actor.at),
  );

  const persistor = await new Promise<Persistor>(resolve => {
    const started: Persistor = persistStore(store, null, () => resolve(started));
  });
  store.dispatch(aged({recentSince: recentSince(clock.now())}));

  const saveCopy = (): Promise<void> => persistor.flush().then(() => copyStorage.saved);
  const onProgress = (): void => sync.noteProgress();
  const exchange = syncRound({
    store,
    http,
    outbox,
    sent,
    photos,
    clock,
    errors,
    saveCopy,
    onProgress,
  });

  async function round(): Promise<void> {
    for (const error of selectRuleErrors(store.getState())) errors.report('syncing', error);
    await exchange();
    errors.sendWaiting();
    // These hold up no round, and the next one tries again.
    for (const sending of [pings.sendWaiting(), photos.uploadWaiting()])
      sending.catch(error => errors.problemOf('syncing', error));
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
    download: downloaderFor(device, api, company.id),
    outbox,
    drafts,
    photos,
    pings,
    cache,
    errors,
    sync,
    tracker,
    clock,
    actor: () => ({
      userId,
      role: store.getState().copy.books.members[userId]?.role ?? company.role,
      at: clock.now().toISOString(),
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
