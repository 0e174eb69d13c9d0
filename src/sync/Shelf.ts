import type {Storage} from '../device/Device';
import {inParts} from './inParts';

/** A value too long for one entry, such as a whole warehouse's count, goes on in `<key>#1`, … */
const PART_MARK = '#';

function partKey(key: string, part: number): string {
  return part === 0 ? key : key + PART_MARK + part;
}

/** The part of the phone's storage that belongs to one person in one company. Values are JSON. */
export class Shelf {
  private lastWrite: Promise<unknown> = Promise.resolve();
  /** The entries that were read or written, so that a value which shrinks leaves no part behind. */
  private readonly storedKeys = new Set<string>();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  /** Every value in a folder, by the rest of its key. It throws rather than leave one out. */
  async readFolder<Value>(folder: string): Promise<Map<string, Value>> {
    const start = `${this.prefix}${folder}/`;
    const found = (await this.storage.getAllKeys()).filter(key => key.startsWith(start));
    for (const key of found) this.storedKeys.add(key);

    const keys = found.filter(key => !key.includes(PART_MARK));
    const texts = await Promise.all(keys.map(key => this.read(key)));
    const values = new Map<string, Value>();
    keys.forEach((key, index) => {
      const text = texts[index];
      if (text) values.set(key.slice(start.length), JSON.parse(text));
    });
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
    while (this.storedKeys.has(partKey(key, keys.length))) keys.push(partKey(key, keys.length));
    return keys;
  }

  private async read(key: string): Promise<string> {
    const parts = await Promise.all(this.keysOfParts(key).map(each => this.storage.getItem(each)));
    return parts.join('');
  }

  /** Storage can't set and remove in one step, so a removed entry is first set to nothing. */
  private async writeNow(entries: Record<string, unknown>): Promise<void> {
    const texts: Record<string, string> = {};
    for (const [name, value] of Object.entries(entries)) {
      const key = this.prefix + name;
      const parts = value === null ? [] : inParts(JSON.stringify(value));
      for (const old of this.keysOfParts(key)) texts[old] = '';
      parts.forEach((text, part) => (texts[partKey(key, part)] = text));
    }
    const filled = Object.keys(texts).filter(key => texts[key] !== '');
    const emptied = Object.keys(texts).filter(key => texts[key] === '');

    if (filled.length === 0) {
      await this.storage.removeMany(emptied);
    } else {
      await this.storage.setMany(texts);
      // The write has succeeded by now, and an empty entry reads as none.
      if (emptied.length > 0) await this.storage.removeMany(emptied).catch(() => {});
    }
    for (const key of filled) this.storedKeys.add(key);
    for (const key of emptied) this.storedKeys.delete(key);
  }
}
