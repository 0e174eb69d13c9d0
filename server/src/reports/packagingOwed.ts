import {groupBy, type OwedPackaging, type PackagingOwedReport} from '@draybook/domain';
import {sql} from 'kysely';
import {mostDepositFirst, readPricedTypes, totalled} from './deposits';
import {endOf, rowsOf, startOf, type Scope} from './scope';
import {sumsOf} from './sumsOf';

/** What is owed now, with the documents after the period undone. */
async function readBalances(scope: Scope): Promise<(OwedPackaging & {supplierId: string})[]> {
  const {orgId} = scope;
  const end = endOf(scope);
  const sinceStart = sql`org_id = ${orgId} and created_at >= ${startOf(scope, scope.from)}`;
  const line = sql`line("typeId" uuid, qty bigint, "qtyBooked" bigint)`;
  const types = JSON.stringify(await readPricedTypes(scope));
  return rowsOf(
    scope,
    sql`
      with moves (supplier_id, type_id, at, came_in, went_back, restated) as (
        select supplier_id, "typeId", created_at, qty, 0, 0
        from receipts, jsonb_to_recordset(packaging) as ${line}
        where ${sinceStart} and reversal_id is null
        union all
        select supplier_id, "typeId", created_at, 0, qty, 0
        from receipts, jsonb_to_recordset(handed_back) as ${line}
        where ${sinceStart} and reversal_id is null
        union all
        select supplier_id, "typeId", created_at, 0, qty, 0
        from purchase_returns, jsonb_to_recordset(packaging) as ${line} where ${sinceStart}
        union all
        select supplier_id, "typeId", created_at, 0, 0, qty - "qtyBooked"
        from empties_counts, jsonb_to_recordset(lines) as ${line}
        where ${sinceStart} and supplier_id is not null
      ), entries (supplier_id, type_id, owed, came_in, went_back) as (
        select id, key::uuid, value::bigint, 0, 0
        from suppliers join empties_balances using (org_id, id), jsonb_each(counts)
        where org_id = ${orgId}
        union all
        select supplier_id, type_id, went_back - came_in - restated, 0, 0 from moves where at >= ${end}
        union all
        select supplier_id, type_id, 0, came_in, went_back from moves where at < ${end}
      ), balances as (
        select supplier_id, type_id,
          sum(owed) as owed, sum(came_in) as came_in, sum(went_back) as went_back
        from entries group by supplier_id, type_id
      )
      select balances.*, owed * "centsEach" as deposit_cents
      from balances join jsonb_to_recordset(${types}) as priced("typeId" uuid, "centsEach" bigint)
        on "typeId" = type_id
      where (owed, came_in, went_back) <> (0, 0, 0)`,
  );
}

export async function readPackagingOwed(scope: Scope): Promise<PackagingOwedReport> {
  const balances = await readBalances(scope);
  const byType = (some: OwedPackaging[]): OwedPackaging[] =>
    [...groupBy(some, balance => balance.typeId)].map(([typeId, all]) => ({
      typeId,
      ...sumsOf(all, ['owed', 'depositCents', 'cameIn', 'wentBack']),
    }));
  const rows = [...groupBy(balances, balance => balance.supplierId)].map(([id, own]) => ({
    id,
    ...totalled(byType(own)),
  }));
  return {totals: totalled(byType(balances)), rows: rows.sort(mostDepositFirst)};
}
