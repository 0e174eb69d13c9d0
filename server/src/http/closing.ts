import type {FastifyInstance} from 'fastify';

/** As long as the largest import may take. */
const GRACE_MS = 60_000;

/**
 * Once the server is closing, hangs up on everyone as soon as no request is open. Node would wait
 * for a connection that never sent a request, and for one kept alive after its last answer.
 */
export function hangUpWhenDone(fastify: FastifyInstance): void {
  const {server} = fastify;
  let openRequests = 0;
  let isClosing = false;

  function hangUpIfDone(): void {
    if (isClosing && openRequests === 0) server.closeAllConnections();
  }

  server.on('request', (_request, response) => {
    openRequests++;
    response.once('close', () => {
      openRequests--;
      hangUpIfDone();
    });
  });
  fastify.addHook('preClose', async () => {
    isClosing = true;
    const grace = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    server.once('close', () => clearTimeout(grace));
    hangUpIfDone();
  });
}
