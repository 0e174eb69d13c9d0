import {cacheSlice} from '../features/cacheSlice';
import type {AppStore} from '../features/store';
import type {Disk} from './Disk';
import {folders} from './folders';

/** Answers that can be asked for again. One that can't be read or saved is simply not there. */
export class Cache {
  constructor(
    private readonly store: AppStore,
    private readonly disk: Disk,
  ) {}

  async load(): Promise<void> {
    const reads = this.disk.keysIn(folders.cache).map(async key => {
      const [answer] = await this.disk.read(key);
      this.store.dispatch(cacheSlice.actions.kept({[key.slice(folders.cache.length)]: answer}));
    });
    await Promise.allSettled(reads);
  }

  keep(key: string, answer: object): void {
    this.store.dispatch(cacheSlice.actions.kept({[key]: answer}));
    this.disk.write({[folders.cache + key]: [answer]}).catch(() => {});
  }
}
