import type {Member, Role} from '@draybook/domain';
import type {Caller} from '../accounts/caller';
import type {Database} from '../database/schema';
import type {Turn} from './companyTurn';

export async function keepEarlierRole(
  {db, orgId, version}: Turn,
  {id: userId, role}: Member,
  now: Date,
): Promise<void> {
  await db
    .insertInto('earlierRoles')
    .values({orgId, userId, version, role, heldUntil: now.toISOString()})
    .execute();
}

export async function roleAt(db: Database, caller: Caller, at: string): Promise<Role> {
  const earlier = await db
    .selectFrom('earlierRoles')
    .select('role')
    .where('orgId', '=', caller.orgId)
    .where('userId', '=', caller.userId)
    .where('heldUntil', '>', at)
    .orderBy('version')
    .limit(1)
    .executeTakeFirst();
  return (earlier ?? caller).role;
}
