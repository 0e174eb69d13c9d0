import type {ImportKind, TableName} from '@draybook/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/schema';
import {wireRow} from '../database/wireRow';
import {stockFields} from '../stock/sharing';
import {sharing} from '../sync/access';
import type {Page} from './process/messages';

const ROWS_PER_PAGE = 1_000;

const needs: Record<ImportKind, Page['of'][]> = {
  products: ['products', 'suppliers', 'packagingTypes', 'priceLists'],
  customers: [
    'customers',
    'routes',
    'priceLists',
    'packagingTypes',
    'customerAccounts',
    'adjustments',
    'firstTrades',
  ],
  stock: ['products', 'warehouses', 'stock', 'vanLoads'],
};

const tradeTables: TableName[] = ['orders', 'payments', 'salesReturns', 'recoveries'];

function firstTradesOf(orgId: string): RawBuilder<unknown> {
  const trades = tradeTables.map(
    table => sql`select customer_id, created_at from ${sql.table(table)} where org_id = ${orgId}`,
  );
  return sql`
    select json_build_array(customer_id, min(created_at)) as row
    from (${sql.join(trades, sql` union all `)}) as trades group by customer_id`;
}

function rowsOf(what: Page['of'], orgId: string): RawBuilder<unknown> {
  if (what === 'firstTrades') return firstTradesOf(orgId);
  const fields = what === 'stock' ? stockFields : sharing[what].fields;
  const onlyPending = what === 'vanLoads' ? sql`and finished_at is null` : sql``;
  return sql`select ${wireRow(fields)} as row from ${sql.table(what)} where org_id = ${orgId} ${onlyPending}`;
}

/** What a file is compared with. Small pages of text keep a large catalogue from holding up the server. */
export async function readKnown(db: Database, orgId: string, kind: ImportKind): Promise<Page[]> {
  const pages: Page[] = [];
  for (const what of needs[kind]) {
    const {rows} = await sql<{json: string}>`
      select json_agg(row)::text as json
      from (select row, row_number() over () / ${ROWS_PER_PAGE} as page from (${rowsOf(what, orgId)}) as found) as paged
      group by page
    `.execute(db);
    pages.push(...rows.map(({json}) => ({of: what, json})));
  }
  return pages;
}
