import {runInServerFolder, startBuiltServer} from '../../dev/builtServer';
import {DEV_SECRET} from '../../dev/devServer';
import {createTestDatabase, migrated} from './testDatabase.mjs';
import {startTestServer} from './testServer.mjs';

export default async function setUp() {
  const [testServer, template] = await Promise.all([
    startTestServer(),
    createTestDatabase().then(migrated),
    runInServerFolder(['build.js']),
  ]);
  // It shares the test server's database and secret, so a company made there works here.
  const builtServer = await startBuiltServer({
    DATABASE_URL: testServer.env.TEST_DATABASE_URL,
    SECRET: DEV_SECRET,
    PUBLIC_URL: 'https://draybook.example.com',
    PORT: '0',
  });
  Object.assign(process.env, testServer.env, {
    TEST_TEMPLATE_URL: template.url,
    TEST_BUILT_SERVER_URL: builtServer.url,
  });

  return async () => {
    await builtServer.stop();
    await Promise.all([testServer.stop(), template.drop()]);
  };
}
