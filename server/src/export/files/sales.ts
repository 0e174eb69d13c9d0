import {creditOf, depositOnLine, worthOf} from '@draybook/domain';
import {money, time} from '../csv';
import {csvFile, type FilesOf} from '../CsvFile';
import {documents, linesOf} from '../sources';
import {
  customerColumns,
  decisionColumns,
  productLineColumns,
  storeDocumentColumns,
  voidColumns,
} from './columns';

export const salesFiles: FilesOf<'orders' | 'deliveries' | 'salesReturns'> = {
  orders: [
    csvFile('orders', documents('orders'), names => ({
      ...storeDocumentColumns(names),
      Warehouse: row => names.warehouse(row.warehouseId),
      'Van sale': row => row.mode === 'van',
      'Deliver on': row => row.deliverOn,
      Status: row => row.status,
      Signed: row => time(row.signedAt),
      Total: row => money(row.totalCents),
      Deposit: row => money(row.depositTotalCents),
      Driver: row => names.person(row.driverId),
      'Cancel reason': row => row.cancelReason,
    })),
    csvFile('order-lines', linesOf('orders', 'lines', 'customerId', 'status'), names => ({
      ...productLineColumns(names),
      Quantity: ({line}) => line.qty,
      'Case size': ({line}) => line.caseSize,
      'Case price': ({line}) => money(line.casePriceCents),
      'Unit price': ({line}) => money(line.priceCents),
      Amount: ({line}) => money(worthOf(line)),
      Deposit: ({line}) => money(depositOnLine(line)),
      ...customerColumns(names, ({document}) => document.customerId),
      Status: ({document}) => document.status,
    })),
    csvFile('order-lines-taken-off', linesOf('orders', 'takenOff'), names => ({
      ...productLineColumns(names),
      Quantity: ({line}) => line.qty,
      Reason: ({line}) => line.reason,
    })),
  ],
  deliveries: [
    csvFile('deliveries', documents('deliveries', {orderId: 'orders'}), names => ({
      Order: row => row.numbers.orderId,
      Dispatched: row => time(row.createdAt),
      'Dispatched by': row => names.person(row.createdBy),
      ...customerColumns(names, row => row.customerId),
      Driver: row => names.person(row.driverId),
      Status: row => row.status,
      Signed: row => time(row.signedAt),
      'Photo taken': row => time(row.photoAt),
      ...decisionColumns(names),
      'Failed because': row => row.failureReason,
    })),
  ],
  salesReturns: [
    csvFile('returns', documents('salesReturns'), names => ({
      ...storeDocumentColumns(names),
      Warehouse: row => names.warehouse(row.warehouseId),
      Credit: row => money(row.creditCents),
      ...voidColumns(names),
    })),
    csvFile('return-lines', linesOf('salesReturns', 'lines', 'voidedAt'), names => ({
      ...productLineColumns(names),
      Quantity: ({line}) => line.qty,
      Reason: ({line}) => line.reason,
      Credited: ({line}) => line.qtyCredited,
      Credit: ({line}) => money(creditOf(line)),
      Voided: ({document}) => time(document.voidedAt),
    })),
  ],
};
