import {productIdsOf, type stockCommands} from '@draybook/domain';
import {sql} from 'kysely';
import type {Readers} from '../outbox/Readers';

export const stockReaders: Readers<keyof typeof stockCommands> = {
  async warehouse({id, driverId}, read) {
    await read.one('warehouses', id);
    await read.where('warehouses', sql`driver_id = ${driverId ?? null}`);
    await read.one('members', driverId);
  },
  async transfer({id, fromId, toId, lines}, read) {
    await read.one('transfers', id);
    await read.many('warehouses', [fromId, toId]);
    await read.many('products', productIdsOf(lines));
  },
  transferReceipt: ({transferId}, read) => read.one('transfers', transferId),
  async stockCount({id, warehouseId, lines}, read) {
    await read.one('stockCounts', id);
    await read.one('warehouses', warehouseId);
    await read.many('products', productIdsOf(lines));
  },
};
