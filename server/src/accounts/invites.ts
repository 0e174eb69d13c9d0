import {addMs, DAY_MS, type Role} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import type {DatabasePool} from '../database/DatabasePool';
import type {Database} from '../database/schema';
import {inTurn} from '../outbox/companyTurn';
import {AccountProblem, unlessRepeated} from './AccountProblem';
import {mustAdminister} from './administrators';
import {addMember} from './members';
import {accountFor, holderOf, noteUsualAddress, type Attempt} from './passwords';
import {hashOf} from './secrets';
import type {User} from './users';

const LIFETIME_MS = 7 * DAY_MS;

type NewInvite = {orgId: string; name: string; role: Role; createdBy: string};

type Invite = Omit<NewInvite, 'createdBy'> & {id: string; company: string; usedBy: string | null};

/** Returns the path of the one-time link. The same secret again changes nothing. */
export function createInvite(
  db: Database,
  now: Date,
  invite: NewInvite,
  secret: string,
): Promise<string> {
  const link = {id: randomUUID(), secretHash: hashOf(secret), expiresAt: addMs(now, LIFETIME_MS)};
  return db.transaction().execute(async transaction => {
    await mustAdminister(transaction, invite.orgId, invite.createdBy);
    const {status} = await transaction
      .insertInto('invites')
      .values({...invite, ...link})
      .onConflict(conflict => conflict.column('secretHash').doUpdateSet(invite))
      .returning('status')
      .executeTakeFirstOrThrow();
    if (status !== 'open') throw new AccountProblem('linkEnded');
    return `/invites/${secret}`;
  });
}

/** Also finds one that has been used. */
export function findInvite(db: Database, now: Date, secret: string): Promise<Invite> {
  return db
    .selectFrom('invites')
    .innerJoin('orgs', 'orgs.id', 'invites.orgId')
    .select(['invites.id', 'orgId', 'invites.name', 'role', 'orgs.name as company', 'usedBy'])
    .where('secretHash', '=', hashOf(secret))
    .where('status', '!=', 'withdrawn')
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow(() => new AccountProblem('linkDead'));
}

export async function withdrawInvite(db: Database, orgId: string, id: string): Promise<void> {
  await db
    .updateTable('invites')
    .set({status: 'withdrawn'})
    .where(eb => eb.and({orgId, id}))
    .where('status', '!=', 'used')
    .returning('id')
    .executeTakeFirstOrThrow(() => new AccountProblem('linkEnded'));
}

function admit(db: DatabasePool, {orgId, id, role}: Invite, user: User): Promise<void> {
  return inTurn(db, orgId, async turn => {
    await turn.db
      .updateTable('invites')
      .set({status: 'used', usedBy: user.id})
      .where(eb => eb.and({orgId, id, status: 'open'}))
      .returning('id')
      .executeTakeFirstOrThrow(() => new AccountProblem('linkDead'));
    await addMember(turn, user, {role, isAdmin: false});
  });
}

export function acceptInvite(
  db: DatabasePool,
  now: Date,
  secret: string,
  attempt: Attempt,
): Promise<User> {
  return unlessRepeated(
    async () => {
      const invite = await findInvite(db, now, secret);
      if (invite.usedBy) throw new AccountProblem('linkUsed');
      const user = await accountFor(db, now, attempt, invite.name);
      await admit(db, invite, user);
      await noteUsualAddress(db, now, attempt);
      return user;
    },
    async () => {
      const {usedBy} = await findInvite(db, now, secret);
      const user = usedBy ? await holderOf(db, now, attempt) : undefined;
      return user?.id === usedBy ? user : undefined;
    },
  );
}
