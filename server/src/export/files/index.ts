import type {SyncedTable} from '../../database/schema';
import type {CsvFile, FilesOf} from '../CsvFile';
import {catalogueFiles} from './catalogue';
import {companyFiles} from './company';
import {customerFiles} from './customers';
import {emptiesFiles} from './empties';
import {moneyFiles} from './money';
import {purchasingFiles} from './purchasing';
import {receiptFiles} from './receipts';
import {salesFiles} from './sales';
import {stockFiles} from './stock';
import {supplierInvoiceFiles} from './supplierInvoices';
import {vanFiles} from './vans';

/** Every table, but for the one that only sums up a store's orders and returns. */
const filesByTable: FilesOf<Exclude<SyncedTable, 'customerPurchases'> | 'stockMoves'> = {
  ...catalogueFiles,
  ...customerFiles,
  ...stockFiles,
  ...salesFiles,
  ...moneyFiles,
  ...purchasingFiles,
  ...receiptFiles,
  ...supplierInvoiceFiles,
  ...vanFiles,
  ...emptiesFiles,
  ...companyFiles,
};

export const csvFiles: CsvFile[] = Object.values(filesByTable).flat();
