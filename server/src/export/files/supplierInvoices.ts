import {checkInvoice, type Covered} from '@draybook/domain';
import {sql} from 'kysely';
import {onDays} from '../../reports/scope';
import {money} from '../csv';
import {csvFile, type FilesOf} from '../CsvFile';
import {documents, numberIn, queried} from '../sources';
import {documentColumns, voidColumns} from './columns';

const covered = queried<{number: string; covers: string; line: Covered}>(
  scope => sql`
    select json_build_object('number', number, 'line', line, 'covers', coalesce(
      ${numberIn('receipts', 'covered.id')}, ${numberIn('purchaseReturns', 'covered.id')}
    )) as row
    from supplier_invoices as own, jsonb_array_elements(covers) as line,
      lateral (select (line ->> 'documentId')::uuid as id) as covered
    where ${onDays(scope)} order by created_at, own.id`,
);

export const supplierInvoiceFiles: FilesOf<'supplierInvoices'> = {
  supplierInvoices: [
    csvFile('supplier-invoices', documents('supplierInvoices'), names => ({
      ...documentColumns(names),
      Supplier: row => names.supplier(row.supplierId),
      'Invoice number': row => row.invoiceNumber,
      'Invoice date': row => row.day,
      Amount: row => money(checkInvoice(row).billedCents),
      'Includes deposits': row => row.includesDeposits,
      Difference: row => money(checkInvoice(row).differenceCents),
      ...voidColumns(names),
    })),
    csvFile('supplier-invoice-lines', covered, () => ({
      Number: row => row.number,
      Covers: row => row.covers,
      Goods: ({line}) => money(line.goodsCents),
      Deposits: ({line}) => money(line.depositCents),
    })),
  ],
};
