import type {DocumentTable} from '@draybook/domain';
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
  const {last} = await db
    .insertInto('counters')
    .values({orgId, prefix, last: length})
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'prefix'])
        .doUpdateSet(eb => ({last: eb('counters.last', '+', length)})),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return Array.from({length}, (_, place) => documentNumber(prefix, last - length + place + 1));
}
