import type {DocumentTable} from '@draybook/domain';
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
export async function nextNumbers(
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
