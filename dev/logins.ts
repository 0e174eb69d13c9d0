import {roles, type Role} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {issueAccessToken} from '../server/src/accounts/accessTokens';
import {createCompany, type NewCompany} from '../server/src/accounts/companies';
import {addMember, membershipsOf} from '../server/src/accounts/members';
import {hashPassword} from '../server/src/accounts/passwords';
import {openSession} from '../server/src/accounts/sessions';
import type {User} from '../server/src/accounts/users';
import {inTurn} from '../server/src/outbox/companyTurn';
import type {Services} from '../server/src/services';
import type {Login} from './client';

export const TEST_PASSWORD = 'draybook-demo';

const passwordHash = hashPassword(TEST_PASSWORD);

export type Person = {name: string; email: string};

async function userFor(person: Person): Promise<User> {
  return {id: randomUUID(), ...person, passwordHash: await passwordHash};
}

/** Signs a person in without the hosted page. */
export async function loginOf(services: Services, userId: string): Promise<Login> {
  const [company] = await membershipsOf(services.db, userId);
  if (!company) throw new Error('This person is active in no company.');
  const session = await openSession(services.db, services.clock(), userId, 'app');
  const accessToken = await issueAccessToken(services, session);
  return {userId, orgId: company.id, accessToken, refreshToken: session.secret};
}

export async function found(services: Services, company: NewCompany, by: Person): Promise<Login> {
  const founder = await userFor(by);
  await createCompany(services.db, {isSignUpOpen: true}, company, founder);
  return loginOf(services, founder.id);
}

export async function hire(
  services: Services,
  orgId: string,
  role: Role,
  person: Person,
): Promise<Login> {
  const user = await userFor(person);
  await inTurn(services.db, orgId, turn => addMember(turn, user, {role, isAdmin: false}));
  return loginOf(services, user.id);
}

/** A company with one person in each role. */
export async function foundWithStaff(
  services: Services,
  company: NewCompany,
  personFor: (role: Role) => Person,
): Promise<Record<Role, Login>> {
  const manager = await found(services, company, personFor('manager'));
  const staff: Partial<Record<Role, Login>> = {manager};
  for (const role of roles)
    staff[role] ??= await hire(services, manager.orgId, role, personFor(role));
  return staff as Record<Role, Login>;
}
