import {createScratchDatabase} from '../../dev/database';
import {startDevServer} from '../../dev/devServer';

/** One server for a whole test run. Tests stay apart by making a company each. */
export async function startTestServer() {
  const database = await createScratchDatabase('test');
  const server = await startDevServer({databaseUrl: database.url});
  return {
    env: {TEST_SERVER_URL: server.url, TEST_DATABASE_URL: database.url},
    async stop() {
      await server.close();
      await database.drop();
    },
  };
}
