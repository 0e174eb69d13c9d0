import {addMs, DAY_MS} from '@draybook/domain';
import type {Database} from '../database/schema';
import {AccountProblem, unlessRepeated} from './AccountProblem';
import {mustAdminister} from './administrators';
import {forgetGuesses, hashPassword, holderOf, noteUsualAddress, type Attempt} from './passwords';
import {hashOf} from './secrets';
import type {User} from './users';

/** `createdBy` is the administrator who asks, in the company `orgId`. Both are null for the operator. */
type Reset = {userId: string; orgId: string | null; createdBy: string | null};

/** Checked again when the link is used, since the person may have joined a company in between. */
async function mustBelongOnlyToAsker(db: Database, {userId, orgId}: Reset): Promise<void> {
  if (!orgId) return;
  const places = await db.selectFrom('members').select('orgId').where('id', '=', userId).execute();
  if (!places.some(place => place.orgId === orgId)) throw new AccountProblem('unknownPerson');
  if (places.length > 1) throw new AccountProblem('sharedAccount');
}

/**
 * Returns the path of the one-time link. An earlier link for the person stops working, and the same
 * secret again changes nothing.
 */
export function createResetLink(
  db: Database,
  now: Date,
  reset: Reset,
  secret: string,
): Promise<string> {
  const {userId, orgId, createdBy} = reset;
  const secretHash = hashOf(secret);
  return db.transaction().execute(async transaction => {
    if (orgId && createdBy) await mustAdminister(transaction, orgId, createdBy);
    await mustBelongOnlyToAsker(transaction, reset);
    const {status} = await transaction
      .insertInto('passwordResets')
      .values({...reset, secretHash, expiresAt: addMs(now, DAY_MS)})
      .onConflict(conflict => conflict.column('secretHash').doUpdateSet(reset))
      .returning('status')
      .executeTakeFirstOrThrow();
    if (status !== 'open') throw new AccountProblem('linkEnded');
    await transaction
      .updateTable('passwordResets')
      .set({status: 'withdrawn'})
      .where(eb => eb.and({userId, status: 'open'}))
      .where('secretHash', '!=', secretHash)
      .execute();
    return `/resets/${secret}`;
  });
}

export async function withdrawReset(db: Database, orgId: string, id: string): Promise<void> {
  await db
    .updateTable('passwordResets')
    .set({status: 'withdrawn'})
    .where(eb => eb.and({orgId, id}))
    .where('status', '!=', 'used')
    .returning('id')
    .executeTakeFirstOrThrow(() => new AccountProblem('linkEnded'));
}

/** Also finds one that has been used. */
export function findReset(
  db: Database,
  now: Date,
  secret: string,
): Promise<Reset & {email: string; status: string}> {
  return db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'passwordResets.userId')
    .select(['userId', 'orgId', 'createdBy', 'email', 'status'])
    .where('secretHash', '=', hashOf(secret))
    .where('status', '!=', 'withdrawn')
    .where('expiresAt', '>', now.toISOString())
    .forUpdate()
    .executeTakeFirstOrThrow(() => new AccountProblem('linkDead'));
}

async function setPassword(
  db: Database,
  now: Date,
  secret: string,
  attempt: Attempt,
): Promise<User> {
  const passwordHash = await hashPassword(attempt.password);
  return db.transaction().execute(async transaction => {
    const reset = await findReset(transaction, now, secret);
    const {userId} = reset;
    if (reset.status === 'used') throw new AccountProblem('linkUsed');
    await mustBelongOnlyToAsker(transaction, reset);
    await transaction
      .updateTable('passwordResets')
      .set({status: 'used'})
      .where(eb => eb.and({userId, status: 'open'}))
      .execute();
    for (const table of ['sessions', 'authorizationCodes'] as const) {
      await transaction.deleteFrom(table).where('userId', '=', userId).execute();
    }
    await forgetGuesses(transaction, reset.email);
    await noteUsualAddress(transaction, now, attempt);
    return transaction
      .updateTable('users')
      .set({passwordHash})
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Sets the password and signs the person out everywhere. */
export function resetPassword(
  db: Database,
  now: Date,
  secret: string,
  attempt: Attempt,
): Promise<User> {
  return unlessRepeated(
    () => setPassword(db, now, secret, attempt),
    async () => {
      const {status} = await findReset(db, now, secret);
      return status === 'used' ? holderOf(db, now, attempt) : undefined;
    },
  );
}
