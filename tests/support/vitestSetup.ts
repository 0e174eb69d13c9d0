import {startTestServer} from './testServer.mjs';

export default async function setUp() {
  const {env, stop} = await startTestServer();
  Object.assign(process.env, env);
  return stop;
}
