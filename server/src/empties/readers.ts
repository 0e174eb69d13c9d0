import {
  typeIdsOf,
  typesStatedIn,
  type emptiesCommands,
  type Receipt,
  type TypeCount,
} from '@draybook/domain';
import {sql} from 'kysely';
import type {BookReader} from '../outbox/BookReader';
import type {Readers} from '../outbox/Readers';
import {readInvoicesOf} from '../purchasing/invoiceReaders';

/** What a move of empties at that moment may change for these warehouses and suppliers. */
export async function readEmpties(
  read: BookReader,
  holderIds: (string | null | undefined)[],
  at: string,
): Promise<void> {
  await Promise.all([
    read.many('emptiesBalances', holderIds),
    read.where(
      'emptiesCounts',
      sql`created_at >= ${at} and coalesce(warehouse_id, supplier_id) = any(${holderIds})`,
    ),
  ]);
}

export function readEmptiesOfReceipt(read: BookReader, receipt: Receipt): Promise<void> {
  return readEmpties(read, [receipt.supplierId, receipt.warehouseId], receipt.createdAt);
}

export async function readEmptiesOfWarehouses(read: BookReader, at: string): Promise<void> {
  const warehouses = await read.where('warehouses', sql`type = 'fixed'`);
  await readEmpties(
    read,
    warehouses.map(({id}) => id),
    at,
  );
}

export async function readTypes(read: BookReader, typeIds: string[]): Promise<void> {
  await Promise.all([read.many('packagingTypes', typeIds), read.many('capTypes', typeIds)]);
}

async function readCount(
  {id, lines}: {id: string; lines: TypeCount[]},
  holderId: string,
  read: BookReader,
  at: string,
): Promise<void> {
  await Promise.all([
    read.one('emptiesCounts', id),
    readTypes(read, typeIdsOf(lines)),
    readEmpties(read, [holderId], at),
    read.where('receipts', sql`created_at > ${at} and ${holderId} in (supplier_id, warehouse_id)`),
    read.where('purchaseReturns', sql`created_at > ${at} and supplier_id = ${holderId}`),
    read.where('vanLoads', sql`finished_at > ${at} and warehouse_id = ${holderId}`),
    read.where('recoveries', sql`created_at > ${at} and warehouse_id = ${holderId}`),
  ]);
}

export const emptiesReaders: Readers<keyof typeof emptiesCommands> = {
  emptiesCount: (count, read, {at}) =>
    Promise.all([
      read.one('warehouses', count.warehouseId),
      readCount(count, count.warehouseId, read, at),
    ]),
  supplierStatement: (statement, read, {at}) =>
    Promise.all([
      read.one('suppliers', statement.supplierId),
      readCount(statement, statement.supplierId, read, at),
    ]),
  async packagingCorrection(correction, read) {
    const [receipt] = await Promise.all([
      read.one('receipts', correction.receiptId),
      readTypes(read, typesStatedIn(correction)),
    ]);
    if (receipt)
      await Promise.all([readEmptiesOfReceipt(read, receipt), readInvoicesOf(read, [receipt])]);
  },
};
