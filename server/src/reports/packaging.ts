import {
  groupBy,
  type DayValue,
  type PackagingBalance,
  type PackagingReport,
  type PackagingTotals,
  type Tally,
} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import {mostDepositFirst, totalled} from './deposits';
import {onDays, rowsOf, totalOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

/** What went out and came back during the period, and what has gone out on balance since. */
type Moved = [wentOut: number, cameBack: number, outSince: number];

type PricedType = {typeId: string; centsEach: number};

/** Sums the days from the period's start on, as one `Moved` for each of these keys. */
function movedBy({orgId, from, to}: Scope, keys: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select ${keys}, array[
      ${totalOf(sql`case when day <= ${to} then went_out else 0 end`)}::bigint,
      ${totalOf(sql`case when day <= ${to} then came_back else 0 end`)}::bigint,
      ${totalOf(sql`case when day > ${to} then went_out - came_back else 0 end`)}::bigint
    ] as moved
    from packaging_days where org_id = ${orgId} and day >= ${from} group by ${keys}`;
}

/** What is held now, with the days after the period undone, at today's deposit. */
function balanceOf(
  {typeId, centsEach}: PricedType,
  heldToday: number,
  moved: Moved | null | undefined,
): PackagingBalance {
  const [wentOut, cameBack, outSince] = moved ?? [0, 0, 0];
  const held = heldToday - outSince;
  return {typeId, held, depositCents: held * centsEach, wentOut, cameBack};
}

function hasFigures({held, wentOut, cameBack}: PackagingBalance): boolean {
  return held !== 0 || wentOut !== 0 || cameBack !== 0;
}

export async function readPackagingTotals(scope: Scope): Promise<PackagingTotals> {
  const {orgId} = scope;
  const perType = sql<PricedType & {heldToday: number | null; moved: Moved | null}>`
    select id as type_id, deposit_cents as cents_each, held_today, moved
    from packaging_types
    left join (${movedBy(scope, sql`type_id`)}) as days on type_id = id
    left join (
      select key, ${totalOf(sql`value`)} as held_today
      from customer_accounts, jsonb_each(packaging) where org_id = ${orgId} group by key
    ) as accounts on key = id::text
    where org_id = ${orgId}`;
  const types = await rowsOf(scope, perType);
  return totalled(
    types.map(type => balanceOf(type, type.heldToday ?? 0, type.moved)).filter(hasFigures),
  );
}

async function readStores(scope: Scope): Promise<PackagingReport['rows']> {
  const {orgId} = scope;
  // One list for each type is read several times as fast as a row for each store and type.
  const perType = sql<PricedType & {perStore: [customerId: string, Moved][] | null}>`
    select id as type_id, deposit_cents as cents_each, per_store
    from packaging_types
    left join (
      select type_id, json_agg(json_build_array(customer_id, moved)) as per_store
      from (${movedBy(scope, sql`type_id, customer_id`)}) as days group by type_id
    ) as lists on type_id = id
    where org_id = ${orgId}`;
  const accounts = sql<{id: string; packaging: Tally}>`
    select id, packaging from customer_accounts where org_id = ${orgId}`;

  const types = (await rowsOf(scope, perType)).map(type => ({
    ...type,
    perStore: new Map(type.perStore),
  }));
  return (await rowsOf(scope, accounts))
    .map(({id, packaging}) => {
      const balances = types.map(type =>
        balanceOf(type, packaging[type.typeId] ?? 0, type.perStore.get(id)),
      );
      return {id, ...totalled(balances.filter(hasFigures))};
    })
    .filter(row => row.types.length > 0);
}

export async function readPackaging(scope: Scope): Promise<PackagingReport> {
  const perDay = sql<DayValue>`
    select day, ${totalOf(sql`went_out - came_back`)} as value
    from packaging_days where ${onDays(scope)} group by day order by day`;
  const [rows, days] = await Promise.all([readStores(scope), rowsOf(scope, perDay)]);

  const balances = rows.flatMap(row => row.types);
  const types = [...groupBy(balances, balance => balance.typeId)].map(([typeId, all]) => ({
    typeId,
    ...sumsOf(all, ['held', 'depositCents', 'wentOut', 'cameBack']),
  }));
  return {totals: {...totalled(types), days}, rows: rows.sort(mostDepositFirst)};
}
