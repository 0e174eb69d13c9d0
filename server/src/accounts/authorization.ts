import {addMs} from '@draybook/domain';
import {z} from 'zod';
import type {Database} from '../database/schema';
import type {Policy, Services} from '../services';
import {hashOf, newSecret} from './secrets';

/** The authorization code flow with PKCE, for the one client there is: the app. */

const APP_CLIENT = 'draybook-app';
export const APP_REDIRECT = 'com.draybook.app:/oauth';

const CODE_LIFETIME_MS = 2 * 60_000;

const authorizationRequest = z.object({
  client_id: z.literal(APP_CLIENT),
  response_type: z.literal('code'),
  redirect_uri: z.string(),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256'),
  state: z.string().max(500).optional(),
});

export type AuthorizationRequest = z.infer<typeof authorizationRequest>;

/** The app's request in a page's query, if there is a good one. */
export function authorizationIn(query: unknown, policy: Policy): AuthorizationRequest | undefined {
  const request = authorizationRequest.safeParse(query).data;
  return request && policy.allowsRedirect(request.redirect_uri) ? request : undefined;
}

/** The address that takes a person who just signed in back to the app. */
export async function grant(
  {db, clock}: Services,
  request: AuthorizationRequest,
  userId: string,
): Promise<string> {
  const code = newSecret();
  await db
    .insertInto('authorizationCodes')
    .values({
      codeHash: hashOf(code),
      userId,
      redirectUri: request.redirect_uri,
      codeChallenge: request.code_challenge,
      expiresAt: addMs(clock(), CODE_LIFETIME_MS),
    })
    .execute();
  const answer = new URLSearchParams(request.state ? {code, state: request.state} : {code});
  return `${request.redirect_uri}?${answer}`;
}

/** The person whom a code was granted to. The first try uses the code up, right or wrong. */
export async function redeem(
  db: Database,
  now: Date,
  given: {code: string; code_verifier: string; redirect_uri: string},
): Promise<string | undefined> {
  const granted = await db
    .deleteFrom('authorizationCodes')
    .where('codeHash', '=', hashOf(given.code))
    .where('expiresAt', '>', now.toISOString())
    .returningAll()
    .executeTakeFirst();
  const isProven =
    granted?.codeChallenge === hashOf(given.code_verifier) &&
    granted.redirectUri === given.redirect_uri;
  return isProven ? granted.userId : undefined;
}
