import type {LedgerEntry, Stock} from '@draybook/domain';
import {sql} from 'kysely';
import type {Fields} from '../../database/fields';
import {wireRow} from '../../database/wireRow';
import {during} from '../../reports/scope';
import {stockFields} from '../../stock/sharing';
import {time} from '../csv';
import {csvFile, type FilesOf} from '../CsvFile';
import {allOf, documents, linesOf, queried} from '../sources';
import {documentColumns, productColumns, productLineColumns} from './columns';

type Move = Omit<LedgerEntry, 'id' | 'documentId'>;

const moveFields: Fields<Move> = {
  happenedAt: 'instant',
  kind: 'plain',
  documentNumber: 'plain',
  warehouseId: 'plain',
  productId: 'plain',
  qty: 'plain',
  damaged: 'plain',
  userId: 'plain',
};

const levels = queried<Stock>(
  ({orgId}) => sql`
    select ${wireRow(stockFields)} as row from stock
    where org_id = ${orgId} and (qty, reserved, damaged) <> (0, 0, 0)
    order by (select name from warehouses where org_id = ${orgId} and id = warehouse_id),
      (select name from products where org_id = ${orgId} and id = product_id)`,
);

const moves = queried<Move>(
  scope => sql`
    select ${wireRow(moveFields)} as row
    from (select * from stock_moves where ${during(scope, 'happenedAt')} order by id) as posted`,
);

export const stockFiles: FilesOf<
  'warehouses' | 'stock' | 'stockMoves' | 'transfers' | 'stockCounts' | 'damageNotes'
> = {
  warehouses: [
    csvFile('warehouses', allOf('warehouses', 'name'), names => ({
      Name: row => row.name,
      Type: row => row.type,
      Driver: row => names.person(row.driverId),
      Archived: row => row.archived,
    })),
  ],
  stock: [
    csvFile('stock', levels, names => ({
      Warehouse: row => names.warehouse(row.warehouseId),
      ...productColumns(names, row => row.productId),
      Quantity: row => row.qty,
      Reserved: row => row.reserved,
      Damaged: row => row.damaged,
    })),
  ],
  stockMoves: [
    csvFile('ledger', moves, names => ({
      Time: row => time(row.happenedAt),
      Kind: row => row.kind,
      Document: row => row.documentNumber,
      Warehouse: row => names.warehouse(row.warehouseId),
      ...productColumns(names, row => row.productId),
      Quantity: row => row.qty,
      Damaged: row => row.damaged,
      Person: row => names.person(row.userId),
    })),
  ],
  transfers: [
    csvFile('transfers', documents('transfers'), names => ({
      ...documentColumns(names),
      From: row => names.warehouse(row.fromId),
      To: row => names.warehouse(row.toId),
      Status: row => row.status,
      Ended: row => time(row.finishedAt),
      'Received by': row => names.person(row.receivedBy),
      'Loss reason': row => row.lossReason,
      'Cancelled by': row => names.person(row.cancellation?.by),
      'Cancel reason': row => row.cancellation?.reason,
    })),
    csvFile('transfer-lines', linesOf('transfers', 'lines'), names => ({
      ...productLineColumns(names),
      Sent: ({line}) => line.qty,
      Received: ({line}) => line.qtyReceived,
    })),
  ],
  stockCounts: [
    csvFile('counts', documents('stockCounts'), names => ({
      ...documentColumns(names),
      Warehouse: row => names.warehouse(row.warehouseId),
      Reason: row => row.reason,
    })),
    csvFile('count-lines', linesOf('stockCounts', 'lines'), names => ({
      ...productLineColumns(names),
      Counted: ({line}) => line.qtyCounted,
      'In the books': ({line}) => line.qtyShown,
      'Counted at': ({line}) => time(line.countedAt),
      'Left out': ({line}) => line.leftOut,
    })),
  ],
  damageNotes: [
    csvFile('damage-notes', documents('damageNotes'), names => ({
      ...documentColumns(names),
      Warehouse: row => names.warehouse(row.warehouseId),
      Action: row => row.action,
      Reason: row => row.reason,
    })),
    csvFile('damage-note-lines', linesOf('damageNotes', 'lines'), names => ({
      ...productLineColumns(names),
      Quantity: ({line}) => line.qty,
    })),
  ],
};
