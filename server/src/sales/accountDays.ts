import {dayOf, type CustomerAccount, type OpenItems} from '@draybook/domain';
import {sql} from 'kysely';
import {batchesOf} from '../database/batchesOf';
import type {Turn} from '../outbox/companyTurn';

export type AccountDay = {customerId: string; day: string; items: OpenItems};

export async function saveDays({db, orgId}: Turn, days: AccountDay[]): Promise<void> {
  if (days.length === 0) return;
  const records = days.map(({customerId, day, items: {invoices, unapplied, unsigned}}) => ({
    customer_id: customerId,
    day,
    invoices,
    unapplied,
    unsigned,
  }));
  await sql`
    insert into account_days as kept (org_id, customer_id, day, invoices, unapplied, unsigned)
    select ${orgId}, customer_id, day, invoices, unapplied, unsigned
    from jsonb_populate_recordset(null::account_days, ${JSON.stringify(records)})
    on conflict (org_id, customer_id, day) do update
    set invoices = excluded.invoices, unapplied = excluded.unapplied, unsigned = excluded.unsigned
  `.execute(db);
}

/** Keeps each account as the day of its last entry leaves it. */
export async function saveLastDays(
  turn: Turn,
  accounts: CustomerAccount[],
  timeZone: string,
): Promise<void> {
  for (const batch of batchesOf(accounts)) {
    const days = batch.flatMap(items =>
      items.lastEntryAt
        ? {customerId: items.id, day: dayOf(items.lastEntryAt, timeZone), items}
        : [],
    );
    await saveDays(turn, days);
  }
}

export async function removeDays({db, orgId}: Turn, accounts: CustomerAccount[]): Promise<void> {
  const ids = accounts.map(account => account.id);
  await sql`delete from account_days where org_id = ${orgId} and customer_id = any(${ids})`.execute(
    db,
  );
}
