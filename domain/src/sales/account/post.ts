import {mustFind, type Books, type Changes} from '../../books';
import {groupBy} from '../../lists';
import {plus, type TypeCount} from '../../tally';
import type {CustomerAccount, OpenItems} from './account';
import type {Entry} from './entries';
import {dueOn, settle, type NewCover} from './settle';

function withEntry({invoices, unapplied, unsigned}: OpenItems, entry: Entry): OpenItems {
  const {documentId, table, number, at, cents} = entry;
  if (entry.kind === 'credit') {
    const {orderIds = [], forOrderId = null} = entry;
    const hasArrived = unsigned.some(order => order.orderId === forOrderId);
    const money = {documentId, cents, at, orderIds, forOrderId: hasArrived ? null : forOrderId};
    return {invoices, unsigned, unapplied: [...unapplied, money]};
  }

  // Any other entry is the latest word on its order, which has therefore arrived.
  const orderId = documentId;
  const rest = {
    invoices,
    unsigned: unsigned.filter(order => order.orderId !== orderId),
    unapplied: unapplied.map(money =>
      money.forOrderId === orderId ? {...money, forOrderId: null} : money,
    ),
  };
  switch (entry.kind) {
    case 'cancelled':
      return rest;
    case 'unsigned':
      return {...rest, unsigned: [...rest.unsigned, {orderId, totalCents: cents}]};
    case 'debit': {
      const all = [
        ...invoices,
        {orderId, ...(table && {table}), number, signedAt: at, dueCents: cents},
      ];
      return {...rest, invoices: all.sort((a, b) => a.signedAt.localeCompare(b.signedAt))};
    }
  }
}

/** The account after one more entry, and what its money came to cover. */
export function postEntry(
  before: CustomerAccount,
  entry: Entry,
): {account: CustomerAccount; covers: NewCover[]} {
  const lastEntryAt =
    before.lastEntryAt && before.lastEntryAt > entry.at ? before.lastEntryAt : entry.at;
  const isLate = lastEntryAt === before.lastEntryAt;
  const {covers, ...items} = settle(withEntry(before, entry), lastEntryAt);
  return {
    account: {...before, ...items, lastEntryAt, needsRecount: before.needsRecount || isLate},
    covers,
  };
}

/** What would be left to pay of an order, if it were placed now. */
export function dueOnNewOrder(
  account: CustomerAccount,
  orderId: string,
  cents: number,
  at: string,
): number {
  const entry = {kind: 'unsigned', documentId: orderId, number: null, at, cents} as const;
  return dueOn(postEntry(account, entry).account, orderId);
}

type Posting = {
  entry: Entry;
  /** Pieces that the store now holds more of, or fewer. */
  packaging?: TypeCount[];
  /** The entry only gets the balance right, and the server's recount does the rest. */
  needsRecount?: boolean;
};

/** The rows that an entry changes: the store's account, and the payments that now cover more. */
export function postToAccount(
  books: Books,
  customerId: string,
  {entry, packaging = [], needsRecount = false}: Posting,
): Required<Pick<Changes, 'customerAccounts' | 'payments'>> {
  const {account, covers} = postEntry(mustFind(books, 'customerAccounts', customerId), entry);
  return {
    customerAccounts: [
      {
        ...account,
        packaging: plus(account.packaging, packaging),
        needsRecount: account.needsRecount || needsRecount,
      },
    ],
    payments: [...groupBy(covers, each => each.documentId)].flatMap(([id, added]) => {
      const payment = id === entry.documentId ? undefined : books.payments[id];
      return payment
        ? {...payment, covers: [...payment.covers, ...added.map(each => each.cover)]}
        : [];
    }),
  };
}
