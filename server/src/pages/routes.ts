import cookie from '@fastify/cookie';
import csrf from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import view from '@fastify/view';
import {Eta} from 'eta';
import {authorizationIn} from '../accounts/authorization';
import {folders} from '../folders';
import type {Routes} from '../http/Routes';
import {administratorPages} from './administratorPages';
import {cookieOptions} from './browserSession';
import {companyPages} from './companyPages';
import {exportPages} from './exportPages';
import {rememberLanguage} from './language';
import {linkPages} from './linkPages';
import {showFailure} from './show';
import {signInPages} from './signInPages';

/** A browser applies `form-action` to the redirect after a form too, so it must name the app. */
function contentPolicy(redirectUri: string | undefined): string {
  const app = redirectUri ? new URL(redirectUri).protocol : '';
  return `default-src 'self'; script-src 'none'; base-uri 'none'; frame-ancestors 'none'; form-action 'self' ${app}`;
}

/** The hosted pages: plain forms, with no script. */
export const pageRoutes: Routes = async (server, services) => {
  const {policy} = services;
  await server.register(cookie, {secret: policy.secret});
  await server.register(formbody, {bodyLimit: 16 * 1024});
  await server.register(csrf, {cookieOpts: {...cookieOptions(policy), signed: true}});
  await server.register(view, {engine: {eta: new Eta()}, root: folders.views, production: true});
  await server.register(staticFiles, {
    root: [folders.styles, folders.appAssets],
    prefix: '/assets/',
    maxAge: '1h',
  });

  server.addHook('onRoute', route => {
    route.schema = {...route.schema, hide: true};
  });
  server.addHook('onRequest', async (request, reply) => {
    const redirectUri = authorizationIn(request.query, policy)?.redirect_uri;
    void reply.header('content-security-policy', contentPolicy(redirectUri));
    rememberLanguage(reply, policy);
  });
  server.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST') server.csrfProtection(request, reply, done);
    else done();
  });
  server.setErrorHandler(showFailure);

  for (const pages of [signInPages, companyPages, administratorPages, exportPages, linkPages]) {
    await server.register(pages, services);
  }
};
