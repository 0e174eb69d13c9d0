import {subtle, type webcrypto} from 'node:crypto';
import {errors, jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import type {Services} from '../services';
import {membershipsOf} from './members';
import type {Session} from './sessions';

export const ACCESS_TOKEN_SECONDS = 3_600;

const AUDIENCE = 'draybook-api';

const MOST_TOKENS_KEPT = 10_000;

type Claims = {sid: string; exp: number};

function signingKeyOf(secret: string): Promise<webcrypto.CryptoKey> {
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

/** A phone sends the same token for an hour, so each signature is checked only once. */
export class TokenReader {
  private readonly verified = new LRUCache<string, Claims>({max: MOST_TOKENS_KEPT});

  constructor(private readonly secret: string) {}

  /** Undefined when the token is expired, malformed or wrongly signed. */
  async sessionIdOf(token: string, now: Date): Promise<string | undefined> {
    const claims = this.verified.get(token) ?? (await this.verify(token, now));
    return claims && now.getTime() < claims.exp * 1000 ? claims.sid : undefined;
  }

  private async verify(token: string, now: Date): Promise<Claims | undefined> {
    try {
      const options = {audience: AUDIENCE, algorithms: ['HS256'], currentDate: now};
      const {payload} = await jwtVerify<Claims>(token, await signingKeyOf(this.secret), options);
      this.verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }
}
