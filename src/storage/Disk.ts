import type {Storage} from '../device/Device';
import {partsOf, valueOf} from './storedValue';

/** A value with several parts, such as a count, goes on in `<key>#1`, … */
const PART_MARK = '#';

function partKey(key: string, part: number): string {
  return part === 0 ? key : key + PART_MARK + part;
}

/** The part of the phone's storage that belongs to one person in one company. Values are JSON. */
export class Shelf {
  private lastWrite: Promise<unknown> = Promise.resolve();
  /** The entries as they were read or written, to tell which parts a write changes or drops. */
  private readonly stored = new Map<string, string>();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  /** Every value in a folder, by the rest of its key. It throws rather than leave one out. */
  async readFolder<Value>(folder: string): Promise<Map<string, Value>> {
    const start = `${this.prefix}${folder}/`;
    const found = (await this.storage.getAllKeys()).filter(key => key.startsWith(start));
    const texts = await Promise.all(found.map(key => this.storage.getItem(key)));
    found.forEach((key, index) => this.stored.set(key, texts[index] ?? ''));

    const values = new Map<string, Value>();
    for (const key of found.filter(each => !each.includes(PART_MARK))) {
      const text = this.textOf(key);
      if (text) values.set(key.slice(start.length), valueOf(text));
    }
    return values;
  }

  /** Writes all the entries or none, after every earlier write. Null removes an entry. */
  write(entries: Record<string, unknown>): Promise<void> {
    const done = this.lastWrite.then(() => this.writeNow(entries));
    this.lastWrite = done.catch(() => {});
    return done;
  }

  private keysOfParts(key: string): string[] {
    const keys = [key];
    while (this.stored.has(partKey(key, keys.length))) keys.push(partKey(key, keys.length));
    return keys;
  }

  private textOf(key: string): string {
    const parts = this.keysOfParts(key).map(each => this.stored.get(each));
    return parts.join('');
  }

  /** Storage can't set and remove in one step, so a removed entry is first set to nothing. */
  private async writeNow(entries: Record<string, unknown>): Promise<void> {
    const texts: Record<string, string> = {};
    for (const [name, value] of Object.entries(entries)) {
      const key = this.prefix + name;
      const parts = value === null ? [] : partsOf(value);
      for (const old of this.keysOfParts(key)) texts[old] = '';
      parts.forEach((text, part) => (texts[partKey(key, part)] = text));
    }
    const changed = Object.entries(texts).filter(([key, text]) => text !== this.stored.get(key));
    const emptied = Object.keys(texts).filter(key => texts[key] === '');

    if (changed.every(([, text]) => text === '')) {
      if (emptied.length > 0) await this.storage.removeMany(emptied);
    } else {
      await this.storage.setMany(Object.fromEntries(changed));
      // The write has succeeded by now, and an empty entry reads as none.
      if (emptied.length > 0) await this.storage.removeMany(emptied).catch(() => {});
    }
    for (const [key, text] of changed) this.stored.set(key, text);
    for (const key of emptied) this.stored.delete(key);
  }
}
