import {
  creditedPackagingOf,
  creditOf,
  dayOf,
  packagingOf,
  stands,
  worthOf,
  type Changes,
  type Order,
  type SalesReturn,
  type Tables,
} from '@draybook/domain';
import {sql} from 'kysely';
import {isDeepStrictEqual} from 'node:util';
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
  const {orders = [], salesReturns = [], recoveries = [], adjustments = []} = changes;
  const add: Additions = {customer_days: [], product_days: [], packaging_days: []};

  for (const {signedAt, customerId, totalCents, lines} of orders.filter(isSigned)) {
    const day = dayOf(signedAt, timeZone);
    add.customer_days.push({day, customer_id: customerId, orders: 1, sold_cents: totalCents});
    for (const line of lines)
      add.product_days.push({
        day,
        product_id: line.productId,
        qty: line.qty,
        net_cents: worthOf(line),
      });
    for (const {typeId, qty} of packagingOf(lines))
      add.packaging_days.push({day, customer_id: customerId, type_id: typeId, went_out: qty});
  }

  for (const {createdAt, customerId, creditCents, lines} of salesReturns.filter(stands)) {
    const day = dayOf(createdAt, timeZone);
    add.customer_days.push({day, customer_id: customerId, returned_cents: creditCents});
    for (const line of lines)
      add.product_days.push({
        day,
        product_id: line.productId,
        qty: -line.qtyCredited,
        net_cents: -creditOf(line),
      });
    for (const {typeId, qty} of creditedPackagingOf({lines}))
      add.packaging_days.push({day, customer_id: customerId, type_id: typeId, came_back: qty});
  }

  for (const {createdAt, customerId, kind, status, counts} of recoveries) {
    if (kind !== 'packaging' || status !== 'confirmed') continue;
    const day = dayOf(createdAt, timeZone);
    for (const {typeId, qty} of counts)
      add.packaging_days.push({day, customer_id: customerId, type_id: typeId, came_back: qty});
  }

  for (const {day, customerId, packaging} of adjustments) {
    for (const {typeId, qty} of packaging) {
      const moved = qty > 0 ? {went_out: qty} : {came_back: -qty};
      add.packaging_days.push({day, customer_id: customerId, type_id: typeId, ...moved});
    }
  }
  return add;
}

async function addTo(
  {db, orgId}: Turn,
  table: DayTable,
  added: object[],
  takenBack: object[],
): Promise<void> {
  const keys = sql.join(dayTables[table].keys.map(column => sql.ref(column)));
  const sums = dayTables[table].sums.map(column => sql.ref(column));
  await sql`
    insert into ${sql.table(table)} as kept (org_id, ${keys}, ${sql.join(sums)})
    select ${orgId}, ${keys}, ${sql.join(sums.map(each => sql`coalesce(sum(sign * ${each}), 0)`))}
    from (values (1, ${JSON.stringify(added)}::jsonb), (-1, ${JSON.stringify(takenBack)}::jsonb))
      as given (sign, additions), jsonb_populate_recordset(null::${sql.table(table)}, additions)
    group by ${keys}
    on conflict (org_id, ${keys}) do update
    set ${sql.join(sums.map(each => sql`${each} = kept.${each} + excluded.${each}`))}
  `.execute(db);
  if (takenBack.length === 0) return;

  // A void document leaves no row of zeros in a report.
  await sql`
    delete from ${sql.table(table)}
    where org_id = ${orgId} and ${sql.join(
      sums.map(each => sql`${each} = 0`),
      sql` and `,
    )} and (${keys}) in (
      select ${keys} from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(takenBack)})
    )
  `.execute(db);
}

function asStored<Row extends {id: string}>(stored: Record<string, Row>, rows: Row[] = []): Row[] {
  return rows.flatMap(row => stored[row.id] ?? []);
}

/**
 * Adds signed orders, returns, confirmed recoveries and adjustments to the sums of their days. What
 * each added as it was stored before is taken back, so a document can be saved any number of times.
 * `recounted` has the stored returns that a recount has read beyond `before`.
 */
export async function addToDays(
  turn: Turn,
  {before, recounted}: {before: Tables; recounted: SalesReturn[]},
  changes: Changes,
  timeZone: string,
): Promise<void> {
  const returns = new Map(recounted.map(taken => [taken.id, taken]));
  const replaced = {
    orders: asStored(before.orders, changes.orders),
    salesReturns: changes.salesReturns?.flatMap(
      ({id}) => returns.get(id) ?? before.salesReturns[id] ?? [],
    ),
    recoveries: asStored(before.recoveries, changes.recoveries),
    adjustments: asStored(before.adjustments, changes.adjustments),
  };
  const [added, takenBack] = [additionsOf(changes, timeZone), additionsOf(replaced, timeZone)];
  for (const table of Object.keys(dayTables) as DayTable[]) {
    if (!isDeepStrictEqual(added[table], takenBack[table]))
      await addTo(turn, table, added[table], takenBack[table]);
  }
}
