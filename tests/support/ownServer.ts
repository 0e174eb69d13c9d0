import {onTestFinished} from 'vitest';
import {startDevServer} from '../../dev/devServer';

/** A server for one test, on the run's database, with a clock that the test moves. */
export async function ownServer(options = {}) {
  let aheadMs = 0;
  const server = await startDevServer({
    databaseUrl: process.env.TEST_DATABASE_URL,
    clock: () => new Date(Date.now() + aheadMs),
    ...options,
  });
  onTestFinished(server.close);
  return {...server, db: server.services.db, wait: ms => (aheadMs += ms)};
}
