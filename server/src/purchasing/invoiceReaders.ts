import type {Billable} from '@draybook/domain';
import {sql} from 'kysely';
import type {BookReader} from '../outbox/BookReader';
import type {Readers} from '../outbox/Readers';
import {everyRow} from '../sync/conditions';

/** What `keepingInvoices` needs when these documents change. */
export async function readInvoicesOf(
  read: BookReader,
  documents: (Billable | undefined)[],
): Promise<void> {
  const ids = documents.flatMap(document => document?.invoiceId ?? []);
  if (ids.length > 0)
    await Promise.all([read.many('supplierInvoices', ids), read.where('packagingTypes', everyRow)]);
}

export const invoiceReaders: Readers<'supplierInvoice' | 'supplierInvoiceVoid'> = {
  supplierInvoice: (payload, read) =>
    Promise.all([
      read.many('supplierInvoices', [payload.id, payload.replacesId]),
      read.where(
        'supplierInvoices',
        sql`supplier_id = ${payload.supplierId} and voided_at is null
          and lower(invoice_number) = lower(${payload.invoiceNumber})`,
      ),
      read.one('suppliers', payload.supplierId),
      read.many('receipts', payload.receiptIds),
      read.many('purchaseReturns', payload.returnIds),
      read.where('packagingTypes', everyRow),
    ]),
  async supplierInvoiceVoid({supplierInvoiceId}, read) {
    const invoice = await read.one('supplierInvoices', supplierInvoiceId);
    const isCovered = sql`id = any(${invoice?.covers.map(each => each.documentId) ?? []})`;
    await Promise.all([
      read.where('receipts', isCovered),
      read.where('purchaseReturns', isCovered),
    ]);
  },
};
