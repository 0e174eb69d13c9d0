import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import type {Services} from '../services';

/** A group of routes, whose requests are checked and typed by zod schemas. */
export type Routes = FastifyPluginAsyncZod<Services>;
