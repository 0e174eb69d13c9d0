import {
  groupBy,
  plus,
  type DayValue,
  type PackagingBalance,
  type PackagingReport,
  type PackagingTotals,
  type Tally,
  type TypeCount,
} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import {mostDepositFirst, readPricedTypes, totalled, type PricedType} from './deposits';
import {onDays, rowsOf, totalOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

/** What went out and came back during the period, and what has gone out on balance since. */
type Moved = {wentOut: number; cameBack: number; outSince: number};

/** Lists that run side by side. They are read several times as fast as a row for each store. */
type MovedAtStores = {customerIds: string[]} & Record<keyof Moved, number[]>;

/** Sums the days from the period's start on, as one `Moved` for each of these keys. */
function movedBy({orgId, from, to}: Scope, keys: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select ${keys},
      ${totalOf(sql`case when day <= ${to} then went_out else 0 end`)} as went_out,
      ${totalOf(sql`case when day <= ${to} then came_back else 0 end`)} as came_back,
      ${totalOf(sql`case when day > ${to} then went_out - came_back else 0 end`)} as out_since
    from packaging_days where org_id = ${orgId} and day >= ${from} group by ${keys}`;
}

/** What is held now, with the days after the period undone. */
function balanceOf(
  {typeId, centsEach}: PricedType,
  heldToday: Tally,
  {wentOut = 0, cameBack = 0, outSince = 0}: Partial<Moved> = {},
): PackagingBalance {
  const held = (heldToday[typeId] ?? 0) - outSince;
  return {typeId, held, depositCents: held * centsEach, wentOut, cameBack};
}

function hasFigures({held, wentOut, cameBack}: PackagingBalance): boolean {
  return held !== 0 || wentOut !== 0 || cameBack !== 0;
}

export async function readPackagingTotals(scope: Scope): Promise<PackagingTotals> {
  const perAccounts = sql<TypeCount>`
    select key as type_id, ${totalOf(sql`value`)} as qty
    from customer_accounts, jsonb_each(packaging) where org_id = ${scope.orgId} group by key`;
  const heldToday = plus({}, await rowsOf(scope, perAccounts));
  const moved = await rowsOf(scope, sql<Moved & {typeId: string}>`${movedBy(scope, sql`type_id`)}`);
  const balances = (await readPricedTypes(scope)).map(type =>
    balanceOf(
      type,
      heldToday,
      moved.find(({typeId}) => typeId === type.typeId),
    ),
  );
  return totalled(balances.filter(hasFigures));
}

/** Finds a store's figures in the lists of one type. */
function lookUpIn(lists: MovedAtStores | undefined): (customerId: string) => Partial<Moved> {
  const places = new Map<string, number>();
  lists?.customerIds.forEach((id, place) => places.set(id, place));
  return customerId => {
    const place = places.get(customerId);
    if (!lists || place === undefined) return {};
    const {wentOut, cameBack, outSince} = lists;
    return {wentOut: wentOut[place], cameBack: cameBack[place], outSince: outSince[place]};
  };
}

async function readStores(scope: Scope): Promise<PackagingReport['rows']> {
  const perType = sql<MovedAtStores & {typeId: string}>`
    select type_id, json_agg(customer_id) as customer_ids, json_agg(went_out) as went_out,
      json_agg(came_back) as came_back, json_agg(out_since) as out_since
    from (${movedBy(scope, sql`type_id, customer_id`)}) as moved group by type_id`;
  const accounts = sql<{id: string; packaging: Tally}>`
    select id, packaging from customer_accounts where org_id = ${scope.orgId}`;

  const moved = await rowsOf(scope, perType);
  const types = (await readPricedTypes(scope)).map(type => ({
    type,
    movedAt: lookUpIn(moved.find(({typeId}) => typeId === type.typeId)),
  }));
  return (await rowsOf(scope, accounts))
    .map(({id, packaging}) => {
      const balances = types.map(({type, movedAt}) => balanceOf(type, packaging, movedAt(id)));
      return {id, ...totalled(balances.filter(hasFigures))};
    })
    .filter(row => row.types.length > 0);
}

export function readPackagingDays(scope: Scope): Promise<DayValue[]> {
  return rowsOf(
    scope,
    sql`select day, ${totalOf(sql`went_out - came_back`)} as value
      from packaging_days where ${onDays(scope)} group by day order by day`,
  );
}

export async function readPackaging(
  scope: Scope,
): Promise<{totals: PackagingTotals; rows: PackagingReport['rows']}> {
  const rows = await readStores(scope);
  const balances = rows.flatMap(row => row.types);
  const types = [...groupBy(balances, balance => balance.typeId)].map(([typeId, all]) => ({
    typeId,
    ...sumsOf(all, ['held', 'depositCents', 'wentOut', 'cameBack']),
  }));
  return {totals: totalled(types), rows: rows.sort(mostDepositFirst)};
}
