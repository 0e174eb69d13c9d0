import type {Period} from '@draybook/domain';
import {sql} from 'kysely';
import {once} from 'node:events';
import {PassThrough, type Readable} from 'node:stream';
import pLimit from 'p-limit';
import {ZipFile} from 'yazl';
import type {Caller} from '../accounts/caller';
import {inScope, type Scope} from '../reports/scope';
import type {Services} from '../services';
import {BYTE_ORDER_MARK, csvWriter} from './csv';
import {csvFiles} from './files';
import {readNames} from './names';

/** Each holds a connection of the pool while it is written, and the others wait. */
const fewAtOnce = pLimit(3);

async function addFiles(
  zip: ZipFile,
  scope: Scope,
  caller: Caller,
  signal: AbortSignal,
): Promise<void> {
  // A cursor is otherwise planned to give its first rows soon, and not all of them.
  await sql`set local cursor_tuple_fraction = 1`.execute(scope.db);
  const names = await readNames(scope);
  const csvOf = csvWriter(caller);
  for (const file of csvFiles) {
    const entry = new PassThrough();
    zip.addReadStream(entry, file.name);
    entry.write(BYTE_ORDER_MARK);
    for await (const rows of file.pages(scope, names)) {
      signal.throwIfAborted();
      if (!entry.write(csvOf(rows))) await once(entry, 'drain', {signal});
    }
    entry.end();
  }
}

/**
 * Every file, read from one snapshot so that they agree. Its transaction waits for the stream's
 * reader, which therefore mustn't pause. Destroying the stream ends the work.
 */
export function zipOf(services: Services, caller: Caller, period: Period): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const closed = new AbortController();
  output.once('close', () => closed.abort());

  fewAtOnce(() =>
    inScope(services, caller, period, scope => addFiles(zip, scope, caller, closed.signal)),
  ).then(
    () => zip.end(),
    (error: Error) => output.destroy(error),
  );
  return output;
}
