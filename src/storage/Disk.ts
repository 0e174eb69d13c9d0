import type {Storage} from '../device/Device';
import {Failure} from '../services/problems';
import {inParts} from './inParts';

/**
 * What one key holds: values that are each stored as a line of JSON. Most keys have one, and none
 * removes the key. A piece that is the same object as in the last write isn't written again.
 */
export type Pieces = readonly unknown[];

/** A piece takes one or more of the key's parts: `<key>`, `<key>#1`, … */
type StoredPiece = {value: unknown; firstPart: number; parts: number};

type Layout = {pieces: StoredPiece[]; parts: number};

const PART_MARK = '#';

function failed(cause: unknown): never {
  throw new Failure({code: 'notSaved'}, cause);
}

/** One person's values in one company. Each call rejects with a `Failure` when the storage fails. */
export class Disk {
  private lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly layouts: Map<string, Layout>,
  ) {}

  static async open(storage: Storage, prefix: string): Promise<Disk> {
    const layouts = new Map<string, Layout>();
    for (const name of await storage.getAllKeys().catch(failed)) {
      if (!name.startsWith(prefix)) continue;
      const [key = '', part = 0] = name.slice(prefix.length).split(PART_MARK);
      const parts = Math.max(Number(part) + 1, layouts.get(key)?.parts ?? 0);
      layouts.set(key, {pieces: [], parts});
    }
    return new Disk(storage, prefix, layouts);
  }

  keysIn(folder: string): string[] {
    return [...this.layouts.keys()].filter(key => key.startsWith(folder));
  }

  /** What is stored, also when it is damaged. */
  async readText(key: string): Promise<string> {
    return (await this.readParts(key)).join('');
  }

  /** Throws a `SyntaxError` when what is stored is damaged. */
  async read(key: string): Promise<Pieces> {
    const parts = await this.readParts(key);
    const texts = parts.filter(Boolean);
    const starts = texts.flatMap((text, part) => (part === 0 || text[0] === '\n' ? part : []));
    const pieces = starts.map((firstPart, index) => {
      const own = texts.slice(firstPart, starts[index + 1]);
      return {value: JSON.parse(own.join('')), firstPart, parts: own.length};
    });
    if (parts.length > 0) this.layouts.set(key, {pieces, parts: parts.length});
    return pieces.map(piece => piece.value);
  }

  /** Writes all the keys or none, after every earlier write. */
  write(values: Record<string, Pieces>): Promise<void> {
    const writeNow = (): Promise<void> => this.writeNow(values);
    const done = this.lastWrite.then(writeNow, writeNow);
    this.lastWrite = done;
    return done;
  }

  private nameOf(key: string, part: number): string {
    return this.prefix + (part === 0 ? key : key + PART_MARK + part);
  }

  private readParts(key: string): Promise<string[]> {
    const reads = Array.from({length: this.layouts.get(key)?.parts ?? 0}, (_, part) =>
      this.storage.getItem(this.nameOf(key, part)).then(text => text ?? '', failed),
    );
    return Promise.all(reads);
  }

  /** Adds the parts that have to be written to `texts`. One that is left over is set to nothing. */
  private layOut(key: string, values: Pieces, texts: Record<string, string>): Layout {
    const before = this.layouts.get(key) ?? {pieces: [], parts: 0};
    const after: Layout = {pieces: [], parts: 0};
    for (const [index, value] of values.entries()) {
      const firstPart = after.parts;
      let piece = before.pieces[index];
      if (!piece || piece.value !== value || piece.firstPart !== firstPart) {
        const parts = inParts((index > 0 ? '\n' : '') + JSON.stringify(value));
        parts.forEach((text, part) => (texts[this.nameOf(key, firstPart + part)] = text));
        piece = {value, firstPart, parts: parts.length};
      }
      after.pieces.push(piece);
      after.parts += piece.parts;
    }
    for (let part = after.parts; part < before.parts; part++) texts[this.nameOf(key, part)] = '';
    return after;
  }

  private async writeNow(values: Record<string, Pieces>): Promise<void> {
    const texts: Record<string, string> = {};
    const layouts = Object.entries(values).map(
      ([key, pieces]) => [key, this.layOut(key, pieces, texts)] as const,
    );
    await this.store(texts).catch(failed);
    for (const [key, layout] of layouts) {
      if (layout.parts > 0) this.layouts.set(key, layout);
      else this.layouts.delete(key);
    }
  }

  /** Storage can't set and remove in one step, so a removed part is first set to nothing. */
  private async store(texts: Record<string, string>): Promise<void> {
    const emptied = Object.keys(texts).filter(name => texts[name] === '');
    const onlyRemoves = emptied.length === Object.keys(texts).length;
    if (!onlyRemoves) await this.storage.setMany(texts);
    if (emptied.length === 0) return;
    const removal = this.storage.removeMany(emptied);
    // Once the parts are empty the write has succeeded, since they read as none.
    await (onlyRemoves ? removal : removal.catch(() => {}));
  }
}
