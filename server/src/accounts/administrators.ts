import type {Database} from '../database/schema';
import {AccountProblem} from './AccountProblem';

/** In a transaction, the person also stays an administrator until it ends. */
export async function mustAdminister(db: Database, orgId: string, userId: string): Promise<void> {
  await db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({orgId, id: userId, isAdmin: true, active: true}))
    .forShare()
    .executeTakeFirstOrThrow(() => new AccountProblem('notAdministrator'));
}

/** A link is good only while its maker is an administrator. One that names none may be anyone's. */
export async function withdrawLinksOf(db: Database, orgId: string, userId: string): Promise<void> {
  for (const table of ['invites', 'passwordResets'] as const) {
    await db
      .updateTable(table)
      .set({status: 'withdrawn'})
      .where(eb => eb.and({orgId, status: 'open'}))
      .where(eb => eb('createdBy', '=', userId).or('createdBy', 'is', null))
      .execute();
  }
}
