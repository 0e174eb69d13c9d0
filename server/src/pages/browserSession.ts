import type {CookieSerializeOptions} from '@fastify/cookie';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {createHmac} from 'node:crypto';
import {closeSession, openSession, renewBrowserSession} from '../accounts/sessions';
import {HttpProblem} from '../http/problems';
import type {Policy, Services} from '../services';

const COOKIE = 'session';

export function cookieOptions(policy: Policy): CookieSerializeOptions {
  return {path: '/', httpOnly: true, sameSite: 'lax', secure: policy.publicUrl.startsWith('https')};
}

export async function signBrowserIn(
  {db, clock, policy}: Services,
  reply: FastifyReply,
  userId: string,
): Promise<void> {
  const {secret} = await openSession(db, clock(), userId, 'browser');
  void reply.setCookie(COOKIE, secret, cookieOptions(policy));
}

export async function signBrowserOut({db}: Services, reply: FastifyReply): Promise<void> {
  await closeSession(db, reply.request.cookies[COOKIE] ?? '');
  void reply.clearCookie(COOKIE);
}

export async function visitorOf(
  {db, clock}: Services,
  request: FastifyRequest,
): Promise<{id: string; name: string}> {
  const user = await renewBrowserSession(db, clock(), request.cookies[COOKIE] ?? '');
  if (!user) throw new HttpProblem(401, 'signedOut', 'Sign in first.');
  return user;
}

/**
 * The secret of the link that a form asks for. Each page has its own hidden token, so only a form
 * that is sent again, by a double tap or a reload, gets the same link.
 */
export function linkSecretFor({policy}: Services, {cookies, url, body}: FastifyRequest): string {
  const form = JSON.stringify(['link', cookies[COOKIE], url, body]);
  return createHmac('sha256', policy.secret).update(form).digest('base64url');
}
