import {describeLogins} from './demo/people';
import {startDevServer} from './devServer';
import {startPreview} from './preview/startPreview';
import {runCommand} from './runCommand';
import {databaseUrl, host, port, previewPort} from './settings';

runCommand(async () => {
  const server = await startDevServer({databaseUrl, host, port, withDemo: true});
  const preview = await startPreview({serverUrl: server.url, port: previewPort});
  console.log(`\nDraybook is running.\n\n  App     ${preview.url}\n  Server  ${server.url}\n`);
  console.log(describeLogins());
});
