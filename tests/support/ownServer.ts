import {onTestFinished} from 'vitest';
import {startDevServer} from '../../dev/devServer';
import {createTestDatabase} from './testDatabase.mjs';

function forThisTest(database) {
  onTestFinished(database.drop);
  return database.url;
}

/** The address of a database for one test, without even tables. */
export async function emptyDatabase() {
  return forThisTest(await createTestDatabase());
}

/**
 * The address of a migrated database for one test. Whatever runs housekeeping needs one: on the
 * run's database, it would delete the sessions of tests whose clock is in the past.
 */
export async function ownDatabase() {
  return forThisTest(await createTestDatabase(process.env.TEST_TEMPLATE_URL));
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
