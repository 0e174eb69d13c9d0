import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';

/** An SMS gateway for one test, which keeps the requests that it gets. */
export async function localGateway(answer = reply => reply.writeHead(202).end()) {
  const requests = [];
  const server = createServer(async (request, reply) => {
    const {method, url, headers} = request;
    requests.push({method, url, headers, body: await text(request)});
    answer(reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {url: `http://127.0.0.1:${server.address().port}/send`, requests};
}
