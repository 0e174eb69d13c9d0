import {once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {expect, test, vi} from 'vitest';
import {newInstallation, start} from './installation';

async function connectionTo(url) {
  const socket = connect(new URL(url).port, '127.0.0.1');
  await once(socket, 'connect');
  return socket;
}

/** It hangs up at once, since a closing server resets a connection that it hasn't taken yet. */
async function knockAt(url) {
  (await connectionTo(url)).destroy();
}

test('it shuts down while a connection that has sent nothing is open', async () => {
  const {url, stop} = await start(await newInstallation());
  await connectionTo(url);
  await fetch(`${url}/health`);

  expect((await stop()).exitCode).toBe(0);
});

test('it answers a request that is under way, and then shuts down', async () => {
  const {url, stop} = await start(await newInstallation());
  const socket = await connectionTo(url);
  const body = '{"token":"none"}';
  const head = [
    'POST /oauth/revoke HTTP/1.1',
    'Host: draybook',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Expect: 100-continue',
  ];
  socket.write(`${head.join('\r\n')}\r\n\r\n`);
  await once(socket, 'readable');

  const stopped = stop();
  await vi.waitFor(() => expect(knockAt(url)).rejects.toThrow('ECONNREFUSED'), 10_000);
  socket.write(body);

  expect(await text(socket)).toContain('200 OK');
  expect((await stopped).exitCode).toBe(0);
});
