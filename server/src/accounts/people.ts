import type {Member, Role} from '@draybook/domain';
import type {Database} from '../database/schema';

/** What the People page lists. */

type Person = Pick<Member, 'id' | 'name' | 'role' | 'isAdmin' | 'active'> & {
  email: string;
  lastSyncAt: string | null;
  cashCents: number | null;
  openDeliveries: number | null;
};

type OpenLink = {id: string; name: string; maker: string | null; expiresAt: string};

export function peopleOf(db: Database, orgId: string): Promise<Person[]> {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.id')
    .select(['members.id', 'members.name', 'email', 'role', 'isAdmin', 'active'])
    .select(eb => [
      eb
        .selectFrom('lastSyncs')
        .select('at')
        .where('lastSyncs.orgId', '=', orgId)
        .whereRef('userId', '=', 'members.id')
        .as('lastSyncAt'),
      eb
        .selectFrom('cashBags')
        .select('heldCents')
        .where('cashBags.orgId', '=', orgId)
        .whereRef('cashBags.id', '=', 'members.id')
        .as('cashCents'),
      eb
        .selectFrom('deliveries')
        .select(eb.fn.countAll<number>().as('count'))
        .where('deliveries.orgId', '=', orgId)
        .where('finishedAt', 'is', null)
        .whereRef('driverId', '=', 'members.id')
        .as('openDeliveries'),
    ])
    .where('orgId', '=', orgId)
    .orderBy('active', 'desc')
    .orderBy('members.name')
    .execute();
}

export function openInvitesOf(
  db: Database,
  now: Date,
  orgId: string,
): Promise<(OpenLink & {role: Role})[]> {
  return db
    .selectFrom('invites')
    .leftJoin('users as makers', 'makers.id', 'createdBy')
    .select(['invites.id', 'invites.name', 'role', 'makers.name as maker', 'expiresAt'])
    .where(eb => eb.and({orgId, status: 'open'}))
    .where('expiresAt', '>', now.toISOString())
    .orderBy('invites.name')
    .execute();
}

export function openResetsOf(db: Database, now: Date, orgId: string): Promise<OpenLink[]> {
  return db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'userId')
    .leftJoin('users as makers', 'makers.id', 'createdBy')
    .select(['passwordResets.id', 'users.name', 'makers.name as maker', 'expiresAt'])
    .where(eb => eb.and({orgId, status: 'open'}))
    .where('expiresAt', '>', now.toISOString())
    .orderBy('users.name')
    .execute();
}
