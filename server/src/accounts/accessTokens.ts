import {subtle, type webcrypto} from 'node:crypto';
import {errors, jwtVerify, SignJWT} from 'jose';
import type {Services} from '../services';
import {membershipsOf} from './members';
import type {Session} from './sessions';

export const ACCESS_TOKEN_SECONDS = 3_600;

const AUDIENCE = 'draybook-api';

export type SigningKey = webcrypto.CryptoKey;

export function signingKeyOf(secret: string): Promise<SigningKey> {
  const algorithm = {name: 'HMAC', hash: 'SHA-256'};
  return subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
}

/** The name and companies in a token are for the app to show. The server reads its own tables. */
export async function issueAccessToken(
  {db, clock, policy}: Pick<Services, 'db' | 'clock' | 'policy'>,
  {id, userId}: Session,
): Promise<string> {
  const {name} = await db
    .selectFrom('users')
    .select('name')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return new SignJWT({sid: id, name, orgs: await membershipsOf(db, userId)})
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(userId)
    .setAudience(AUDIENCE)
    .setExpirationTime(new Date(clock().getTime() + ACCESS_TOKEN_SECONDS * 1000))
    .sign(await signingKeyOf(policy.secret));
}

/** The session of a token. Undefined when the token is expired, malformed or wrongly signed. */
export async function sessionIdOf(
  token: string,
  key: SigningKey,
  now: Date,
): Promise<string | undefined> {
  try {
    const options = {audience: AUDIENCE, algorithms: ['HS256'], currentDate: now};
    return (await jwtVerify<{sid: string}>(token, key, options)).payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
