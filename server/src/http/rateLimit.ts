import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import type {Policy} from '../services';
import {HttpProblem} from './problems';

/** A depot's phones share one IP address, so signed-in calls are counted per person. */
export async function limitRate(server: FastifyInstance, policy: Policy): Promise<void> {
  await server.register(rateLimit, {
    max: policy.requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: request => request.caller?.userId ?? request.ip,
    errorResponseBuilder: (_request, {after}) =>
      new HttpProblem(429, 'tooManyRequests', `Too many requests. Try again in ${after}.`),
  });
}
