import type {CookieSerializeOptions} from '@fastify/cookie';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {closeSession, openSession, userOfBrowser} from '../accounts/sessions';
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
  const user = await userOfBrowser(db, clock(), request.cookies[COOKIE] ?? '');
  if (!user) throw new HttpProblem(401, 'signedOut', 'Sign in first.');
  return user;
}
