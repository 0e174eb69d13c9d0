import type {VanLoad} from '@draybook/domain';
import {csvFile, type Columns, type FilesOf} from '../CsvFile';
import {countsIn, documents, linesOf, type OnDocument} from '../sources';
import {decisionColumns, documentColumns, lineColumns, productLineColumns} from './columns';

const comparedColumns: Columns<OnDocument<Omit<VanLoad['lines'][number], 'productId'>>> = {
  Requested: ({line}) => line.qtyRequested,
  Checked: ({line}) => line.qtyScanned,
  Missing: ({line}) => line.qtyMissing,
};

export const vanFiles: FilesOf<'vanLoads' | 'vanHoldings'> = {
  vanLoads: [
    csvFile('van-loads', documents('vanLoads'), names => ({
      ...documentColumns(names),
      Van: row => names.warehouse(row.vanId),
      Warehouse: row => names.warehouse(row.warehouseId),
      Direction: row => row.direction,
      Status: row => row.status,
      'The rest': row => row.rest,
      ...decisionColumns(names),
    })),
    csvFile('van-load-lines', linesOf('vanLoads', 'lines'), names => ({
      ...productLineColumns(names),
      ...comparedColumns,
    })),
    csvFile('van-load-damaged', linesOf('vanLoads', 'damaged'), names => ({
      ...productLineColumns(names),
      ...comparedColumns,
    })),
    csvFile('van-load-empties', linesOf('vanLoads', 'empties'), names => ({
      ...lineColumns,
      Type: ({line}) => names.type(line.typeId),
      ...comparedColumns,
    })),
  ],
  vanHoldings: [
    csvFile('empties-on-vans', countsIn('vanHoldings', 'counts'), names => ({
      Van: row => names.warehouse(row.id),
      Type: row => names.type(row.typeId),
      Pieces: row => row.qty,
    })),
  ],
};
