import type {Lot} from '@draybook/domain';
import {csvFile, type FilesOf} from '../CsvFile';
import {documents, linesOf} from '../sources';
import {
  documentColumns,
  lineColumns,
  piecesColumns,
  productColumns,
  productLineColumns,
} from './columns';
import {costColumns} from './purchasing';

const receipts = documents('receipts', {
  purchaseOrderId: 'purchaseOrders',
  reversalId: 'receiptReversals',
});

function lotText({lot, bestBefore, qty}: Lot): string {
  const name = bestBefore ? `${lot} (${bestBefore})`.trim() : lot;
  return qty === undefined ? name : `${name}: ${qty}`;
}

export const receiptFiles: FilesOf<'receipts' | 'receiptReversals' | 'receiptCorrections'> = {
  receipts: [
    csvFile('receipts', receipts, names => ({
      ...documentColumns(names),
      Supplier: row => names.supplier(row.supplierId),
      Warehouse: row => names.warehouse(row.warehouseId),
      'Purchase order': row => row.numbers.purchaseOrderId,
      'Delivery note': row => row.deliveryNote,
      Reversal: row => row.numbers.reversalId,
    })),
    csvFile('receipt-lines', linesOf('receipts', 'lines', 'supplierId', 'reversalId'), names => ({
      ...productLineColumns(names),
      ...costColumns(line => line.qty),
      Due: ({line}) => line.qtyDue,
      Refused: ({line}) => line.qtyRefused,
      'Refused because': ({line}) => line.refusedReason,
      'Sent back': ({line}) => line.qtyReturned,
      Lots: ({line}) => line.lots.map(lotText).join('; '),
      Pallets: ({line}) => line.pallets?.join('; '),
      Supplier: ({document}) => names.supplier(document.supplierId),
      Reversed: ({document}) => document.reversalId !== null,
    })),
    csvFile('receipt-unknown-codes', linesOf('receipts', 'turnedAway'), () => ({
      ...lineColumns,
      Code: ({line}) => line.code,
      Refused: ({line}) => line.qty,
    })),
    csvFile('receipt-packaging', linesOf('receipts', 'packaging'), names => piecesColumns(names)),
    csvFile('receipt-handed-back', linesOf('receipts', 'handedBack'), names =>
      piecesColumns(names),
    ),
  ],
  receiptReversals: [
    csvFile('receipt-reversals', documents('receiptReversals', {receiptId: 'receipts'}), names => ({
      ...documentColumns(names),
      Receipt: row => row.numbers.receiptId,
      Reason: row => row.reason,
    })),
  ],
  receiptCorrections: [
    csvFile(
      'receipt-corrections',
      documents('receiptCorrections', {receiptId: 'receipts'}),
      names => ({
        ...documentColumns(names),
        Receipt: row => row.numbers.receiptId,
        ...productColumns(names, row => row.productId),
        Before: row => row.qtyBefore,
        After: row => row.qty,
        Reason: row => row.reason,
      }),
    ),
  ],
};
