import {onTestFinished} from 'vitest';
import {createScratchDatabase} from '../../dev/database';
import {startDevServer} from '../../dev/devServer';

/**
 * The address of an empty database for one test. Whatever runs housekeeping needs one: on the
 * run's database, it would delete the sessions of tests whose clock is in the past.
 */
export async function ownDatabase() {
  const database = await createScratchDatabase('test');
  onTestFinished(database.drop);
  return database.url;
}

/** A server for one test, on the run's database, with a clock that the test moves. */
export async function ownServer(options = {}, atTheEnd = onTestFinished) {
  let aheadMs = 0;
  const server = await startDevServer({
    databaseUrl: process.env.TEST_DATABASE_URL,
    clock: () => new Date(Date.now() + aheadMs),
    ...options,
  });
  atTheEnd(() => server.close());
  return {...server, db: server.services.db, wait: ms => (aheadMs += ms)};
}
