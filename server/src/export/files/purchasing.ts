import {costOf, hasCost, type Costs} from '@draybook/domain';
import {money, time} from '../csv';
import {csvFile, type Columns, type FilesOf} from '../CsvFile';
import {allOf, documents, linesOf, type OnDocument} from '../sources';
import {documentColumns, piecesColumns, productLineColumns} from './columns';

export function costColumns<Line extends Costs>(
  qtyOf: (line: Line) => number,
): Columns<OnDocument<Line>> {
  return {
    Quantity: ({line}) => qtyOf(line),
    'Case size': ({line}) => line.caseSize,
    'Case cost': ({line}) => money(line.caseCostCents),
    'Unit cost': ({line}) => money(line.costCents),
    Amount: ({line}) => (hasCost(line) ? money(costOf(qtyOf(line), line)) : null),
  };
}

export const purchasingFiles: FilesOf<'suppliers' | 'purchaseOrders' | 'purchaseReturns'> = {
  suppliers: [
    csvFile('suppliers', allOf('suppliers', 'name'), () => ({
      Name: row => row.name,
      Phone: row => row.phone,
      'Days to cover': row => row.coverDays,
      Archived: row => row.archived,
    })),
  ],
  purchaseOrders: [
    csvFile('purchase-orders', documents('purchaseOrders'), names => ({
      ...documentColumns(names),
      Supplier: row => names.supplier(row.supplierId),
      Warehouse: row => names.warehouse(row.warehouseId),
      'Expected on': row => row.expectedOn,
      Status: row => row.status,
      Closed: row => time(row.closedAt),
      Cancelled: row => time(row.cancelledAt),
      Note: row => row.note,
    })),
    csvFile('purchase-order-lines', linesOf('purchaseOrders', 'lines'), names => ({
      ...productLineColumns(names),
      ...costColumns(line => line.qtyOrdered),
      Received: ({line}) => line.qtyReceived,
      Refused: ({line}) => line.qtyRefused,
      'Sent back': ({line}) => line.qtyReturned,
    })),
  ],
  purchaseReturns: [
    csvFile('supplier-returns', documents('purchaseReturns', {receiptId: 'receipts'}), names => ({
      ...documentColumns(names),
      Supplier: row => names.supplier(row.supplierId),
      Warehouse: row => names.warehouse(row.warehouseId),
      Receipt: row => row.numbers.receiptId,
      Settlement: row => row.settlement,
    })),
    csvFile('supplier-return-lines', linesOf('purchaseReturns', 'lines'), names => ({
      ...productLineColumns(names),
      ...costColumns(line => line.qty),
      Reason: ({line}) => line.reason,
    })),
    csvFile('supplier-return-packaging', linesOf('purchaseReturns', 'packaging'), names =>
      piecesColumns(names),
    ),
  ],
};
