import {
  creditedPackagingOf,
  minus,
  neverBoughtNotices,
  plus,
  recountGoods,
  recountMoney,
  seenBy,
  stands,
  sumOf,
  uncreditedOf,
  type Actor,
  type CustomerAccount,
  type CustomerPurchases,
  type ManagerNotice,
  type RowLists,
  type SalesReturn,
  type StoreDocuments,
} from '@draybook/domain';
import {isDeepStrictEqual} from 'node:util';
import type {AccountDay} from './accountDays';

export type Store = {
  account: CustomerAccount;
  purchases: CustomerPurchases;
  documents: StoreDocuments;
  unseenNotices: ManagerNotice[];
  /** The earliest sign-off or return that this write makes or voids, if any. */
  goodsChangedAt: string | undefined;
};

export type Recounted = Pick<
  RowLists,
  'customerAccounts' | 'customerPurchases' | 'payments' | 'salesReturns' | 'notices'
> & {days: AccountDay[]};

/** The rows of both lists, each once. Those of the second win. */
export function overlaid<Row extends {id: string}>(rows: Row[] = [], newer: Row[] = []): Row[] {
  return [...new Map([...rows, ...newer].map(row => [row.id, row])).values()];
}

function unitsWithoutCredit(taken: SalesReturn | undefined): number {
  return sumOf(taken?.lines ?? [], uncreditedOf);
}

/** A manager's approval or void has found these returns their sale, which answers their notices. */
function answeredNotices(
  unseen: ManagerNotice[],
  recredited: SalesReturn[],
  actor: Actor,
): ManagerNotice[] {
  const credited = recredited.filter(taken => unitsWithoutCredit(taken) === 0).map(({id}) => id);
  return unseen
    .filter(
      ({matter, documentId}) => matter.kind === 'neverBought' && credited.includes(documentId),
    )
    .map(notice => seenBy(notice, actor));
}

/** A store's account worked out from its documents, and those of them that this changes. */
export function recountStore(
  {account, purchases, documents, unseenNotices, goodsChangedAt}: Store,
  actor: Actor,
): Recounted {
  const {bought, recredited} = recountGoods(documents, goodsChangedAt);
  const asItWas = new Map(documents.salesReturns.map(taken => [taken.id, taken]));
  const salesReturns = recredited.filter(taken => !isDeepStrictEqual(taken, asItWas.get(taken.id)));
  const creditedBefore = salesReturns
    .flatMap(({id}) => asItWas.get(id) ?? [])
    .flatMap(creditedPackagingOf);
  const packaging = minus(
    plus(account.packaging, creditedBefore),
    salesReturns.flatMap(creditedPackagingOf),
  );

  const {money, covers, days} = recountMoney(
    {...documents, salesReturns: overlaid(documents.salesReturns, salesReturns)},
    actor.timeZone,
  );
  return {
    customerAccounts: [{...account, ...money, packaging, needsRecount: false}],
    customerPurchases: [{...purchases, products: bought}],
    payments: documents.payments.filter(stands).flatMap(payment => {
      const covered = covers.get(payment.id) ?? [];
      return isDeepStrictEqual(covered, payment.covers) ? [] : {...payment, covers: covered};
    }),
    salesReturns,
    notices: [
      ...salesReturns
        .filter(taken => unitsWithoutCredit(taken) > unitsWithoutCredit(asItWas.get(taken.id)))
        .flatMap(taken => neverBoughtNotices(taken, actor)),
      ...answeredNotices(unseenNotices, salesReturns, actor),
    ],
    days: [...days].map(([day, items]) => ({customerId: account.id, day, items})),
  };
}
