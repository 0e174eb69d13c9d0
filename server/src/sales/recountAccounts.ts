import {
  groupBy,
  type Actor,
  type Changes,
  type CustomerAccount,
  type Rows,
  type SalesReturn,
  type StoreDocuments,
} from '@draybook/domain';
import {sql} from 'kysely';
import {selectRows} from '../database/selectRows';
import type {Turn} from '../outbox/companyTurn';
import {replaceDays} from './accountDays';
import {overlaid, recountStore, type Recounted, type Store} from './recountStore';

/** Keeps the documents in memory few, also when an import touches every store. */
export const STORES_AT_ONCE = 50;

type ByStore<Row> = (customerId: string) => Row[];

function byStore<Row extends {customerId: string}>(rows: Row[] = []): ByStore<Row> {
  const groups = groupBy(rows, row => row.customerId);
  return customerId => groups.get(customerId) ?? [];
}

/** The stores as this write will leave them, and their returns as they are stored. */
async function readStores(
  {db, orgId}: Turn,
  accounts: CustomerAccount[],
  changes: Changes,
): Promise<{stores: Store[]; storedReturns: SalesReturn[]}> {
  const ids = accounts.map(account => account.id);
  const read = <Table extends keyof StoreDocuments>(table: Table): Promise<Rows[Table][]> =>
    selectRows(db, orgId, table, sql`customer_id = any(${ids})`);
  const [purchases, orders, payments, salesReturns, refunds, adjustments] = await Promise.all([
    selectRows(db, orgId, 'customerPurchases', sql`id = any(${ids})`),
    read('orders'),
    read('payments'),
    read('salesReturns'),
    read('refunds'),
    read('adjustments'),
  ]);

  const ordersOf = byStore(overlaid(orders, changes.orders));
  const paymentsOf = byStore(overlaid(payments, changes.payments));
  const returnsOf = byStore(overlaid(salesReturns, changes.salesReturns));
  const refundsOf = byStore(overlaid(refunds, changes.refunds));
  const adjustmentsOf = byStore(overlaid(adjustments, changes.adjustments));
  const goodsChangesOf = byStore([
    ...(changes.orders ?? []).flatMap(({customerId, signedAt}) =>
      signedAt ? {customerId, at: signedAt} : [],
    ),
    ...(changes.salesReturns ?? []).map(({customerId, createdAt}) => ({customerId, at: createdAt})),
  ]);
  const allPurchases = overlaid(purchases, changes.customerPurchases);

  const stores = accounts.map((account): Store => {
    const {id} = account;
    const bought = allPurchases.find(each => each.id === id);
    if (!bought) throw new Error('A store has an account and no row of purchases');
    return {
      account,
      purchases: bought,
      documents: {
        orders: ordersOf(id),
        payments: paymentsOf(id),
        salesReturns: returnsOf(id),
        refunds: refundsOf(id),
        adjustments: adjustmentsOf(id),
      },
      goodsChangedAt: goodsChangesOf(id)
        .map(({at}) => at)
        .sort()[0],
    };
  });
  return {stores, storedReturns: salesReturns};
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
  for (let start = 0; start < accounts.length; start += STORES_AT_ONCE) {
    const some = accounts.slice(start, start + STORES_AT_ONCE);
    const read = await readStores(turn, some, changes);
    const recounted = read.stores.map(store => recountStore(store, actor));
    await replaceDays(
      turn,
      some.map(account => account.id),
      recounted.flatMap(store => store.days),
    );
    results.push(...recounted.map(({days: _days, ...rows}) => rows));
    storedReturns.push(read.storedReturns);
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
