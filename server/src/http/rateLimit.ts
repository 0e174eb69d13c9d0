import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Policy} from '../services';
import {HttpProblem} from './problems';

/** One IPv6 subscriber has a whole network of addresses, which counts as one. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function tooManyRequests(waitMs: number): HttpProblem {
  const message = `Too many requests. Try again in ${Math.ceil(waitMs / 1000)} s.`;
  return new HttpProblem(429, 'tooManyRequests', message);
}

/** A depot's phones share one IP address, so signed-in calls are counted per person. */
export async function limitRate(server: FastifyInstance, policy: Policy): Promise<void> {
  await server.register(rateLimit, {
    max: policy.requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: request => request.caller?.userId ?? addressOf(request),
    errorResponseBuilder: (_request, {ttl}) => tooManyRequests(ttl),
  });
}

/**
 * The same limit for API calls whose caller isn't known yet, so that those who are then turned
 * away count too. It goes by the token's session or, without a good token, by the address.
 */
export function limitUnknownCallers(server: FastifyInstance): void {
  const count = server.createRateLimit({
    keyGenerator: request => request.sessionId ?? addressOf(request),
  });
  server.addHook('onRequest', async (request, reply) => {
    const limit = await count(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    void reply.header('retry-after', limit.ttlInSeconds);
    throw tooManyRequests(limit.ttl);
  });
}
