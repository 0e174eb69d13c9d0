import {
  groupBy,
  type Actor,
  type Changes,
  type CustomerAccount,
  type CustomerPurchases,
  type ManagerNotice,
  type RowLists,
  type Rows,
  type SalesReturn,
  type StoreDocuments,
} from '@draybook/domain';
import {sql} from 'kysely';
import {batchesOf} from '../database/batchesOf';
import {selectRows} from '../database/selectRows';
import type {Turn} from '../outbox/companyTurn';
import {removeDays, saveDays} from './accountDays';
import {overlaid, recountStore, type Recounted, type Store} from './recountStore';

/** Keeps the documents in memory few, also when an import touches every store. */
export const STORES_AT_ONCE = 50;

type StoreRows = StoreDocuments & {
  purchases: CustomerPurchases | undefined;
  notices: ManagerNotice[];
};
type ByStore<Row> = (customerId: string) => Row[];

function byStore<Row extends {customerId: string | null}>(rows: Row[] = []): ByStore<Row> {
  const groups = groupBy(rows, row => row.customerId ?? '');
  return customerId => groups.get(customerId) ?? [];
}

function rowsByStore(lists: Changes): (customerId: string) => StoreRows {
  const purchases = new Map(lists.customerPurchases?.map(row => [row.id, row]));
  const ordersOf = byStore(lists.orders);
  const paymentsOf = byStore(lists.payments);
  const returnsOf = byStore(lists.salesReturns);
  const refundsOf = byStore(lists.refunds);
  const adjustmentsOf = byStore(lists.adjustments);
  const noticesOf = byStore(lists.notices);
  return id => ({
    purchases: purchases.get(id),
    orders: ordersOf(id),
    payments: paymentsOf(id),
    salesReturns: returnsOf(id),
    refunds: refundsOf(id),
    adjustments: adjustmentsOf(id),
    notices: noticesOf(id),
  });
}

async function readStored(
  {db, orgId}: Turn,
  ids: string[],
): Promise<Pick<RowLists, keyof StoreDocuments | 'customerPurchases' | 'notices'>> {
  const read = <Table extends keyof StoreDocuments>(table: Table): Promise<Rows[Table][]> =>
    selectRows(db, orgId, table, sql`customer_id = any(${ids})`);
  const [customerPurchases, notices, orders, payments, salesReturns, refunds, adjustments] =
    await Promise.all([
      selectRows(db, orgId, 'customerPurchases', sql`id = any(${ids})`),
      selectRows(db, orgId, 'notices', sql`finished_at is null and customer_id = any(${ids})`),
      read('orders'),
      read('payments'),
      read('salesReturns'),
      read('refunds'),
      read('adjustments'),
    ]);
  return {customerPurchases, notices, orders, payments, salesReturns, refunds, adjustments};
}

/** A store as this write will leave it. */
function storeAfter(account: CustomerAccount, stored: StoreRows, changed: StoreRows): Store {
  const purchases = changed.purchases ?? stored.purchases;
  if (!purchases) throw new Error('A store has an account and no row of purchases');
  const goodsChanges = [
    ...changed.orders.flatMap(order => order.signedAt ?? []),
    ...changed.salesReturns.map(taken => taken.createdAt),
  ];
  return {
    account,
    purchases,
    documents: {
      orders: overlaid(stored.orders, changed.orders),
      payments: overlaid(stored.payments, changed.payments),
      salesReturns: overlaid(stored.salesReturns, changed.salesReturns),
      refunds: overlaid(stored.refunds, changed.refunds),
      adjustments: overlaid(stored.adjustments, changed.adjustments),
    },
    unseenNotices: stored.notices,
    goodsChangedAt: goodsChanges.sort()[0],
  };
}

/**
 * A rule posts its entry after all the others. Where that isn't its place, because the work came
 * late or voids something, this works the account out again from all of the store's documents.
 * `storedReturns` has the returns that it read, as they were.
 */
export async function recountAccounts(
  turn: Turn,
  changes: Changes,
  actor: Actor,
): Promise<{changes: Changes; storedReturns: SalesReturn[]}> {
  const accounts = (changes.customerAccounts ?? []).filter(account => account.needsRecount);
  if (accounts.length === 0) return {changes, storedReturns: []};

  const results: Omit<Recounted, 'days'>[] = [];
  const storedReturns: SalesReturn[][] = [];
  const changedOf = rowsByStore(changes);
  await removeDays(turn, accounts);
  for (const batch of batchesOf(accounts, STORES_AT_ONCE)) {
    const ids = batch.map(account => account.id);
    const stored = await readStored(turn, ids);
    const storedOf = rowsByStore(stored);
    const recounted = batch
      .map(account => storeAfter(account, storedOf(account.id), changedOf(account.id)))
      .map(store => recountStore(store, actor));
    await saveDays(
      turn,
      recounted.flatMap(store => store.days),
    );
    results.push(...recounted.map(({days: _days, ...rows}) => rows));
    storedReturns.push(stored.salesReturns);
  }

  const merged = <Table extends keyof Omit<Recounted, 'days'>>(table: Table): Rows[Table][] =>
    overlaid(
      changes[table] as Rows[Table][],
      results.flatMap(rows => rows[table] as Rows[Table][]),
    );
  return {
    changes: {
      ...changes,
      customerAccounts: merged('customerAccounts'),
      customerPurchases: merged('customerPurchases'),
      payments: merged('payments'),
      salesReturns: merged('salesReturns'),
      notices: merged('notices'),
    },
    storedReturns: storedReturns.flat(),
  };
}
