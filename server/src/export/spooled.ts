import {randomUUID} from 'node:crypto';
import {open, unlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Readable} from 'node:stream';
import {setTimeout} from 'node:timers/promises';

const CHUNK_BYTES = 64 * 1024;
const PAUSE_MS = 25;

/** Passes a stream on through a temporary file, so that a slow reader never holds up its writer. */
export async function* spooled(start: () => Readable): AsyncGenerator<Buffer> {
  const path = join(tmpdir(), `draybook-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  // Without a name, the file is gone as soon as it is closed or the server ends.
  await unlink(path);

  const source = start();
  const written = writeFile(file, source);
  let isWriting = true;
  const ended = Promise.allSettled([written]).then(() => (isWriting = false));
  const buffer = Buffer.alloc(CHUNK_BYTES);
  try {
    for (let position = 0; ;) {
      const mayGrow = isWriting;
      const {bytesRead} = await file.read({buffer, position});
      position += bytesRead;
      if (bytesRead > 0) yield Buffer.copyBytesFrom(buffer, 0, bytesRead);
      else if (mayGrow) await setTimeout(PAUSE_MS);
      else return await written;
    }
  } finally {
    source.destroy();
    await ended;
    await file.close();
  }
}
