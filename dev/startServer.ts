import {describeLogins} from './demo/people';
import {startDevServer} from './devServer';
import {runCommand} from './runCommand';
import {databaseUrl, host, port} from './settings';

runCommand(async () => {
  const server = await startDevServer({databaseUrl, host, port, withDemo: true});
  console.log(`\nDraybook's server is running at ${server.url}\n`);
  console.log(describeLogins());
});
