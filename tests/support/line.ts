import {once} from 'node:events';
import {Agent, createServer, request} from 'node:http';

const proxies = [];
const agent = new Agent({keepAlive: true});

afterEach(() => {
  for (const proxy of proxies.splice(0)) proxy.close().closeAllConnections();
  agent.destroy();
});

// RTK Query leaves a 500 ms timer behind, and Jest warns of a worker that it keeps alive.
afterAll(() => new Promise(resolve => setTimeout(resolve, 500)));

/** The connection between one phone and the test server, which a test can break. */
export async function openLine(serverUrl) {
  const line = {
    url: '',
    isCut: false,
    /** The path of every request that reached the server. */
    passed: [],
    /** Each is used once, on the next request to its path: 'loseRequest', 'loseReply' or an answer. */
    faults: [],
  };

  const proxy = createServer((incoming, outgoing) => {
    const index = line.faults.findIndex(({path}) => incoming.url.startsWith(path));
    const fault = index < 0 || line.isCut ? null : line.faults.splice(index, 1)[0].fault;
    if (line.isCut || fault === 'loseRequest') return outgoing.destroy();
    if (fault?.status) return outgoing.writeHead(fault.status).end(fault.body);

    line.passed.push(incoming.url);
    const {method, headers} = incoming;
    const onward = request(serverUrl + incoming.url, {method, headers, agent}, answer => {
      if (fault === 'loseReply') answer.resume().on('end', () => outgoing.destroy());
      else answer.pipe(outgoing.writeHead(answer.statusCode, answer.headers));
    });
    incoming.pipe(onward.on('error', () => outgoing.destroy()));
  });
  proxy.keepAliveTimeout = 0;
  proxies.push(proxy);
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  line.url = `http://127.0.0.1:${proxy.address().port}`;
  return line;
}
