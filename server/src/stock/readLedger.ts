import {moveDocuments, type HistoryPage, type LedgerEntry, type Movement} from '@draybook/domain';
import {sql} from 'kysely';
import type {Caller} from '../accounts/caller';
import type {Database} from '../database/schema';
import {PAGE_SIZE, pageOf} from '../history/paging';
import {sharing} from '../sync/access';

type LedgerQuery = {productId: string; warehouseId?: string; before?: number};

const partyFields = {customers: 'customerId', suppliers: 'supplierId'} as const;

/** The store's or supplier's name by document, for the documents that the caller's role may read. */
async function partiesOf(
  db: Database,
  {orgId, role}: Caller,
  entries: LedgerEntry[],
): Promise<Map<string, string>> {
  const ids = entries.map(entry => entry.documentId);
  const selects = [...new Set(entries.map(entry => moveDocuments[entry.kind]))]
    .filter(table => sharing[table].roles.includes(role))
    .flatMap(table =>
      Object.entries(partyFields)
        .filter(([, field]) => field in sharing[table].fields)
        .map(
          ([parties, field]) => sql`
            select document.id, party.name from ${sql.table(table)} as document
            join ${sql.table(parties)} as party
              on (party.org_id, party.id) = (document.org_id, ${sql.ref(`document.${field}`)})
            where document.org_id = ${orgId} and document.id = any(${ids})`,
        ),
    );
  if (selects.length === 0) return new Map();
  const query = sql<{id: string; name: string}>`${sql.join(selects, sql` union all `)}`;
  return new Map((await query.execute(db)).rows.map(({id, name}) => [id, name]));
}

/** A page of a product's ledger. Balances are worked back from today's, so the first page is cheap. */
export async function readLedger(
  db: Database,
  caller: Caller,
  {productId, warehouseId, before = Number.MAX_SAFE_INTEGER}: LedgerQuery,
): Promise<HistoryPage<Movement>> {
  const shelves = sql`org_id = ${caller.orgId} and product_id = ${productId}
    and ${warehouseId ? sql`warehouse_id = ${warehouseId}` : sql`true`}`;
  const {rows} = await sql<Omit<Movement, 'party'>>`
    select *, (select coalesce(sum(qty), 0) from stock where ${shelves})
      - (select coalesce(sum(qty), 0) from stock_moves where ${shelves} and id >= ${before})
      - sum(qty) over (order by id desc) + qty as balance
    from (
      select id, warehouse_id, product_id, qty, damaged, kind,
        document_id, document_number, user_id, happened_at
      from stock_moves where ${shelves} and id < ${before}
      order by id desc limit ${PAGE_SIZE + 1}
    ) as page
    order by id desc
  `.execute(db);
  const parties = await partiesOf(db, caller, rows);
  const movements = rows.map(row => ({...row, party: parties.get(row.documentId) ?? null}));
  return pageOf(movements, last => String(last.id));
}
