import {DAY_MS} from '@draybook/domain';
import type {OutboxItem} from '../features/outboxSlice';
import type {Disk, Pieces} from './Disk';
import {folders} from './folders';
import {itemOf} from './loadUnsentWork';
import {readChecked, type OnUnreadable} from './readChecked';

export const KEEP_SENT_MS = 7 * DAY_MS;

/** A key says all this, so that a week's items needn't be read when the app opens. */
type Entry = {key: string; turn: number; keptAtMs: number; id: string};

function keyOf({turn, keptAtMs, id}: Omit<Entry, 'key'>): string {
  return folders.sent + [turn, keptAtMs, id].join('/');
}

function entryOf(key: string): Entry {
  const [turn, keptAtMs, id = ''] = key.slice(folders.sent.length).split('/');
  return {key, turn: Number(turn), keptAtMs: Number(keptAtMs), id};
}

/** What the server has accepted from this phone in the last week, oldest first. */
export class SentItems {
  constructor(private readonly disk: Disk) {}

  ids(): string[] {
    return this.entries().map(entry => entry.id);
  }

  /** Moves items here from the outbox's folder, and drops those that have been here for a week. */
  keep(items: OutboxItem[], now: Date): Promise<void> {
    const entries = this.entries();
    const keptAtMs = now.getTime();
    const values: Record<string, Pieces> = {};
    for (const entry of entries)
      if (keptAtMs - entry.keptAtMs > KEEP_SENT_MS) values[entry.key] = [];
    let turn = entries.at(-1)?.turn ?? 0;
    for (const item of items) {
      values[folders.outbox + item.id] = [];
      values[keyOf({turn: ++turn, keptAtMs, id: item.id})] = [item];
    }
    return this.disk.write(values);
  }

  /** The items with these ids, and their keys. One that is damaged is reported and left. */
  async read(
    ids: string[],
    onUnreadable: OnUnreadable,
  ): Promise<{items: OutboxItem[]; keys: string[]}> {
    const wanted = new Set(ids);
    const items: OutboxItem[] = [];
    const keys: string[] = [];
    for (const {key} of this.entries().filter(entry => wanted.has(entry.id))) {
      const item = await readChecked(this.disk, key, itemOf, onUnreadable);
      if (!item) continue;
      items.push(item);
      keys.push(key);
    }
    return {items, keys};
  }

  private entries(): Entry[] {
    return this.disk
      .keysIn(folders.sent)
      .map(entryOf)
      .sort((a, b) => a.turn - b.turn);
  }
}
