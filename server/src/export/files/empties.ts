import {csvFile, type FilesOf} from '../CsvFile';
import {countsIn, documents, linesOf} from '../sources';
import {
  decisionColumns,
  documentColumns,
  piecesColumns,
  storeDocumentColumns,
  voidColumns,
} from './columns';

export const emptiesFiles: FilesOf<'recoveries' | 'emptiesBalances' | 'emptiesCounts'> = {
  recoveries: [
    csvFile('recoveries', documents('recoveries'), names => ({
      ...storeDocumentColumns(names),
      Kind: row => row.kind,
      'Taken to': row => names.warehouse(row.vanId ?? row.warehouseId),
      Status: row => row.status,
      ...decisionColumns(names),
      ...voidColumns(names),
    })),
    csvFile('recovery-lines', linesOf('recoveries', 'counts', 'status'), names => ({
      ...piecesColumns(names),
      Status: ({document}) => document.status,
    })),
  ],
  emptiesBalances: [
    csvFile('empties', countsIn('emptiesBalances', 'counts'), names => ({
      'Held in': row => names.warehouse(row.id),
      'Owed to': row => names.supplier(row.id),
      Type: row => names.type(row.typeId),
      Pieces: row => row.qty,
    })),
  ],
  emptiesCounts: [
    csvFile('empties-counts', documents('emptiesCounts'), names => ({
      ...documentColumns(names),
      Warehouse: row => names.warehouse(row.warehouseId),
      Supplier: row => names.supplier(row.supplierId),
      Note: row => row.note,
    })),
    csvFile('empties-count-lines', linesOf('emptiesCounts', 'lines'), names => ({
      ...piecesColumns(names),
      'In the books': ({line}) => line.qtyBooked,
    })),
  ],
};
