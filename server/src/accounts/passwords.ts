import {addMs, DAY_MS} from '@draybook/domain';
import * as argon2 from '@node-rs/argon2';
import {randomUUID} from 'node:crypto';
import pLimit from 'p-limit';
import type {Database} from '../database/schema';
import {giveBack, spend, type Allowance} from '../http/allowances';
import {AccountProblem} from './AccountProblem';
import {newSecret} from './secrets';
import {findUserByEmail, type User} from './users';

const SHORTEST_PASSWORD = 10;
const MINUTE_MS = 60_000;
const STAYS_USUAL_MS = 180 * DAY_MS;
const MOST_WAITING = 500;

/** A password, the account that it is meant for, and the IP address that it came from. */
export type Attempt = {email: string; password: string; address: string};

/** Checked when an e-mail has no account, so that the answer takes as long as when it has. */
const nobodysHash = argon2.hash(newSecret());

const queue = pLimit(1);

/** A flood of passwords would otherwise fill the threads and connections that every call needs. */
function oneAtATime<Result>(work: () => Promise<Result>): Promise<Result> {
  if (queue.pendingCount >= MOST_WAITING) throw new AccountProblem('tooManyRequests');
  return queue(work);
}

export function hashPassword(password: string): Promise<string> {
  if (password.length < SHORTEST_PASSWORD) throw new AccountProblem('shortPassword');
  return oneAtATime(() => argon2.hash(password));
}

/** Guesses made by others don't count at an address where the person has signed in before. */
async function guessesFor(
  db: Database,
  now: Date,
  {email, address}: Attempt,
): Promise<Allowance[]> {
  const ofAccount = {
    periodMs: 15 * MINUTE_MS,
    refusal: (): Error => new AccountProblem('tooManyAttempts'),
  };
  const ofAddress = {
    periodMs: MINUTE_MS,
    refusal: (): Error => new AccountProblem('tooManyRequests'),
  };
  const fromHere = {...ofAccount, key: `guesses at ${email} from ${address}`, times: 10};
  const fromAnywhere = {...ofAccount, key: `guesses at ${email} from anywhere`, times: 50};
  const atAnyone = {...ofAddress, key: `guesses from ${address}`, times: 60};

  const isUsual = await db
    .selectFrom('usualAddresses')
    .select('address')
    .where(eb => eb.and({email, address}))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  return isUsual ? [fromHere] : [fromHere, fromAnywhere, atAnyone];
}

export async function noteUsualAddress(
  db: Database,
  now: Date,
  {email, address}: Attempt,
): Promise<void> {
  const expiresAt = addMs(now, STAYS_USUAL_MS);
  await db
    .insertInto('usualAddresses')
    .values({email, address, expiresAt})
    .onConflict(conflict => conflict.columns(['email', 'address']).doUpdateSet({expiresAt}))
    .execute();
}

/** A guess is counted before it is checked, so those sent to several copies at once all count. */
export function holderOf(db: Database, now: Date, attempt: Attempt): Promise<User | undefined> {
  return oneAtATime(async () => {
    const guesses = await guessesFor(db, now, attempt);
    await spend(db, now, guesses);
    const user = await findUserByEmail(db, attempt.email);
    const isRight = await argon2.verify(
      user?.passwordHash ?? (await nobodysHash),
      attempt.password,
    );
    if (!isRight) return undefined;
    await giveBack(db, guesses);
    await noteUsualAddress(db, now, attempt);
    return user;
  });
}

export async function signIn(db: Database, now: Date, attempt: Attempt): Promise<User> {
  const user = await holderOf(db, now, attempt);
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
  attempt: Attempt,
  name: string,
): Promise<User> {
  const {email, password} = attempt;
  if (!(await findUserByEmail(db, email))) {
    return {id: randomUUID(), email, name, passwordHash: await hashPassword(password)};
  }
  const user = await holderOf(db, now, attempt);
  if (!user) throw new AccountProblem('emailHasAccount');
  return user;
}

export async function forgetGuesses(db: Database, email: string): Promise<void> {
  await db.deleteFrom('tallies').where('key', '^@', `guesses at ${email} from `).execute();
}
