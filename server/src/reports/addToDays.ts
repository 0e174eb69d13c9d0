import {dayOf, packagingOf, type Changes, type Order} from '@draybook/domain';
import {sql} from 'kysely';
import type {Turn} from '../outbox/companyTurn';

const dayTables = {
  customer_days: {keys: ['day', 'customer_id'], sums: ['orders', 'sold_cents', 'returned_cents']},
  product_days: {keys: ['day', 'product_id'], sums: ['qty', 'net_cents']},
  packaging_days: {keys: ['day', 'customer_id', 'type_id'], sums: ['went_out', 'came_back']},
} as const;

type DayTable = keyof typeof dayTables;

type Addition<Table extends DayTable> = Record<(typeof dayTables)[Table]['keys'][number], string> &
  Partial<Record<(typeof dayTables)[Table]['sums'][number], number>>;

type Additions = {[Table in DayTable]: Addition<Table>[]};

function isSigned(order: Order): order is Order & {signedAt: string} {
  return order.signedAt !== null;
}

function additionsOf(changes: Changes, timeZone: string): Additions {
  const {orders = [], salesReturns = [], recoveries = []} = changes;
  const add: Additions = {customer_days: [], product_days: [], packaging_days: []};

  for (const {signedAt, customerId, totalCents, lines} of orders.filter(isSigned)) {
    const day = dayOf(signedAt, timeZone);
    add.customer_days.push({day, customer_id: customerId, orders: 1, sold_cents: totalCents});
    for (const {productId, qty, priceCents} of lines)
      add.product_days.push({day, product_id: productId, qty, net_cents: qty * priceCents});
    for (const {typeId, qty} of packagingOf(lines))
      add.packaging_days.push({day, customer_id: customerId, type_id: typeId, went_out: qty});
  }

  for (const {createdAt, customerId, creditCents, lines} of salesReturns) {
    const day = dayOf(createdAt, timeZone);
    const credited = lines.map(line => ({...line, qty: line.qtyCredited}));
    add.customer_days.push({day, customer_id: customerId, returned_cents: creditCents});
    for (const {productId, qty, priceCents} of credited)
      add.product_days.push({day, product_id: productId, qty: -qty, net_cents: -qty * priceCents});
    for (const {typeId, qty} of packagingOf(credited))
      add.packaging_days.push({day, customer_id: customerId, type_id: typeId, came_back: qty});
  }

  for (const {createdAt, customerId, kind, status, counts} of recoveries) {
    if (kind !== 'packaging' || status !== 'confirmed') continue;
    const day = dayOf(createdAt, timeZone);
    for (const {typeId, qty} of counts)
      add.packaging_days.push({day, customer_id: customerId, type_id: typeId, came_back: qty});
  }
  return add;
}

async function addTo({db, orgId}: Turn, table: DayTable, additions: object[]): Promise<void> {
  const keys = sql.join(dayTables[table].keys.map(column => sql.ref(column)));
  const sums = dayTables[table].sums.map(column => sql.ref(column));
  await sql`
    insert into ${sql.table(table)} as kept (org_id, ${keys}, ${sql.join(sums)})
    select ${orgId}, ${keys}, ${sql.join(sums.map(each => sql`coalesce(sum(${each}), 0)`))}
    from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(additions)})
    group by ${keys}
    on conflict (org_id, ${keys}) do update
    set ${sql.join(sums.map(each => sql`${each} = kept.${each} + excluded.${each}`))}
  `.execute(db);
}

/**
 * Adds signed orders, returns and confirmed recoveries to the sums of their days. No rule changes
 * one of these again, so each passes here once.
 */
export async function addToDays(turn: Turn, changes: Changes, timeZone: string): Promise<void> {
  for (const [table, additions] of Object.entries(additionsOf(changes, timeZone))) {
    if (additions.length > 0) await addTo(turn, table as DayTable, additions);
  }
}
