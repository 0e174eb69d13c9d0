import {freeze} from '@reduxjs/toolkit';
import {draftsSlice} from '../features/draftsSlice';
import type {AppStore} from '../features/store';
import type {Shelf} from './Disk';

const {saved, cleared} = draftsSlice.actions;

/** Unfinished work. The screen hears of a change at once, and the disk right after. */
export class Drafts {
  constructor(
    private readonly store: AppStore,
    private readonly shelf: Shelf,
  ) {}

  async load(): Promise<void> {
    for (const [key, value] of await this.shelf.readFolder('draft')) {
      this.store.dispatch(saved({key, value}));
    }
  }

  /** Null discards the draft. */
  save(key: string, value: unknown): Promise<void> {
    // Immer leaves a frozen value alone. Otherwise it would walk every line of a count on each scan.
    this.store.dispatch(value === null ? cleared(key) : saved({key, value: freeze(value)}));
    return this.shelf.write({[`draft/${key}`]: value});
  }
}
