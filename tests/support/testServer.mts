import {startDevServer} from '../../dev/devServer';
import {startReleaseServers} from './releaseServers.mjs';
import {createTestDatabase} from './testDatabase.mjs';

/** One server for a whole test run. Tests stay apart by making a company each. */
export async function startTestServer() {
  const database = await createTestDatabase();
  const server = await startDevServer({databaseUrl: database.url});
  const releases = await startReleaseServers();
  return {
    env: {
      TEST_SERVER_URL: server.url,
      TEST_DATABASE_URL: database.url,
      TEST_RELEASES_URL: releases.url,
    },
    async stop() {
      await releases.close();
      await server.close();
      await database.drop();
    },
  };
}
