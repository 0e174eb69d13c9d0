import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import type {Database} from '../database/schema';
import {takeTurn} from '../outbox/companyTurn';
import type {Policy} from '../services';
import {AccountProblem} from './AccountProblem';
import {usualDecimalsOf} from './currencies';
import {addMember} from './members';
import type {User} from './users';

export type NewCompany = {name: string; currency: string; timeZone: string};

type SignUpPolicy = Pick<Policy, 'isSignUpOpen'>;

/** Anyone may create the first company on an empty server. */
export async function maySignUp(db: Database, policy: SignUpPolicy): Promise<boolean> {
  if (policy.isSignUpOpen) return true;
  return !(await db.selectFrom('orgs').select('id').limit(1).executeTakeFirst());
}

/** Makes a company whose first manager is its administrator, and returns its id. */
export function createCompany(
  db: Database,
  policy: SignUpPolicy,
  company: NewCompany,
  founder: User,
): Promise<string> {
  return db.transaction().execute(async transaction => {
    // Without the lock, two visitors could both create "the first" company.
    await sql`select pg_advisory_xact_lock(hashtext('draybook sign-up'))`.execute(transaction);
    if (!(await maySignUp(transaction, policy))) throw new AccountProblem('signUpClosed');

    const id = randomUUID();
    await transaction
      .insertInto('orgs')
      .values({id, ...company, decimals: usualDecimalsOf(company.currency)})
      .execute();
    await addMember(await takeTurn(transaction, id), founder, {role: 'manager', isAdmin: true});
    return id;
  });
}
