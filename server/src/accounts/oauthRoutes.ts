import formbody from '@fastify/formbody';
import {z} from 'zod';
import type {Routes} from '../http/Routes';
import type {Services} from '../services';
import {ACCESS_TOKEN_SECONDS, issueAccessToken} from './accessTokens';
import {redeem} from './authorization';
import {closeSession, openSession, rotateAppSession, type Session} from './sessions';

const tokenRequest = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    code_verifier: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({grant_type: z.literal('refresh_token'), refresh_token: z.string()}),
]);

async function sessionFor(
  {db, clock}: Services,
  request: z.infer<typeof tokenRequest>,
): Promise<Session | undefined> {
  if (request.grant_type === 'refresh_token') {
    return rotateAppSession(db, clock(), request.refresh_token);
  }
  const userId = await redeem(db, clock(), request);
  return userId ? openSession(db, clock(), userId, 'app') : undefined;
}

export const oauthRoutes: Routes = async (server, services) => {
  await server.register(formbody);

  server.get('/.well-known/oauth-authorization-server', {schema: {hide: true}}, async () => {
    const issuer = services.policy.publicUrl;
    return {
      issuer,
      authorization_endpoint: `${issuer}/oauth/authorize`,
      token_endpoint: `${issuer}/oauth/token`,
      revocation_endpoint: `${issuer}/oauth/revoke`,
      response_types_supported: ['code'],
      grant_types_supported: ['authorization_code', 'refresh_token'],
      code_challenge_methods_supported: ['S256'],
      token_endpoint_auth_methods_supported: ['none'],
    };
  });

  server.post(
    '/oauth/token',
    {
      schema: {
        summary: 'Trade a code or a refresh token for tokens',
        security: [],
        body: tokenRequest,
      },
    },
    async (request, reply) => {
      const session = await sessionFor(services, request.body);
      if (!session) return reply.code(400).send({error: 'invalid_grant'});
      return reply.header('cache-control', 'no-store').send({
        token_type: 'Bearer',
        access_token: await issueAccessToken(services, session),
        expires_in: ACCESS_TOKEN_SECONDS,
        refresh_token: session.secret,
      });
    },
  );

  server.post(
    '/oauth/revoke',
    {schema: {summary: 'Sign out', security: [], body: z.object({token: z.string()})}},
    async request => {
      await closeSession(services.db, request.body.token);
      return {};
    },
  );
};
