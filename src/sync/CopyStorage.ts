import {emptyBooks, type Books} from '@draybook/domain';
import type {Storage} from '../device/Device';
import type {Copy} from '../features/copySlice';

/** Android can't read back an entry over 2 MB. This many characters are under 1 MB in UTF-8. */
const PART_LENGTH = 300_000;

const tables = Object.keys(emptyBooks()) as (keyof Books)[];

type Index = Omit<Copy, 'books'> & {parts: Partial<Record<keyof Books, number>>};

function inParts(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const part = text.slice(start, start + PART_LENGTH);
    const endsInHalfACharacter = /[\uD800-\uDBFF]/.test(part.slice(-1));
    parts.push(endsInHalfACharacter ? part.slice(0, -1) : part);
    start += endsInHalfACharacter ? part.length - 1 : part.length;
  }
  return parts;
}

function partKeys(key: string, table: string, count = 0): string[] {
  return Array.from({length: count}, (_, part) => `${key}/${table}/${part}`);
}

/**
 * The storage engine that redux-persist keeps the copy in. Each table has keys of its own and is
 * written only when it has changed, in one step with the cursor.
 */
export class CopyStorage {
  private saved: {books?: Books; parts: Index['parts']} = {parts: {}};

  constructor(private readonly storage: Storage) {}

  /** A copy that can't be read whole counts as none, and is pulled afresh. */
  getItem(key: string): Promise<Copy | undefined> {
    return this.read(key).catch(() => undefined);
  }

  /** If it fails, the copy on disk stays whole at its older cursor, and the next pull writes again. */
  setItem(key: string, copy: Copy): Promise<void> {
    return this.write(key, copy).catch(() => {});
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(key);
  }

  private async write(key: string, {books, cursor, syncedAt}: Copy): Promise<void> {
    // After a failed read, redux-persist would save the empty copy over the good one.
    if (!syncedAt) return;

    const parts = {...this.saved.parts};
    const entries: Record<string, string> = {};
    const spare: string[] = [];
    for (const table of tables.filter(each => books[each] !== this.saved.books?.[each])) {
      const texts = inParts(JSON.stringify(books[table]));
      texts.forEach((text, part) => (entries[`${key}/${table}/${part}`] = text));
      spare.push(...partKeys(key, table, parts[table]).slice(texts.length));
      parts[table] = texts.length;
    }
    await this.storage.setMany({...entries, [key]: JSON.stringify({cursor, syncedAt, parts})});
    this.saved = {books, parts};
    if (spare.length > 0) await this.storage.removeMany(spare);
  }

  private async read(key: string): Promise<Copy | undefined> {
    const indexText = await this.storage.getItem(key);
    if (!indexText) return undefined;
    const {parts, cursor, syncedAt}: Index = JSON.parse(indexText);

    const books = emptyBooks();
    const stored = tables.filter(table => parts[table]);
    for (const table of stored) {
      const keys = partKeys(key, table, parts[table]);
      const texts = await Promise.all(keys.map(each => this.storage.getItem(each)));
      if (texts.includes(null)) return undefined;
      books[table] = JSON.parse(texts.join(''));
    }
    // A table that is new since the copy was saved has to be pulled from the start.
    if (stored.length < tables.length) return {books, cursor: null, syncedAt};
    this.saved = {books, parts};
    return {books, cursor, syncedAt};
  }
}
