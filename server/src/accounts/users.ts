import {randomUUID} from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import {sql} from 'kysely';
import type {Database, Schema} from '../database/schema';
import {AccountProblem} from './AccountProblem';
import {later, newSecret} from './secrets';

export const SHORTEST_PASSWORD = 10;
const ATTEMPTS_ALLOWED = 10;
const ATTEMPT_WINDOW_MS = 15 * 60_000;

export type User = Schema['users'];
export type Credentials = {email: string; password: string};

/** Checked when an address has no account, so that the answer takes as long as when it has. */
const nobodysHash = argon2.hash(newSecret());

export function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function hashPassword(password: string): Promise<string> {
  if (password.length < SHORTEST_PASSWORD) throw new AccountProblem('shortPassword');
  return argon2.hash(password);
}

/** Counts before the password is checked, so guesses sent at once are all counted. */
async function countAttempt(db: Database, now: Date, email: string): Promise<void> {
  await db
    .deleteFrom('signInAttempts')
    .where('email', '=', email)
    .where('expiresAt', '<=', now.toISOString())
    .execute();
  const {count} = await db
    .insertInto('signInAttempts')
    .values({email, count: 1, expiresAt: later(now, ATTEMPT_WINDOW_MS)})
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet({count: sql`sign_in_attempts.count + 1`}),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > ATTEMPTS_ALLOWED) throw new AccountProblem('tooManyAttempts');
}

export async function forgetAttempts(db: Database, email: string): Promise<void> {
  await db.deleteFrom('signInAttempts').where('email', '=', email).execute();
}

async function holderOf(db: Database, now: Date, given: Credentials): Promise<User | undefined> {
  await countAttempt(db, now, given.email);
  const user = await findUserByEmail(db, given.email);
  const isRight = await argon2.verify(user?.passwordHash ?? (await nobodysHash), given.password);
  if (!isRight) return undefined;
  await forgetAttempts(db, given.email);
  return user;
}

export async function signIn(db: Database, now: Date, given: Credentials): Promise<User> {
  const user = await holderOf(db, now, given);
  if (!user) throw new AccountProblem('wrongPassword');
  return user;
}

/**
 * The account of someone who founds or joins a company: the one they have, if they know its
 * password, or a new one. A new one is stored when it gets its first membership.
 */
export async function accountFor(
  db: Database,
  now: Date,
  given: Credentials & {name: string},
): Promise<User> {
  const {email, name, password} = given;
  if (!(await findUserByEmail(db, email))) {
    return {id: randomUUID(), email, name, passwordHash: await hashPassword(password)};
  }
  const user = await holderOf(db, now, given);
  if (!user) throw new AccountProblem('emailHasAccount');
  return user;
}
