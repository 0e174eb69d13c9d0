import {sql, type Selectable} from 'kysely';
import type {CountryCode} from 'libphonenumber-js';
import {randomUUID} from 'node:crypto';
import type {Database, Schema} from '../database/schema';
import {takeTurn} from '../outbox/companyTurn';
import type {Policy} from '../services';
import {AccountProblem} from './AccountProblem';
import {usualDecimalsOf} from './currencies';
import {addMember} from './members';
import type {User} from './users';

export type NewCompany = {
  name: string;
  country?: CountryCode;
  address?: string;
  taxNumber?: string;
  currency: string;
  timeZone: string;
};

type SignUpPolicy = Pick<Policy, 'isSignUpOpen'>;

/** Anyone may create the first company on an empty server. */
export async function maySignUp(db: Database, policy: SignUpPolicy): Promise<boolean> {
  if (policy.isSignUpOpen) return true;
  return !(await db.selectFrom('orgs').select('id').limit(1).executeTakeFirst());
}

export async function mustAllowSignUp(db: Database, policy: SignUpPolicy): Promise<void> {
  if (!(await maySignUp(db, policy))) throw new AccountProblem('signUpClosed');
}

export function companyOf(db: Database, orgId: string): Promise<Selectable<Schema['orgs']>> {
  return db.selectFrom('orgs').selectAll().where('id', '=', orgId).executeTakeFirstOrThrow();
}

export function companyNamed(
  db: Database,
  name: string,
  administratorEmail: string,
): Promise<{orgId: string; userId: string} | undefined> {
  return db
    .selectFrom('members')
    .innerJoin('orgs', 'orgs.id', 'orgId')
    .innerJoin('users', 'users.id', 'members.id')
    .select(['orgId', 'users.id as userId'])
    .where(eb =>
      eb.and({'orgs.name': name, email: administratorEmail, isAdmin: true, active: true}),
    )
    .executeTakeFirst();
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
    await mustAllowSignUp(transaction, policy);
    if (await companyNamed(transaction, company.name, founder.email)) {
      throw new AccountProblem('companyExists');
    }

    const id = randomUUID();
    await transaction
      .insertInto('orgs')
      .values({id, ...company, decimals: usualDecimalsOf(company.currency)})
      .execute();
    await addMember(await takeTurn(transaction, id), founder, {role: 'manager', isAdmin: true});
    return id;
  });
}
