import type {FastifyServerOptions} from 'fastify';

/** Logs a route's pattern and not its address, which may hold an invite or a reset link. */
export const productionLog: FastifyServerOptions['logger'] = {
  serializers: {
    req: request => ({method: request.method, route: request.routeOptions.url, ip: request.ip}),
    // A database error also carries the values of the row that it refused.
    err: error => ({type: error.name, message: error.message, stack: error.stack ?? ''}),
  },
};
