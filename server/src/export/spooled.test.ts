import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {finished} from 'node:stream/promises';
import {expect, test} from 'vitest';
import {spooled} from './spooled';

const MEGABYTE = 1024 * 1024;

test('the writer finishes while the reader is paused, and nothing is lost', async () => {
  const source = Readable.from([1, 2, 3].map(fill => Buffer.alloc(MEGABYTE, fill)));
  const reader = spooled(() => source);

  const first = await reader.next();
  await finished(source);

  expect(first.value.length + (await buffer(reader)).length).toBe(3 * MEGABYTE);
});

test('a writer that fails fails the reader, so half a file never passes for a whole one', async () => {
  async function* failing() {
    yield 'half';
    throw new Error('The database is gone');
  }

  await expect(buffer(spooled(() => Readable.from(failing())))).rejects.toThrow('database is gone');
});

test('a reader that leaves ends the writer', async () => {
  const source = new Readable({read() {}});
  source.push('start');
  const reader = spooled(() => source);

  await reader.next();
  await reader.return(undefined);

  expect(source.destroyed).toBe(true);
});
