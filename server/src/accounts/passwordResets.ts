import {DAY_MS} from '@draybook/domain';
import type {Database} from '../database/schema';
import {AccountProblem} from './AccountProblem';
import {hashOf, later, newSecret} from './secrets';
import {forgetAttempts, hashPassword} from './users';

/** `orgId` is the company whose administrator asks, or null for the operator. */
type Reset = {userId: string; orgId: string | null};

/** Checked again when the link is used, since the person may have joined a company in between. */
async function mustBelongOnlyToAsker(db: Database, {userId, orgId}: Reset): Promise<void> {
  if (!orgId) return;
  const places = await db.selectFrom('members').select('orgId').where('id', '=', userId).execute();
  if (!places.some(place => place.orgId === orgId)) throw new AccountProblem('unknownPerson');
  if (places.length > 1) throw new AccountProblem('sharedAccount');
}

/** Returns the path of the one-time link. An earlier link for the person stops working. */
export async function createResetLink(db: Database, now: Date, reset: Reset): Promise<string> {
  await mustBelongOnlyToAsker(db, reset);
  const secret = newSecret();
  await db.deleteFrom('passwordResets').where('userId', '=', reset.userId).execute();
  await db
    .insertInto('passwordResets')
    .values({...reset, secretHash: hashOf(secret), expiresAt: later(now, DAY_MS)})
    .execute();
  return `/resets/${secret}`;
}

export function findReset(
  db: Database,
  now: Date,
  secret: string,
): Promise<Reset & {email: string}> {
  return db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'passwordResets.userId')
    .select(['userId', 'orgId', 'email'])
    .where('secretHash', '=', hashOf(secret))
    .where('expiresAt', '>', now.toISOString())
    .forUpdate()
    .executeTakeFirstOrThrow(() => new AccountProblem('linkUsed'));
}

/** Sets the password and signs the person out everywhere. */
export async function resetPassword(
  db: Database,
  now: Date,
  secret: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async transaction => {
    const reset = await findReset(transaction, now, secret);
    const {userId} = reset;
    await mustBelongOnlyToAsker(transaction, reset);
    await transaction.updateTable('users').set({passwordHash}).where('id', '=', userId).execute();
    for (const table of ['passwordResets', 'sessions', 'authorizationCodes'] as const) {
      await transaction.deleteFrom(table).where('userId', '=', userId).execute();
    }
    await forgetAttempts(transaction, reset.email);
  });
}
