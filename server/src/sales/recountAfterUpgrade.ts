import type {Actor} from '@draybook/domain';
import {sql} from 'kysely';
import {batchesOf} from '../database/batchesOf';
import type {DatabasePool} from '../database/DatabasePool';
import {BookReader} from '../outbox/BookReader';
import {inTurn} from '../outbox/companyTurn';
import {saveChanges} from '../outbox/saveChanges';
import {STORES_AT_ONCE} from './recountAccounts';

type Company = {orgId: string; timeZone: string; userId: string; customerIds: string[]};

/**
 * Recounts the accounts that a migration has marked, in the name of each company's administrator.
 * No sign-off or return changes here, so no credit does, and no balance.
 */
export async function recountAfterUpgrade(db: DatabasePool): Promise<void> {
  const {rows: companies} = await sql<Company>`
    select orgs.id as org_id, time_zone, array_agg(accounts.id) as customer_ids,
      (select id from members where org_id = orgs.id order by is_admin desc limit 1) as user_id
    from customer_accounts as accounts join orgs on orgs.id = accounts.org_id
    where needs_recount group by orgs.id
  `.execute(db);

  for (const {orgId, timeZone, userId, customerIds} of companies) {
    const at = new Date().toISOString();
    const actor: Actor = {userId, role: 'manager', at, recordedAt: at, timeZone};
    for (const ids of batchesOf(customerIds, STORES_AT_ONCE)) {
      await inTurn(db, orgId, async turn => {
        const read = new BookReader(turn.db, orgId);
        const customerAccounts = await read.many('customerAccounts', ids);
        await saveChanges(turn, read.books, {customerAccounts}, actor);
      });
    }
  }
}
