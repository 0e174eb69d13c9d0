import type {Login} from './client';
import {runCommand} from './runCommand';
import {host, port} from './settings';

runCommand(async () => {
  const serverUrl = `http://${host}:${port}`;
  const response = await fetch(`${serverUrl}/dev/tokens/${process.argv[2]}`, {
    method: 'POST',
  }).catch(() => {
    throw new Error(`No dev server answers at ${serverUrl}. Start one with "npm run dev:server".`);
  });
  if (!response.ok) throw new Error('Usage: npm run -s token -- manager|keeper|rep|driver');
  const {accessToken, orgId}: Login = await response.json();
  console.log(JSON.stringify({token: accessToken, orgId}));
});
