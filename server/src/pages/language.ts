import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {languageOf} from '../languages';
import type {Policy} from '../services';
import {cookieOptions} from './browserSession';
import {en, type Words} from './words/en';
import {es} from './words/es';

const COOKIE = 'language';

const languageHint = z.object({ui_locales: z.string()});

function appLanguageOf({query}: FastifyRequest): string | undefined {
  return languageHint.safeParse(query).data?.ui_locales;
}

/** The app names its language. Otherwise the browser's first one counts. */
export function wordsFor(request: FastifyRequest): Words {
  const wanted =
    appLanguageOf(request) ?? request.cookies[COOKIE] ?? request.headers['accept-language'];
  return {en, es}[languageOf(wanted)];
}

/** The app names it only for the page that it opens, and those that follow keep it. */
export function rememberLanguage(reply: FastifyReply, policy: Policy): void {
  if (!appLanguageOf(reply.request)) return;
  void reply.setCookie(COOKIE, wordsFor(reply.request).language, cookieOptions(policy));
}
