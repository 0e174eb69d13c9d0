import {
  addDays,
  balanceOf,
  debtOf,
  entriesOf,
  firstHourOf,
  newAccount,
  plus,
  settle,
  type Debt,
  type Entry,
  type OpenItems,
  type Rows,
  type StoreDocuments,
  type Tally,
  type TypeCount,
} from '@draybook/domain';
import {sql} from 'kysely';
import {selectRows} from '../database/selectRows';
import {HttpProblem} from '../http/problems';
import {closingDayOf, during, rowsOf, type Scope} from '../reports/scope';

/** Of each kind, on one statement. */
const MOST_DOCUMENTS = 5_000;

export type StatementLine = Entry & {balanceCents: number};

export type Statement = {
  openingCents: number;
  lines: StatementLine[];
  documents: StoreDocuments;
  /** As the period ends, like `packaging`. */
  debt: Debt;
  packaging: Tally;
};

async function accountAfter(scope: Scope, customerId: string, day: string): Promise<OpenItems> {
  const latest = sql<OpenItems>`
    select invoices, unapplied, unsigned from account_days
    where org_id = ${scope.orgId} and customer_id = ${customerId} and day <= ${day}
    order by day desc limit 1`;
  const [items = newAccount(customerId)] = await rowsOf(scope, latest);
  return settle(items, firstHourOf(addDays(day, 1), scope.timeZone));
}

/** What the store holds now, with the days after the period undone. */
async function packagingAtEnd(scope: Scope, customerId: string): Promise<Tally> {
  const counts = sql<TypeCount>`
    select key::uuid as type_id, value::bigint as qty from customer_accounts, jsonb_each(packaging)
    where org_id = ${scope.orgId} and id = ${customerId}
    union all
    select type_id, came_back - went_out from packaging_days
    where org_id = ${scope.orgId} and customer_id = ${customerId} and day > ${scope.to}`;
  return plus({}, await rowsOf(scope, counts));
}

async function documentsOf(scope: Scope, customerId: string): Promise<StoreDocuments> {
  async function read<Table extends keyof StoreDocuments>(
    table: Table,
    countsFrom: keyof Rows[Table] & string,
  ): Promise<Rows[Table][]> {
    const condition = sql`customer_id = ${customerId} and ${during(scope, countsFrom)}`;
    const tail = sql`limit ${MOST_DOCUMENTS + 1}`;
    const rows = await selectRows(scope.db, scope.orgId, table, condition, {tail});
    if (rows.length <= MOST_DOCUMENTS) return rows;
    const message = `A statement lists up to ${MOST_DOCUMENTS} ${table}. Ask for a shorter period.`;
    throw new HttpProblem(400, 'statementTooLong', message);
  }
  return {
    orders: await read('orders', 'signedAt'),
    payments: await read('payments', 'createdAt'),
    salesReturns: await read('salesReturns', 'createdAt'),
    refunds: await read('refunds', 'createdAt'),
    adjustments: await read('adjustments', 'bookedAt'),
  };
}

export async function readStatement(scope: Scope, customerId: string): Promise<Statement> {
  const closingDay = closingDayOf(scope);
  const documents = await documentsOf(scope, customerId);
  const openingCents = balanceOf(await accountAfter(scope, customerId, addDays(scope.from, -1)));

  let balanceCents = openingCents;
  const lines = entriesOf(documents)
    .filter(({kind}) => kind === 'debit' || kind === 'credit')
    .map(entry => {
      balanceCents += entry.kind === 'debit' ? entry.cents : -entry.cents;
      return {...entry, balanceCents};
    });

  return {
    openingCents,
    lines,
    documents,
    debt: debtOf(await accountAfter(scope, customerId, closingDay), closingDay, scope.timeZone),
    packaging: await packagingAtEnd(scope, customerId),
  };
}
