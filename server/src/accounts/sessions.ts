import {addMs, DAY_MS} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import type {Database} from '../database/schema';
import {hashOf, newSecret} from './secrets';

/** It starts again with each refresh or page. A browser's is short, since phones are shared. */
const LIFETIME_MS = {app: 90 * DAY_MS, browser: 15 * 60_000};

/** The secret is the app's refresh token or the browser's cookie. */
export type Session = {id: string; userId: string; secret: string};

export async function openSession(
  db: Database,
  now: Date,
  userId: string,
  kind: 'app' | 'browser',
): Promise<Session> {
  const [id, secret] = [randomUUID(), newSecret()];
  await db
    .insertInto('sessions')
    .values({
      id,
      userId,
      kind,
      secretHash: hashOf(secret),
      expiresAt: addMs(now, LIFETIME_MS[kind]),
    })
    .execute();
  return {id, userId, secret};
}

/** The used secret stays good until the new one is used, because the reply may never arrive. */
export async function rotateAppSession(
  db: Database,
  now: Date,
  used: string,
): Promise<Session | undefined> {
  const secret = newSecret();
  const session = await db
    .updateTable('sessions')
    .set({
      secretHash: hashOf(secret),
      previousSecretHash: hashOf(used),
      expiresAt: addMs(now, LIFETIME_MS.app),
    })
    .where('kind', '=', 'app')
    .where('expiresAt', '>', now.toISOString())
    .where(eb => eb.or({secretHash: hashOf(used), previousSecretHash: hashOf(used)}))
    .returning(['id', 'userId'])
    .executeTakeFirst();
  return session && {...session, secret};
}

export function renewBrowserSession(
  db: Database,
  now: Date,
  secret: string,
): Promise<{id: string; name: string} | undefined> {
  return db
    .updateTable('sessions')
    .from('users')
    .set({expiresAt: addMs(now, LIFETIME_MS.browser)})
    .returning(['users.id', 'users.name'])
    .whereRef('users.id', '=', 'sessions.userId')
    .where('kind', '=', 'browser')
    .where('secretHash', '=', hashOf(secret))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
}

/** Also signs the person out of every browser, since the app opens People in the phone's own. */
export async function closeSession(db: Database, secret: string): Promise<void> {
  const closed = await db
    .deleteFrom('sessions')
    .where(eb => eb.or({secretHash: hashOf(secret), previousSecretHash: hashOf(secret)}))
    .returning('userId')
    .executeTakeFirst();
  if (!closed) return;
  await db
    .deleteFrom('sessions')
    .where(eb => eb.and({userId: closed.userId, kind: 'browser'}))
    .execute();
}
