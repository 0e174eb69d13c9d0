import {randomUUID} from 'node:crypto';
import {createStandInDevice} from '../../dev/standIns';
import {createMemoryStorage} from '../../dev/standIns/storage';
import {selectBooks} from '../../src/features/books';
import {selectSetAside} from '../../src/features/outboxSelectors';
import {openWorkspace} from '../../src/sync/openWorkspace';
import {Session} from '../../src/sync/Session';
import {openLine} from './line';

/** Storage that fails as a test says. Each count is how many more calls succeed. A full disk still deletes. */
function faultyStorage(entries, disk) {
  const storage = createMemoryStorage(entries);
  const failing =
    (name, count) =>
    async (...args) => {
      if (disk[count]-- <= 0 || (disk.isFull && name.startsWith('set')))
        throw new Error('The storage failed');
      return storage[name](...args);
    };
  return {
    ...Object.fromEntries(['getItem', 'getAllKeys'].map(name => [name, failing(name, 'reads')])),
    ...Object.fromEntries(
      ['setItem', 'setMany', 'removeItem', 'removeMany'].map(name => [
        name,
        failing(name, 'writes'),
      ]),
    ),
  };
}

/**
 * The app's real session, store and sync code, without screens. It starts on what was `stored`, or
 * else with a first sync, and then syncs only when told to.
 */
export async function openHeadlessPhone(client, stored = null) {
  const line = await openLine(client.serverUrl);
  const entries = new Map(Object.entries(stored ?? {}));
  const {tokenStore} = createStandInDevice().device;
  let workspace;

  const phone = {
    line,
    entries,
    tokenStore,
    disk: {},
    /** Kills the app, which writes nothing from then on, and opens it again. */
    async restart(disk = {}) {
      phone.disk.writes = 0;
      phone.disk = {reads: Infinity, writes: Infinity, ...disk};
      const {device} = createStandInDevice({
        tokenStore,
        storage: faultyStorage(entries, phone.disk),
      });
      const session = new Session(device, line.url);
      await session.open();
      const {status, api, profile} = session.getState();
      if (status !== 'signedIn') throw new Error(`The session is ${status}`);
      workspace = await openWorkspace(device, api, profile.sub, profile.orgs[0]);
    },
    /** Returns the record's id once the app would call it saved. */
    async saves(entity, payload) {
      const id = randomUUID();
      await workspace.outbox.add(entity, {id, ...payload}, workspace.actor());
      return id;
    },
    sync: () => workspace.sync.now(),
    workspace: () => workspace,
    state: () => workspace.store.getState(),
    books: () => selectBooks(workspace.store.getState()),
    items: () => workspace.store.getState().outbox.items,
    setAside: () => selectSetAside(workspace.store.getState()),
  };
  await tokenStore.save(client.login);
  await phone.restart();
  if (!stored) await phone.sync();
  return phone;
}

/** Runs some work on a phone whose clock is wrong. */
export async function withClockOff(ms, work) {
  const RightDate = Date;
  globalThis.Date = class extends RightDate {
    static now = () => RightDate.now() + ms;
    constructor(...given) {
      super(...(given.length > 0 ? given : [RightDate.now() + ms]));
    }
  };
  return work().finally(() => (globalThis.Date = RightDate));
}
