import {productIdsOf, type stockCommands} from '@draybook/domain';
import {sql} from 'kysely';
import {readDeliveriesSince} from '../deliveries/readers';
import type {Readers} from '../outbox/Readers';

export const stockReaders: Readers<keyof typeof stockCommands> = {
  warehouse: ({id, driverId, archived}, read) =>
    Promise.all([
      read.one('warehouses', id),
      read.where('warehouses', sql`driver_id = ${driverId ?? null}`),
      read.one('members', driverId),
      read.where('vanLoads', sql`van_id = ${id} and finished_at is null`),
      archived && read.stockIn(id),
      archived && read.one('vanHoldings', id),
      archived && read.one('emptiesBalances', id),
    ]),
  transfer: ({id, fromId, toId, lines}, read) =>
    Promise.all([
      read.one('transfers', id),
      read.many('warehouses', [fromId, toId]),
      read.many('products', productIdsOf(lines)),
    ]),
  transferCancel: ({transferId}, read) => read.one('transfers', transferId),
  transferReceipt: ({transferId}, read) => read.one('transfers', transferId),
  damageNote: ({id, warehouseId, lines}, read) =>
    Promise.all([
      read.one('damageNotes', id),
      read.one('warehouses', warehouseId),
      read.many('products', productIdsOf(lines)),
    ]),
  async stockCount({id, warehouseId, lines}, read, {at}) {
    const moments = lines.map(line => Date.parse(line.countedAt ?? at));
    const since = new Date(Math.min(Date.parse(at), ...moments));
    await Promise.all([
      read.one('stockCounts', id),
      read.one('warehouses', warehouseId),
      read.many('products', productIdsOf(lines)),
      readDeliveriesSince(read, warehouseId, since),
      read.where(
        'vanLoads',
        sql`${warehouseId} in (van_id, warehouse_id) and (finished_at is null or finished_at > ${since})`,
      ),
    ]);
  },
};
