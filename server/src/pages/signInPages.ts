import type {FastifyReply} from 'fastify';
import {authorizationIn, grant} from '../accounts/authorization';
import {maySignUp} from '../accounts/companies';
import {membershipsOf} from '../accounts/members';
import {signIn} from '../accounts/passwords';
import {addressOf} from '../http/rateLimit';
import type {Routes} from '../http/Routes';
import type {Services} from '../services';
import {signBrowserIn, signBrowserOut, visitorOf} from './browserSession';
import {credentials} from './formFields';
import {pageAfterSignIn} from './returnPage';
import {show, submit} from './show';

/**
 * Sends a person who came from the app back to it, and leaves the browser signed out, since
 * phones are shared. Anyone else is signed in here.
 */
export async function letIn(
  services: Services,
  reply: FastifyReply,
  userId: string,
  page: string,
): Promise<FastifyReply> {
  const authorization = authorizationIn(reply.request.query, services.policy);
  if (authorization) return reply.redirect(await grant(services, authorization, userId), 303);
  await signBrowserIn(services, reply, userId);
  return reply.redirect(page, 303);
}

export const signInPages: Routes = async (server, services) => {
  const {db, clock, policy} = services;

  async function showForm(reply: FastifyReply, errors = {}): Promise<FastifyReply> {
    const {search} = new URL(reply.request.url, policy.publicUrl);
    return show(reply, 'signIn', {errors, search, maySignUp: await maySignUp(db, policy)});
  }

  function signInFromForm(body: unknown, reply: FastifyReply): Promise<FastifyReply> {
    return submit(
      reply,
      async () => {
        const attempt = {...credentials.parse(body), address: addressOf(reply.request)};
        const user = await signIn(db, clock(), attempt);
        return letIn(services, reply, user.id, pageAfterSignIn(reply.request));
      },
      errors => showForm(reply, errors),
    );
  }

  server.get('/', async (request, reply) => {
    const visitor = await visitorOf(services, request);
    const companies = await membershipsOf(db, visitor.id);
    return show(reply, 'home', {visitor, companies, address: policy.publicUrl});
  });

  server.get('/sign-in', (_request, reply) => showForm(reply));
  server.post('/sign-in', (request, reply) => signInFromForm(request.body, reply));

  server.get('/oauth/authorize', async (request, reply) =>
    authorizationIn(request.query, policy)
      ? showForm(reply)
      : show(reply.code(400), 'failure', {problem: 'badAuthorization'}),
  );
  server.post('/oauth/authorize', (request, reply) => signInFromForm(request.body, reply));

  server.post('/sign-out', async (_request, reply) => {
    await signBrowserOut(services, reply);
    return reply.redirect('/sign-in', 303);
  });
};
