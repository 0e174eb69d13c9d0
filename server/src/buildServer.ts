import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, {type FastifyInstance, type FastifyServerOptions} from 'fastify';
import {jsonSchemaTransform, validatorCompiler} from 'fastify-type-provider-zod';
import serverPackage from '../package.json' with {type: 'json'};
import {aboutRoutes} from './aboutRoutes';
import {oauthRoutes} from './accounts/oauthRoutes';
import {apiRoutes} from './apiRoutes';
import {mustBeOfSaneShape} from './http/bodyShape';
import {hangUpWhenDone} from './http/closing';
import {answerWithProblem, HttpProblem} from './http/problems';
import {limitRate} from './http/rateLimit';
import {pageRoutes} from './pages/routes';
import type {Services} from './services';

const BODY_LIMIT_BYTES = 1024 * 1024;

export async function buildServer(
  services: Services,
  options: Pick<FastifyServerOptions, 'logger' | 'trustProxy'> = {},
): Promise<FastifyInstance> {
  const server = Fastify({...options, bodyLimit: BODY_LIMIT_BYTES, requestTimeout: 5 * 60_000});
  hangUpWhenDone(server);
  server.addHook('preValidation', async request => mustBeOfSaneShape(request.body));
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(answerWithProblem);

  // The hosted pages set their own content policy, since a sign-in form ends in the app.
  await server.register(helmet, {contentSecurityPolicy: false});
  // Answers are mostly ids, which a higher level takes far longer over and hardly shrinks.
  await server.register(compress, {
    globalDecompression: false,
    encodings: ['gzip'],
    zlibOptions: {level: 1},
  });
  await limitRate(server, services.policy);
  server.setNotFoundHandler({preValidation: server.rateLimit()}, () => {
    throw new HttpProblem(404, 'notFound', 'There is nothing at this address.');
  });
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Draybook', version: serverPackage.version},
      components: {
        securitySchemes: {
          token: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
          company: {type: 'apiKey', in: 'header', name: 'X-Org-Id'},
        },
      },
      security: [{token: [], company: []}],
    },
  });

  for (const routes of [aboutRoutes, apiRoutes, oauthRoutes, pageRoutes]) {
    await server.register(routes, services);
  }
  return server;
}
