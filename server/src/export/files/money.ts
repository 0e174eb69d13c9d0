import {money, time} from '../csv';
import {csvFile, type FilesOf} from '../CsvFile';
import {allOf, documents, linesOf} from '../sources';
import {
  decisionColumns,
  documentColumns,
  lineColumns,
  piecesColumns,
  storeDocumentColumns,
  voidColumns,
} from './columns';

export const moneyFiles: FilesOf<
  'payments' | 'refunds' | 'adjustments' | 'ious' | 'cashHandIns' | 'cashBags'
> = {
  payments: [
    csvFile('payments', documents('payments', {iouId: 'ious'}), names => ({
      ...storeDocumentColumns(names),
      Amount: row => money(row.amountCents),
      Method: row => row.method,
      'Taken by': row => names.person(row.handledBy),
      IOU: row => row.numbers.iouId,
      ...voidColumns(names),
    })),
    csvFile('payment-lines', linesOf('payments', 'covers', 'voidedAt'), () => ({
      ...lineColumns,
      Covers: ({line}) => line.number,
      Amount: ({line}) => money(line.cents),
      Voided: ({document}) => time(document.voidedAt),
    })),
  ],
  refunds: [
    csvFile('refunds', documents('refunds'), names => ({
      ...storeDocumentColumns(names),
      Amount: row => money(row.amountCents),
      Method: row => row.method,
      'Paid by': row => names.person(row.handledBy),
      Reason: row => row.reason,
      ...voidColumns(names),
    })),
  ],
  adjustments: [
    csvFile('adjustments', documents('adjustments'), names => ({
      ...storeDocumentColumns(names),
      'Counts on': row => row.day,
      Amount: row => money(row.amountCents),
      Reason: row => row.reason,
    })),
    csvFile('adjustment-packaging', linesOf('adjustments', 'packaging'), names =>
      piecesColumns(names),
    ),
  ],
  ious: [
    csvFile('ious', documents('ious'), names => ({
      ...storeDocumentColumns(names),
      Amount: row => money(row.amountCents),
      Paid: row => money(row.paidCents),
      'Due on': row => row.dueDate,
      Reason: row => row.reason,
      Status: row => row.status,
      ...decisionColumns(names),
      'Settled by': row => names.person(row.settledBy),
    })),
  ],
  cashHandIns: [
    csvFile('cash-hand-ins', documents('cashHandIns'), names => ({
      ...documentColumns(names),
      Kind: row => row.kind,
      Person: row => names.person(row.holderId),
      Amount: row => money(row.amountCents),
      Expected: row => money(row.expectedCents),
      Note: row => row.note,
      ...voidColumns(names),
    })),
  ],
  cashBags: [
    csvFile('cash-held', allOf('cashBags', 'heldCents'), names => ({
      Person: row => names.person(row.id),
      Held: row => money(row.heldCents),
      'Last hand-in': row => time(row.countedAt),
      'Short then': row => money(row.shortCents),
    })),
  ],
};
