import type {Changes, Document, DocumentTable} from '@draybook/domain';
import {sql} from 'kysely';
import type {Turn} from './companyTurn';

export const prefixes: Record<DocumentTable, string> = {
  purchaseOrders: 'PO',
  receipts: 'GR',
  receiptReversals: 'RV',
  receiptCorrections: 'GC',
  purchaseReturns: 'PR',
  supplierInvoices: 'SI',
  transfers: 'TR',
  stockCounts: 'SC',
  damageNotes: 'DG',
  orders: 'SO',
  ious: 'IOU',
  payments: 'PAY',
  salesReturns: 'SR',
  recoveries: 'RC',
  refunds: 'RF',
  adjustments: 'ADJ',
  cashHandIns: 'CH',
  vanLoads: 'VL',
  emptiesCounts: 'EC',
};

export const documentTables = Object.keys(prefixes) as DocumentTable[];

export function documentNumber(prefix: string, count: number): string {
  return `${prefix}-${String(count).padStart(4, '0')}`;
}

/** Numbers have no gaps, because a refused command rolls its counter back. */
async function nextNumbers(
  {db, orgId}: Turn,
  table: DocumentTable,
  length: number,
): Promise<string[]> {
  const prefix = prefixes[table];
  const {rows} = await sql`
    insert into counters as kept (org_id, prefix, last) values (${orgId}, ${prefix}, ${length})
    on conflict (org_id, prefix) do update set last = kept.last + excluded.last
    returning last
  `.execute(db);
  const {last} = rows[0] as {last: number};
  return Array.from({length}, (_, place) => documentNumber(prefix, last - length + place + 1));
}

/** The same changes, with a number on each new document. */
export async function numberDocuments(
  turn: Turn,
  decided: Changes,
): Promise<{changes: Changes; lastNumber: string | null}> {
  let changes = decided;
  let lastNumber: string | null = null;
  for (const table of documentTables) {
    const rows: Document[] = decided[table] ?? [];
    const count = rows.filter(row => row.number === null).length;
    if (count === 0) continue;
    const numbers = await nextNumbers(turn, table, count);
    lastNumber = numbers.at(-1) ?? null;
    const unused = numbers.values();
    const numbered = rows.map(row => ({...row, number: row.number ?? unused.next().value}));
    changes = {...changes, [table]: numbered};
  }
  return {changes, lastNumber};
}
