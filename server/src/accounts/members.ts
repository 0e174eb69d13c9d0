import type {Member, Membership, Role} from '@draybook/domain';
import {sql} from 'kysely';
import type {DatabasePool} from '../database/DatabasePool';
import type {Database} from '../database/schema';
import {selectRows} from '../database/selectRows';
import {inTurn, publish, type Turn} from '../outbox/companyTurn';
import {keepEarlierRole} from '../outbox/earlierRoles';
import {saveRows} from '../outbox/saveRows';
import {AccountProblem} from './AccountProblem';
import {withdrawLinksOf} from './administrators';
import {symbolOf} from './currencies';
import {findUserByEmail, type User} from './users';

export function membersOf(db: Database, orgId: string): Promise<Member[]> {
  return selectRows(db, orgId, 'members', sql`true`);
}

/** The companies in which a person is active. */
export async function membershipsOf(
  db: Database,
  userId: string,
): Promise<(Membership & {isAdmin: boolean})[]> {
  const orgs = await db
    .selectFrom('members')
    .innerJoin('orgs', 'orgs.id', 'members.orgId')
    .select(['orgs.id', 'orgs.name', 'currency', 'decimals', 'timeZone', 'role', 'isAdmin'])
    .where('members.id', '=', userId)
    .where('active', '=', true)
    .orderBy('orgs.name')
    .execute();
  return orgs.map(org => ({...org, currencySymbol: symbolOf(org.currency)}));
}

export async function addMember(
  turn: Turn,
  user: User,
  place: {role: Role; isAdmin: boolean},
): Promise<void> {
  await turn.db
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  if ((await findUserByEmail(turn.db, user.email))?.id !== user.id) {
    throw new AccountProblem('emailHasAccount');
  }
  const known = (await membersOf(turn.db, turn.orgId)).find(member => member.id === user.id);
  if (known) throw new AccountProblem(known.active ? 'alreadyMember' : 'deactivatedMember');
  await saveRows(turn, 'members', [{id: user.id, name: user.name, active: true, ...place}]);
  await publish(turn, ['members']);
}

export function changeMember(
  db: DatabasePool,
  orgId: string,
  change: Pick<Member, 'id'> & Partial<Member>,
  now = new Date(),
): Promise<void> {
  return inTurn(db, orgId, async turn => {
    const members = await membersOf(turn.db, orgId);
    const before = members.find(member => member.id === change.id);
    if (!before) throw new AccountProblem('unknownPerson');

    const after = {...before, ...change};
    const everyone = members.map(member => (member === before ? after : member));
    if (!everyone.some(member => member.isAdmin && member.active)) {
      throw new AccountProblem('lastAdministrator');
    }
    if (after.role !== before.role) await keepEarlierRole(turn, before, now);
    await saveRows(turn, 'members', [after]);
    if (before.isAdmin && !(after.isAdmin && after.active))
      await withdrawLinksOf(turn.db, orgId, after.id);
    await publish(turn, ['members']);
  });
}
