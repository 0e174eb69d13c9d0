import type {Storage} from '../device/Device';

/** The part of the phone's storage that belongs to one person in one company. Values are JSON. */
export class Shelf {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  /** Every value in a folder, by the rest of its key. It throws rather than leave one out. */
  async readFolder<Value>(folder: string): Promise<Map<string, Value>> {
    const start = `${this.prefix}${folder}/`;
    const keys = (await this.storage.getAllKeys()).filter(key => key.startsWith(start));
    const texts = await Promise.all(keys.map(key => this.storage.getItem(key)));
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

  /** Storage can't set and remove in one step, so a removed entry is first set to nothing. */
  private async writeNow(entries: Record<string, unknown>): Promise<void> {
    const texts = Object.entries(entries).map(
      ([key, value]) => [this.prefix + key, value === null ? '' : JSON.stringify(value)] as const,
    );
    const emptied = texts.filter(([, text]) => text === '').map(([key]) => key);
    if (emptied.length === texts.length) return this.storage.removeMany(emptied);

    await this.storage.setMany(Object.fromEntries(texts));
    // The write has succeeded by now, and an empty entry reads as none.
    if (emptied.length > 0) await this.storage.removeMany(emptied).catch(() => {});
  }
}
