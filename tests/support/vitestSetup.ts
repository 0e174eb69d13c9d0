import {runInServerFolder} from '../../dev/builtServer';
import {startTestServer} from './testServer.mjs';

export default async function setUp() {
  await runInServerFolder(['build.js']);
  const {env, stop} = await startTestServer();
  Object.assign(process.env, env);
  return stop;
}
