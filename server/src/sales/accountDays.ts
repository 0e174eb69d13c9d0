import {dayOf, type CustomerAccount, type OpenItems} from '@draybook/domain';
import {sql} from 'kysely';
import type {Turn} from '../outbox/companyTurn';

export type AccountDay = {customerId: string; day: string; items: OpenItems};

async function saveDays({db, orgId}: Turn, days: AccountDay[]): Promise<void> {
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
export function saveLastDays(
  turn: Turn,
  accounts: CustomerAccount[],
  timeZone: string,
): Promise<void> {
  const days = accounts.flatMap(items =>
    items.lastEntryAt ? {customerId: items.id, day: dayOf(items.lastEntryAt, timeZone), items} : [],
  );
  return saveDays(turn, days);
}

export async function replaceDays(
  turn: Turn,
  customerIds: string[],
  days: AccountDay[],
): Promise<void> {
  await sql`
    delete from account_days where org_id = ${turn.orgId} and customer_id = any(${customerIds})
  `.execute(turn.db);
  await saveDays(turn, days);
}
