import {runCommand} from '../../dev/runCommand';
import {startTestServer} from './testServer.mjs';

runCommand(async () => {
  const {env, stop} = await startTestServer();
  process.once('disconnect', stop);
  process.send(env);
});
