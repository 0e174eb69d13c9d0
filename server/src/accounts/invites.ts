import {randomUUID} from 'node:crypto';
import {DAY_MS, type Role} from '@draybook/domain';
import type {DatabasePool} from '../database/DatabasePool';
import type {Database} from '../database/schema';
import {inTurn} from '../outbox/companyTurn';
import {AccountProblem} from './AccountProblem';
import {addMember} from './members';
import {hashOf, later, newSecret} from './secrets';
import type {User} from './users';

const LIFETIME_MS = 7 * DAY_MS;

export type Invite = {id: string; orgId: string; name: string; role: Role};

/** Returns the path of the one-time link. */
export async function createInvite(
  db: Database,
  now: Date,
  invite: Omit<Invite, 'id'>,
): Promise<string> {
  const secret = newSecret();
  const stored = {id: randomUUID(), secretHash: hashOf(secret), expiresAt: later(now, LIFETIME_MS)};
  await db
    .insertInto('invites')
    .values({...invite, ...stored})
    .execute();
  return `/invites/${secret}`;
}

export function openInvitesOf(db: Database, now: Date, orgId: string): Promise<Invite[]> {
  return db
    .selectFrom('invites')
    .select(['id', 'orgId', 'name', 'role'])
    .where('orgId', '=', orgId)
    .where('expiresAt', '>', now.toISOString())
    .orderBy('name')
    .execute();
}

export async function findInvite(
  db: Database,
  now: Date,
  secret: string,
): Promise<Invite & {company: string}> {
  return db
    .selectFrom('invites')
    .innerJoin('orgs', 'orgs.id', 'invites.orgId')
    .select(['invites.id', 'orgId', 'invites.name', 'role', 'orgs.name as company'])
    .where('secretHash', '=', hashOf(secret))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow(() => new AccountProblem('linkUsed'));
}

/** False when the invite was already used or withdrawn. */
export async function deleteInvite(db: Database, orgId: string, id: string): Promise<boolean> {
  const {numDeletedRows} = await db
    .deleteFrom('invites')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export function acceptInvite(db: DatabasePool, invite: Invite, user: User): Promise<void> {
  return inTurn(db, invite.orgId, async turn => {
    if (!(await deleteInvite(turn.db, invite.orgId, invite.id))) {
      throw new AccountProblem('linkUsed');
    }
    await addMember(turn, user, {role: invite.role, isAdmin: false});
  });
}
